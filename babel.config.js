module.exports = (api) => ({
  presets: ['babel-preset-expo'],
  // Reanimated's Jest mock imports the package's index, and so about 300 files that it never uses.
  overrides: api.env('test')
    ? [
        {
          test: './node_modules/react-native-reanimated',
          presets: [['babel-preset-expo', { lazyImports: () => true }]],
        },
      ]
    : [],
});

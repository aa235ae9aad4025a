const ES_MODULE_PACKAGES = [
  '(jest-)?react-native.*',
  '@react-native.*',
  '@react-navigation',
  'expo.*',
  '@expo',
  'color',
  'immer',
  'react-redux',
  'standard-navigation',
];

module.exports = {
  // The default leaves one core idle, which on two cores doubles the time.
  maxWorkers: '100%',
  testTimeout: 60_000,
  projects: ['ios', 'android'].map((platform) => ({
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/tests'],
    setupFilesAfterEnv: ['<rootDir>/tests/support/setup.js'],
    transformIgnorePatterns: [
      `/node_modules/(?!(${ES_MODULE_PACKAGES.join('|')})/)`,
      '/node_modules/.*/lib/commonjs/.*\\.js$',
    ],
  })),
};

const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier');
const globals = require('globals');

// A layer may import only the layers after it.
const LAYERS = ['bootstrap', 'navigation', 'screens', 'features', 'shared'];
const layerPaths = LAYERS.map((layer) => `./src/${layer}`);
const layerZones = layerPaths
  .slice(1)
  .map((target, index) => ({ target, from: layerPaths.slice(0, index + 1) }));

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', '**/.venv', 'test-results', 'src/shared/api/generated']),
  expoConfig,
  prettierConfig,
  {
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            { target: [...layerPaths, './App.js'], from: './src/services' },
            { target: ['./src', './App.js', './index.js'], from: ['./dev', './tests'] },
          ],
        },
      ],
      'no-restricted-imports': [
        'error',
        { name: 'date-fns', message: 'Import date-fns/<function>: Metro bundles the whole index.' },
        { name: '@expo/vector-icons', message: 'Use shared/ui/Icon: the index ships every font.' },
      ],
    },
  },
  // Playwright reads a fixture's dependencies from the object pattern of its first parameter.
  {
    files: ['e2e/**'],
    rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] },
  },
  { files: ['tests/**'], languageOptions: { globals: { ...globals.jest, ...globals.node } } },
  {
    files: ['**/*.config.js', 'dev/scripts/**', 'e2e/**', 'server/**'],
    languageOptions: { globals: globals.node },
  },
]);

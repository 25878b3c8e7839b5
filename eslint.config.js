const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

// A layer imports only from the layers after it. No layer imports dev/ or test/.
const LAYERS = [
  'index.js',
  'App.js',
  'navigation',
  'screens',
  'components',
  'hooks',
  'stores',
  'api',
  'services',
  'utils',
  'constants',
];

const layerZones = LAYERS.map((layer, index) => ({
  target: `./${layer}`,
  from: ['dev', 'test', ...LAYERS.slice(0, index)].map((source) => `./${source}`),
}));

module.exports = defineConfig([
  globalIgnores(['api/schema.d.ts', 'android', 'ios', '**/dist', 'test-results', '**/.expo']),
  expoConfig,
  {
    rules: {
      'import/named': 'error',
      'import/no-restricted-paths': ['error', { zones: layerZones }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', ['parent', 'sibling']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: LAYERS.map((layer) => (layer.endsWith('.js') ? layer : `${layer}/**/*.js`)),
    rules: {
      'no-console': 'error',
      'no-restricted-globals': ['error', 'window', 'document', 'localStorage'],
    },
  },
  {
    files: ['**/*.config.js', 'dev/start.js', 'scripts/**/*.js', 'test/**/*.js'],
    languageOptions: { globals: globals.node },
  },
  { files: ['test/**/*.js'], ignores: ['test/e2e/**'], languageOptions: { globals: globals.jest } },
]);

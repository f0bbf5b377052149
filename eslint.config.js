const reactNativeConfig = require('@react-native/eslint-config/flat');
const { createTypeScriptImportResolver } = require('eslint-import-resolver-typescript');
const importPlugin = require('eslint-plugin-import-x');

/** Each layer of src/ imports only from the layers after it. */
const LAYERS = [
  'native',
  'App.tsx',
  'navigation',
  'screens',
  'components',
  'hooks',
  'stores',
  'lib',
  'offline',
  'services',
  'styles',
  'utils',
  'assets',
].map((layer) => `./src/${layer}`);

const layerZones = LAYERS.slice(1).map((target, index) => ({
  target,
  from: LAYERS.slice(0, index + 1),
}));

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

module.exports = [
  { ignores: ['server', 'android', 'ios', 'out', 'vendor', 'src/lib/generated'] },
  ...reactNativeConfig,
  {
    files: ['**/*.mts'],
    languageOptions: { parser: require('@typescript-eslint/parser') },
  },
  { rules: { 'no-void': ['error', { allowAsStatement: true }] } },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    plugins: { 'import-x': importPlugin },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/ignore': ['node_modules'],
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-restricted-paths': [
        'error',
        { zones: [...layerZones, { target: './src', from: ['./dev', './test', './server/dev'] }] },
      ],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: TEST_FILES,
    languageOptions: { globals: { jest: 'readonly', afterEach: 'readonly' } },
  },
];

const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const jestPlugin = require('eslint-plugin-jest');
const { configs: typescriptConfigs } = require('typescript-eslint');

/** A directory under src/ may import only the directories that follow it in this list. */
const LAYERS = [
  'screens',
  'hooks',
  'components',
  'data',
  'state',
  'storage',
  'services',
  'theme',
  'i18n',
  'core',
];

const importZones = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: `./src/${layer}`,
    from: LAYERS.slice(0, index + 1).map((upperLayer) => `./src/${upperLayer}`),
  })),
  {
    target: LAYERS.map((layer) => `./src/${layer}`),
    from: './src/navigation',
    except: ['./routes.ts'],
  },
  { target: [...LAYERS, 'navigation'].map((layer) => `./src/${layer}`), from: './src/shell' },
  { target: ['./src', './index.ts'], from: ['./dev', './test', './server'] },
  { target: './server', from: ['./dev', './test'] },
  { target: './server', from: './src', except: ['./core'] },
];

const restrictedImports = [
  { name: 'react-native', importNames: ['Text'], message: 'Use Typography.' },
  { name: 'react-native', importNames: ['Alert'], message: 'Use useConfirmation.' },
  { name: '@expo/vector-icons', message: 'The package root bundles every icon font.' },
  { name: 'date-fns', message: 'Import date-fns/<function>: Metro does not tree-shake.' },
];

const missingInHermes = [
  { property: 'toSorted' },
  { property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'Intl', property: 'Segmenter' },
].map((restriction) => ({ ...restriction, message: 'Hermes does not implement it.' }));

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'android', 'ios', 'coverage', 'test-results']),
  expoConfig,
  {
    settings: {
      'import/resolver': { typescript: true },
      'import/internal-regex': '^@/',
      'import/ignore': ['node_modules'],
    },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: importZones }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      'no-nested-ternary': 'error',
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**'],
    extends: [typescriptConfigs.strictTypeChecked],
    languageOptions: { parserOptions: { project: './tsconfig.json' } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
    },
  },
  {
    files: ['src/**'],
    rules: {
      'no-restricted-imports': ['error', { paths: restrictedImports }],
      'no-restricted-properties': ['error', ...missingInHermes],
    },
  },
  {
    files: ['src/core/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: restrictedImports,
          patterns: [{ regex: '^@?(react|expo)', message: 'src/core is plain TypeScript.' }],
        },
      ],
    },
  },
  {
    files: ['test/**/*.test.{ts,tsx}'],
    extends: [jestPlugin.configs['flat/recommended']],
  },
]);

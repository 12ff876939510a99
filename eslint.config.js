const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

// A layer imports only from the layers after it.
const LAYERS = [
  'App.tsx',
  'navigation',
  'screens',
  'components',
  'hooks',
  'stores',
  'services',
  'api',
  'database',
  'types',
  'domain',
  'constants',
].map((layer) => `./src/${layer}`);

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];
const HERMES_MESSAGE = 'Hermes does not implement this API.';
const MISSING_INTL_APIS = [
  'DisplayNames',
  'ListFormat',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
];

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'ios/', 'android/', 'test-results/', 'screenshots/'] },
  expoConfig,
  {
    rules: {
      eqeqeq: 'error',
      'id-length': ['error', { exceptions: ['_', 'x', 'y', 'z'], properties: 'never' }],
      'no-nested-ternary': 'error',
      // TypeScript checks these, and the ESLint versions parse every imported package.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  // The root install does not include the generators' dependencies.
  { files: ['tools/**'], rules: { 'import/no-unresolved': 'off' } },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['src/**', 'index.ts'],
    ignores: TEST_FILES,
    rules: {
      'no-console': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...LAYERS.map((layer, index) => ({
              target: layer,
              from: ['./src/adapters', ...LAYERS.slice(0, index)],
            })),
            { target: ['./src', './index.ts'], from: ['./dev', './test', './e2e', './tools'] },
          ],
        },
      ],
      'no-restricted-globals': ['error', 'window', 'document', 'navigator', 'indexedDB'],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: HERMES_MESSAGE },
        ...MISSING_INTL_APIS.map((property) => ({
          object: 'Intl',
          property,
          message: HERMES_MESSAGE,
        })),
        { property: 'localeCompare', message: 'Hermes builds a collator per call. Use sort keys.' },
      ],
    },
  },
  {
    files: ['src/**'],
    ignores: [...TEST_FILES, 'src/components/AppText.tsx', 'src/components/AppTextInput.tsx'],
    rules: {
      'no-restricted-imports': [
        'error',
        ...['react-native', 'react-native-gesture-handler'].map((name) => ({
          name,
          importNames: ['Text', 'TextInput', 'Alert', 'Modal'],
          allowTypeImports: true,
          message:
            'Use AppText, AppTextInput, Dialog or Sheet: they follow the text size and stay beneath the lock.',
        })),
      ],
    },
  },
]);

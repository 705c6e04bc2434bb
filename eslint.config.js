const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');
const { defineConfig } = require('eslint/config');

// A directory imports only those after it.
const LAYERS = [
  'dev',
  'app',
  'components',
  'hooks',
  'repositories',
  'api',
  'adapters',
  'i18n',
  'utils',
  'constants',
];
const TEST_FILES = ['**/*.test.{ts,tsx}', 'dev/testing/**'];

function forbidImports(directory, patterns) {
  return {
    files: [`${directory}/**`],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

module.exports = defineConfig([
  { ignores: ['server/', 'output/', '**/dist/', '**/.expo/', 'api/schema.d.ts', 'expo-env.d.ts'] },
  expoConfig,
  prettierConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'no-restricted-syntax': [
        'error',
        {
          selector: 'JSXFragment > JSXExpressionContainer > Literal[value=" "]',
          message: 'The phone rejects a string outside <Text>, although the preview renders it.',
        },
      ],
      // The TypeScript compiler checks these.
      'import/namespace': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  // A Playwright fixture destructures its dependencies, even none, and calls a `use` of its own.
  { files: ['e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off', 'no-empty-pattern': 'off' } },
  ...LAYERS.slice(1).map((layer, index) =>
    forbidImports(
      layer,
      LAYERS.slice(0, index + 1).map((higherLayer) => `@/${higherLayer}/*`),
    ),
  ),
  forbidImports('components/ui', [
    '@/dev/*',
    '@/app/*',
    '@/repositories/*',
    '@/components/*',
    '!@/components/ui',
  ]),
]);

const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

const DEV_IMPORTS = { group: ['**/dev/**', '**/test/**'], message: 'Only dev/ and tests may import dev/ or test/.' };
const DEVICE_IMPORTS = { group: ['**/services/device/**'], message: 'Only entry points may import services/device/.' };
const SERVER_IMPORTS = { group: ['**/server/**'], message: 'Only dev/ and tests may import server/.' };
const ROUTE_IMPORTS = { group: ['**/app/**'], message: 'src/ must not import the routes in app/.' };
const CLIENT_IMPORTS = {
  group: ['@/*', 'react', 'react-native', 'expo*'],
  message: 'core/ and server/ must not import app code.',
};

function restrictImports(files, patterns) {
  return { files, ignores: TEST_FILES, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', '**/.venv/', 'test-results/', 'playwright-report/']),
  expoConfig,
  {
    // TypeScript already reports unresolved names, and these rules parse every dependency again.
    rules: {
      'import/namespace': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'no-nested-ternary': 'error',
    },
  },
  { files: ['**/*.config.{js,cjs}'], languageOptions: { globals: { __dirname: 'readonly' } } },
  // Metro warns about require cycles at run time, and barrel files are where they arise.
  {
    files: ['core/src/*/index.ts', 'src/components/ui/index.ts'],
    rules: { 'import/no-cycle': ['error', { ignoreExternal: true }] },
  },
  restrictImports(['index.ts'], [DEV_IMPORTS, SERVER_IMPORTS]),
  restrictImports(['app/**'], [DEV_IMPORTS, SERVER_IMPORTS, DEVICE_IMPORTS]),
  restrictImports(['src/**'], [DEV_IMPORTS, SERVER_IMPORTS, DEVICE_IMPORTS, ROUTE_IMPORTS]),
  restrictImports(['core/**'], [DEV_IMPORTS, SERVER_IMPORTS, CLIENT_IMPORTS]),
  restrictImports(['server/**'], [DEV_IMPORTS, CLIENT_IMPORTS]),
]);

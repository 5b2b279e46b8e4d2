import { defineConfig, globalIgnores } from 'eslint/config';
import expoConfig from 'eslint-config-expo/flat.js';
import globals from 'globals';
import { configs as typescriptConfigs } from 'typescript-eslint';

const TEST_FILES = [
  '**/*.test.{ts,tsx}',
  '**/*.spec.ts',
  'frontend/testing/**',
  'frontend/jest.setup.js',
];

const DEV_IMPORTS = { regex: '^@reencuentro/dev|/dev/', message: 'Only tests import dev/.' };
const BACKEND_IMPORTS = {
  regex: '^@reencuentro/backend|/backend/',
  message: 'Share code through contracts/.',
};
const FRONTEND_IMPORTS = {
  regex: '^@reencuentro/frontend|/frontend/',
  message: 'Share code through contracts/.',
};

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [DEV_IMPORTS, ...patterns] }] },
  };
}

function restrictBackendLayer(directories, regex) {
  return restrictImports(
    [`backend/src/${directories}/**`],
    [FRONTEND_IMPORTS, { regex, message: 'A layer imports only lower layers.' }],
  );
}

export default defineConfig(
  globalIgnores([
    '**/dist/',
    '**/dist-native/',
    '**/.expo/',
    '**/*.generated.ts',
    '**/test-results/',
  ]),
  expoConfig,
  {
    settings: {
      'import/resolver': {
        typescript: {
          project: ['frontend/tsconfig.json', 'dev/tsconfig.json', 'tsconfig.node.json'],
          noWarnOnMultipleProjects: true,
        },
      },
    },
    rules: {
      // TypeScript and the test runners already report these.
      'import/no-unresolved': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-cycle': ['error', { ignoreExternal: true, disableScc: true }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@reencuentro/**', group: 'external' }],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      // Vitest and Playwright require a destructuring pattern as a fixture's first parameter.
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescriptConfigs.strict],
    languageOptions: {
      parserOptions: {
        project: ['tsconfig.node.json', 'frontend/tsconfig.json', 'dev/tsconfig.json'],
      },
    },
    rules: {
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  { files: ['**/*.{js,cjs,mjs}'], languageOptions: { globals: globals.node } },
  {
    // Only Metro inlines environment variables.
    ignores: ['frontend/src/**', 'dev/app/**'],
    rules: { 'expo/no-env-var-destructuring': 'off', 'expo/no-dynamic-env-var': 'off' },
  },
  { files: TEST_FILES, languageOptions: { globals: globals.jest } },

  restrictImports(['contracts/**'], [BACKEND_IMPORTS, FRONTEND_IMPORTS]),
  restrictImports(['frontend/**'], [BACKEND_IMPORTS]),
  restrictImports(['backend/**'], [FRONTEND_IMPORTS]),
  restrictBackendLayer('{adapters,http,visibility}', 'modules/'),
  restrictBackendLayer('modules/!(moderation|account-data)', '/(moderation|account-data)/'),
  restrictBackendLayer(
    'modules/{media,notifications}',
    '^(#modules|\\.\\.)/(?!media/|notifications/)',
  ),

  {
    // Hermes lacks these, and neither Jest nor Chromium would notice.
    files: ['{frontend,contracts}/src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'MemberExpression[object.name="Intl"][property.name!=/^(Collator|DateTimeFormat|NumberFormat)$/]',
          message:
            'Hermes implements only Intl.Collator, Intl.DateTimeFormat and Intl.NumberFormat.',
        },
        {
          selector:
            'MemberExpression[property.name=/^(toSorted|isWellFormed|toWellFormed|groupBy)$/]',
          message: 'Hermes does not implement this method.',
        },
      ],
    },
  },
);

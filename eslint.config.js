const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/testing/**', 'test/**', 'e2e/**'];
const PHONE_FILES = ['index.ts', 'app/**', 'src/**'];

const TOOLING_DIRECTORIES = ['dev', 'test', 'e2e', 'benchmarks'];

/** What each part of the product may import besides itself. Only tests and tooling import everything. */
const ALLOWED_IMPORTS = {
  'packages/domain': [],
  'packages/geo': ['packages/domain'],
  'packages/client': ['packages/domain'],
  functions: ['packages/domain', 'packages/geo'],
  web: ['packages/domain', 'packages/client'],
  scripts: ['packages/domain', 'packages/geo', 'functions'],
  app: ['packages/domain', 'packages/client', 'src'],
  src: ['packages/domain', 'packages/client'],
};

const importZones = [
  ...Object.entries(ALLOWED_IMPORTS).map(([directory, allowedDirectories]) => ({
    target: directory,
    from: [...Object.keys(ALLOWED_IMPORTS), ...TOOLING_DIRECTORIES].filter(
      (other) => other !== directory && !allowedDirectories.includes(other),
    ),
  })),
  { target: 'index.ts', from: [...TOOLING_DIRECTORIES, 'functions', 'packages/geo', 'web'] },
];

const restrictImports = (group, message) => ({
  'no-restricted-imports': ['error', { patterns: [{ group, message }] }],
});

module.exports = defineConfig([
  globalIgnores(['build', '**/dist', '**/.cache', '**/.expo', 'ios', 'android', 'test-results', 'src/assets/markets']),
  expoConfig,
  {
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    settings: { 'import/resolver': { node: { preserveSymlinks: false }, typescript: { project: 'tsconfig.json' } } },
    rules: {
      // TypeScript checks these, and much faster.
      'import/named': 'off',
      'import/namespace': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly', Buffer: 'readonly' } },
  },
  {
    files: ['test/**/*.js'],
    languageOptions: {
      globals: Object.fromEntries(
        ['jest', 'expect', 'beforeAll', 'beforeEach', 'afterEach', 'afterAll'].map((name) => [name, 'readonly']),
      ),
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/ban-ts-comment': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-require-imports': ['error', { allow: ['\\.(json|png|svg|wav|pbf|pmtiles)$'] }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: importZones }],
    },
  },
  {
    files: [...PHONE_FILES, 'packages/**', 'functions/**', 'web/src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': ['error', { name: '__DEV__', message: 'Hand the difference in from dev/.' }],
    },
  },
  {
    files: [...PHONE_FILES, 'packages/{client,domain}/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: "ImportDeclaration[source.value='date-fns'][importKind='value']",
          message: 'Import from date-fns/<function>. Metro bundles every module of the package root.',
        },
      ],
    },
  },
  {
    files: ['src/screens/**', 'src/components/**'],
    ignores: TEST_FILES,
    rules: restrictImports(['firebase', 'firebase/*'], 'Use a hook of @oriole/client.'),
  },
  {
    files: ['packages/domain/**'],
    ignores: TEST_FILES,
    rules: restrictImports(['node:*', 'firebase*', 'react*'], 'The domain has no I/O and no UI.'),
  },
]);

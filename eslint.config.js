const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

// A directory imports only from its own layer or a later one. See docs/architecture.md.
const layers = [
  ['dev', 'test', 'e2e', 'bench', 'scripts', 'server'],
  ['index.ts', 'src/bootstrap'],
  ['app'],
  ['src/screens'],
  ['src/components'],
  ['src/hooks', 'src/theme'],
  ['src/application'],
  ['src/audio', 'src/billing', 'src/reminders', 'src/sync', 'src/import-export'],
  ['src/storage'],
  ['src/services'],
  ['src/domain'],
];
const layerZones = layers.slice(1).map((target, index) => ({
  target,
  from: layers.slice(0, index + 1).flat(),
}));

const appFiles = ['index.ts', 'app/**/*.{ts,tsx}', 'src/**/*.{ts,tsx}'];
const testFiles = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];
const platformPackages = ['react', 'react-native*', '@react-native*', 'expo*', '@expo*'];

module.exports = defineConfig([
  globalIgnores(['server', '**/dist', '**/.expo', 'ios', 'android', 'src/sync/apiSchema.d.ts']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true } },
    // TypeScript checks these, and they parse every imported package.
    rules: {
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  // tsc skips the tests, so this is what reports their stale imports.
  {
    files: testFiles,
    languageOptions: { globals: globals.jest },
    rules: { 'import/named': 'error' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: testFiles,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: appFiles,
    ignores: testFiles,
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: layerZones }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'no-restricted-globals': ['error', '__DEV__', 'crypto', 'Buffer'],
      'no-restricted-properties': [
        'error',
        ...[
          { property: 'toSorted' },
          { object: 'Object', property: 'groupBy' },
          { object: 'Map', property: 'groupBy' },
          { object: 'Intl', property: 'Segmenter' },
          { object: 'Intl', property: 'RelativeTimeFormat' },
          { object: 'Intl', property: 'PluralRules' },
          { object: 'Intl', property: 'ListFormat' },
        ].map((restriction) => ({ ...restriction, message: 'Hermes does not implement it.' })),
      ],
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[regex.flags=/v/]', message: 'Hermes lacks the regex v flag.' },
      ],
    },
  },
  {
    files: ['app/**', 'src/{screens,components}/**'],
    ignores: testFiles,
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          paths: [{ name: '@/hooks/useApplication', importNames: ['useApplication'] }],
          patterns: [
            { group: ['@/storage/*'], allowTypeImports: true, message: 'Use a hook from @/hooks.' },
          ],
        },
      ],
    },
  },
  {
    files: ['src/{domain,storage,sync}/**'],
    ignores: testFiles,
    rules: { 'no-restricted-imports': ['error', { patterns: platformPackages }] },
  },
]);

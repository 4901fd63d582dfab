const area = name => [
  `**/${name}/**`,
  `@chalkweek/${name}`,
  `@chalkweek/${name}/**`,
];

const forbidImports = (...areas) => ({
  'no-restricted-imports': [
    'error',
    {
      patterns: areas.map(name => ({
        group: area(name),
        message: `Imports run one way: this folder may not use ${name}/.`,
      })),
    },
  ],
});

const TESTS = ['**/*.test.ts', '**/*.test.tsx', '**/test/**'];

/** Tests may use the stand-ins in dev/. Nothing that ships may. */
const layer = (files, above) => [
  { files, rules: forbidImports(...above) },
  {
    files,
    excludedFiles: TESTS,
    rules: forbidImports(...above, 'dev', 'test'),
  },
];

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['dist/', 'android/', 'ios/', 'coverage/', 'test-results/'],
  reportUnusedDisableDirectives: true,
  overrides: [
    { files: ['*.mts', '*.mjs'], parser: '@typescript-eslint/parser' },
    {
      files: ['*.ts', '*.tsx'],
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/no-unused-vars': [
          'error',
          {
            argsIgnorePattern: '^_',
            destructuredArrayIgnorePattern: '^_',
            ignoreRestSiblings: true,
          },
        ],
      },
    },
    ...layer(['index.js', 'App.tsx', 'src/**', 'web/**'], ['server']),
    ...layer(['server/**'], ['src']),
    ...layer(['engine/**'], ['src', 'server']),
    ...layer(['contract/**'], ['src', 'server', 'engine']),
    // The search keeps each day in the bits of an integer.
    { files: ['engine/**'], rules: { 'no-bitwise': 'off' } },
    {
      // Vitest's and Playwright's `expect` take a message, which Jest's does not.
      files: ['{contract,engine,server,bench,dev,e2e}/**'],
      rules: { 'jest/valid-expect': ['error', { maxArgs: 2 }] },
    },
  ],
};

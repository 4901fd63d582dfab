const area = name => ({
  group: [`**/${name}/**`, `@chalkweek/${name}`, `@chalkweek/${name}/**`],
  message: `Imports run one way: this folder may not use ${name}/.`,
});

const NOT_SHIPPED = ['dev', 'test', 'e2e', 'bench'].map(area);
const NODE = { group: ['node:*'], message: 'This also runs on a phone.' };

const apart = (...group) => ({
  group,
  message:
    'The validator and the search share no code, so that each checks the other.',
});
const SEARCH = apart('**/search/**');
const VALIDATOR = apart(
  '**/validate',
  '**/bookings',
  '**/rules/**',
  '**/score/**',
);

const forbid = patterns => ({
  'no-restricted-imports': ['error', { patterns }],
});

const TESTS = ['**/*.test.ts', '**/*.test.tsx', '**/test/**'];

/** Tests may use the stand-ins in dev/. Nothing that ships may. */
const layer = (files, above, ...more) => [
  { files, rules: forbid(above.map(area)) },
  {
    files,
    excludedFiles: TESTS,
    rules: forbid([...above.map(area), ...NOT_SHIPPED, ...more]),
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
    ...layer(['engine/**'], ['src', 'server'], NODE),
    ...layer(['engine/search/**'], ['src', 'server'], NODE, VALIDATOR),
    ...layer(
      ['engine/{validate,bookings}.ts', 'engine/{rules,score}/**'],
      ['src', 'server'],
      NODE,
      SEARCH,
    ),
    ...layer(['contract/**'], ['src', 'server', 'engine'], NODE),
    // The search keeps each day in the bits of an integer.
    { files: ['engine/**'], rules: { 'no-bitwise': 'off' } },
    {
      // Vitest's and Playwright's `expect` take a message, which Jest's does not.
      files: ['{contract,engine,server,bench,dev,e2e}/**'],
      rules: { 'jest/valid-expect': ['error', { maxArgs: 2 }] },
    },
  ],
};

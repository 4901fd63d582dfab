module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // zod's modules use `export * as`, which the preset leaves alone.
    '@babel/plugin-transform-export-namespace-from',
    [
      'transform-inline-environment-variables',
      { include: ['CHALKWEEK_SERVER_URL'] },
    ],
    'react-native-worklets/plugin',
  ],
  // Metro handles the `import()` of a lazy screen, and Jest cannot.
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};

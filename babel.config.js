module.exports = {
  presets: ['module:@react-native/babel-preset', 'nativewind/babel'],
  plugins: [
    // zod uses `export * as`, which React Native's preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
    'react-native-worklets-core/plugin',
  ],
  // Metro implements import() itself; Jest does not.
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};

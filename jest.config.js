// Jest runs only the tests that need React Native's preset. Vitest runs the rest.
module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/test/phone'],
  testEnvironment: '<rootDir>/test/phone/support/environment.cjs',
  setupFiles: ['<rootDir>/test/phone/support/setup.ts'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native[^/]*|[^/]*-react-native|@react-navigation|standard-navigation|@shopify/flash-list|nativewind|@noble|@exodus|uuid|quickselect|exifreader|react-error-boundary|htmlparser2|entities|dom[^/]*)/)',
  ],
  // The app's services, and their timers, live until the process ends.
  forceExit: true,
  testTimeout: 600_000,
};

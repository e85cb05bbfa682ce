const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/** Loads the WebAssembly SQLite, which is an ES module, outside Jest's CommonJS sandbox. */
module.exports = class PhoneEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    const { default: initializeSqlite } = await import('@evolu/sqlite-wasm');
    this.global.sqlite = await initializeSqlite();
  }
};

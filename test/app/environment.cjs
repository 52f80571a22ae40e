const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

// jest-expo replaces these globals with stubs. The server and the app's requests need Node's, which setup.ts restores.
const NODE_GLOBAL_NAMES = [
  'fetch',
  'FormData',
  'performance',
  'structuredClone',
  'TextDecoder',
  'URL',
  'URLSearchParams',
];

module.exports = class AppEnvironment extends ReactNativeEnvironment {
  constructor(config, context) {
    super(config, context);
    this.global.nodeGlobals = Object.fromEntries(NODE_GLOBAL_NAMES.map((name) => [name, globalThis[name]]));
    // TanStack Query cannot cancel the delay before a retry, and that timer would keep Jest's worker from exiting.
    this.global.setTimeout = (...timerArguments) => globalThis.setTimeout(...timerArguments).unref();
  }
};

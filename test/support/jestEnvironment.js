const { setMaxListeners } = require('node:events');
const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

// Every task of a session listens to its abort signal; Node alone warns above 10 listeners.
setMaxListeners(100);

/** Keeps Node's networking globals, which jest-expo replaces with mocks. jestSetup restores them. */
module.exports = class extends ReactNativeEnvironment {
  constructor(config, context) {
    super(config, context);
    this.global.nodeGlobals = {
      fetch,
      FormData,
      Blob,
      URL,
      URLSearchParams,
      TextDecoder,
      structuredClone,
    };
    // Expo patches the prototype of this global, so it gets a class of its own to patch.
    this.global.FormData = class {};
  }
};

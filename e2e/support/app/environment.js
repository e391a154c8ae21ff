const ReactNativeEnvironment = require("@react-native/jest-preset/jest/react-native-env");

/** Keeps Node's networking classes reachable, because jest-expo replaces them with stubs. */
module.exports = class AppEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.nodeNetworking = {
      fetch,
      Request,
      Response,
      Headers,
      FormData,
      Blob,
      URL,
      URLSearchParams,
    };
  }
};

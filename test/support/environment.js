const ReactNativeEnvironment = require(require('jest-expo/jest-preset').testEnvironment);

/** Exposes Node's network globals as `nodeGlobals`, because jest-expo replaces them with mocks. */
module.exports = class FlowTestEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.nodeGlobals = { fetch, FormData, Blob };
  }
};

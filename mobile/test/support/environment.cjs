const ReactNativeEnvironment = require("@react-native/jest-preset/jest/react-native-env");

/**
 * React Native's test environment, plus `importInNode(specifier)`. Inside a test, modules resolve
 * as on a phone. The fake API and axios's http adapter must load as they do in Node.
 */
module.exports = class extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.importInNode = (specifier) => import(specifier);
  }
};

const { TestEnvironment } = require('jest-environment-node');

/** Runs the phone's screens with the Node builds of the Firebase SDKs, which can reach the emulators from Jest. */
module.exports = class PhoneEmulatorEnvironment extends TestEnvironment {
  exportConditions() {
    return ['node', 'require', 'react-native'];
  }

  async setup() {
    await super.setup();
    this.global.nodeGlobals = { fetch, Headers, Request, Response, AbortController, AbortSignal, URL, URLSearchParams };
  }
};

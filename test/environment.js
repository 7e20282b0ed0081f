const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env.js');

/** Adds `setTimeZone`, because a test's own `process.env` is a copy that `Date` ignores. */
module.exports = class MastheadEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    process.env.TZ = 'UTC';
    this.global.setTimeZone = (timeZone) => {
      process.env.TZ = timeZone;
    };
  }
};

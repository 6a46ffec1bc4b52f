const resolveReactNative = require('@react-native/jest-preset/jest/resolver');

// Without the `node` condition these resolve to the builds that a phone runs.
const NATIVE_PACKAGES = /^@firebase\/(auth|firestore|firestore\/lite)$/;

module.exports = (request, options) =>
  resolveReactNative(request, {
    ...options,
    conditions: NATIVE_PACKAGES.test(request) ? ['react-native', 'require', 'default'] : options.conditions,
  });

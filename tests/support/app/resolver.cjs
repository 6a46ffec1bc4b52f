const resolveReactNative = require('@react-native/jest-preset/jest/resolver');
const resolveWorklets = require('react-native-worklets/jest/resolver');

// Without the `node` condition these resolve to the builds that a phone runs.
const NATIVE_PACKAGES = /^@firebase\/(auth|firestore|firestore\/lite)$/;

module.exports = (request, options) =>
  resolveReactNative(request, {
    ...options,
    defaultResolver: (path, pathOptions) =>
      resolveWorklets(path, { ...pathOptions, defaultResolver: options.defaultResolver }),
    conditions: NATIVE_PACKAGES.test(request) ? ['react-native', 'require', 'default'] : options.conditions,
  });

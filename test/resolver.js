const resolveWithPreset = require('@react-native/jest-preset/jest/resolver');
const resolveWithWorklets = require('react-native-worklets/jest/resolver');

/** Metro reads the source of these packages. Their builds break worklet closures and codegen. */
const SOURCE_PACKAGES = ['@gorhom/bottom-sheet', '@shopify/react-native-skia'];

/** Chains the two resolvers that the libraries require, since Jest takes only one. */
module.exports = function resolveModule(request, options) {
  const moduleName = SOURCE_PACKAGES.includes(request) ? `${request}/src` : request;
  const { defaultResolver } = options;
  return resolveWithWorklets(moduleName, {
    ...options,
    defaultResolver: (name, nestedOptions) =>
      resolveWithPreset(name, { ...nestedOptions, defaultResolver }),
  });
};

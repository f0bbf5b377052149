const resolveWithPreset = require('@react-native/jest-preset/jest/resolver');
const resolveWithWorklets = require('react-native-worklets/jest/resolver');

/** Chains the two resolvers that the libraries require, since Jest takes only one. */
module.exports = function resolveModule(request, options) {
  // Metro reads the bottom sheet's source; its CommonJS build breaks worklet closures.
  const moduleName = request === '@gorhom/bottom-sheet' ? `${request}/src` : request;
  const { defaultResolver } = options;
  return resolveWithWorklets(moduleName, {
    ...options,
    defaultResolver: (name, nestedOptions) =>
      resolveWithPreset(name, { ...nestedOptions, defaultResolver }),
  });
};

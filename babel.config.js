/** An https origin with an optional path, without credentials or a query. */
const API_URL_PATTERN = /^https:\/\/[a-z0-9.-]+(:\d+)?(\/[\w.~-]+)*\/?$/i;

/** Throws for an invalid `apiUrl`, which fails a release build in both Gradle and Xcode. */
function validateApiUrl(apiUrl = '') {
  if (!API_URL_PATTERN.test(apiUrl)) {
    throw new Error(
      `A release requires API_URL to be an https address such as https://api.example.com, received "${apiUrl}"`,
    );
  }
}

module.exports = function createBabelConfig(api) {
  const isRelease = api.env('production');
  if (isRelease) {
    validateApiUrl(process.env.API_URL);
  }

  return {
    presets: ['module:@react-native/babel-preset'],
    plugins: [
      ...(isRelease ? [['transform-inline-environment-variables', { include: ['API_URL'] }]] : []),
      // zod uses `export * as`, which the preset does not transform.
      '@babel/plugin-transform-export-namespace-from',
      // Worklets requires its plugin to be the last one.
      'react-native-worklets/plugin',
    ],
  };
};

const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

/** Metro neither crawls nor resolves these. server/src stays visible for code that both sides use. */
const EXCLUDED_DIRECTORIES = [
  'android',
  'ios',
  'out',
  'server/.data',
  'server/dev',
  'server/dist',
  'server/node_modules',
  'tools',
  'vendor',
];

function createDirectoryPattern(directory) {
  const absolutePath = path.join(__dirname, directory);
  return new RegExp(`^${absolutePath.replace(/[^\w/]/g, '\\$&')}($|[/\\\\])`);
}

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Babel inlines API_URL, so a cached transform is valid only for the same address.
  cacheVersion: process.env.API_URL ?? 'development',
  resolver: { blockList: EXCLUDED_DIRECTORIES.map(createDirectoryPattern) },
});

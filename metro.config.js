const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

/** These hold no app code, and many files that Metro would index and watch. */
const IGNORED_DIRECTORIES = ['bench/node_modules', 'build', 'server'];

function createDirectoryPattern(name) {
  const directory = path.join(__dirname, name, path.sep);
  return new RegExp(`^${directory.replace(/\W/g, '\\$&')}`);
}

const defaultConfig = getDefaultConfig(__dirname);

module.exports = mergeConfig(defaultConfig, {
  resolver: {
    blockList: [
      defaultConfig.resolver.blockList,
      IGNORED_DIRECTORIES.map(createDirectoryPattern),
    ].flat(),
  },
});

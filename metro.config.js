const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { withNativeWind } = require('nativewind/metro');

const EXCLUDED_DIRECTORIES = ['server', 'dev', 'build', 'screenshots', 'test-results'];

function buildDirectoryPattern(directory) {
  const absolutePath = path.join(__dirname, directory, path.sep);
  return new RegExp(`^${absolutePath.replace(/[^\w]/g, '\\$&')}`);
}

const config = mergeConfig(getDefaultConfig(__dirname), {
  resolver: { blockList: EXCLUDED_DIRECTORIES.map(buildDirectoryPattern) },
});

module.exports = withNativeWind(config, { input: './global.css', inlineRem: 16 });

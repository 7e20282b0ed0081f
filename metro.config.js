const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

const UNWATCHED_DIRECTORIES = ['server', 'content', 'build', 'screenshots', 'test-results'];
config.resolver.blockList = [
  ...[config.resolver.blockList].flat(),
  ...UNWATCHED_DIRECTORIES.map((name) => {
    const directoryPrefix = path.join(__dirname, name, path.sep);
    return new RegExp(`^${directoryPrefix.replace(/[^\w/]/g, '\\$&')}`);
  }),
];

module.exports = config;

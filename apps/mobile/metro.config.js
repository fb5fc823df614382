const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const repositoryDirectory = path.resolve(__dirname, '../..');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  watchFolders: [
    path.join(repositoryDirectory, 'node_modules'),
    path.join(repositoryDirectory, 'packages'),
  ],
});

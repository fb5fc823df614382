const { default: createCacheKeyFunction } = require('@jest/create-cache-key-function');
const { createTransformer } = require('babel-jest');

const configFile = require.resolve('../../babel.config.js');

// babel-jest's own cache key includes the whole Jest configuration and absolute paths. This one
// stays valid across configuration changes and working copies.
module.exports = {
  ...createTransformer({ configFile }),
  getCacheKey: createCacheKeyFunction([
    configFile,
    require.resolve('@react-native/babel-preset/package.json'),
  ]),
};

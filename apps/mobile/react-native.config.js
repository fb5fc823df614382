const path = require('node:path');

module.exports = {
  dependencies: {
    'vault-native': { root: path.join(__dirname, 'modules/vault-native') },
    // ML Kit's usage reporting cannot be removed on iOS, so the app uses Vision there.
    '@react-native-ml-kit/text-recognition': { platforms: { ios: null } },
  },
};

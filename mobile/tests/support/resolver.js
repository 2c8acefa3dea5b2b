const resolveWorklets = require('react-native-worklets/jest/resolver');

/** Applies each package's "react-native" field, so that tests load the files that a phone loads. */
module.exports = (request, options) =>
  resolveWorklets(request, {
    ...options,
    packageFilter: (manifest) =>
      typeof manifest['react-native'] === 'string'
        ? { ...manifest, main: manifest['react-native'] }
        : manifest,
  });

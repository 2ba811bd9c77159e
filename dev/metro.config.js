const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The source and its dependencies are outside this project root.
config.watchFolders = ['../src', '../node_modules'].map((directory) =>
  path.resolve(__dirname, directory),
);

module.exports = config;

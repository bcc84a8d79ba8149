const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The preview renders the phone app's own routes and source.
config.watchFolders.push(path.join(__dirname, '../app'), path.join(__dirname, '../src'));

module.exports = config;

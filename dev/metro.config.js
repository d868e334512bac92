const path = require("node:path");

const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);
// Without the repository root in watchFolders, Metro does not detect edits under ../src.
config.watchFolders = [path.resolve(__dirname, "..")];
module.exports = config;

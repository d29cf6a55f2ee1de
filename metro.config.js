const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');
const escapeRegExp = require('lodash/escapeRegExp');

// Without this Expo CLI setting, the Android bundle holds an icon font that only native tabs use.
// It disables expo-router's Material Symbols converter, and affects no module of the app.
process.env.EXPO_ROUTER_DISABLE_NATIVE_TABS_MD = '1';

const config = getDefaultConfig(__dirname);

// The server's virtual environment holds thousands of files that Metro would otherwise watch.
const serverDirectory = path.join(__dirname, 'server', path.sep);
config.resolver.blockList.push(new RegExp(`^${escapeRegExp(serverDirectory)}`));

// An export inlines this address, and would otherwise reuse the one in Metro's cache.
config.cacheVersion += process.env.EXPO_PUBLIC_API_URL ?? '';

module.exports = config;

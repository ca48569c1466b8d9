const { createHash } = require('node:crypto');
const { getConfig } = require('expo/config');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The web bundle inlines the app config, so a changed setting must not reuse cached output.
const { extra } = getConfig(__dirname, { skipPlugins: true }).exp;
config.cacheVersion = createHash('sha256').update(JSON.stringify(extra)).digest('hex');

module.exports = config;

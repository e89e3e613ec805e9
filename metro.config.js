const config = require('./metro.base.config');

// Release builds refuse cleartext traffic on both platforms.
const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? '';
if (URL.parse(apiUrl)?.protocol !== 'https:') {
  throw new Error(`EXPO_PUBLIC_API_URL must be the server's https:// address, but is "${apiUrl}"`);
}

// The address is inlined into transformed modules, so those cached for another address must not be reused.
config.cacheVersion = apiUrl;

module.exports = config;

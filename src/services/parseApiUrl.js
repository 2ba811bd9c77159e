// JavaScript, because Expo loads the imports of app.config.ts without compiling them.

/**
 * @param {string | undefined} value The value of EXPO_PUBLIC_API_URL.
 * @returns {string} The URL without a trailing slash.
 */
function parseApiUrl(value) {
  if (!value) {
    throw new Error('EXPO_PUBLIC_API_URL is not set; expected the HTTPS URL of the server.');
  }
  if (!/^https:\/\/[^\s/]+\S*$/.test(value)) {
    throw new Error(`EXPO_PUBLIC_API_URL must be an HTTPS URL; received "${value}".`);
  }
  return value.replace(/\/+$/, '');
}

module.exports = { parseApiUrl };

const { createRunOncePlugin, withDangerousMod } = require('expo/config-plugins');

function assertPublicUrl() {
  const { PUBLIC_URL } = process.env;
  if (!PUBLIC_URL?.startsWith('https://')) {
    throw new Error(
      `PUBLIC_URL must be the server's https:// address in a phone build, received ${PUBLIC_URL}. Set it in frontend/.env.`,
    );
  }
}

/** A config plugin that stops `expo prebuild`, which would otherwise omit the link domains. */
function withPublicUrlAssertion(config) {
  function runAssertion(modConfig) {
    assertPublicUrl();
    return modConfig;
  }
  return withDangerousMod(withDangerousMod(config, ['ios', runAssertion]), [
    'android',
    runAssertion,
  ]);
}

// Expo applies this plugin whenever the package is installed, linked or not, unless it has already run.
const withoutDevClient = createRunOncePlugin((config) => config, 'expo-dev-client');

module.exports = { assertPublicUrl, storePlugins: [withPublicUrlAssertion, withoutDevClient] };

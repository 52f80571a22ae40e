const { createExpoConfig } = require('./expo-config');

// Without this check the build would succeed and the app would fail at launch.
if (process.env.EAS_BUILD && !process.env.EXPO_PUBLIC_SERVER_URL?.startsWith('https://')) {
  throw new Error('EXPO_PUBLIC_SERVER_URL must be an https:// origin; see docs/operations.md');
}

module.exports = createExpoConfig({ assetDirectory: './assets', applicationId: 'jp.windband.competition' });

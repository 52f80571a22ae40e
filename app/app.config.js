const { createExpoConfig } = require('./expo-config');

module.exports = createExpoConfig({ assetDirectory: './assets', applicationId: 'jp.windband.competition' });

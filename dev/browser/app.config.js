const { createExpoConfig } = require('@wind-band/app/expo-config');

module.exports = {
  ...createExpoConfig({ assetDirectory: '../../app/assets', applicationId: 'jp.windband.competition.dev' }),
  platforms: ['web'],
};

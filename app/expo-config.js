const englishStrings = require('./assets/locales/en.json');

const NAVY = '#14213D';

/**
 * The Expo configuration shared by the store build and the two development projects.
 *
 * @param {{ assetDirectory: string, applicationId: string }} options `assetDirectory` is relative to the project.
 * @returns {import('expo/config').ExpoConfig}
 */
function createExpoConfig({ assetDirectory, applicationId }) {
  return {
    name: 'Wind Band',
    slug: 'wind-band-competition',
    version: '1.0.0',
    scheme: 'windband',
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: `${assetDirectory}/icon.png`,
    locales: { ja: `${assetDirectory}/locales/ja.json`, en: `${assetDirectory}/locales/en.json` },
    ios: {
      bundleIdentifier: applicationId,
      config: { usesNonExemptEncryption: false },
      // The share sheet's Save Image action needs this key, which no plugin sets.
      infoPlist: { NSPhotoLibraryAddUsageDescription: englishStrings.ios.NSPhotoLibraryAddUsageDescription },
    },
    android: {
      package: applicationId,
      allowBackup: false,
      // Expo's manifest template requests it; the app draws no overlay.
      blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
      googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
      adaptiveIcon: { foregroundImage: `${assetDirectory}/emblem.png`, backgroundColor: NAVY },
    },
    plugins: [
      [
        'expo-camera',
        {
          cameraPermission: englishStrings.ios.NSCameraUsageDescription,
          microphonePermission: false,
          recordAudioAndroid: false,
        },
      ],
      [
        'expo-image-picker',
        { photosPermission: englishStrings.ios.NSPhotoLibraryUsageDescription, microphonePermission: false },
      ],
      ['expo-localization', { supportedLocales: ['ja', 'en'] }],
      ['expo-notifications', { icon: `${assetDirectory}/notification-icon.png`, color: NAVY }],
      ['expo-secure-store', { faceIDPermission: false }],
      ['expo-splash-screen', { image: `${assetDirectory}/emblem.png`, imageWidth: 240, backgroundColor: NAVY }],
    ],
    extra: { eas: { projectId: process.env.EAS_PROJECT_ID } },
  };
}

module.exports = { createExpoConfig };

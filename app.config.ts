import { withGradleProperties, type ConfigPlugin } from 'expo/config-plugins';

import type { AppExtra } from './src/types/device.types';

const APP_ID = 'app.ambit.measure';
const NAVY = '#023047';
const ANDROID_STORAGE_MB = 2048;

const setting = (name: string): string => process.env[name]?.trim() ?? '';

const extra: AppExtra = {
  apiUrl: setting('API_URL'),
  tilesUrl: setting('GOOGLE_TILES_URL') || 'https://tile.googleapis.com',
  tileKeys: {
    ios: setting('GOOGLE_TILES_KEY_IOS'),
    android: setting('GOOGLE_TILES_KEY_ANDROID'),
    web: setting('GOOGLE_TILES_KEY_WEB'),
  },
  androidCertSha1: setting('ANDROID_CERT_SHA1'),
  appId: APP_ID,
};

// AsyncStorage stops at 6 MB on Android unless Gradle is told otherwise.
const withRoomyStorage: ConfigPlugin = (config) =>
  withGradleProperties(config, (gradle) => {
    const key = 'AsyncStorage_db_size_in_MB';
    gradle.modResults = [
      ...gradle.modResults.filter((item) => item.type !== 'property' || item.key !== key),
      { type: 'property', key, value: String(ANDROID_STORAGE_MB) },
    ];
    return gradle;
  });

export default withRoomyStorage({
  name: 'Ambit',
  slug: 'ambit',
  version: '1.0.0',
  description: 'Measure irregular areas on photos, PDF plans and satellite maps',
  scheme: APP_ID,
  orientation: 'default',
  userInterfaceStyle: 'dark',
  backgroundColor: NAVY,
  icon: './src/assets/brand/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    // AsyncStorage is excluded from device backups by default, so a restore would lose every project.
    infoPlist: { RCTAsyncStorageExcludeFromBackup: false },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: './src/assets/brand/mark.png', backgroundColor: NAVY },
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
  },
  web: { output: 'single', favicon: './src/assets/brand/icon.png', themeColor: NAVY },
  plugins: [
    '@maplibre/maplibre-react-native',
    'expo-asset',
    'expo-font',
    'expo-localization',
    'expo-web-browser',
    // The plugin's Android backup rules exclude databases and files, and so every project. Without
    // them the token is backed up too, but encrypted with a key that never leaves the device.
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    [
      'expo-splash-screen',
      { image: './src/assets/brand/mark.png', imageWidth: 240, backgroundColor: NAVY },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: 'Ambit opens the photo that you choose so that you can measure on it.',
        cameraPermission: 'Ambit takes a photo of the plan or object that you want to measure.',
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Ambit uses your position to centre the map and to record corners as you walk a boundary.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
  ],
  extra,
});

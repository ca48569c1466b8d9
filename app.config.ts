import { withGradleProperties, type ConfigPlugin } from 'expo/config-plugins';

import type { AppExtra } from './src/types/device.types';

const APP_ID = 'app.ambit.measure';
const NAVY = '#023047';
const ANDROID_STORAGE_MB = 2048;
const DEFAULT_XYZ_ZOOM = 19;
const MAX_XYZ_ZOOM = 22;
const HTTPS_PREFIX = /^https:\/\//i;

const setting = (name: string): string => process.env[name]?.trim() ?? '';

/** What "Open with Ambit" is offered for. `extension` marks a type that iOS does not declare itself. */
const DOCUMENT_TYPES = [
  { uti: 'com.adobe.pdf', mimeTypes: ['application/pdf'] },
  { uti: 'public.png', mimeTypes: ['image/png'] },
  { uti: 'public.jpeg', mimeTypes: ['image/jpeg'] },
  { uti: 'com.compuserve.gif', mimeTypes: ['image/gif'] },
  { uti: 'public.tiff', mimeTypes: ['image/tiff'] },
  { uti: 'org.webmproject.webp', mimeTypes: ['image/webp'] },
  { uti: 'public.heic', mimeTypes: ['image/heic', 'image/heif'] },
  { uti: 'public.zip-archive', mimeTypes: ['application/zip', 'application/x-zip-compressed'] },
  { uti: 'public.json', mimeTypes: ['application/json'] },
  {
    uti: 'public.comma-separated-values-text',
    mimeTypes: ['text/csv', 'text/comma-separated-values'],
  },
  { uti: 'public.geojson', extension: 'geojson', mimeTypes: ['application/geo+json'] },
  { uti: 'com.topografix.gpx', extension: 'gpx', mimeTypes: ['application/gpx+xml'] },
  {
    uti: 'com.google.earth.kml',
    extension: 'kml',
    mimeTypes: ['application/vnd.google-earth.kml+xml'],
  },
  {
    uti: 'com.google.earth.kmz',
    extension: 'kmz',
    mimeTypes: ['application/vnd.google-earth.kmz'],
  },
];
/** Android's providers give this type to GPX and GeoJSON files, whose URIs need not have a name. */
const UNKNOWN_MIME_TYPE = 'application/octet-stream';

function isReleaseBuild(): boolean {
  const isEasRelease = !['', 'development'].includes(setting('EAS_BUILD_PROFILE'));
  // Xcode and Gradle run this command to put the bundle into a release binary.
  const isNativeRelease =
    process.argv.includes('export:embed') && process.env.NODE_ENV === 'production';
  return isEasRelease || isNativeRelease || setting('AMBIT_RELEASE') === '1';
}

function readApiUrl(): string {
  const apiUrl = setting('API_URL');
  if (isReleaseBuild() && !(HTTPS_PREFIX.test(apiUrl) && URL.canParse(apiUrl))) {
    throw new Error(`A release build requires an https:// URL in API_URL, but got "${apiUrl}"`);
  }
  return apiUrl;
}

function readXyzTiles(): AppExtra['xyzTiles'] {
  const url = setting('XYZ_TILES_URL');
  if (url === '') return undefined;
  if (!URL.canParse(url) || !['{z}', '{x}', '{y}'].every((token) => url.includes(token))) {
    throw new Error('XYZ_TILES_URL must be a URL that contains {z}, {x} and {y}');
  }
  if (isReleaseBuild() && !HTTPS_PREFIX.test(url)) {
    throw new Error('A release build requires an https:// URL in XYZ_TILES_URL');
  }
  const credit = setting('XYZ_TILES_CREDIT');
  if (credit === '') throw new Error('XYZ_TILES_URL requires XYZ_TILES_CREDIT');
  const maxZoom = Number(setting('XYZ_TILES_MAX_ZOOM') || DEFAULT_XYZ_ZOOM);
  if (!Number.isInteger(maxZoom) || maxZoom < 1 || maxZoom > MAX_XYZ_ZOOM) {
    throw new Error(`XYZ_TILES_MAX_ZOOM must be an integer from 1 to ${MAX_XYZ_ZOOM}`);
  }
  return { url, credit, maxZoom };
}

const extra: AppExtra = {
  apiUrl: readApiUrl(),
  xyzTiles: readXyzTiles(),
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
  version: '2.2.0',
  description: 'Measure irregular areas on photos, PDF plans and satellite maps',
  scheme: APP_ID,
  orientation: 'default',
  userInterfaceStyle: 'dark',
  backgroundColor: NAVY,
  icon: './src/assets/brand/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    infoPlist: {
      // By default AsyncStorage is left out of device backups, so a restore would lose every project.
      RCTAsyncStorageExcludeFromBackup: false,
      // iOS then hands over a copy, which needs no security-scoped access and may be moved.
      LSSupportsOpeningDocumentsInPlace: false,
      CFBundleDocumentTypes: [
        {
          CFBundleTypeName: 'Plans, pictures, boundaries and backups',
          LSHandlerRank: 'Alternate',
          LSItemContentTypes: DOCUMENT_TYPES.map(({ uti }) => uti),
        },
      ],
      UTImportedTypeDeclarations: DOCUMENT_TYPES.filter(({ extension }) => extension).map(
        ({ uti, extension, mimeTypes }) => ({
          UTTypeIdentifier: uti,
          UTTypeConformsTo: ['public.data'],
          UTTypeTagSpecification: {
            'public.filename-extension': [extension],
            'public.mime-type': mimeTypes,
          },
        }),
      ),
    },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: './src/assets/brand/mark.png', backgroundColor: NAVY },
    intentFilters: [
      {
        action: 'VIEW',
        category: ['DEFAULT'],
        data: [...DOCUMENT_TYPES.flatMap(({ mimeTypes }) => mimeTypes), UNKNOWN_MIME_TYPE].map(
          (mimeType) => ({ scheme: 'content', mimeType }),
        ),
      },
    ],
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
  },
  web: { output: 'single', favicon: './src/assets/brand/icon.png', themeColor: NAVY },
  plugins: [
    '@maplibre/maplibre-react-native',
    'expo-asset',
    'expo-font',
    // A right-to-left layout would mirror the stage's absolute positions under the picture.
    ['expo-localization', { supportsRTL: false }],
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

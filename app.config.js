const { version } = require('./package.json');

const BACKGROUND_COLOR = '#07090D';
const PRIMARY_COLOR = '#6CB2FF';
const APPLICATION_ID = 'app.kilomark';
const usageTexts = require('./assets/locales/en.json').ios;

module.exports = () => {
  const googleMapsKey = process.env.GOOGLE_MAPS_API_KEY;
  const tileUrl = process.env.MAP_TILE_URL || undefined;
  return {
    name: 'Kilomark',
    slug: 'kilomark',
    version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'dark',
    backgroundColor: BACKGROUND_COLOR,
    primaryColor: PRIMARY_COLOR,
    icon: './assets/images/icon.png',
    locales: { en: './assets/locales/en.json', es: './assets/locales/es.json' },
    ios: {
      bundleIdentifier: APPLICATION_ID,
      supportsTablet: false,
      config: { usesNonExemptEncryption: false },
    },
    android: {
      package: APPLICATION_ID,
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: './assets/images/adaptive-icon.png',
        monochromeImage: './assets/images/adaptive-icon.png',
        backgroundColor: PRIMARY_COLOR,
      },
      // The location task schedules persisted jobs, which crash without this permission.
      permissions: ['android.permission.RECEIVE_BOOT_COMPLETED'],
      // WRITE_EXTERNAL_STORAGE stays, because the camera needs it before Android 10.
      blockedPermissions: [
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.SYSTEM_ALERT_WINDOW',
      ],
    },
    plugins: [
      [
        'expo-location',
        {
          locationWhenInUsePermission: usageTexts.NSLocationWhenInUseUsageDescription,
          locationAlwaysAndWhenInUsePermission:
            usageTexts.NSLocationAlwaysAndWhenInUseUsageDescription,
          locationAlwaysPermission: false,
          motionUsagePermission: false,
          isIosBackgroundLocationEnabled: true,
          isAndroidBackgroundLocationEnabled: true,
          isAndroidForegroundServiceEnabled: true,
          androidForegroundServiceIcon: './assets/images/notification-icon.png',
        },
      ],
      [
        'expo-image-picker',
        {
          cameraPermission: usageTexts.NSCameraUsageDescription,
          photosPermission: usageTexts.NSPhotoLibraryUsageDescription,
          microphonePermission: false,
        },
      ],
      [
        'expo-audio',
        { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
      ],
      [
        'expo-splash-screen',
        { image: './assets/images/splash.png', imageWidth: 112, backgroundColor: BACKGROUND_COLOR },
      ],
      ['expo-screen-orientation', { initialOrientation: 'PORTRAIT_UP' }],
      ['expo-localization', { supportedLocales: ['en', 'es'] }],
      ['react-native-maps', { androidGoogleMapsApiKey: googleMapsKey }],
      'expo-asset',
      'expo-font',
      'expo-sqlite',
    ],
    extra: { hasGoogleMapsKey: Boolean(googleMapsKey), tileUrl },
  };
};

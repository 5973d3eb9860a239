const privacyManifests = require('./privacy.config');
const brandColors = require('./src/themes/brandColors.json');

const APPLICATION_ID = 'com.truckside.app';
const CAMERA_PERMISSION = 'Truckside uses the camera to take photos of jobs and to scan QR codes.';

// The plugin only registers the iOS URL scheme, which is the reversed client id.
const iosClientId = process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID;
const googleSignInPlugins = iosClientId
  ? [['react-native-nitro-google-signin', { iosUrlScheme: iosClientId.split('.').reverse().join('.') }]]
  : [];

module.exports = {
  name: 'Truckside',
  slug: 'truckside',
  scheme: 'truckside',
  version: '1.1.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: { es: './assets/locales/es.json' },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    // Without it, iOS ends the app when the user chooses Save Image in the share sheet.
    infoPlist: { NSPhotoLibraryAddUsageDescription: 'Truckside saves the photo or QR code that you chose to save.' },
    privacyManifests,
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: brandColors.gold,
    },
    // Expo's template and the libraries declare these for features that the app does not use.
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
    ],
  },
  plugins: [
    '@react-native-community/datetimepicker',
    ['expo-camera', { cameraPermission: CAMERA_PERMISSION, microphonePermission: false, recordAudioAndroid: false }],
    [
      'expo-image-picker',
      {
        cameraPermission: CAMERA_PERMISSION,
        photosPermission: 'Truckside adds the photos that you choose to jobs, messages and requests.',
        microphonePermission: false,
      },
    ],
    ['expo-localization', { supportedLocales: ['en', 'es'], supportsRTL: false }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: 'Truckside saves your location only when you clock in, take a break or clock out.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        // It is never shown. The library links Core Motion, so App Store Connect refuses a build without it.
        motionUsagePermission: 'Truckside does not use your motion or fitness activity.',
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-splash-screen', { image: './assets/splash-icon.png', imageWidth: 120, backgroundColor: brandColors.navy }],
    ['./plugins/withAsyncStorageSize', { sizeMegabytes: 200 }],
    './plugins/withLegacyStoragePermission',
    ...googleSignInPlugins,
  ],
};

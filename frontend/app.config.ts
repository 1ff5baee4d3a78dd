import type { ExpoConfig } from 'expo/config';
import permissionTexts from './permission-texts.json';

const NAVY = '#0A1628';

const GOOGLE_MAPS_IOS_KEY = process.env.GOOGLE_MAPS_IOS_KEY;
const GOOGLE_MAPS_ANDROID_KEY = process.env.GOOGLE_MAPS_ANDROID_KEY;

const config: ExpoConfig = {
  name: 'Kinbough',
  slug: 'kinbough',
  scheme: 'kinbough',
  version: '1.0.0',
  icon: './assets/images/icon.png',
  userInterfaceStyle: 'automatic',
  locales: permissionTexts,
  ios: {
    bundleIdentifier: 'app.kinbough',
    supportsTablet: true,
    infoPlist: permissionTexts.en.ios,
  },
  android: {
    package: 'app.kinbough',
    blockedPermissions: [
      'android.permission.ACCESS_COARSE_LOCATION',
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/adaptive-icon.png',
      backgroundColor: NAVY,
    },
  },
  web: { output: 'single', favicon: './assets/images/favicon.png' },
  extra: {
    // The browser build defaults to the server that it was loaded from.
    backendUrl: process.env.BACKEND_URL,
    googleMapsKeys: {
      ios: Boolean(GOOGLE_MAPS_IOS_KEY),
      android: Boolean(GOOGLE_MAPS_ANDROID_KEY),
    },
  },
  plugins: [
    [
      'react-native-maps',
      {
        iosGoogleMapsApiKey: GOOGLE_MAPS_IOS_KEY,
        androidGoogleMapsApiKey: GOOGLE_MAPS_ANDROID_KEY,
      },
    ],
    ['expo-image-picker', { microphonePermission: false }],
    'expo-sqlite',
    'expo-font',
    ['expo-localization', { supportedLocales: { ios: Object.keys(permissionTexts) } }],
    'expo-web-browser',
    ['expo-secure-store', { configureAndroidBackup: false, faceIDPermission: false }],
    './plugins/with-device-transfer',
    [
      'expo-splash-screen',
      { image: './assets/images/splash-icon.png', imageWidth: 180, backgroundColor: NAVY },
    ],
  ],
};

export default config;

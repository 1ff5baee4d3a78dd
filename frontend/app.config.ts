import type { ExpoConfig } from 'expo/config';
import appLinks from '../core/protocol/app-links.json';
import permissionTexts from './permission-texts.json';

const NAVY = '#0A1628';

const BACKEND_URL = process.env.BACKEND_URL;
const GOOGLE_MAPS_IOS_KEY = process.env.GOOGLE_MAPS_IOS_KEY;
const GOOGLE_MAPS_ANDROID_KEY = process.env.GOOGLE_MAPS_ANDROID_KEY;

/** iOS and Android verify a link domain only over HTTPS on the default port. */
const LINK_HOST = BACKEND_URL?.toLowerCase().match(/^https:\/\/([^/:]+)(:443)?\/?$/)?.[1];

const config: ExpoConfig = {
  name: 'Kinbough',
  slug: 'kinbough',
  scheme: 'kinbough',
  version: '1.0.0',
  icon: './assets/images/icon.png',
  userInterfaceStyle: 'automatic',
  locales: permissionTexts,
  ios: {
    bundleIdentifier: appLinks.appId,
    associatedDomains: LINK_HOST ? [`applinks:${LINK_HOST}`] : undefined,
    supportsTablet: true,
    infoPlist: permissionTexts.en.ios,
  },
  android: {
    package: appLinks.appId,
    intentFilters: LINK_HOST
      ? [
          {
            action: 'VIEW',
            autoVerify: true,
            category: ['BROWSABLE', 'DEFAULT'],
            data: Object.values(appLinks.paths).map((path) => ({
              scheme: 'https',
              host: LINK_HOST,
              path: `/${path}`,
            })),
          },
        ]
      : undefined,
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
    backendUrl: BACKEND_URL,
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

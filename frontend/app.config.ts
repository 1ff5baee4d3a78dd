import type { ExpoConfig } from 'expo/config';

const NAVY = '#0A1628';

const config: ExpoConfig = {
  name: 'Kinbough',
  slug: 'kinbough',
  scheme: 'kinbough',
  version: '1.0.0',
  icon: './assets/images/icon.png',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: 'app.kinbough', supportsTablet: true },
  android: {
    package: 'app.kinbough',
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/adaptive-icon.png',
      backgroundColor: NAVY,
    },
  },
  web: { output: 'single', favicon: './assets/images/favicon.png' },
  plugins: [
    'expo-sqlite',
    'expo-font',
    'expo-localization',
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

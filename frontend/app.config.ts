import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Kinbough',
  slug: 'kinbough',
  scheme: 'kinbough',
  version: '1.0.0',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: 'app.kinbough', supportsTablet: true },
  android: { package: 'app.kinbough' },
  web: { output: 'single' },
  plugins: ['expo-sqlite', 'expo-font', 'expo-localization'],
};

export default config;

import type { ExpoConfig } from 'expo/config';

import english from './locales/en/permissions.json';

const APP_ID = process.env.APP_ID ?? 'org.neighborhoodsafety.alert';
const serverUrl = process.env.SERVER_URL?.replace(/\/+$/, '');
const prompts = english.permissions;

const config: ExpoConfig = {
  name: 'Safety Alert',
  slug: 'neighborhood-safety-alert',
  scheme: 'safetyalert',
  version: '0.1.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  extra: { serverUrl, developmentPort: Number(process.env.PORT ?? 8080) },
  ios: { bundleIdentifier: APP_ID },
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: './assets/icon-foreground.png', backgroundColor: '#9333EA' },
  },
  web: { name: 'Neighborhood Safety Alert', favicon: './assets/logo.png', output: 'single' },
  plugins: [['expo-location', { locationWhenInUsePermission: prompts.location }]],
};

export default config;

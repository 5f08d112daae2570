import type { ExpoConfig } from 'expo/config';

const appId = process.env.DPR_APP_ID ?? 'org.example.ride';

const config: ExpoConfig = {
  name: 'Ride',
  slug: 'driver-passenger-ride',
  version: '0.1.0',
  icon: './assets/icon.png',
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  ios: { bundleIdentifier: appId },
  android: {
    package: appId,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: '#101969' },
    // The background task is a persisted job, which Android schedules only with this.
    permissions: ['RECEIVE_BOOT_COMPLETED'],
  },
  web: { bundler: 'metro', output: 'single', favicon: './assets/logo.png' },
  experiments: { baseUrl: process.env.DPR_BASE_URL },
  plugins: [
    'expo-font',
    'expo-secure-store',
    ['react-native-maps', { androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_API_KEY }],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Your location sets the pickup point and, for drivers, finds nearby rides and meters the fare.',
        locationAlwaysAndWhenInUsePermission:
          'Drivers keep receiving rides and metering the fare while the app is minimised.',
        locationAlwaysPermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
      },
    ],
  ],
  extra: { serverUrl: (process.env.DPR_SERVER_URL ?? 'http://localhost:3000').replace(/\/+$/, '') },
};

export default config;

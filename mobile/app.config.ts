import type { ExpoConfig } from 'expo/config';

const CAMERA = 'Open House uses the camera to scan check-in codes and to photograph homes.';
const LOCATION = 'Open House uses your location to check you in at a home, and in a panic alert.';
const BACKGROUND_LOCATION =
  'While you host an event, Open House keeps your latest location ready for your emergency contacts, even when the app is closed.';
const CALENDAR =
  'Open House adds the dates that you choose to your calendar, and moves the ones that it added before.';

/** Apple refuses an upload that links an API and gives no text for it, used or not. */
const neverAskedFor = (data: string): string => `Open House does not use your ${data}.`;

const APP_ID = 'app.openhouse';
const host = /^https:\/\/([^/:]+)/.exec(process.env.EXPO_PUBLIC_SERVER_URL ?? '')?.[1];

const config: ExpoConfig = {
  name: 'Open House',
  slug: 'open-house',
  scheme: 'openhouse',
  version: '2.0.0',
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: APP_ID,
    appStoreUrl: process.env.APP_STORE_URL,
    supportsTablet: true,
    associatedDomains: host ? [`applinks:${host}`] : [],
    // Lets a panic alert through a Focus mode.
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
  },
  extra: { eas: { projectId: process.env.EAS_PROJECT_ID } },
  android: {
    package: APP_ID,
    googleServicesFile: process.env.GOOGLE_SERVICES_JSON,
    intentFilters: host
      ? [
          {
            action: 'VIEW',
            autoVerify: true,
            category: ['BROWSABLE', 'DEFAULT'],
            data: [{ scheme: 'https', host, pathPrefix: '/door/' }],
          },
        ]
      : [],
    // The camera needs WRITE_EXTERNAL_STORAGE on Android 7 to 9, so that one stays.
    blockedPermissions: [
      'android.permission.READ_CALENDAR',
      'android.permission.WRITE_CALENDAR',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  web: { output: 'single', favicon: './assets/icon.png' },
  experiments: { typedRoutes: true },
  plugins: [
    ['expo-router', { asyncRoutes: { web: 'production' } }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-camera',
      { cameraPermission: CAMERA, microphonePermission: false, recordAudioAndroid: false },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: CAMERA,
        photosPermission: 'Open House uses the photos that you choose for a listing or your eCard.',
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: LOCATION,
        locationAlwaysAndWhenInUsePermission: BACKGROUND_LOCATION,
        locationAlwaysPermission: false,
        motionUsagePermission: neverAskedFor('motion activity'),
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
      },
    ],
    [
      'expo-calendar',
      { calendarPermission: CALENDAR, remindersPermission: neverAskedFor('reminders') },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: '#14533C' }],
    '@react-native-community/datetimepicker',
    '@maplibre/maplibre-react-native',
  ],
};

export default config;

// Compiles the iOS and Android bundles, and holds the app to the permissions that it uses.
import { deepStrictEqual } from 'node:assert';
import { runExpo } from './expo-cli';

const IOS_PERMISSIONS = {
  NSCameraUsageDescription: 'scanning the door code, and listing photos',
  NSPhotoLibraryUsageDescription: 'listing and eCard photos',
  NSLocationWhenInUseUsageDescription: '"I\'m here", and a panic alert',
  NSLocationAlwaysAndWhenInUseUsageDescription: 'background location while hosting',
  NSCalendarsFullAccessUsageDescription: "adding a closing's dates, and moving them",
  NSCalendarsUsageDescription: 'adding to the calendar before iOS 17',
};

// The app never asks for these, but Apple refuses an upload that links them and gives no text.
const IOS_LINKED_ONLY = {
  NSMotionUsageDescription: 'expo-location',
  NSRemindersFullAccessUsageDescription: 'expo-calendar',
  NSRemindersUsageDescription: 'expo-calendar',
};

const IOS_BACKGROUND_MODES = {
  location: 'background location while hosting',
  fetch: 'expo-task-manager, which runs that task',
};

const ANDROID_PERMISSIONS = {
  INTERNET: 'the server',
  VIBRATE: 'haptics',
  CAMERA: 'scanning the door code, and listing photos',
  WRITE_EXTERNAL_STORAGE: 'taking a photo on Android 7 to 9',
  ACCESS_COARSE_LOCATION: 'asked together with fine location',
  ACCESS_FINE_LOCATION: '"I\'m here", and a panic alert',
  ACCESS_BACKGROUND_LOCATION: 'background location while hosting',
  FOREGROUND_SERVICE: 'background location while hosting',
  FOREGROUND_SERVICE_LOCATION: 'background location while hosting',
};

interface Introspection {
  ios: { infoPlist: { UIBackgroundModes: string[] } };
  _internal: {
    modResults: {
      android: {
        manifest: {
          manifest: {
            'uses-permission': { $: { 'android:name': string; 'tools:node'?: string } }[];
          };
        };
      };
    };
  };
}

function expectOnly(asked: string[], used: Record<string, string>): void {
  deepStrictEqual(asked.toSorted(), Object.keys(used).toSorted());
}

const env = { EXPO_PUBLIC_SERVER_URL: 'https://open-house.example' };
const { ios, _internal } = JSON.parse(
  await runExpo(['config', '--type', 'introspect', '--json'], env),
) as Introspection;

expectOnly(
  Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription')),
  { ...IOS_PERMISSIONS, ...IOS_LINKED_ONLY },
);
expectOnly(ios.infoPlist.UIBackgroundModes, IOS_BACKGROUND_MODES);
expectOnly(
  _internal.modResults.android.manifest.manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', '')),
  ANDROID_PERMISSIONS,
);
console.log('The app asks only for the permissions that it uses.');

await runExpo(
  ['export', '--platform', 'ios', '--platform', 'android', '--output-dir', 'dist/phones'],
  env,
);
console.log('The iOS and Android bundles compile.');

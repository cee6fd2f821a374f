import path from 'node:path';

import type { ExpoConfig } from 'expo/config';

import nativeColors from './src/theme/nativeColors.json';

/** Absolute, because the dev workspace extends this config from another directory. */
function getAssetPath(fileName: string): string {
  return path.join(__dirname, 'assets', fileName);
}

const apiUrl = process.env.UPCOURT_API_URL;
const buildNumber = process.env.UPCOURT_BUILD_NUMBER ?? '1';
const iosFirebaseFile = process.env.UPCOURT_GOOGLE_SERVICES_PLIST;
const androidFirebaseFile = process.env.UPCOURT_GOOGLE_SERVICES_JSON;
const androidMapsKey = process.env.UPCOURT_ANDROID_MAPS_API_KEY;

// Invite links are served by the API's host. Both systems verify only https links.
const linkHosts = apiUrl?.startsWith('https://') ? [new URL(apiUrl).hostname] : [];

// Prebuild fails when the Firebase plugins are listed without their configuration files.
const firebasePlugins =
  iosFirebaseFile || androidFirebaseFile
    ? [
        path.join(__dirname, 'plugins/withFirebaseStartup.js'),
        '@react-native-firebase/app',
        '@react-native-firebase/crashlytics',
      ]
    : [];

const config: ExpoConfig = {
  name: 'Upcourt',
  slug: 'upcourt',
  scheme: 'upcourt',
  version: '1.1.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: getAssetPath('icon.png'),
  ios: {
    bundleIdentifier: 'app.upcourt',
    buildNumber,
    associatedDomains: linkHosts.map((host) => `applinks:${host}`),
    googleServicesFile: iosFirebaseFile,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: 'app.upcourt',
    versionCode: Number(buildNumber),
    intentFilters: linkHosts.map((host) => ({
      action: 'VIEW',
      category: ['BROWSABLE', 'DEFAULT'],
      autoVerify: true,
      data: { scheme: 'https', host, pathPrefix: '/join/' },
    })),
    // Requested by Expo's template. The file picker and the share sheet need no storage permission.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
    googleServicesFile: androidFirebaseFile,
    // App storage holds the session token, which must not reach a cloud backup.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: getAssetPath('adaptive-icon.png'),
      monochromeImage: getAssetPath('adaptive-icon.png'),
      backgroundColor: nativeColors.launchBackground,
    },
  },
  plugins: [
    // Otherwise upcourt://_sitemap opens a developer's list of the routes.
    ['expo-router', { sitemap: false }],
    'expo-font',
    // The text is English, and a mirrored layout would reverse scores and courts.
    ['expo-localization', { supportsRTL: false }],
    [
      'expo-splash-screen',
      {
        image: getAssetPath('splash-icon.png'),
        imageWidth: 120,
        backgroundColor: nativeColors.launchBackground,
      },
    ],
    [
      'expo-calendar',
      {
        calendarPermission:
          'Upcourt adds your events to your calendar, and updates them when they move or are cancelled.',
        remindersPermission: false,
      },
    ],
    [
      'expo-notifications',
      { icon: getAssetPath('notification-icon.png'), color: nativeColors.notificationTint },
    ],
    // React Native Firebase links its iOS SDK through Swift Package Manager.
    ['expo-build-properties', { ios: { useFrameworks: 'dynamic' } }],
    ['react-native-maps', { androidGoogleMapsApiKey: androidMapsKey }],
    ...firebasePlugins,
  ],
  extra: { apiUrl, hasAndroidMapsKey: Boolean(androidMapsKey) },
};

export default config;

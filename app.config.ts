import path from 'node:path';

import type { ExpoConfig } from 'expo/config';

import nativeColors from './src/theme/nativeColors.json';

/** Absolute, because the dev workspace extends this config from another directory. */
function getAssetPath(fileName: string): string {
  return path.join(__dirname, 'assets', fileName);
}

const config: ExpoConfig = {
  name: 'Upcourt',
  slug: 'upcourt',
  scheme: 'upcourt',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: getAssetPath('icon.png'),
  ios: {
    bundleIdentifier: 'app.upcourt',
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: 'app.upcourt',
    // App storage holds the session token, which must not be restored on another device.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: getAssetPath('adaptive-icon.png'),
      monochromeImage: getAssetPath('adaptive-icon.png'),
      backgroundColor: nativeColors.launchBackground,
    },
  },
  plugins: [
    'expo-router',
    'expo-font',
    'expo-localization',
    [
      'expo-splash-screen',
      {
        image: getAssetPath('splash-icon.png'),
        imageWidth: 120,
        backgroundColor: nativeColors.launchBackground,
      },
    ],
    [
      'expo-notifications',
      { icon: getAssetPath('notification-icon.png'), color: nativeColors.notificationTint },
    ],
  ],
  extra: { apiUrl: process.env.UPCOURT_API_URL },
};

export default config;

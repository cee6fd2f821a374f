import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** The dev server runs on the machine that serves the bundle. */
export function getDevApiUrl(): string {
  const bundleUrl =
    Platform.OS === 'web'
      ? window.location.href
      : `http://${Constants.expoConfig?.hostUri ?? 'localhost'}`;
  return `http://${new URL(bundleUrl).hostname}:${process.env.EXPO_PUBLIC_API_PORT ?? 8000}`;
}

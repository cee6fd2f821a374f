import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** The dev server runs on the machine that serves the bundle. */
function deriveApiUrl(bundleUrl: string): string {
  return `http://${new URL(bundleUrl).hostname}:${process.env.EXPO_PUBLIC_API_PORT ?? 8000}`;
}

export function getDevApiUrl(): string {
  if (Platform.OS !== 'web')
    return deriveApiUrl(`http://${Constants.expoConfig?.hostUri ?? 'localhost'}`);
  // Each browser test worker stores the address of its own server.
  return localStorage.getItem('apiUrl') ?? deriveApiUrl(window.location.href);
}

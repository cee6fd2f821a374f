import { Platform } from 'react-native';

/** The dev server runs on the machine that serves the bundle. */
export function getDevApiUrl(): string {
  // Each browser test worker stores the address of its own server.
  const storedUrl = Platform.OS === 'web' ? localStorage.getItem('apiUrl') : null;
  // On a phone, @expo/metro-runtime sets `location` to the origin of the bundle.
  const { hostname } = window.location;
  return storedUrl ?? `http://${hostname}:${process.env.EXPO_PUBLIC_API_PORT ?? 8000}`;
}

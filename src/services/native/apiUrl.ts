import Constants from 'expo-constants';

export function getConfiguredApiUrl(): string {
  const apiUrl: unknown = Constants.expoConfig?.extra?.apiUrl;
  if (typeof apiUrl !== 'string' || apiUrl === '') {
    throw new Error('extra.apiUrl is missing from the app config: set UPCOURT_API_URL and rebuild');
  }
  return apiUrl.replace(/\/$/, '');
}

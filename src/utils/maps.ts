import { Linking, Platform } from 'react-native';

export interface MapLocation {
  name: string;
  addressText: string;
  lat: number | null;
  lng: number | null;
}

/** Also escapes parentheses, which delimit the label of a `geo:` URI. */
function encodeQueryValue(text: string): string {
  return encodeURIComponent(text).replaceAll('(', '%28').replaceAll(')', '%29');
}

function buildMapUrls({ name, addressText, lat, lng }: MapLocation): { app: string; web: string } {
  const hasCoordinates = lat !== null && lng !== null;
  const query = hasCoordinates ? `${lat},${lng}` : encodeQueryValue(addressText);
  const label = encodeQueryValue(name);
  const appleUrl = hasCoordinates
    ? `https://maps.apple.com/?ll=${query}&q=${label}`
    : `https://maps.apple.com/?address=${query}`;
  const geoUri = hasCoordinates ? `geo:0,0?q=${query}(${label})` : `geo:0,0?q=${query}`;
  return {
    app: Platform.OS === 'ios' ? appleUrl : geoUri,
    web: `https://www.google.com/maps/search/?api=1&query=${query}`,
  };
}

/** Shows `location` in the phone's maps app, or in its browser when it has no such app. */
export function openInMaps(location: MapLocation): void {
  const urls = buildMapUrls(location);
  void Linking.openURL(urls.app).catch(() => Linking.openURL(urls.web));
}

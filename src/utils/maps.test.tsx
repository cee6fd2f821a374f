import { waitFor } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';

import { openInMaps } from './maps';

const venue = { name: 'A&B (East)', addressText: '14 Mill Lane', lat: 0, lng: -0.3 };
const openUrl = jest.spyOn(Linking, 'openURL');

beforeEach(() => openUrl.mockReset().mockResolvedValue(undefined));

test('opens the coordinates with an escaped label', () => {
  openInMaps(venue);

  expect(openUrl).toHaveBeenCalledWith(
    Platform.select({
      ios: 'https://maps.apple.com/?ll=0,-0.3&q=A%26B%20%28East%29',
      android: 'geo:0,0?q=0,-0.3(A%26B%20%28East%29)',
    }),
  );
});

test('opens the address of a venue without coordinates', () => {
  openInMaps({ ...venue, lat: null, lng: null });

  expect(openUrl).toHaveBeenCalledWith(
    Platform.select({
      ios: 'https://maps.apple.com/?address=14%20Mill%20Lane',
      android: 'geo:0,0?q=14%20Mill%20Lane',
    }),
  );
});

test('falls back to the browser without a maps app', async () => {
  openUrl.mockRejectedValueOnce(new Error('No activity found to handle the URL'));

  openInMaps(venue);

  await waitFor(() =>
    expect(openUrl).toHaveBeenLastCalledWith(
      'https://www.google.com/maps/search/?api=1&query=0,-0.3',
    ),
  );
});

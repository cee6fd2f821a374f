import { buildVenue } from '@dev/testing/builders/venues';
import { createTestServices } from '@dev/testing/createTestServices';
import { FakeServer } from '@dev/testing/FakeServer';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { UiProvider } from '@/components';
import { ServicesContext } from '@/services';
import { getMapView } from '@/services/native/MapView';

import { VenueMap } from './VenueMap';

jest.mock('react-native-maps', () => ({ __esModule: true, default: 'MapView', Marker: 'Marker' }));
jest.mock('expo-constants', () => ({ __esModule: true, default: {} }));
jest.useFakeTimers();

function configureAndroidKey(hasAndroidMapsKey: boolean) {
  Object.assign(Constants, { expoConfig: { extra: { hasAndroidMapsKey } } });
}

async function renderMap({
  venue = buildVenue({ lat: 51.5, lng: 0 }),
  MapView = getMapView(),
} = {}) {
  await render(
    <ServicesContext value={{ ...createTestServices(new FakeServer()), MapView }}>
      <VenueMap venue={venue} />
    </ServicesContext>,
    { wrapper: UiProvider },
  );
}

function getHostElement(type: string) {
  const [element] = screen.container.queryAll((candidate) => candidate.type === type);
  if (!element) throw new Error(`No element of type ${type} is rendered`);
  return element;
}

function queryMap() {
  return screen.queryByLabelText('Map of Riverside Club');
}

beforeEach(() => configureAndroidKey(true));

test('puts a pin at the coordinates', async () => {
  await renderMap({ venue: buildVenue({ lat: 51.5, lng: 0 }) });

  expect(getHostElement('Marker')).toHaveProp('coordinate', { latitude: 51.5, longitude: 0 });
});

test('has no map without coordinates', async () => {
  await renderMap({ venue: buildVenue({ lat: null, lng: null }) });

  expect(queryMap()).toBeNull();
});

test('needs a key on Android only', async () => {
  configureAndroidKey(false);

  await renderMap();

  expect(queryMap() !== null).toBe(Platform.OS === 'ios');
});

test('removes a map that does not load', async () => {
  await renderMap();

  await act(() => jest.runOnlyPendingTimers());

  expect(queryMap()).toBeNull();
});

test('keeps a map that has loaded', async () => {
  await renderMap();
  await fireEvent(getHostElement('MapView'), Platform.OS === 'ios' ? 'mapReady' : 'mapLoaded');

  await act(() => jest.runOnlyPendingTimers());

  expect(queryMap()).toBeOnTheScreen();
});

test('removes a map that throws', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();

  await renderMap({
    MapView: () => {
      throw new Error('The native map module is missing');
    },
  });

  expect(queryMap()).toBeNull();
  consoleError.mockRestore();
});

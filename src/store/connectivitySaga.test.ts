import { createTestStore } from '@dev/testing/createTestStore';
import { FakeServer } from '@dev/testing/FakeServer';
import { FakeSocketServer } from '@dev/testing/FakeSocketServer';
import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import { selectHasNetwork, selectIsInForeground } from './connectivity';

function emitNetworkType(type) {
  const [listener] = NetInfo.addEventListener.mock.lastCall;
  listener({ type, isConnected: type !== 'none' });
}

function emitAppState(appState) {
  const [, listener] = AppState.addEventListener.mock.lastCall;
  listener(appState);
}

async function launchApp(networkType) {
  const socketServer = new FakeSocketServer();
  const services = { openSocket: socketServer.openSocket };
  const { store } = await createTestStore(new FakeServer(), { services });
  emitNetworkType(networkType);
  return { store, socketServer };
}

test('has no network after a launch in flight mode', async () => {
  const { store } = await launchApp('none');

  expect(selectHasNetwork(store.getState())).toBe(false);
});

test('detects a network that returned while the app was in the background', async () => {
  const { store } = await launchApp('none');
  NetInfo.refresh.mockImplementationOnce(async () => emitNetworkType('wifi'));

  emitAppState('active');

  expect(selectHasNetwork(store.getState())).toBe(true);
});

test('replaces the socket after a switch from Wi-Fi to mobile data', async () => {
  const { socketServer } = await launchApp('wifi');

  emitNetworkType('cellular');

  expect(socketServer).toMatchObject({ attemptCount: 2, connectionCount: 1 });
});

test('keeps the socket when NetInfo repeats its state', async () => {
  const { socketServer } = await launchApp('wifi');

  emitNetworkType('wifi');

  expect(socketServer.attemptCount).toBe(1);
});

test.each([
  ['inactive', true],
  ['background', false],
])('in the app state %s, isInForeground is %s', async (appState, expected) => {
  const { store } = await launchApp('wifi');

  emitAppState(appState);

  expect(selectIsInForeground(store.getState())).toBe(expected);
});

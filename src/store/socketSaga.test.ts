import { buildUser } from '@dev/testing/builders/accounts';
import { createTestStore } from '@dev/testing/createTestStore';
import { FakeServer } from '@dev/testing/FakeServer';
import { FakeSocketServer } from '@dev/testing/FakeSocketServer';

import { api } from '@/api';

import { appBackgrounded, appForegrounded, networkChanged } from './connectivity';
import { selectIsRequestFresh } from './freshness';
import { selectToken, signedOut } from './session';

async function createConnectedStore(user = buildUser()) {
  const socketServer = new FakeSocketServer();
  const services = { openSocket: socketServer.openSocket };
  const { store } = await createTestStore(new FakeServer(), { user, services });
  await jest.advanceTimersByTimeAsync(1_000);
  return { store, socketServer };
}

test('sends the token in the first frame', async () => {
  const { socketServer } = await createConnectedStore();

  expect(socketServer.receivedFrames).toEqual([{ type: 'auth', token: 'token-1' }]);
});

test('does not connect before the email is confirmed', async () => {
  const { socketServer } = await createConnectedStore(buildUser({ emailVerified: false }));

  expect(socketServer.attemptCount).toBe(0);
});

test('backs off while the server is unreachable', async () => {
  const { socketServer } = await createConnectedStore();
  socketServer.mode = 'unreachable';

  socketServer.dropConnections();
  await jest.advanceTimersByTimeAsync(15_000);

  // The first connection, then retries after at most 1, 2, 4 and 8 seconds.
  expect(socketServer.attemptCount).toBe(5);
});

test.each([appBackgrounded(), networkChanged(false), signedOut()])(
  'disconnects on $type',
  async (action) => {
    const { store, socketServer } = await createConnectedStore();

    store.dispatch(action);

    expect(socketServer.connectionCount).toBe(0);
  },
);

test.each([
  [appForegrounded(), appBackgrounded()],
  [networkChanged(true), networkChanged(false)],
])('reconnects without a delay on %j', async (resumeAction, suspendAction) => {
  const { store, socketServer } = await createConnectedStore();
  store.dispatch(suspendAction);

  store.dispatch(resumeAction);

  expect(socketServer.connectionCount).toBe(1);
});

test('ends the session when the socket rejects the token', async () => {
  const { store, socketServer } = await createConnectedStore();
  socketServer.error = { status: 401, message: 'Please sign in again.' };

  socketServer.dropConnections();
  await jest.advanceTimersByTimeAsync(1_000);

  expect(selectToken(store.getState())).toBeNull();
});

test('defers the rest of a burst of group changes to one later refresh', async () => {
  const { store, socketServer } = await createConnectedStore();
  socketServer.sendFrame({ type: 'group:changed', groupId: 1 });
  const { requestId } = store.dispatch(api.endpoints.listBlockedUsers.initiate());

  socketServer.sendFrame({ type: 'group:changed', groupId: 1 });

  expect(selectIsRequestFresh(store.getState(), requestId)).toBe(true);
  await jest.advanceTimersByTimeAsync(1_000);
  expect(selectIsRequestFresh(store.getState(), requestId)).toBe(false);
});

import { FakePushClient } from '@dev/services/FakePushClient';
import { buildUser } from '@dev/testing/builders/accounts';
import { createTestStore } from '@dev/testing/createTestStore';
import { FakeServer } from '@dev/testing/FakeServer';

import type { UserResponse } from '@/api';

import { appForegrounded } from './connectivity';
import { signedIn, signedOut } from './session';

let server: FakeServer;
let pushClient: FakePushClient;

beforeEach(() => {
  server = new FakeServer()
    .setReply('PUT /me/device', { isPushAvailable: true })
    .setReply('DELETE /me/device', null);
  pushClient = new FakePushClient('granted');
});

function runPendingWork() {
  return jest.advanceTimersByTimeAsync(100);
}

async function launchApp(user: UserResponse | null = buildUser()) {
  const { store } = await createTestStore(server, { user, services: { pushClient } });
  await runPendingWork();
  return store;
}

test('registers the device once per launch', async () => {
  const store = await launchApp();

  store.dispatch(appForegrounded());
  await runPendingWork();

  expect(server.listRequests('PUT /me/device')).toMatchObject([
    { body: await pushClient.getToken() },
  ]);
});

test('registers nothing before the email is confirmed', async () => {
  await launchApp(buildUser({ emailVerified: false }));

  expect(server.listRequests('PUT /me/device')).toEqual([]);
});

test('registers a rotated token', async () => {
  await launchApp();

  pushClient.changeToken({ platform: 'ios', token: 'rotated' });
  await runPendingWork();

  expect(server.listRequests('PUT /me/device').at(-1)?.body.token).toBe('rotated');
});

test('registers the same token for the next user', async () => {
  const store = await launchApp();

  store.dispatch(signedOut());
  store.dispatch(signedIn({ token: 'second-session', user: buildUser({ id: 2 }) }));
  await runPendingWork();

  expect(server.listRequests('PUT /me/device').at(-1)?.token).toBe('second-session');
});

test('retries a registration after a server error', async () => {
  server.setError('PUT /me/device', 503);
  await launchApp();

  server.setReply('PUT /me/device', { isPushAvailable: true });
  await jest.advanceTimersByTimeAsync(10_000);

  expect(server.listRequests('PUT /me/device')).toHaveLength(2);
});

test('unregisters when the permission is gone on return to the foreground', async () => {
  const store = await launchApp();

  pushClient.permission = 'blocked';
  store.dispatch(appForegrounded());
  await runPendingWork();

  expect(server.listRequests('DELETE /me/device')).toHaveLength(1);
});

test('unregisters when the permission is gone at the next launch', async () => {
  (await launchApp()).sagaTask.cancel();

  pushClient.permission = 'blocked';
  await launchApp(null);

  expect(server.listRequests('DELETE /me/device')).toHaveLength(1);
});

test('clears the delivered pushes on sign-out', async () => {
  const store = await launchApp();
  const clearPushes = jest.spyOn(pushClient, 'clearPushes');

  store.dispatch(signedOut());
  await runPendingWork();

  expect(clearPushes).toHaveBeenCalled();
});

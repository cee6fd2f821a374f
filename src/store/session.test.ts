import { buildUser } from '@dev/testing/builders/accounts';
import { createAuthServer, fixedCode } from '@dev/testing/createAuthServer';
import { createTestStore } from '@dev/testing/createTestStore';
import { FakeServer, HttpError } from '@dev/testing/FakeServer';

import { api } from '@/api';

import { networkChanged } from './connectivity';
import { selectToken, selectTokensToRevoke, selectUser, signedIn, signedOut } from './session';

test('restores a confirmed user when the app restarts before Continue', async () => {
  const server = createAuthServer();
  const { store } = await createTestStore(server, { user: buildUser({ emailVerified: false }) });
  const confirmEmailRequest = { code: fixedCode };
  await store.dispatch(api.endpoints.confirmEmail.initiate({ confirmEmailRequest }));
  await jest.advanceTimersByTimeAsync(1_000);

  const { store: restartedStore } = await createTestStore(server, { user: null });

  expect(selectUser(restartedStore.getState()).emailVerified).toBe(true);
});

test('clears the token after a 401', async () => {
  const { store } = await createTestStore(createAuthServer().setError('GET /me', 401));

  await store.dispatch(api.endpoints.getProfile.initiate());

  expect(selectToken(store.getState())).toBeNull();
});

test('clears the cache after a 401', async () => {
  const { store } = await createTestStore(createAuthServer().setError('GET /me', 401));
  await store.dispatch(api.endpoints.listGroups.initiate());

  await store.dispatch(api.endpoints.getProfile.initiate());

  expect(api.endpoints.listGroups.select()(store.getState()).data).toBeUndefined();
});

test('ignores a late 401 for an earlier session', async () => {
  const server = new FakeServer();
  const { store } = await createTestStore(server);
  server.setHandler('GET /me', () => {
    store.dispatch(signedIn({ token: 'newer-token', user: buildUser() }));
    throw new HttpError(401);
  });

  await store.dispatch(api.endpoints.getProfile.initiate());

  expect(selectToken(store.getState())).toBe('newer-token');
});

test('revokes the token on the server after a sign-out', async () => {
  const server = createAuthServer();
  const { store } = await createTestStore(server);

  store.dispatch(signedOut());
  await jest.advanceTimersByTimeAsync(60_000);

  expect(server.listRequests('POST /auth/logout').map(({ token }) => token)).toEqual(['token-1']);
});

test('repeats an unanswered revocation when the network returns', async () => {
  const server = new FakeServer();
  const { store } = await createTestStore(server);
  store.dispatch(signedOut());
  await jest.advanceTimersByTimeAsync(0);

  store.dispatch(networkChanged(true));
  await jest.advanceTimersByTimeAsync(0);

  expect(server.listRequests('POST /auth/logout')).toHaveLength(2);
});

test('revokes the token of an offline sign-out after a restart', async () => {
  const { store } = await createTestStore(new FakeServer());
  store.dispatch(signedOut());
  await jest.advanceTimersByTimeAsync(1_000);
  const server = createAuthServer();

  await createTestStore(server, { user: null });
  await jest.advanceTimersByTimeAsync(0);

  expect(server.listRequests('POST /auth/logout').map(({ token }) => token)).toEqual(['token-1']);
});

test('deletes a token once it is revoked', async () => {
  const { store } = await createTestStore(createAuthServer());

  store.dispatch(signedOut());
  await jest.advanceTimersByTimeAsync(0);

  expect(selectTokensToRevoke(store.getState())).toEqual([]);
});

test('does not repeat the revocation of an invalid token', async () => {
  const server = new FakeServer().setError('POST /auth/logout', 401);
  const { store } = await createTestStore(server);

  store.dispatch(signedOut());
  await jest.advanceTimersByTimeAsync(60_000);

  expect(server.listRequests('POST /auth/logout')).toHaveLength(1);
});

test('gives the crash reporter the user id only while signed in', async () => {
  const user = buildUser({ id: 7 });
  const { store, services } = await createTestStore(createAuthServer(), { user });

  store.dispatch(signedOut());

  expect(services.crashReporter.setUserId.mock.calls).toEqual([[null], ['7'], [null]]);
});

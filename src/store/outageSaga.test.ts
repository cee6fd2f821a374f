import { buildHome } from '@dev/testing/builders/home';
import { createTestStore } from '@dev/testing/createTestStore';
import { FakeServer } from '@dev/testing/FakeServer';

import { api } from '@/api';

import { networkChanged } from './connectivity';
import { selectIsRequestFresh } from './freshness';

function fetchHome(store) {
  return store.dispatch(api.endpoints.getHome.initiate({ groupId: 1 }, { forceRefetch: true }));
}

async function createStoreAfterFailedRequest() {
  const server = new FakeServer();
  const { store } = await createTestStore(server);
  await jest.advanceTimersByTimeAsync(2_000);
  const { requestId } = await fetchHome(store);
  return { server, store, requestId };
}

test('marks the cache stale 15 seconds after a request got no reply', async () => {
  const { store, requestId } = await createStoreAfterFailedRequest();

  await jest.advanceTimersByTimeAsync(15_000);

  expect(selectIsRequestFresh(store.getState(), requestId)).toBe(false);
});

test('keeps the cache fresh once the server has replied', async () => {
  const { server, store } = await createStoreAfterFailedRequest();
  server.setReply('GET /groups/1/home', buildHome());

  const { requestId } = await fetchHome(store);
  await jest.advanceTimersByTimeAsync(15_000);

  expect(selectIsRequestFresh(store.getState(), requestId)).toBe(true);
});

test('causes no refetch without a network', async () => {
  const { store, requestId } = await createStoreAfterFailedRequest();

  store.dispatch(networkChanged(false));
  await jest.advanceTimersByTimeAsync(15_000);

  expect(selectIsRequestFresh(store.getState(), requestId)).toBe(true);
});

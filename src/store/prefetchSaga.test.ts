import { buildEventDetail, buildEventSummary } from '@dev/testing/builders/events';
import { buildHome } from '@dev/testing/builders/home';
import { createTestStore } from '@dev/testing/createTestStore';
import { FakeServer } from '@dev/testing/FakeServer';

import { api } from '@/api';

import { serverDataChanged } from './freshness';
import { groupOpened, signedOut } from './session';

const homeRoute = 'GET /groups/1/home';

async function openGroup(events = [buildEventSummary()]) {
  const server = new FakeServer()
    .setReply(homeRoute, buildHome())
    .setReply('GET /groups/1/events', { items: events, nextCursor: null })
    .setReply('GET /events/1', buildEventDetail());
  const { store } = await createTestStore(server);
  await jest.advanceTimersByTimeAsync(0);
  store.dispatch(groupOpened(1));
  return { server, store };
}

test('fetches the next three events that are not cancelled', async () => {
  const events = [1, 2, 3, 4, 5].map((id) =>
    buildEventSummary({ id, state: id === 2 ? 'cancelled' : 'scheduled' }),
  );
  const { server } = await openGroup(events);

  await jest.advanceTimersByTimeAsync(5_000);

  const routes = server.requests.map(({ route }) => route);
  expect(routes.filter((route) => route.startsWith('GET /events'))).toEqual([
    'GET /events/1',
    'GET /events/3',
    'GET /events/4',
  ]);
});

test('skips a screen that has just loaded', async () => {
  const { server, store } = await openGroup();

  void store.dispatch(api.endpoints.getHome.initiate({ groupId: 1 }));
  await jest.advanceTimersByTimeAsync(5_000);

  expect(server.listRequests(homeRoute)).toHaveLength(1);
});

test('fetches once more after a burst of changes', async () => {
  const { server, store } = await openGroup();
  await jest.advanceTimersByTimeAsync(5_000);

  for (let changeCount = 0; changeCount < 10; changeCount += 1) store.dispatch(serverDataChanged());
  await jest.advanceTimersByTimeAsync(40_000);

  expect(server.listRequests(homeRoute)).toHaveLength(2);
});

test('fetches nothing after sign-out', async () => {
  const { server, store } = await openGroup();

  store.dispatch(signedOut());
  await jest.advanceTimersByTimeAsync(5_000);

  expect(server.listRequests(homeRoute)).toEqual([]);
});

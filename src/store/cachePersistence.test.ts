import { buildUser } from '@dev/testing/builders/accounts';
import { buildEventDetail, buildRsvp } from '@dev/testing/builders/events';
import { buildHome } from '@dev/testing/builders/home';
import { createTestStore } from '@dev/testing/createTestStore';
import { FakeServer } from '@dev/testing/FakeServer';
import AsyncStorage from '@react-native-async-storage/async-storage';

import { api } from '@/api';

import { appBackgrounded } from './connectivity';
import { commandQueued, selectOutboxItems } from './outbox/slice';
import { selectToken, signedIn, tokenRejected } from './session';

const { getEvent, getHome } = api.endpoints;
const selectHome = getHome.select({ groupId: 1 });

async function createStoreWithCachedHome() {
  const server = new FakeServer().setReply('GET /groups/1/home', buildHome());
  const { store } = await createTestStore(server);
  await store.dispatch(getHome.initiate({ groupId: 1 }));
  return { server, store };
}

async function stopApp(store) {
  await jest.advanceTimersByTimeAsync(1_000);
  store.sagaTask.cancel();
  jest.clearAllTimers();
}

async function restoreState() {
  const { store } = await createTestStore(new FakeServer(), { user: null });
  return store.getState();
}

/** Caches 52 events of a group of 500 whose names take three bytes a character. */
async function cacheLargeSeason(server, store) {
  const attendees = Array.from({ length: 500 }, (_, id) => ({
    id,
    displayName: '網'.repeat(40),
    isSub: false,
    rsvp: buildRsvp(),
    isAnsweredByCaptain: false,
  }));
  for (let eventId = 1; eventId <= 52; eventId += 1) {
    server.setReply(`GET /events/${eventId}`, buildEventDetail({ id: eventId, attendees }));
    jest.advanceTimersByTime(1);
    await store.dispatch(getEvent.initiate({ eventId }));
  }
}

test('restores an entry that was being refetched when the app was killed', async () => {
  const { server, store } = await createStoreWithCachedHome();
  server.setHandler('GET /groups/1/home', () => new Promise(() => {}));
  void store.dispatch(getHome.initiate({ groupId: 1 }, { forceRefetch: true }));

  await stopApp(store);

  expect(selectHome(await restoreState())).toMatchObject({
    status: 'fulfilled',
    data: buildHome(),
  });
});

test('keeps the stored cache of a 500-member group under 2 MB', async () => {
  const { server, store } = await createStoreWithCachedHome();

  await cacheLargeSeason(server, store);
  await stopApp(store);

  const byteCount = Buffer.byteLength(await AsyncStorage.getItem('persist:cache'));
  expect(byteCount).toBeGreaterThan(1_000_000);
  expect(byteCount).toBeLessThan(2_000_000);
});

test('keeps Home when newer entries fill the cache', async () => {
  const { server, store } = await createStoreWithCachedHome();

  await cacheLargeSeason(server, store);
  await stopApp(store);

  expect(selectHome(await restoreState()).data).toEqual(buildHome());
});

test('keeps the token and the outbox when the cache is unreadable', async () => {
  const { store } = await createStoreWithCachedHome();
  store.dispatch(commandQueued({ kind: 'rsvp', groupId: 1, eventId: 1, answer: 'in' }));
  await stopApp(store);
  jest.spyOn(console, 'log').mockImplementation(() => {});
  await AsyncStorage.setItem('persist:cache', '{"queries":"{truncat');

  const state = await restoreState();

  expect(selectToken(state)).toBe('token-1');
  expect(selectOutboxItems(state)).toHaveLength(1);
});

test('leaves nothing of one user in the stored cache of the next', async () => {
  const { store } = await createStoreWithCachedHome();
  await jest.advanceTimersByTimeAsync(1_000);

  store.dispatch(tokenRejected());
  store.dispatch(signedIn({ token: 'token-2', user: buildUser({ id: 2 }) }));
  await stopApp(store);

  expect(selectHome(await restoreState()).data).toBeUndefined();
});

test.each(['exportResults', 'exportStandings'])('does not store the file of %s', async (name) => {
  const { server, store } = await createStoreWithCachedHome();
  const file = { fileName: 'winter.csv', content: 'Rank,Player' };
  server
    .setReply('GET /series/1/exports/results', file)
    .setReply('GET /series/1/exports/standings', file);

  await store.dispatch(api.endpoints[name].initiate({ seriesId: 1 })).unwrap();
  await stopApp(store);

  expect(await AsyncStorage.getItem('persist:cache')).not.toContain(file.content);
});

test('does not restore an entry whose refetch was refused', async () => {
  const { server, store } = await createStoreWithCachedHome();
  server.setError('GET /groups/1/home', 404);

  await store.dispatch(getHome.initiate({ groupId: 1 }, { forceRefetch: true }));
  await stopApp(store);

  expect(selectHome(await restoreState()).data).toBeUndefined();
});

test('discards a cache of another version', async () => {
  const { store } = await createStoreWithCachedHome();
  await stopApp(store);

  await AsyncStorage.mergeItem('persist:cache', JSON.stringify({ _persist: '{"version":1}' }));

  expect(selectHome(await restoreState()).data).toBeUndefined();
});

test('writes without a timer when the app enters the background', async () => {
  const { store } = await createStoreWithCachedHome();

  store.dispatch(appBackgrounded());

  expect(await AsyncStorage.getItem('persist:cache')).toContain('getHome');
});

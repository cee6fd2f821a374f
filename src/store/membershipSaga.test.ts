import { buildEventDetail } from '@dev/testing/builders/events';
import { buildGroup, buildGroupList } from '@dev/testing/builders/groups';
import { createTestStore } from '@dev/testing/createTestStore';
import { FakeServer } from '@dev/testing/FakeServer';
import AsyncStorage from '@react-native-async-storage/async-storage';

import { api } from '@/api';

import { commandQueued, selectOutboxItems } from './outbox/slice';
import { groupOpened, selectLastGroupId } from './session';

const riverside = buildGroup({ id: 1, name: 'Riverside Padel' });
const oakHill = buildGroup({ id: 2, name: 'Oak Hill Tennis' });

async function dispatchAndSettle(store, action) {
  store.dispatch(action);
  await jest.advanceTimersByTimeAsync(1000);
}

function fetchGroups(store) {
  return dispatchAndSettle(store, api.util.prefetch('listGroups', undefined, { force: true }));
}

/** Caches both groups and an event of group 1, then removes the user from group 1 on the server. */
async function createStoreOfRemovedMember() {
  const server = new FakeServer()
    .setReply('GET /groups', buildGroupList([riverside, oakHill]))
    .setReply('GET /events/1', buildEventDetail({ seriesName: 'Winter Ladder' }));
  const { store } = await createTestStore(server);
  store.dispatch(api.util.prefetch('getEvent', { eventId: 1 }, {}));
  store.dispatch(groupOpened(1));
  await fetchGroups(store);
  server.setReply('GET /groups', buildGroupList([oakHill]));
  return { server, store };
}

test('a membership_removed reply erases the group from memory and storage', async () => {
  const { server, store } = await createStoreOfRemovedMember();
  server.setError('PUT /events/1/rsvp', 403, { code: 'membership_removed' });

  await dispatchAndSettle(
    store,
    commandQueued({ kind: 'rsvp', groupId: 1, eventId: 1, answer: 'in' }),
  );

  const storedEntries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(JSON.stringify([store.getState(), storedEntries])).not.toMatch(/Riverside|Winter|rsvp/);
});

test('keeps the outbox items of other groups', async () => {
  const { store } = await createStoreOfRemovedMember();
  store.dispatch(commandQueued({ kind: 'rsvp', groupId: 1, eventId: 1, answer: 'in' }));
  store.dispatch(commandQueued({ kind: 'rsvp', groupId: 2, eventId: 20, answer: 'in' }));

  await fetchGroups(store);

  expect(selectOutboxItems(store.getState())).toMatchObject([{ command: { eventId: 20 } }]);
});

test('keeps the other groups in the cached list', async () => {
  const { store } = await createStoreOfRemovedMember();

  await fetchGroups(store);

  expect(api.endpoints.listGroups.select()(store.getState()).data.items).toEqual([oakHill]);
});

test('no longer opens the app on that group', async () => {
  const { store } = await createStoreOfRemovedMember();

  await fetchGroups(store);

  expect(selectLastGroupId(store.getState())).toBeNull();
});

test('keeps the cache when the group list fails to load', async () => {
  const { server, store } = await createStoreOfRemovedMember();
  server.setError('GET /groups', 503);

  await fetchGroups(store);

  expect(await AsyncStorage.getItem('persist:cache')).toContain('Winter Ladder');
});

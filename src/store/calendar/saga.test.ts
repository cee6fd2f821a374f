import { FakeCalendar } from '@dev/services/FakeCalendar';
import { buildEventSummary } from '@dev/testing/builders/events';
import { buildGroup, buildGroupList } from '@dev/testing/builders/groups';
import { createTestStore } from '@dev/testing/createTestStore';
import { FakeServer } from '@dev/testing/FakeServer';

import { api } from '@/api';

import { serverDataChanged } from '../freshness';
import { signedOut } from '../session';
import { upsertEntries } from './entries';

const eventsRoute = 'GET /groups/1/events';
const movedTimes = { startsAt: '2027-01-14T20:00:00+01:00', endsAt: '2027-01-14T21:30:00+01:00' };
const cancelledTitle = 'Cancelled: Winter Ladder · week 5';
const twoEvents = [1, 2].map((id) => buildEventSummary({ id }));
const twoCancelledEvents = [1, 2].map((id) => buildEventSummary({ id, state: 'cancelled' }));

async function createAppWithEntries(addedEvents = [buildEventSummary()]) {
  const calendar = new FakeCalendar('granted');
  await upsertEntries(calendar, addedEvents);
  const server = new FakeServer().setReply('GET /groups', buildGroupList([buildGroup()]));
  const { store, services } = await createTestStore(server, { services: { calendar } });
  await store.dispatch(api.endpoints.listGroups.initiate());

  async function runSync(items?) {
    if (items) server.setReply(eventsRoute, { items, nextCursor: null });
    store.dispatch(serverDataChanged());
    await jest.advanceTimersByTimeAsync(31_000);
  }
  return { calendar, server, store, runSync, recordError: services.crashReporter.recordError };
}

test('moves the entry of a moved event', async () => {
  const { calendar, runSync } = await createAppWithEntries();

  await runSync([buildEventSummary(movedTimes)]);

  expect(calendar.entries).toMatchObject([
    { startDate: new Date(movedTimes.startsAt), endDate: new Date(movedTimes.endsAt) },
  ]);
});

test('moves a past entry whose event was postponed', async () => {
  const pastTimes = { startsAt: '2027-01-05T19:00:00+01:00', endsAt: '2027-01-05T20:30:00+01:00' };
  const { calendar, runSync } = await createAppWithEntries([buildEventSummary(pastTimes)]);

  await runSync([buildEventSummary(movedTimes)]);

  expect(calendar.entries).toMatchObject([{ startDate: new Date(movedTimes.startsAt) }]);
});

test('updates the location after a change of venue', async () => {
  const { calendar, runSync } = await createAppWithEntries();

  await runSync([buildEventSummary({ venue: { name: 'North Park', addressText: '2 Hill Road' } })]);

  expect(calendar.entries).toMatchObject([{ location: 'North Park, 2 Hill Road' }]);
});

test('marks the entry of a cancelled event', async () => {
  const { calendar, runSync } = await createAppWithEntries();

  await runSync([buildEventSummary({ state: 'cancelled' })]);

  expect(calendar.entries).toMatchObject([{ title: cancelledTitle }]);
});

test('keeps notes that the user added', async () => {
  const { calendar, runSync } = await createAppWithEntries();
  calendar.entries[0].notes += '\nBring balls';

  await runSync([buildEventSummary({ state: 'cancelled' })]);

  expect(calendar.entries).toMatchObject([
    { title: cancelledTitle, notes: expect.stringContaining('Bring balls') },
  ]);
});

test('does not write an unchanged entry', async () => {
  const { calendar, runSync } = await createAppWithEntries();
  const updateEntry = jest.spyOn(calendar, 'updateEntry');

  await runSync([buildEventSummary()]);

  expect(updateEntry).not.toHaveBeenCalled();
});

test('skips an entry that the user deleted', async () => {
  const { calendar, runSync } = await createAppWithEntries(twoEvents);
  calendar.entries.shift();

  await runSync(twoCancelledEvents);

  expect(calendar.entries).toMatchObject([{ id: '2', title: cancelledTitle }]);
});

test('continues after an entry that cannot be updated', async () => {
  const { calendar, runSync } = await createAppWithEntries(twoEvents);
  Object.freeze(calendar.entries[0]);

  await runSync(twoCancelledEvents);

  expect(calendar.entries[1].title).toBe(cancelledTitle);
});

test('does not request a permission that was withdrawn', async () => {
  const { calendar, runSync } = await createAppWithEntries();
  calendar.permission = 'requestable';
  const requestPermission = jest.spyOn(calendar, 'requestPermission');

  await runSync([buildEventSummary(movedTimes)]);

  expect(requestPermission).not.toHaveBeenCalled();
});

test('fetches no events of a group without entries', async () => {
  const { server, runSync } = await createAppWithEntries([]);

  await runSync([buildEventSummary()]);

  expect(server.listRequests(eventsRoute)).toEqual([]);
});

test('synchronizes again after the server was unreachable', async () => {
  const { calendar, runSync } = await createAppWithEntries();
  await runSync();

  await runSync([buildEventSummary({ state: 'cancelled' })]);

  expect(calendar.entries).toMatchObject([{ title: cancelledTitle }]);
});

test('reports no error when the server is unreachable', async () => {
  const { runSync, recordError } = await createAppWithEntries();

  await runSync();

  expect(recordError).not.toHaveBeenCalled();
});

test('reports no error when a sign-out aborts the request', async () => {
  const { server, store, runSync, recordError } = await createAppWithEntries();
  server.setHandler(eventsRoute, () => store.dispatch(signedOut()));

  await runSync();

  expect(recordError).not.toHaveBeenCalled();
});

import { buildEventDetail, buildEventSummary, buildRsvp } from '@dev/testing/builders/events';
import { buildHome } from '@dev/testing/builders/home';
import { createTestStore } from '@dev/testing/createTestStore';
import { FakeServer } from '@dev/testing/FakeServer';

import { eventPagesApi } from '@/api';

import { commandQueued } from './slice';

const { getEvent, getHome, listEventPages } = eventPagesApi.endpoints;
const acceptedRsvp = buildRsvp({ answer: 'in', waitlistPosition: 1 });

function createServer() {
  return new FakeServer()
    .setReply('PUT /events/1/rsvp', acceptedRsvp)
    .setReply('GET /events/1', buildEventDetail())
    .setReply('GET /groups/1/home', buildHome())
    .setReply('GET /groups/1/events', { items: [buildEventSummary()], nextCursor: null });
}

test('writes an accepted answer to every cached copy of the event', async () => {
  const { store } = await createTestStore(createServer());
  await store.dispatch(getEvent.initiate({ eventId: 1 }));
  await store.dispatch(getHome.initiate({ groupId: 1 }));
  await store.dispatch(listEventPages.initiate({ groupId: 1 }));

  store.dispatch(commandQueued({ kind: 'rsvp', groupId: 1, eventId: 1, answer: 'in' }));
  await jest.advanceTimersByTimeAsync(0);

  const state = store.getState();
  expect([
    getEvent.select({ eventId: 1 })(state).data.myRsvp,
    getHome.select({ groupId: 1 })(state).data.nextEvent.myRsvp,
    listEventPages.select({ groupId: 1 })(state).data.pages[0].items[0].myRsvp,
  ]).toEqual([acceptedRsvp, acceptedRsvp, acceptedRsvp]);
});

test('keeps an accepted answer when an earlier read arrives after it', async () => {
  const server = createServer().setDelayedReply('GET /events/1', buildEventDetail(), 500);
  const { store } = await createTestStore(server);
  void store.dispatch(getEvent.initiate({ eventId: 1 }));

  store.dispatch(commandQueued({ kind: 'rsvp', groupId: 1, eventId: 1, answer: 'in' }));
  await jest.advanceTimersByTimeAsync(500);

  expect(getEvent.select({ eventId: 1 })(store.getState()).data.myRsvp).toEqual(acceptedRsvp);
});

import { buildUser } from '@dev/testing/builders/accounts';
import { buildRsvp } from '@dev/testing/builders/events';
import { createTestStore } from '@dev/testing/createTestStore';
import { FakeServer, HttpError } from '@dev/testing/FakeServer';
import AsyncStorage from '@react-native-async-storage/async-storage';

import { networkChanged } from '../connectivity';
import { signedIn, signedOut } from '../session';
import { commandQueued, selectOutboxItems } from './slice';

const rsvpRoute = 'PUT /events/1/rsvp';

function queueRsvp(answer, eventId = 1) {
  return commandQueued({ kind: 'rsvp', groupId: 1, eventId, answer });
}

function listSentAnswers(server) {
  return server.listRequests(rsvpRoute).map(({ body }) => body.answer);
}

test('writes an item to storage before sending it', async () => {
  let storedOutbox;
  const server = new FakeServer().setHandler(rsvpRoute, async () => {
    storedOutbox = await AsyncStorage.getItem('persist:outbox');
  });
  const { store } = await createTestStore(server);

  const { payload: item } = store.dispatch(queueRsvp('in'));
  await jest.advanceTimersByTimeAsync(0);

  expect(storedOutbox).toContain(item.id);
});

test('sends an offline answer with its age once the network returns', async () => {
  const server = new FakeServer().setReply(rsvpRoute, buildRsvp());
  const { store } = await createTestStore(server);
  store.dispatch(networkChanged(false));
  store.dispatch(queueRsvp('in'));
  await jest.advanceTimersByTimeAsync(60_000);

  store.dispatch(networkChanged(true));
  await jest.advanceTimersByTimeAsync(0);

  expect(server.listRequests(rsvpRoute)).toMatchObject([{ body: { answer: 'in', ageMs: 60_000 } }]);
});

test('keeps one request in flight', async () => {
  const server = new FakeServer().setDelayedReply(rsvpRoute, buildRsvp(), 5_000);
  const { store } = await createTestStore(server);

  store.dispatch(queueRsvp('in', 1));
  store.dispatch(queueRsvp('in', 2));
  await jest.advanceTimersByTimeAsync(4_000);

  expect(server.listRequests('PUT /events/2/rsvp')).toEqual([]);
});

test('replaces a queued answer with a newer one for the same event', async () => {
  const server = new FakeServer().setReply(rsvpRoute, buildRsvp());
  const { store } = await createTestStore(server);
  store.dispatch(networkChanged(false));

  store.dispatch(queueRsvp('in'));
  store.dispatch(queueRsvp('out'));
  store.dispatch(networkChanged(true));
  await jest.advanceTimersByTimeAsync(0);

  expect(listSentAnswers(server)).toEqual(['out']);
});

test('dates an answer after the slow request that preceded it', async () => {
  const server = new FakeServer().setDelayedReply(rsvpRoute, buildRsvp(), 5_000);
  const { store } = await createTestStore(server);
  store.dispatch(queueRsvp('in'));
  await jest.advanceTimersByTimeAsync(1_000);

  store.dispatch(queueRsvp('out'));
  await jest.advanceTimersByTimeAsync(4_000);

  expect(server.listRequests(rsvpRoute).map(({ body }) => body)).toEqual([
    { answer: 'in', ageMs: 0 },
    { answer: 'out', ageMs: 0 },
  ]);
});

test('retries after a 503 until the server accepts', async () => {
  const server = new FakeServer().setError(rsvpRoute, 503);
  const { store } = await createTestStore(server);
  store.dispatch(queueRsvp('in'));
  await jest.advanceTimersByTimeAsync(600_000);

  server.setReply(rsvpRoute, buildRsvp());
  await jest.advanceTimersByTimeAsync(60_000);

  expect(listSentAnswers(server).length).toBeGreaterThan(10);
  expect(selectOutboxItems(store.getState())).toEqual([]);
});

test('does not retry a refused item', async () => {
  const server = new FakeServer().setError(rsvpRoute, 409);
  const { store } = await createTestStore(server);

  store.dispatch(queueRsvp('in'));
  await jest.advanceTimersByTimeAsync(120_000);

  expect(listSentAnswers(server)).toEqual(['in']);
});

test('keeps a refused item with its reason', async () => {
  const server = new FakeServer().setError(rsvpRoute, 409, {
    message: 'This event was cancelled.',
  });
  const { store } = await createTestStore(server);

  store.dispatch(queueRsvp('in'));
  await jest.advanceTimersByTimeAsync(0);

  expect(selectOutboxItems(store.getState())).toMatchObject([
    { status: 'refused', refusalMessage: 'This event was cancelled.' },
  ]);
});

test('drops a refusal that arrives after a newer answer was queued', async () => {
  const server = new FakeServer().setHandler(rsvpRoute, ({ body }) => {
    if (body.answer === 'in') throw new HttpError(409);
    return buildRsvp({ answer: 'out' });
  });
  const { store } = await createTestStore(server);

  store.dispatch(queueRsvp('in'));
  store.dispatch(queueRsvp('out'));
  await jest.advanceTimersByTimeAsync(0);

  expect(selectOutboxItems(store.getState())).toEqual([]);
});

test('a single answer replaces its part of a refused advance RSVP', async () => {
  const server = new FakeServer()
    .setError('POST /rsvps/advance', 404)
    .setReply(rsvpRoute, buildRsvp());
  const { store } = await createTestStore(server);
  store.dispatch(
    commandQueued({ kind: 'advanceRsvp', groupId: 1, eventIds: [1, 2], answer: 'in' }),
  );
  await jest.advanceTimersByTimeAsync(0);

  store.dispatch(queueRsvp('out', 1));
  await jest.advanceTimersByTimeAsync(0);

  expect(selectOutboxItems(store.getState())).toMatchObject([
    { status: 'refused', command: { kind: 'rsvp', eventId: 2, answer: 'in' } },
  ]);
});

test('reports a malformed reply to the crash reporter', async () => {
  const server = new FakeServer().setReply('POST /rsvps/advance', null);
  const { store, services } = await createTestStore(server);

  store.dispatch(commandQueued({ kind: 'advanceRsvp', groupId: 1, eventIds: [1], answer: 'in' }));
  await jest.advanceTimersByTimeAsync(0);

  expect(services.crashReporter.recordError).toHaveBeenCalledWith(expect.any(TypeError));
});

test('sends an item that was in flight when the app was killed', async () => {
  const { store } = await createTestStore(
    new FakeServer().setDelayedReply(rsvpRoute, buildRsvp(), 9_000),
  );
  store.dispatch(queueRsvp('in'));
  await jest.advanceTimersByTimeAsync(100);
  store.sagaTask.cancel();
  const server = new FakeServer().setReply(rsvpRoute, buildRsvp());

  await createTestStore(server, { user: null });
  await jest.advanceTimersByTimeAsync(0);

  expect(listSentAnswers(server)).toEqual(['in']);
});

test.each([
  { userId: 1, expectedTokens: ['token-1', 'new-token'] },
  { userId: 2, expectedTokens: ['token-1'] },
])(
  'after a 401 for user 1, user $userId signing in sends $expectedTokens',
  async ({ userId, expectedTokens }) => {
    const server = new FakeServer().setError(rsvpRoute, 401);
    const { store } = await createTestStore(server);
    store.dispatch(queueRsvp('in'));
    await jest.advanceTimersByTimeAsync(0);
    server.setReply(rsvpRoute, buildRsvp());

    store.dispatch(signedIn({ token: 'new-token', user: buildUser({ id: userId }) }));
    await jest.advanceTimersByTimeAsync(0);

    expect(server.listRequests(rsvpRoute).map(({ token }) => token)).toEqual(expectedTokens);
  },
);

test('drops unsent items on sign-out', async () => {
  const { store } = await createTestStore(new FakeServer());
  store.dispatch(queueRsvp('in'));

  store.dispatch(signedOut());

  expect(selectOutboxItems(store.getState())).toEqual([]);
});

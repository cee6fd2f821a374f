import { createTestStore } from '@dev/testing/createTestStore';
import { FakeServer } from '@dev/testing/FakeServer';
import { FakeSocketServer } from '@dev/testing/FakeSocketServer';
import AsyncStorage from '@react-native-async-storage/async-storage';

const score = { assignmentId: 7, sideA: [1], sideB: [2], sets: [{ a: 6, b: 3 }] };

// Phones hold these shapes across app updates. A new shape needs a migration, not an edit here.
test.each([
  {
    command: { kind: 'rsvp', groupId: 1, eventId: 5, answer: 'in' },
    expected: { route: 'PUT /events/5/rsvp', body: { answer: 'in', ageMs: 1000 } },
  },
  {
    command: { kind: 'advanceRsvp', groupId: 1, eventIds: [5, 6], answer: 'out' },
    expected: {
      route: 'POST /rsvps/advance',
      body: { eventIds: [5, 6], answer: 'out', ageMs: 1000 },
    },
  },
  {
    command: { kind: 'result', groupId: 1, eventId: 5, request: score },
    expected: { route: 'POST /results', body: { ...score, clientId: 'item-1' } },
  },
  {
    command: { kind: 'message', groupId: 1, threadId: 3, text: 'Hello' },
    expected: { route: 'POST /threads/3/messages', body: { text: 'Hello', clientId: 'item-1' } },
  },
])('sends a $command.kind that version 1 of the outbox stored', async ({ command, expected }) => {
  const item = {
    id: 'item-1',
    command,
    createdAt: Date.now() - 1000,
    status: 'queued',
    refusalMessage: null,
  };
  await AsyncStorage.setItem(
    'persist:outbox',
    JSON.stringify({ ownerUserId: '1', items: JSON.stringify([item]), _persist: '{"version":1}' }),
  );
  const server = new FakeServer();
  const socketServer = new FakeSocketServer();
  socketServer.mode = 'unreachable';

  await createTestStore(server, { services: { openSocket: socketServer.openSocket } });
  await jest.advanceTimersByTimeAsync(0);

  expect(server.requests).toContainEqual(expect.objectContaining(expected));
});

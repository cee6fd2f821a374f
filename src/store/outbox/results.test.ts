import { buildEventDetail } from '@dev/testing/builders/events';
import { buildFullCourt, buildResult } from '@dev/testing/builders/results';
import { createTestStore } from '@dev/testing/createTestStore';
import { FakeServer } from '@dev/testing/FakeServer';

import { api } from '@/api';

import { commandQueued } from './slice';

const { getEvent } = api.endpoints;

test('keeps an accepted score when an earlier read arrives after it', async () => {
  const court = buildFullCourt({ result: null });
  const result = buildResult({ assignmentId: court.id });
  const server = new FakeServer()
    .setDelayedReply('GET /events/1', buildEventDetail({ courts: [court] }), 500)
    .setReply('POST /results', result);
  const { store } = await createTestStore(server);
  void store.dispatch(getEvent.initiate({ eventId: 1 }));

  const request = { assignmentId: court.id, sets: result.sets };
  store.dispatch(commandQueued({ kind: 'result', groupId: 1, eventId: 1, request }));
  await jest.advanceTimersByTimeAsync(500);

  expect(getEvent.select({ eventId: 1 })(store.getState()).data.courts[0].result).toEqual(result);
});

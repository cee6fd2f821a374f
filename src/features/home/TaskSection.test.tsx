import { pressRadio, pressText } from '@dev/testing/actions';
import { buildEventDetail, buildEventHeader } from '@dev/testing/builders/events';
import { buildHome, buildHomeTasks } from '@dev/testing/builders/home';
import { buildFullCourt, parseSets } from '@dev/testing/builders/results';
import { createServerWithGroup, renderApp } from '@dev/testing/renderApp';
import { act, screen } from '@testing-library/react-native';

import { commandQueued } from '@/store/outbox/slice';

const scoreTask = { event: buildEventHeader({ id: 9 }), assignmentId: 1, rejectReason: null };
const answerTask = { seriesId: 1, seriesName: 'Winter Ladder', eventCount: 5 };

function createServer(tasks) {
  return createServerWithGroup().setReply(
    'GET /groups/1/home',
    buildHome({ tasks: buildHomeTasks(tasks) }),
  );
}

async function queueScore(server) {
  const { store } = await renderApp('/groups/1', server);
  const request = { assignmentId: 1, sideA: [1, 2], sideB: [3, 4], sets: parseSets('6-3') };
  await act(() =>
    store.dispatch(commandQueued({ kind: 'result', groupId: 1, eventId: 9, request })),
  );
}

test('opens score entry from the task of a rejected score', async () => {
  const scoresToEnter = [{ ...scoreTask, rejectReason: 'Sides swapped' }];
  const { getPathname } = await renderApp('/groups/1', createServer({ scoresToEnter }));

  await pressText(/Rejected: Sides swapped/);

  expect(getPathname()).toBe('/groups/1/events/9/score/1');
});

test('opens score entry from the cache during an outage', async () => {
  const server = createServer({ scoresToEnter: [scoreTask] });
  server.setReply('GET /events/9', buildEventDetail({ id: 9, courts: [buildFullCourt()] }));
  await renderApp('/groups/1', server);
  await screen.findByText('Enter your score');
  server.setError('GET /events/9', 503);

  await pressText('Enter your score');

  expect(await screen.findByText('Submit score')).toBeOnTheScreen();
});

test('replaces the task of a queued score with its pending state', async () => {
  await queueScore(createServer({ scoresToEnter: [scoreTask] }));

  await screen.findByText('Score pending');
  expect(screen.queryByText('Enter your score')).toBeNull();
});

test('shows why a score was refused although its task is gone', async () => {
  const message = 'The players on this court have changed.';

  await queueScore(createServer({}).setError('POST /results', 409, { message }));

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test.each([
  ['its own series', 1, 'Answer for 6 weeks'],
  ['no other series', 2, 'Answer for 5 weeks'],
])('counts the unanswered next event towards %s', async (_, seriesId, expectedTitle) => {
  await renderApp('/groups/1', createServer({ seriesToAnswer: { ...answerTask, seriesId } }));

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
});

test('stops counting the next event once its answer is queued', async () => {
  await renderApp('/groups/1', createServer({ seriesToAnswer: answerTask }));

  await pressRadio('In');

  expect(screen.getByText('Answer for 5 weeks')).toBeOnTheScreen();
});

import { pressButton, pressRadio } from '@dev/testing/actions';
import { buildEventDetail } from '@dev/testing/builders/events';
import { buildFullCourt, buildResult, parseSets } from '@dev/testing/builders/results';
import { createServerWithGroup, renderApp } from '@dev/testing/renderApp';
import { act, screen } from '@testing-library/react-native';

import { serverDataChanged } from '@/store/freshness';

const entryUrl = '/groups/1/events/1/score/1';

function createServer({ myRole = 'player', result = null } = {}) {
  const event = buildEventDetail({ state: 'assigned', courts: [buildFullCourt({ result })] });
  return createServerWithGroup({ myRole }).setReply('GET /events/1', event);
}

async function pressButtons(names: string[]) {
  for (const name of names) await pressButton(name);
}

test('submits the score with both sides of the court', async () => {
  const server = createServer().setReply('POST /results', buildResult());
  await renderApp(entryUrl, server);

  await pressButtons(['6', '3', '6', '4', 'Submit score']);

  await screen.findByText('Score sent for approval');
  expect(server.listRequests('POST /results')).toMatchObject([
    { body: { assignmentId: 1, sideA: [1, 2], sideB: [3, 4], sets: parseSets('6-3 6-4') } },
  ]);
});

test('takes tiebreak points above ten', async () => {
  await renderApp(entryUrl, createServer());

  await pressButtons(['6', '4', '3', '6', '+ Match tiebreak', '11+', '12', '10']);

  expect(screen.getByText('You and Jonas win 2–1')).toBeOnTheScreen();
});

test('keeps the typed score after a refusal', async () => {
  const message = 'The players on this court have changed.';
  await renderApp(entryUrl, createServer().setError('POST /results', 409, { message }));

  await pressButtons(['6', '3', 'Submit score']);

  await screen.findByText(message);
  expect(screen.getByLabelText('Set 1, You and Jonas K.: 6')).toBeOnTheScreen();
});

test('awards the match to the opponents of the side that retired', async () => {
  await renderApp(entryUrl, createServer());
  await pressButtons(['6', '3']);

  await pressRadio('Retired');
  await pressRadio(/You & Jonas K\./);

  expect(await screen.findByText('Marco and Lucía win 2–1')).toBeOnTheScreen();
});

test('records no retirement without the side that retired', async () => {
  await renderApp(entryUrl, createServer());
  await pressRadio('Retired');

  await pressButton('Close');

  expect(await screen.findByRole('radio', { name: 'Played' })).toBeChecked();
});

test('does not report a court as removed because a stale event lacks it', async () => {
  const server = createServerWithGroup().setReply('GET /events/1', buildEventDetail());
  const { store } = await renderApp(entryUrl, server);
  await screen.findByText('This court is no longer part of the event.');
  server.setError('GET /events/1', 503);

  await act(() => store.dispatch(serverDataChanged()));

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

test('shows an unsent score as pending on its court', async () => {
  await renderApp('/groups/1/events/1/results', createServer());

  await pressButtons(['Enter score', '6', '3', 'Submit score']);

  expect(await screen.findByRole('button', { name: 'Pending' })).toBeOnTheScreen();
});

test('shows the reason of a rejected score', async () => {
  const result = buildResult({ state: 'rejected', rejectReason: 'It was 6–2' });

  await renderApp(entryUrl, createServer({ result }));

  expect(await screen.findByText('It was 6–2')).toBeOnTheScreen();
});

test('lets the submitter replace a pending score', async () => {
  const result = buildResult({ submittedBy: { id: 1, displayName: 'Ana Ruiz' } });

  await renderApp(entryUrl, createServer({ result }));

  expect(await screen.findByRole('button', { name: 'Submit score' })).toBeEnabled();
});

test('shows the score of another player without a keypad', async () => {
  await renderApp(entryUrl, createServer({ result: buildResult() }));

  await screen.findByLabelText('You & Jonas K. beat Marco B. & Lucía F., 6–3, 6–4');
  expect(screen.queryByRole('button', { name: '6' })).toBeNull();
});

test('keeps a correction on screen when the server is unreachable', async () => {
  const result = buildResult({ state: 'approved' });
  await renderApp(entryUrl, createServer({ myRole: 'captain', result }));

  await pressButtons(['7', 'Correct and approve']);

  await screen.findByText(/We can’t reach Upcourt/);
  expect(screen.getByLabelText('Set 1, You and Jonas K.: 7')).toBeOnTheScreen();
});

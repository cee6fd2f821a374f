import { pressButton } from '@dev/testing/actions';
import { buildMatch, buildResult } from '@dev/testing/builders/results';
import { createServerWithGroup, renderApp } from '@dev/testing/renderApp';
import { screen, userEvent } from '@testing-library/react-native';

function createServer(resultIds: number[]) {
  const items = resultIds.map((id) => buildMatch({ courtNumber: id, result: buildResult({ id }) }));
  return createServerWithGroup().setReply('GET /groups/1/pending-results', { items });
}

test('requires a reason to reject', async () => {
  await renderApp('/groups/1/results', createServer([1]));
  await pressButton('Reject');

  await pressButton('Reject score');

  expect(await screen.findByText('Tell the players what’s wrong.')).toBeOnTheScreen();
});

test('reports the results that Approve all skipped', async () => {
  const server = createServer([1, 2]).setReply('POST /groups/1/results/approve', {
    approvedCount: 1,
    skippedCount: 1,
  });
  await renderApp('/groups/1/results', server);

  await pressButton('Approve both');

  expect(await screen.findByText('1 score approved. 1 changed in the meantime.')).toBeOnTheScreen();
});

test('refreshes the list after a refused approval', async () => {
  const server = createServer([1]).setError('POST /results/1/approve', 409);
  await renderApp('/groups/1/results', server);
  const approveButton = await screen.findByRole('button', { name: 'Approve' });
  server.setReply('GET /groups/1/pending-results', { items: [] });

  await userEvent.press(approveButton);

  expect(await screen.findByText('All caught up')).toBeOnTheScreen();
});

import { pressButton, pressText } from '@dev/testing/actions';
import { buildEventDetail } from '@dev/testing/builders/events';
import { buildCourtPlayers, buildFullCourt, buildResult } from '@dev/testing/builders/results';
import { createServerWithGroup, renderApp } from '@dev/testing/renderApp';
import { screen } from '@testing-library/react-native';

import type { PublishedCourt } from '@/api';

const resultsUrl = '/groups/1/events/1/results';

function createServer(courts: PublishedCourt[], myRole = 'captain') {
  return createServerWithGroup({ myRole }).setReply('GET /events/1', buildEventDetail({ courts }));
}

test('Approve all names only the pending results', async () => {
  const courts = ['pending', 'approved', 'pending'].map((state, index) =>
    buildFullCourt({ id: index + 1, result: buildResult({ id: index + 1, state }) }),
  );
  const server = createServer(courts);
  await renderApp(resultsUrl, server);

  await pressButton('Approve both');

  expect(server.listRequests('POST /groups/1/results/approve')).toMatchObject([
    { body: { resultIds: [1, 3] } },
  ]);
});

test('a captain makes the match of a sub count', async () => {
  const server = createServer([buildFullCourt({ players: buildCourtPlayers(4) })]);
  await renderApp(resultsUrl, server);

  await pressText('For Lucía Ferrer, playing as a sub');

  expect(server.listRequests('PATCH /assignments/1/slots/4')).toMatchObject([
    { body: { countsInStandings: true } },
  ]);
});

test('a player cannot approve', async () => {
  await renderApp(resultsUrl, createServer([buildFullCourt({ result: buildResult() })], 'player'));

  await screen.findByText('Pending approval');
  expect(screen.queryByRole('button', { name: 'Approve' })).toBeNull();
});

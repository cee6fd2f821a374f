import { pressButton, pressRadio } from '@dev/testing/actions';
import { buildStanding, buildStandingsSeries } from '@dev/testing/builders/standings';
import { createServerWithGroup, renderApp } from '@dev/testing/renderApp';
import { screen } from '@testing-library/react-native';

import type { GroupStandings } from '@/api';

const route = 'GET /groups/1/standings';
const twoSeries = [
  buildStandingsSeries(),
  buildStandingsSeries({ id: 2, name: 'Autumn', status: 'finished' }),
];

async function renderStandings(standings: Partial<GroupStandings> = {}) {
  const server = createServerWithGroup().setReply(route, {
    series: [buildStandingsSeries()],
    items: [buildStanding()],
    ...standings,
  });
  return { server, ...(await renderApp('/groups/1/standings', server)) };
}

async function selectSeries(name: RegExp) {
  await pressButton(/switch series/);
  await pressRadio(name);
}

test('shows rank, matches, sets, games, win percentage and points', async () => {
  await renderStandings();

  const row = await screen.findByRole('button', { name: /Ana Ruiz/ });

  expect(row).toHaveTextContent(['1', 'Ana Ruiz', '1–0', '2–0', '12–7', '100.0%', '2'].join(''));
});

test('shows a dash as the win percentage of a member without matches', async () => {
  await renderStandings({ items: [buildStanding({ played: 0, winPercentage: null })] });

  expect(await screen.findByText('—')).toBeOnTheScreen();
});

test.each([
  [1, '↑ Court 2'],
  [0, 'Court 2'],
  [-1, '↓ Court 2'],
])('shows court movement %i as "%s"', async (courtMovement, expected) => {
  await renderStandings({ items: [buildStanding({ courtMovement, nextCourtNumber: 2 })] });

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test('opens the record of a member from their row', async () => {
  const app = await renderStandings({ items: [buildStanding({ memberId: 7 })] });

  await pressButton(/Ana Ruiz/);

  expect(app.getPathname()).toBe('/groups/1/members/7');
});

test('loads the table of a finished series', async () => {
  const { server } = await renderStandings({ series: twoSeries });
  await screen.findByText('After week 4');
  server.setReply(route, { series: twoSeries, items: [buildStanding({ displayName: 'Mei Lin' })] });

  await selectSeries(/Autumn/);

  await screen.findByRole('button', { name: /Mei Lin/ });
  expect(server.listRequests(route).at(-1)?.params).toEqual({ seriesId: 2 });
});

test('opens on the series that the link names', async () => {
  const server = createServerWithGroup().setReply(route, { series: twoSeries, items: [] });

  await renderApp('/groups/1/standings?seriesId=2', server);

  expect(await screen.findByRole('button', { name: /Autumn.*switch series/ })).toBeOnTheScreen();
});

test('returns to the cached table after another series fails to load', async () => {
  const { server } = await renderStandings({ series: twoSeries });
  await screen.findByText('After week 4');
  server.setError(route, 500);
  await selectSeries(/Autumn/);
  await screen.findByRole('button', { name: 'Retry' });

  await selectSeries(/Winter Ladder/);

  expect(await screen.findByRole('button', { name: /Ana Ruiz/ })).toBeOnTheScreen();
});

test('explains a series without results', async () => {
  await renderStandings({ items: [buildStanding({ played: 0 })] });

  expect(await screen.findByText('No results yet')).toBeOnTheScreen();
});

test('offers a captain to create the first series', async () => {
  await renderStandings({ series: [], items: [] });

  expect(await screen.findByRole('button', { name: 'Schedule a series' })).toBeOnTheScreen();
});

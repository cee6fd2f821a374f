import { pressButton } from '@dev/testing/actions';
import { buildStanding, buildStandingsSeries } from '@dev/testing/builders/standings';
import { createServerWithGroup, renderApp } from '@dev/testing/renderApp';
import { screen, waitFor } from '@testing-library/react-native';

const file = { fileName: 'Winter.csv', content: '"Rank"' };

async function openShareSheet({ myRole = 'captain', latestWeekNumber = 4 } = {}) {
  const runnerUp = { memberId: 2, displayName: 'Mei Lin', rank: 2, points: 1, won: 0, lost: 1 };
  const server = createServerWithGroup({ myRole }).setReply('GET /groups/1/standings', {
    series: [buildStandingsSeries({ latestWeekNumber })],
    items: [buildStanding(), buildStanding(runnerUp)],
  });
  const { services } = await renderApp('/groups/1/standings', server);
  await pressButton('Share and export');
  return { server, services };
}

test('shares the standings as text', async () => {
  const { services } = await openShareSheet();

  await pressButton(/Share standings/);

  expect(services.shareText).toHaveBeenCalledWith(
    '🏆 Winter Ladder standings\nAfter week 4\n\n1. Ana Ruiz · 2 pts (1–0)\n2. Mei Lin · 1 pt (0–1)',
  );
});

test.each(['standings', 'results'])('shares the %s as a file', async (kind) => {
  const { server, services } = await openShareSheet();
  server.setReply(`GET /series/1/exports/${kind}`, file);

  await pressButton(new RegExp(`Export ${kind}`));

  await waitFor(() =>
    expect(services.shareCsvFile).toHaveBeenCalledWith(file.fileName, file.content),
  );
});

test('says why an export failed', async () => {
  await openShareSheet();

  await pressButton(/Export results/);

  expect(await screen.findByText(/We can’t reach Upcourt/)).toBeOnTheScreen();
});

test('disables sharing before the first result', async () => {
  await openShareSheet({ latestWeekNumber: null });

  expect(await screen.findByRole('button', { name: /Share standings/ })).toBeDisabled();
});

test('hides the public page from a player', async () => {
  await openShareSheet({ myRole: 'player' });

  await screen.findByText('Share standings');
  expect(screen.queryByText('Public page')).toBeNull();
});

import { pressButton, pressText } from '@dev/testing/actions';
import { buildPlayedMatch, buildRecord, buildResult } from '@dev/testing/builders/results';
import { createServerWithGroup, renderApp } from '@dev/testing/renderApp';
import { screen, waitFor } from '@testing-library/react-native';

import type { PlayerRecord } from '@/api';

function createServer(overrides?: Partial<PlayerRecord>) {
  return createServerWithGroup().setReply('GET /members/1/record', buildRecord(overrides));
}

const ranks = [
  { groupId: 1, seriesId: 7, seriesName: 'Winter Ladder', rank: 3, movement: -2, ladderWeeks: [] },
];

test('shows the role and the rank below the name', async () => {
  await renderApp('/groups/1/me', createServer({ ranks }));

  expect(await screen.findByText('Captain · 3rd in Winter Ladder')).toBeOnTheScreen();
});

test.each(['me', 'members/1'])('opens the standings of a rank from %s', async (path) => {
  const server = createServer({ ranks });
  await renderApp(`/groups/1/${path}`, server);

  await pressText('Down 2');

  await waitFor(() =>
    expect(server.listRequests('GET /groups/1/standings').at(-1)?.params).toEqual({ seriesId: 7 }),
  );
});

test('describes a losing streak', async () => {
  await renderApp(
    '/groups/1/me',
    createServer({ recentForm: [true, false, false], streakLength: 2 }),
  );

  expect(await screen.findByText('2 losses in a row')).toBeOnTheScreen();
});

test('appends the next page of the match history', async () => {
  const olderMatch = buildPlayedMatch({
    courtNumber: 2,
    nextCourtNumber: 1,
    result: buildResult({ id: 2 }),
  });
  const server = createServer({ matches: { items: [buildPlayedMatch()], nextCursor: 7 } });
  await renderApp('/groups/1/me', server);
  await screen.findByRole('button', { name: 'Show more' });
  server.setReply('GET /members/1/matches', { items: [olderMatch], nextCursor: null });

  await pressButton('Show more');

  expect(await screen.findByText('Won · up to court 1')).toBeOnTheScreen();
});

test('shows a match from the side of the member whose record it is', async () => {
  const record = buildRecord({
    member: {
      id: 3,
      displayName: 'Marco Bianchi',
      role: 'player',
      kind: 'account',
      isSub: false,
      isActive: true,
    },
    matches: { items: [buildPlayedMatch({ memberId: 3, nextCourtNumber: 2 })], nextCursor: null },
  });

  await renderApp(
    '/groups/1/members/3',
    createServerWithGroup().setReply('GET /members/3/record', record),
  );

  expect(await screen.findByText('Lost · down to court 2')).toBeOnTheScreen();
});

test('shows an empty state before the first match', async () => {
  await renderApp('/groups/1/me', createServer({ totals: { ...buildRecord().totals, played: 0 } }));

  expect(await screen.findByText('No matches yet')).toBeOnTheScreen();
});

test('keeps Settings reachable when the record fails to load', async () => {
  await renderApp('/groups/1/me', createServerWithGroup());

  await screen.findByRole('button', { name: 'Retry' });
  expect(screen.getByRole('button', { name: 'Settings' })).toBeOnTheScreen();
});

test.each([
  { isActive: true, kind: 'account', expectedCount: 1 },
  { isActive: true, kind: 'guest', expectedCount: 0 },
  { isActive: false, kind: 'account', expectedCount: 0 },
])(
  'shows $expectedCount Message actions when isActive is $isActive and kind is $kind',
  async ({ isActive, kind, expectedCount }) => {
    const record = buildRecord({ member: { ...buildRecord().member, id: 3, isActive, kind } });
    const server = createServerWithGroup().setReply('GET /members/3/record', record);

    await renderApp('/groups/1/members/3', server);

    await screen.findByText('Match history');
    expect(screen.queryAllByText('Message')).toHaveLength(expectedCount);
  },
);

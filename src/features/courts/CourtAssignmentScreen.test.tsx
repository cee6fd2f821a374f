import { pressButton } from '@dev/testing/actions';
import {
  buildCourtDraft,
  buildDraftCourt,
  buildDraftPlayer,
} from '@dev/testing/builders/courtDrafts';
import { buildEventHeader } from '@dev/testing/builders/events';
import type { FakeServer } from '@dev/testing/FakeServer';
import { createServerWithGroup, renderApp } from '@dev/testing/renderApp';
import { screen, waitFor } from '@testing-library/react-native';

import type { CourtDraft } from '@/api';

const url = '/groups/1/events/1/courts';
const outdatedMessage = 'These courts have changed since you opened them.';
const swappedCourts = [buildDraftCourt(1, [1], [3]), buildDraftCourt(2, [2], [4])];

async function renderDraft(overrides: Partial<CourtDraft> = {}) {
  const server = createServerWithGroup().setReply(
    'GET /events/1/courts',
    buildCourtDraft(overrides),
  );
  const app = await renderApp(url, server);
  return { server, ...app };
}

async function swapBenAndCleo() {
  await pressButton(/Ben,/);
  await pressButton(/Cleo,/);
}

/** The save returns version 1. */
async function publishSwap() {
  const { server, getPathname } = await renderDraft();
  server
    .setReply('PUT /events/1/courts', buildCourtDraft({ version: 1, courts: swappedCourts }))
    .setReply(
      'POST /events/1/publish',
      buildCourtDraft({ version: 2, courts: swappedCourts, publishedCourts: swappedCourts }),
    );
  await swapBenAndCleo();
  await pressButton('Publish to 4 players');
  await screen.findByText('Courts published');
  return { server, getPathname };
}

async function publishOutdatedDraft(server: FakeServer) {
  server
    .setError('PUT /events/1/courts', 409, { code: 'courts_outdated', message: outdatedMessage })
    .setReply('GET /events/1/courts', buildCourtDraft({ version: 1 }));
  await pressButton('Publish to 4 players');
}

test('saves the edited courts before publishing', async () => {
  const { server } = await publishSwap();

  expect(server.listRequests('PUT /events/1/courts')[0]?.body.courts).toEqual([
    { courtNumber: 1, sideA: [1], sideB: [3] },
    { courtNumber: 2, sideA: [2], sideB: [4] },
  ]);
});

test('publishes the version that the save returned', async () => {
  const { server } = await publishSwap();

  expect(server.listRequests('POST /events/1/publish')[0]?.body).toEqual({ version: 1 });
});

test('opens the event after publishing', async () => {
  const { getPathname } = await publishSwap();

  await waitFor(() => expect(getPathname()).toBe('/groups/1/events/1'));
});

test('lets the captain restore their edits after a conflict', async () => {
  const { server } = await renderDraft();
  await swapBenAndCleo();
  await publishOutdatedDraft(server);

  await pressButton('Use mine');

  expect(screen.getByRole('button', { name: /Ben, court 2/ })).toBeOnTheScreen();
});

test('shows no toast beside the conflict banner', async () => {
  const { server } = await renderDraft();
  await swapBenAndCleo();

  await publishOutdatedDraft(server);

  await screen.findByText('Use mine');
  expect(screen.queryByText(outdatedMessage)).toBeNull();
});

test('reports an outdated draft without edits in a toast', async () => {
  const { server } = await renderDraft();
  await screen.findByText('Court 1');

  await publishOutdatedDraft(server);

  expect(await screen.findByText(outdatedMessage)).toBeOnTheScreen();
});

test('asks before publishing fills an open spot from the tray', async () => {
  await renderDraft();
  await pressButton(/Ben,/);
  await pressButton('Take off court');

  await pressButton('Publish to 4 players');

  expect(await screen.findByText('Fill the open spots?')).toBeOnTheScreen();
});

test('leaves the screen after saving the draft', async () => {
  const { server, getPathname } = await renderDraft();
  server.setReply('PUT /events/1/courts', buildCourtDraft({ version: 1, courts: swappedCourts }));
  await swapBenAndCleo();
  await pressButton('Back');

  await pressButton('Save draft');

  await screen.findByText('Draft saved');
  await waitFor(() => expect(getPathname()).not.toBe(url));
});

test('keeps the edits when saving the draft fails', async () => {
  await renderDraft();
  await swapBenAndCleo();
  await pressButton('Back');

  await pressButton('Save draft');

  await screen.findByText(/We can’t reach Upcourt/);
  expect(await screen.findByRole('button', { name: /Ben, court 2/ })).toBeOnTheScreen();
});

test('reverts a draft to the published courts', async () => {
  await renderDraft({ publishedCourts: swappedCourts });

  await pressButton('Revert');

  expect(screen.getByRole('button', { name: /Ben, court 2/ })).toBeOnTheScreen();
});

test('calls subs from the warning about a partial court', async () => {
  const { server } = await renderDraft({ courts: [buildDraftCourt(1, [1], [])] });
  server.setReply('POST /events/1/call-subs', { recipientCount: 2 });
  await screen.findByText('Court 1 is one player short');

  await pressButton('Call subs');

  expect(await screen.findByText('Called 2 subs')).toBeOnTheScreen();
});

test('warns about a court without players', async () => {
  await renderDraft({ courts: [buildDraftCourt(1, [1], [2]), buildDraftCourt(2, [], [])] });

  expect(await screen.findByText('1 court has no players')).toBeOnTheScreen();
});

test('warns when a swap repeats a pair of the previous event', async () => {
  await renderDraft({
    event: buildEventHeader({ playType: 'doubles' }),
    courts: [buildDraftCourt(1, [1, 2], [3, 4])],
    previousPairs: [[1, 3]],
  });
  await screen.findByText('Court 1');
  expect(screen.queryByText('Same pair as last week')).toBeNull();

  await swapBenAndCleo();

  expect(screen.getByText('Same pair as last week')).toBeOnTheScreen();
});

test('blocks publishing while a player on court is no longer In', async () => {
  await renderDraft({
    courts: [buildDraftCourt(1, [1], [2])],
    players: [buildDraftPlayer(1), buildDraftPlayer(2, { isIn: false })],
  });

  await screen.findByText('Ben is no longer playing');
  expect(screen.getByRole('button', { name: /^Publish/ })).toBeDisabled();
});

test('gives the slot of a player who is no longer In to the first tray player', async () => {
  await renderDraft({
    courts: [buildDraftCourt(1, [1], [2])],
    players: [1, 2, 3, 4].map((id) => buildDraftPlayer(id, { isIn: id !== 2 })),
  });

  await pressButton('Replace');

  expect(screen.getByRole('button', { name: /Cleo, court 1, side B/ })).toBeOnTheScreen();
});

test('offers no swap on a locked court', async () => {
  await renderDraft({ courts: [{ ...buildDraftCourt(1, [1], [2]), isLocked: true }] });

  await screen.findByText('Score entered');
  expect(screen.queryByRole('button', { name: /Ben,/ })).toBeNull();
});

test('leads to the answers when nobody is In', async () => {
  const { getPathname } = await renderDraft({ courts: [buildDraftCourt(1, [], [])] });

  await pressButton('See who’s answered');

  expect(getPathname()).toBe('/groups/1/events/1/players');
});

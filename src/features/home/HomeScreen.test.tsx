import { pressButton, pressRadio } from '@dev/testing/actions';
import { buildRsvp } from '@dev/testing/builders/events';
import { buildHome, buildNextEvent } from '@dev/testing/builders/home';
import { buildFullCourt, buildPlayedMatch } from '@dev/testing/builders/results';
import { buildStanding } from '@dev/testing/builders/standings';
import { createServerWithGroup, renderApp } from '@dev/testing/renderApp';
import { act, screen } from '@testing-library/react-native';

import { selectOutboxItems } from '@/store/outbox/slice';

const eventWithCourt = buildNextEvent({
  state: 'assigned',
  myRsvp: buildRsvp({ answer: 'in', courtNumber: 1 }),
  myCourt: buildFullCourt({ sideA: [3, 4], sideB: [1, 2] }),
});

function createServer(home = {}, group = {}) {
  return createServerWithGroup(group).setReply('GET /groups/1/home', buildHome(home));
}

function createSlowServer() {
  return createServer().setHandler('PUT /events/1/rsvp', () => new Promise(() => undefined));
}

test('shows an answer as saved before the server replies', async () => {
  await renderApp('/groups/1', createSlowServer());

  await pressRadio('In');

  expect(screen.getByRole('radio', { name: 'You’re in' })).toBeChecked();
  expect(screen.queryByText('Pending')).toBeNull();
});

test('shows Pending once the server is slow to accept an answer', async () => {
  await renderApp('/groups/1', createSlowServer());
  await pressRadio('In');

  await act(() => jest.advanceTimersByTimeAsync(1000));

  expect(screen.getByText('Pending')).toBeOnTheScreen();
});

test('reverts a refused answer', async () => {
  await renderApp('/groups/1', createServer().setError('PUT /events/1/rsvp', 409));

  await pressRadio('In');

  await screen.findByText('Not sent');
  expect(screen.getByRole('radio', { name: 'In' })).not.toBeChecked();
});

test('shows why an answer was refused', async () => {
  const message = 'This event was cancelled.';
  await renderApp('/groups/1', createServer().setError('PUT /events/1/rsvp', 409, { message }));

  await pressRadio('In');

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test('names the partner and the opponents on a published court', async () => {
  await renderApp('/groups/1', createServer({ nextEvent: eventWithCourt }));

  expect(await screen.findByText('With Jonas K. vs Marco B. & Lucía F.')).toBeOnTheScreen();
});

test('queues no answer when the user decides to keep a published spot', async () => {
  const { store } = await renderApp('/groups/1', createServer({ nextEvent: eventWithCourt }));
  await pressRadio('Out');

  await pressButton('Keep my spot');

  expect(selectOutboxItems(store.getState())).toEqual([]);
});

test.each([
  [{ waitlistPosition: 2 }, /You’re 2nd on the waitlist/],
  [{ isStandby: true }, /You’re on standby/],
])('explains an In with %o', async (queueStatus, expectedText) => {
  const nextEvent = buildNextEvent({ myRsvp: buildRsvp({ answer: 'in', ...queueStatus }) });

  await renderApp('/groups/1', createServer({ nextEvent }));

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('offers score entry once the event has started', async () => {
  const nextEvent = { ...eventWithCourt, startsAt: new Date().toISOString() };
  const { getPathname } = await renderApp('/groups/1', createServer({ nextEvent }));

  await pressButton('Enter score');

  expect(getPathname()).toBe('/groups/1/events/1/score/1');
});

test.each([
  ['Next court', 'before the courts are published', buildNextEvent()],
  ['Won–lost', 'once the courts are published', eventWithCourt],
  ['Won–lost', 'after the last event', null],
])('shows "%s" for a ladder %s', async (expectedLabel, _, nextEvent) => {
  const standing = { ...buildStanding({ nextCourtNumber: 2 }), seriesId: 1, seriesName: 'Ladder' };

  await renderApp('/groups/1', createServer({ nextEvent, standing }));

  expect(await screen.findByText(expectedLabel)).toBeOnTheScreen();
});

test.each([
  ['captain', '1 of 3 done'],
  ['player', 'Nothing scheduled'],
])('shows a %s of a group without a series "%s"', async (myRole, expectedText) => {
  const home = { nextEvent: null, setup: { hasVenue: false, hasSeries: false, hasPlayers: true } };

  await renderApp('/groups/1', createServer(home, { myRole, memberCount: 1 }));

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('offers a captain a new series after the last event', async () => {
  const server = createServer({ nextEvent: null, lastMatch: buildPlayedMatch() });
  const { getPathname } = await renderApp('/groups/1', server);

  await pressButton('Schedule a series');

  expect(getPathname()).toBe('/groups/1/series/new');
});

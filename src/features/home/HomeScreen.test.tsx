import { pressButton, pressRadio } from '@dev/testing/actions';
import { buildEventHeader, buildRsvp } from '@dev/testing/builders/events';
import { buildHome, buildHomeTasks, buildNextEvent } from '@dev/testing/builders/home';
import { createServerWithGroup, renderApp } from '@dev/testing/renderApp';
import { act, screen, userEvent } from '@testing-library/react-native';

import { selectOutboxItems } from '@/store/outbox/slice';

const eventWithCourt = buildNextEvent({
  myRsvp: buildRsvp({ answer: 'in', courtNumber: 2 }),
  myCourt: {
    id: 1,
    courtNumber: 2,
    sideA: [3, 4],
    sideB: [1, 2],
    players: ['Ana Ruiz', 'Marco Bianchi', 'Mei Lin', 'Tom Walsh'].map((displayName, index) => ({
      id: index + 1,
      displayName,
    })),
    result: null,
  },
});

function createServer(home = {}, group = {}) {
  return createServerWithGroup(group).setReply('GET /groups/1/home', buildHome(home));
}

function createSlowServer() {
  return createServer().setHandler('PUT /events/1/rsvp', () => new Promise(() => undefined));
}

test('shows an answer at once, without a badge', async () => {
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

test('reverts a refused answer and shows the reason', async () => {
  const message = 'This event was cancelled.';
  await renderApp('/groups/1', createServer().setError('PUT /events/1/rsvp', 409, { message }));

  await pressRadio('In');

  expect(await screen.findByText('Not sent')).toBeOnTheScreen();
  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'In' })).not.toBeChecked();
});

test('names the partner and the opponents on a published court', async () => {
  await renderApp('/groups/1', createServer({ nextEvent: eventWithCourt }));

  expect(await screen.findByText('With Marco B. vs Mei L. & Tom W.')).toBeOnTheScreen();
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

test('opens score entry from the task of a rejected score', async () => {
  const task = { event: buildEventHeader(), assignmentId: 7, rejectReason: 'Sides swapped' };
  const tasks = buildHomeTasks({ scoresToEnter: [task] });
  const { getPathname } = await renderApp('/groups/1', createServer({ tasks }));

  await userEvent.press(await screen.findByText(/Rejected: Sides swapped/));

  expect(getPathname()).toBe('/groups/1/events/1/score/7');
});

test.each([
  ['captain', '1 of 3 done'],
  ['player', 'Nothing scheduled'],
])('shows a %s of a group without a series "%s"', async (myRole, expectedText) => {
  const home = { nextEvent: null, setup: { hasVenue: false, hasSeries: false, hasPlayers: true } };

  await renderApp('/groups/1', createServer(home, { myRole, memberCount: 1 }));

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

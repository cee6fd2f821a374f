import { pressButton } from '@dev/testing/actions';
import { buildEventDetail } from '@dev/testing/builders/events';
import { createServerWithGroup, renderApp } from '@dev/testing/renderApp';
import { act, screen } from '@testing-library/react-native';

async function renderEvent(event, myRole = 'player') {
  const server = createServerWithGroup({ myRole }).setReply(
    'GET /events/1',
    buildEventDetail(event),
  );
  const app = await renderApp('/groups/1/events/1', server);
  await screen.findByText('Riverside Club');
  return app;
}

test.each([
  ['captain', 1],
  ['player', 0],
])('shows a %s %i Assign courts buttons', async (myRole, expectedCount) => {
  await renderEvent({}, myRole);

  expect(screen.queryAllByRole('button', { name: 'Assign courts' })).toHaveLength(expectedCount);
});

test('closes the answers when the event starts while it is on screen', async () => {
  await renderEvent({ startsAt: new Date(Date.now() + 30_000).toISOString() });
  await screen.findByRole('radio', { name: 'In' });

  await act(() => jest.advanceTimersByTimeAsync(60_000));

  expect(screen.getByText('Answers are closed')).toBeOnTheScreen();
});

test('shows the reason of a cancelled event', async () => {
  await renderEvent({ state: 'cancelled', cancelReason: 'Flooded courts' });

  expect(screen.getByText('Flooded courts')).toBeOnTheScreen();
});

test('offers no action for a cancelled event', async () => {
  await renderEvent({ state: 'cancelled' }, 'captain');

  expect(screen.queryByRole('radio', { name: 'In' })).toBeNull();
  expect(screen.queryByRole('button', { name: 'Assign courts' })).toBeNull();
});

test('draws the open spots of a partial court', async () => {
  const players = [{ id: 1, displayName: 'Ana Ruiz' }];
  const court = { id: 1, courtNumber: 1, sideA: [1], sideB: [], players, result: null };

  await renderEvent({ state: 'assigned', courts: [court] });

  expect(screen.getAllByText('Open spot')).toHaveLength(3);
});

test('lists the court of the user first', async () => {
  const courts = [2, 1].map((memberId, index) => ({
    id: index + 1,
    courtNumber: index + 1,
    sideA: [memberId],
    sideB: [],
    players: [{ id: memberId, displayName: 'Sam' }],
    result: null,
  }));

  await renderEvent({ state: 'assigned', courts });

  expect(screen.getAllByText(/^Court \d$/)[0]).toHaveTextContent('Court 2');
});

test('opens the list of answers from their counts', async () => {
  const { getPathname } = await renderEvent({});

  await pressButton(/No answer/);

  expect(getPathname()).toBe('/groups/1/events/1/players');
});

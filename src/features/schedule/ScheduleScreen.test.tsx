import { pressButton } from '@dev/testing/actions';
import { buildEventSummary, buildRsvp } from '@dev/testing/builders/events';
import { createScheduleServer } from '@dev/testing/createScheduleServer';
import { renderApp } from '@dev/testing/renderApp';
import { act, screen } from '@testing-library/react-native';

import { getEventPill } from './statusPills';

// A row calls `getEventPill` on every render, which lets a test observe its renders.
jest.mock('./statusPills', () => {
  const statusPills = jest.requireActual('./statusPills');
  return { ...statusPills, getEventPill: jest.fn(statusPills.getEventPill) };
});

const januaryEvent = buildEventSummary({ id: 1 });
const februaryEvent = buildEventSummary({ id: 2, startsAt: '2027-02-02T19:00:00+01:00' });

test('appends the next page under its month', async () => {
  await renderApp('/groups/1/schedule', createScheduleServer([januaryEvent], [februaryEvent]));

  await pressButton('Show more');

  expect(await screen.findByText('February')).toBeOnTheScreen();
  expect(screen.getAllByTestId('event-row')).toHaveLength(2);
});

test('renders only the answered row again', async () => {
  const events = [januaryEvent, februaryEvent];
  const server = createScheduleServer(events).setHandler('PUT /events/2/rsvp', () => {
    events[1] = { ...februaryEvent, myRsvp: buildRsvp({ answer: 'in' }) };
    return events[1].myRsvp;
  });
  await renderApp('/groups/1/schedule', server);
  await screen.findByRole('button', { name: /In for Tue 2 Feb/ });
  getEventPill.mockClear();

  await pressButton(/In for Tue 2 Feb/);
  await act(() => jest.advanceTimersByTimeAsync(2000));

  expect(new Set(getEventPill.mock.calls.map(([event]) => event.id))).toEqual(new Set([2]));
});

test('omits the weeks that were cut from a series', async () => {
  const surplusEvent = { ...februaryEvent, state: 'cancelled', isSurplus: true };

  await renderApp('/groups/1/schedule', createScheduleServer([januaryEvent, surplusEvent]));

  expect(await screen.findAllByTestId('event-row')).toHaveLength(1);
});

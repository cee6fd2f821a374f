import { buildEventSummary, buildRsvp } from '@dev/testing/builders/events';
import { createServerWithGroup, renderApp } from '@dev/testing/renderApp';
import { act, screen, userEvent } from '@testing-library/react-native';

import { getEventPill } from './statusPills';

// A row calls `getEventPill` on every render, which lets a test observe its renders.
jest.mock('./statusPills', () => {
  const statusPills = jest.requireActual('./statusPills');
  return { ...statusPills, getEventPill: jest.fn(statusPills.getEventPill) };
});

const januaryEvent = buildEventSummary({ id: 1 });
const februaryEvent = buildEventSummary({ id: 2, startsAt: '2027-02-02T19:00:00+01:00' });

function createServer(...pages) {
  return createServerWithGroup().setHandler('GET /groups/1/events', ({ params }) => {
    const index = params.cursor ?? 0;
    return {
      items: structuredClone(pages[index]),
      nextCursor: pages[index + 1] ? index + 1 : null,
    };
  });
}

async function pressByRole(role, name) {
  await userEvent.press(await screen.findByRole(role, { name }));
}

describe('Schedule', () => {
  test('appends the next page under its month', async () => {
    await renderApp('/groups/1/schedule', createServer([januaryEvent], [februaryEvent]));

    await pressByRole('button', 'Show more');

    expect(await screen.findByText('February')).toBeOnTheScreen();
    expect(screen.getAllByTestId('event-row')).toHaveLength(2);
  });

  test('renders only the answered row again', async () => {
    const events = [januaryEvent, februaryEvent];
    const server = createServer(events).setHandler('PUT /events/2/rsvp', () => {
      events[1] = { ...februaryEvent, myRsvp: buildRsvp({ answer: 'in' }) };
      return events[1].myRsvp;
    });
    await renderApp('/groups/1/schedule', server);
    await screen.findByRole('button', { name: /In for Tue 2 Feb/ });
    getEventPill.mockClear();

    await pressByRole('button', /In for Tue 2 Feb/);
    await act(() => jest.advanceTimersByTimeAsync(2000));

    expect(new Set(getEventPill.mock.calls.map(([event]) => event.id))).toEqual(new Set([2]));
  });
});

describe('Advance RSVP', () => {
  test('preselects the open events of the linked series across all pages', async () => {
    const cancelledEvent = buildEventSummary({ id: 3, state: 'cancelled' });
    const otherSeriesEvent = buildEventSummary({ id: 4, seriesId: 2, seriesName: 'Mixer' });
    const server = createServer([otherSeriesEvent, januaryEvent, cancelledEvent], [februaryEvent]);
    await renderApp('/groups/1/answer-ahead?seriesId=1', server);
    await screen.findByText('Tue 2 Feb');

    await pressByRole('button', 'Out for 2');

    const [request] = server.listRequests('POST /rsvps/advance');
    expect(request.body).toMatchObject({ answer: 'out', eventIds: [1, 2] });
  });

  test('does not preselect an answered event', async () => {
    const answeredEvent = buildEventSummary({ myRsvp: buildRsvp({ answer: 'out' }) });
    const server = createServer([answeredEvent, februaryEvent]);

    await renderApp('/groups/1/answer-ahead?seriesId=1', server);

    expect(await screen.findByRole('button', { name: 'In for 1' })).toBeOnTheScreen();
  });

  test('reports a skipped event', async () => {
    const server = createServer([januaryEvent, februaryEvent]).setReply('POST /rsvps/advance', {
      appliedEventIds: [2],
      skippedEvents: [{ eventId: 1, message: 'This event was cancelled.' }],
    });
    await renderApp('/groups/1/answer-ahead', server);

    await pressByRole('checkbox', /Select all/);
    await pressByRole('button', 'In for 2');

    expect(
      await screen.findByText('1 answer wasn’t saved. This event was cancelled.'),
    ).toBeOnTheScreen();
  });

  test('asks before giving up a published spot', async () => {
    const myRsvp = buildRsvp({ answer: 'in', courtNumber: 1 });
    await renderApp('/groups/1/answer-ahead', createServer([buildEventSummary({ myRsvp })]));

    await pressByRole('checkbox', /Select all/);
    await pressByRole('button', 'Out for 1');

    expect(await screen.findByText('Give up your spot?')).toBeOnTheScreen();
  });
});

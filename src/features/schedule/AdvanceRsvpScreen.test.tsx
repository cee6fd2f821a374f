import { pressButton, pressText } from '@dev/testing/actions';
import { buildEventSummary, buildRsvp } from '@dev/testing/builders/events';
import { createScheduleServer } from '@dev/testing/createScheduleServer';
import { renderApp } from '@dev/testing/renderApp';
import { screen } from '@testing-library/react-native';

const januaryEvent = buildEventSummary({ id: 1 });
const februaryEvent = buildEventSummary({ id: 2, startsAt: '2027-02-02T19:00:00+01:00' });

test('preselects the open events of the linked series across all pages', async () => {
  const cancelledEvent = buildEventSummary({ id: 3, state: 'cancelled' });
  const otherSeriesEvent = buildEventSummary({ id: 4, seriesId: 2, seriesName: 'Mixer' });
  const server = createScheduleServer(
    [otherSeriesEvent, januaryEvent, cancelledEvent],
    [februaryEvent],
  );
  await renderApp('/groups/1/answer-ahead?seriesId=1', server);
  await screen.findByText('Tue 2 Feb');

  await pressButton('Out for 2');

  const [request] = server.listRequests('POST /rsvps/advance');
  expect(request.body).toMatchObject({ answer: 'out', eventIds: [1, 2] });
});

test('does not preselect an answered event', async () => {
  const answeredEvent = buildEventSummary({ myRsvp: buildRsvp({ answer: 'out' }) });
  const server = createScheduleServer([answeredEvent, februaryEvent]);

  await renderApp('/groups/1/answer-ahead?seriesId=1', server);

  expect(await screen.findByRole('button', { name: 'In for 1' })).toBeOnTheScreen();
});

test('reports a skipped event', async () => {
  const server = createScheduleServer([januaryEvent, februaryEvent]).setReply(
    'POST /rsvps/advance',
    {
      appliedEventIds: [2],
      skippedEvents: [{ eventId: 1, message: 'This event was cancelled.' }],
    },
  );
  await renderApp('/groups/1/answer-ahead', server);

  await pressText('Select all');
  await pressButton('In for 2');

  expect(
    await screen.findByText('1 answer wasn’t saved. This event was cancelled.'),
  ).toBeOnTheScreen();
});

test('asks before giving up a published spot', async () => {
  const myRsvp = buildRsvp({ answer: 'in', courtNumber: 1 });
  await renderApp('/groups/1/answer-ahead', createScheduleServer([buildEventSummary({ myRsvp })]));

  await pressText('Select all');
  await pressButton('Out for 1');

  expect(await screen.findByText('Give up your spot?')).toBeOnTheScreen();
});

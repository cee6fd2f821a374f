import { pressButton } from '@dev/testing/actions';
import { buildEventSummary, buildRsvp } from '@dev/testing/builders/events';
import { createScheduleServer } from '@dev/testing/createScheduleServer';
import { renderApp } from '@dev/testing/renderApp';
import { screen } from '@testing-library/react-native';

function buildWeek(weekNumber, answer, state = 'scheduled') {
  return buildEventSummary({ id: weekNumber, weekNumber, state, myRsvp: buildRsvp({ answer }) });
}

async function addEvents(...pages) {
  const { services } = await renderApp('/groups/1/schedule', createScheduleServer(...pages));
  await pressButton('Add to calendar');
  await pressButton('Add my events');
  return services.calendar;
}

test('adds only the events that the user is In for and that are not cancelled', async () => {
  const calendar = await addEvents([
    buildWeek(1, 'out'),
    buildWeek(2, 'in'),
    buildWeek(3, 'none'),
    buildWeek(4, 'in', 'cancelled'),
  ]);

  await screen.findByText('1 event added to your calendar');
  expect(calendar.entries).toMatchObject([{ title: 'Winter Ladder · week 2' }]);
});

test('adds events of pages that the list has not loaded', async () => {
  await addEvents([buildWeek(1, 'in')], [buildWeek(2, 'in')]);

  expect(await screen.findByText('2 events added to your calendar')).toBeOnTheScreen();
});

test('requests no permission when there is nothing to add', async () => {
  const calendar = await addEvents([buildWeek(1, 'none')]);

  await screen.findByText(/not In for any upcoming events/);
  expect(calendar.permission).toBe('requestable');
});

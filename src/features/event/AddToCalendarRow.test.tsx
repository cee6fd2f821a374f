import { FakeCalendar } from '@dev/services/FakeCalendar';
import { pressButton } from '@dev/testing/actions';
import { buildEventDetail } from '@dev/testing/builders/events';
import { createServerWithGroup, renderApp } from '@dev/testing/renderApp';
import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

async function renderEvent(calendar = new FakeCalendar()) {
  const server = createServerWithGroup().setReply('GET /events/1', buildEventDetail());
  await renderApp('/groups/1/events/1', server, { services: { calendar } });
  return calendar;
}

test('adds the event with its times, venue and link', async () => {
  const calendar = await renderEvent();

  await pressButton('Add to calendar');

  await screen.findByText('1 event added to your calendar');
  expect(calendar.entries).toMatchObject([
    {
      title: 'Winter Ladder · week 5',
      location: 'Riverside Club, 14 Mill Lane',
      startDate: new Date('2027-01-12T18:00:00Z'),
      endDate: new Date('2027-01-12T19:30:00Z'),
      notes: 'Open in Upcourt: upcourt://groups/1/events/1',
    },
  ]);
});

test('creates no duplicate when the event is added twice', async () => {
  const calendar = await renderEvent();

  await pressButton('Add to calendar');
  await pressButton('Add to calendar');

  await screen.findByText('Already in your calendar');
  expect(calendar.entries).toHaveLength(1);
});

test('offers the system settings when the permission is denied', async () => {
  await renderEvent(new FakeCalendar('blocked'));

  await pressButton('Add to calendar');
  await screen.findByText(/calendar access in Settings/);
  await pressButton('Settings');

  expect(Linking.openSettings).toHaveBeenCalled();
});

test('reports a failed write', async () => {
  const calendar = await renderEvent();
  jest.spyOn(calendar, 'createEntry').mockRejectedValue(new Error('No default calendar'));

  await pressButton('Add to calendar');

  expect(await screen.findByText(/couldn’t save to your calendar/)).toBeOnTheScreen();
});

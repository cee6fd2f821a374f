import { buildEventDetail, buildRsvp } from '@dev/testing/builders/events';
import { buildVenue } from '@dev/testing/builders/venues';
import { createServerWithGroup, renderApp } from '@dev/testing/renderApp';
import { screen, userEvent } from '@testing-library/react-native';

import type { EventDetail } from '@/api';

async function renderChangeEvent(event: Partial<EventDetail>) {
  const server = createServerWithGroup()
    .setReply('GET /groups/1/venues', { items: [buildVenue()] })
    .setReply('GET /events/1', buildEventDetail(event));
  await renderApp('/groups/1/events/1/edit', server);
  return server;
}

test('keeps the date and time of the venue on a device in another time zone', async () => {
  const server = await renderChangeEvent({ startsAt: '2027-01-12T21:00:00-08:00' });

  await userEvent.press(await screen.findByRole('button', { name: 'Save changes' }));

  expect(server.listRequests('PUT /events/1')[0]?.body).toMatchObject({
    date: '2027-01-12',
    startTime: '21:00',
  });
});

test('warns how many players a dropped court moves to the waitlist', async () => {
  const attendees = ['Ana', 'Ben', 'Cy'].map((displayName, index) => ({
    id: index + 1,
    displayName,
    isSub: false,
    rsvp: buildRsvp({ answer: 'in' }),
    isAnsweredByCaptain: false,
  }));
  await renderChangeEvent({
    startsAt: '2099-01-13T19:00:00+01:00',
    playType: 'singles',
    courtCount: 2,
    attendees,
  });

  await userEvent.press(await screen.findByRole('button', { name: 'Decrease Number of courts' }));

  expect(screen.getByText('1 player will move to the waitlist.')).toBeOnTheScreen();
});

import { pressButton } from '@dev/testing/actions';
import { buildEventHeader } from '@dev/testing/builders/events';
import { buildVenue } from '@dev/testing/builders/venues';
import { createServerWithGroup, renderApp } from '@dev/testing/renderApp';
import { screen } from '@testing-library/react-native';

import type { EditableEvent } from '@/api';

/** By default, the event has two singles courts. */
async function renderEditor(overrides: Partial<EditableEvent>) {
  const venue = buildVenue();
  const event: EditableEvent = {
    ...buildEventHeader({ playType: 'singles' }),
    venue,
    courtCount: 2,
    hasResult: false,
    playingCount: 0,
    waitlistedCount: 0,
    ...overrides,
  };
  const server = createServerWithGroup().setReply('GET /events/1/editor', {
    event,
    venues: [venue],
  });
  await renderApp('/groups/1/events/1/edit', server);
  return server;
}

test('keeps the date and time of the venue on a device in another time zone', async () => {
  const server = await renderEditor({ startsAt: '2027-01-12T21:00:00-08:00' });

  await pressButton('Save changes');

  expect(server.listRequests('PUT /events/1')[0]?.body).toMatchObject({
    date: '2027-01-12',
    startTime: '21:00',
  });
});

test('warns how many players a dropped court moves to the waitlist', async () => {
  await renderEditor({ playingCount: 3 });

  await pressButton('Decrease Number of courts');

  expect(screen.getByText('1 player will move to the waitlist.')).toBeOnTheScreen();
});

test('says how many waitlisted players an added court takes', async () => {
  await renderEditor({ playingCount: 4, waitlistedCount: 3 });

  await pressButton('Increase Number of courts');

  expect(screen.getByText('2 players on the waitlist will get a spot.')).toBeOnTheScreen();
});

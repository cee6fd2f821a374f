import { findText, openTab, pressButton, setOffline } from '../support/actions';
import { expect, test } from '../support/fixtures';
import { captureDataStates, captureScreen } from '../support/screenshots';

test('home', async ({ server, openApp }) => {
  const page = await openApp('/groups/1', await server.signInDemoUser('captain'));
  await expect(findText(page, 'Needs you')).toBeVisible();
  await findText(page, 'Last match').hover();
  await page.mouse.wheel(0, 2000);
  await captureScreen(page, 'home-scrolled');
  await page.reload();
  await expect(findText(page, 'Needs you')).toBeVisible();
  await captureDataStates(page, 'home', '/groups/1/home');
});

test('schedule', async ({ server, openApp }) => {
  const page = await openApp('/groups/1/schedule', await server.signInDemoUser('captain'));
  await pressButton(page, 'Answer ahead');
  for (const week of [6, 7, 9]) await page.getByRole('checkbox', { name: `Week ${week}` }).click();
  await captureScreen(page, 'answer-ahead');
  await pressButton(page, 'Back');

  await page.getByRole('radio', { name: 'Past' }).click();
  await expect(findText(page, 'Played').first()).toBeVisible();
  await captureScreen(page, 'schedule-past');
  await page.getByTestId('event-row').first().click();
  await expect(findText(page, 'Answers are closed')).toBeVisible();
  await captureScreen(page, 'event-ended');
  await pressButton(page, 'Back');

  await page.getByRole('radio', { name: 'Upcoming' }).click();
  await captureDataStates(page, 'schedule', '/groups/1/events');
});

test('event', async ({ server, openApp }) => {
  const captain = await server.signInDemoUser('captain');
  const [openEvent, publishedEvent] = (await captain.get('/groups/1/events')).items;
  const captainPage = await openApp(`/groups/1/events/${openEvent.id}`, captain);
  await expect(findText(captainPage, 'Assign courts')).toBeVisible();
  await captureScreen(captainPage, 'event-captain');

  const path = `/events/${publishedEvent.id}`;
  const page = await openApp(`/groups/1${path}`, await server.signInDemoUser('player'));
  await pressButton(page, /No answer/);
  await expect(findText(page, /^Waitlist/)).toBeVisible();
  await captureScreen(page, 'event-answers');
  await pressButton(page, 'Back');
  await captureDataStates(page, 'event', path);
});

test('group without events', async ({ club, openApp }) => {
  const captainPage = await openApp(club.path, club.captain);
  await expect(findText(captainPage, 'Set up your league')).toBeVisible();
  await captureScreen(captainPage, 'home-checklist');
  await openTab(captainPage, 'Schedule');
  await expect(findText(captainPage, 'Nothing scheduled')).toBeVisible();
  await captureScreen(captainPage, 'schedule-empty');

  const [player] = await club.addPlayers(['Ana Ruiz']);
  const page = await openApp(`${club.path}?pushPermission=blocked`, player);
  await expect(findText(page, 'Nothing scheduled')).toBeVisible();
  await captureScreen(page, 'home-empty');
});

test('RSVP states with long names', async ({ club, openApp }) => {
  const players = await club.addPlayers([
    'Maximiliana-Alexandrina Featherstonehall',
    'Ana Ruiz',
    'Ben Carter',
    'Mei Lin',
  ]);
  const name = 'Wednesday Evening Mixed Doubles Ladder A';
  const events = await club.createEvents({ name, weeks: 5, startsInDays: 4 });
  await club.publishCourts(events[0], [...players, club.captain]);
  await club.captain.post(`/events/${events[1].id}/cancel`, { reason: 'Courts being resurfaced' });

  const playerPage = await openApp(club.path, players[1]);
  await expect(findText(playerPage, 'Court 1')).toBeVisible();
  await captureScreen(playerPage, 'home-court');
  await playerPage.getByRole('radio', { name: 'Out' }).click();
  await captureScreen(playerPage, 'home-release-spot');
  await setOffline(playerPage, true);
  await pressButton(playerPage, 'Yes, I’m out');
  await captureScreen(playerPage, 'home-pending');

  const page = await openApp(club.path, club.captain);
  await expect(findText(page, 'Waitlisted')).toBeVisible();
  await captureScreen(page, 'home-waitlist');
  await pressButton(page, /week 1 of 5/);
  await expect(findText(page, 'Courts ready')).toBeVisible();
  await captureScreen(page, 'event-waitlist');

  await page.goto(`${club.path}/events/${events[1].id}`);
  await expect(findText(page, 'Cancelled')).toBeVisible();
  await captureScreen(page, 'event-cancelled');

  await page.goto(`${club.path}/schedule`);
  await expect(page.getByTestId('event-row')).toHaveCount(5);
  await setOffline(page, true);
  await page
    .getByRole('button', { name: /^In for/ })
    .first()
    .click();
  await captureScreen(page, 'schedule-pending');
  await club.captain.post(`/events/${events[2].id}/cancel`, {});
  await setOffline(page, false);
  await expect(findText(page, 'Not sent')).toBeVisible();
  await captureScreen(page, 'schedule-not-sent');
});

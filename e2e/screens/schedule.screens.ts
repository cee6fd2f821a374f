import { addHours } from 'date-fns/addHours';

import { findText, openTab, pressButton, pressRadio, setOffline } from '../support/actions';
import { expect, test } from '../support/fixtures';
import { captureDataStates, captureScreen, longName } from '../support/screenshots';

test('home', async ({ server, openApp }) => {
  const page = await openApp('/groups/1', await server.signInDemoUser('captain'));
  await expect(findText(page, 'Needs you')).toBeVisible();
  await captureScreen(page, 'home-scrolled', findText(page, 'Last match'));
  await page.reload();
  await expect(findText(page, 'Needs you')).toBeVisible();
  await captureDataStates(page, 'home', '/groups/1/home');
});

test('a sub’s event, from standby to the end of the series', async ({ server, club, openApp }) => {
  const [sub] = await club.addPlayers([longName]);
  await club.captain.patch(`/members/${sub.memberId}`, { isSub: true });
  const [event] = await club.createEvents({ format: 'ladder', playType: 'singles', weeks: 1 });
  const page = await openApp(club.path, sub);
  await pressRadio(page, 'In');
  await expect(findText(page, 'On standby')).toBeVisible();
  await captureScreen(page, 'home-standby');

  const [court] = await club.publishCourts(event, [club.captain]);
  await server.setClock(addHours(event.startsAt, 1));
  await page.clock.setSystemTime(addHours(event.startsAt, 1));
  await page.reload();
  await expect(findText(page, 'Enter score')).toBeVisible();
  await captureScreen(page, 'home-in-progress');

  const result = await club.submitResult(court, '3-6 4-6', sub);
  await expect(findText(page, 'Pending approval')).toBeVisible();
  await captureScreen(page, 'home-score-submitted');

  await club.captain.post(`/results/${result.id}/approve`);
  const captainPage = await openApp(club.path, club.captain);
  await expect(findText(captainPage, 'Where you stand')).toBeVisible();
  await captureScreen(captainPage, 'home-series-ended');
});

test('advance RSVP', async ({ server, openApp }) => {
  const page = await openApp('/groups/1/answer-ahead', await server.signInDemoUser('captain'));
  for (const week of [6, 7, 9]) await page.getByRole('checkbox', { name: `Week ${week}` }).click();
  await captureDataStates(page, 'answer-ahead', '/groups/1/events');
});

test('schedule', async ({ server, openApp }) => {
  const page = await openApp('/groups/1/schedule', await server.signInDemoUser('captain'));
  await pressRadio(page, 'Past');
  await expect(findText(page, 'Played').first()).toBeVisible();
  await captureScreen(page, 'schedule-past');
  await page.getByTestId('event-row').first().click();
  await expect(findText(page, 'Answers are closed')).toBeVisible();
  await captureScreen(page, 'event-ended');
  await pressButton(page, 'Back');

  await pressRadio(page, 'Upcoming');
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
  await expect(findText(page, 'Your court')).toBeVisible();
  await captureDataStates(page, 'event', path);
});

test('answers', async ({ server, openApp }) => {
  const player = await server.signInDemoUser('player');
  const [, publishedEvent] = (await player.get('/groups/1/events')).items;
  const path = `/events/${publishedEvent.id}`;
  const page = await openApp(`/groups/1${path}/players`, player);
  await expect(findText(page, /^Waitlist/)).toBeVisible();
  await captureDataStates(page, 'event-answers', path);
});

test('group without events', async ({ club, openApp }) => {
  const captainPage = await openApp(club.path, club.captain);
  await expect(findText(captainPage, 'Set up your league')).toBeVisible();
  await captureScreen(captainPage, 'home-checklist');
  await openTab(captainPage, 'Schedule');
  await expect(findText(captainPage, 'Nothing scheduled')).toBeVisible();
  await captureScreen(captainPage, 'schedule-empty');
  await pressRadio(captainPage, 'Past');
  await expect(findText(captainPage, 'No past events')).toBeVisible();
  await captureScreen(captainPage, 'schedule-past-empty');
  await captainPage.goto(`${club.path}/answer-ahead`);
  await expect(findText(captainPage, 'Nothing to answer')).toBeVisible();
  await captureScreen(captainPage, 'answer-ahead-empty');

  const [player] = await club.addPlayers(['Ana Ruiz']);
  const page = await openApp(`${club.path}?pushPermission=blocked`, player);
  await expect(findText(page, 'Nothing scheduled')).toBeVisible();
  await captureScreen(page, 'home-empty');

  await player.delete(`/members/${player.memberId}`);
  await page.goto(club.path);
  await expect(findText(page, 'Go to your groups')).toBeVisible();
  await captureScreen(page, 'membership-ended');
});

test('RSVP states with long names', async ({ club, openApp }) => {
  const players = await club.addPlayers([longName, 'Ana Ruiz', 'Ben Carter', 'Mei Lin']);
  const name = 'Wednesday Evening Mixed Doubles Ladder A';
  const events = await club.createEvents({ name, weeks: 5, startsInDays: 4 });
  await club.publishCourts(events[0], [...players, club.captain]);
  await club.captain.post(`/events/${events[1].id}/cancel`, { reason: 'Courts being resurfaced' });

  const playerPage = await openApp(club.path, players[1]);
  await expect(findText(playerPage, 'Court 1')).toBeVisible();
  await captureScreen(playerPage, 'home-court');
  await pressRadio(playerPage, 'Out');
  await captureScreen(playerPage, 'home-release-spot');
  await setOffline(playerPage, true);
  await pressButton(playerPage, 'Yes, I’m out');
  await captureScreen(playerPage, 'home-pending');
  await openTab(playerPage, 'Me');
  await pressButton(playerPage, 'Settings');
  await pressButton(playerPage, 'Sign out');
  await captureScreen(playerPage, 'sign-out-unsent');

  const page = await openApp(club.path, club.captain);
  await expect(findText(page, 'Waitlisted')).toBeVisible();
  await captureScreen(page, 'home-waitlist');
  await pressButton(page, /week 1 of 5/);
  await expect(findText(page, 'Courts ready')).toBeVisible();
  await captureScreen(page, 'event-waitlist');
  await pressButton(page, /No answer/);
  await expect(findText(page, longName)).toBeVisible();
  await captureScreen(page, 'event-answers-long-names');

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
  await pressButton(page, 'Answer ahead');
  await captureScreen(page, 'answer-ahead-pending');
  await pressButton(page, 'Back');
  await club.captain.post(`/events/${events[2].id}/cancel`, {});
  await setOffline(page, false);
  await expect(findText(page, 'Not sent')).toBeVisible();
  await captureScreen(page, 'schedule-not-sent');
});

import { addDays, format } from 'date-fns';

import { fillField, findText, pressButton, pressRadio } from './support/actions';
import { expect, test } from './support/fixtures';

test('Series generates events: ten weeks share a weekday and a time', async ({ club, openApp }) => {
  const page = await openApp(`${club.path}/series`, club.captain);
  await pressButton(page, 'New series');
  await fillField(page, 'Series name', 'Spring Doubles');
  await pressRadio(page, 'Thursday');
  await fillField(page, 'Start time', '18:30');
  await fillField(page, 'Number of weeks', '10');
  await fillField(page, 'Number of courts', '3');
  await expect(findText(page, '3 courts, 12 players')).toBeVisible();

  await pressButton(page, 'Create series');

  await expect(page.getByRole('tab', { name: 'Schedule', selected: true })).toBeVisible();
  await expect(page.getByTestId('event-row')).toHaveCount(10);
  await expect(page.getByRole('button', { name: /^Spring Doubles Thu .*18:30/ })).toHaveCount(10);
});

test('a venue with pasted coordinates shows a map', async ({ club, openApp }) => {
  const page = await openApp(`${club.path}/venues`, club.captain);
  await pressButton(page, 'Add a venue');
  await fillField(page, 'Venue name', 'North Park');
  await fillField(page, 'Address', '2 Park Road');
  await fillField(page, 'Coordinates (optional)', '51.4613° N, 0.3037° W');

  await pressButton(page, 'Save venue');

  await expect(
    page.getByRole('group', { name: 'North Park' }).getByLabel('Map of North Park'),
  ).toBeVisible();
});

test('a venue added from the editor joins the edits made so far', async ({ club, openApp }) => {
  await club.createEvents({ weeks: 3 });
  const page = await openApp(`${club.path}/series`, club.captain);
  await pressButton(page, 'Edit Winter League');
  await fillField(page, 'Series name', 'Park League');
  await pressButton(page, 'Add a venue');
  await fillField(page, 'Venue name', 'North Park');
  await fillField(page, 'Address', '2 Park Road');
  await pressButton(page, 'Save venue');
  await expect(findText(page, '4 courts · 2 Park Road')).toBeVisible();

  await pressButton(page, 'Save changes');

  await expect(findText(page, 'Series saved. 3 events changed.')).toBeVisible();
  await expect(page.getByRole('group', { name: 'Park League' })).toContainText('North Park');
});

test('a rain date moves the event and keeps its answers', async ({ club, openApp }) => {
  const [event] = await club.createEvents({ startsInDays: 8 });
  await club.answerEvent(event, [club.captain]);
  const rainDate = addDays(new Date(), 10);
  const page = await openApp(`${club.path}/events/${event.id}`, club.captain);
  await pressButton(page, 'Change event');
  await fillField(page, 'Date', format(rainDate, 'yyyy-MM-dd'));
  await fillField(page, 'Start time', '20:00');

  await pressButton(page, 'Save changes');

  await expect(findText(page, `${format(rainDate, 'EEE d MMM')}, 20:00`)).toBeVisible();
  await expect(page.getByRole('radio', { name: 'You’re in' })).toBeChecked();
});

test('a cancelled event shows its reason', async ({ club, openApp }) => {
  const [event] = await club.createEvents();
  const page = await openApp(`${club.path}/events/${event.id}`, club.captain);
  await pressButton(page, 'Cancel event');
  await fillField(page, 'Reason (optional)', 'Courts flooded');

  await pressButton(page, 'Cancel this event');

  await expect(findText(page, /Courts flooded/)).toBeVisible();
});

test('the next season starts from the final order of the last', async ({ club, openApp }) => {
  const [ana, ben] = await club.addPlayers(['Ana Ruiz', 'Ben Cole']);
  const [event] = await club.createEvents({ playType: 'singles', weeks: 2 });
  const [court] = await club.publishCourts(event, [ana, ben]);
  await club.recordResult(court, '0-6');
  await club.captain.post(`/series/${event.seriesId}/finish`);
  const page = await openApp(`${club.path}/series`, club.captain);
  await pressButton(page, 'Next season after Winter League');

  await pressButton(page, 'Create series');

  await expect(findText(page, '2 events scheduled')).toBeVisible();
  const [nextSeries] = (await club.captain.get(`${club.path}/series`)).items;
  const [nextEvent] = (await club.captain.get(`/series/${nextSeries.id}/events`)).items;
  const [nextCourt] = await club.publishCourts(nextEvent, [ana, ben]);
  expect(nextCourt.sideA).toEqual([ben.memberId]);
});

import { addHours } from 'date-fns';

import { findText, pressButton } from '../support/actions';
import { findChip, findCourt, movePointerTo, startDrag } from '../support/courts';
import { expect, test } from '../support/fixtures';
import { captureDataStates, captureScreen, longName } from '../support/screenshots';

const names = [
  'Ben Carter',
  'Elena Vidal',
  'Hugo Duarte',
  'Jonas Keller',
  longName,
  'Mei Lin',
  'Tom Walsh',
];

test('ladder proposal', async ({ club, openApp }) => {
  const players = [club.captain, ...(await club.addPlayers(names))];
  const [firstEvent, event] = await club.createEvents({ format: 'ladder', courts: 2 });
  for (const court of await club.publishCourts(firstEvent, players)) await club.recordResult(court);
  await club.answerEvent(event, players.slice(0, 7));
  const page = await openApp(`${club.path}/events/${event.id}/courts`, club.captain);

  await startDrag(page, 'Elena V.');
  await movePointerTo(page, findChip(page, 'Ben C.'));
  await page.screenshot({ path: 'screenshots/courts-dragging.390.light.png' });
  await page.mouse.up();

  await findChip(page, 'Jonas K.').click();
  await captureScreen(page, 'courts-selected');
  await pressButton(page, 'Take off court');
  await pressButton(page, 'Publish to 7 players');
  await captureScreen(page, 'courts-fill-prompt');
  await pressButton(page, 'Fill and publish');
  await pressButton(page, 'Assign courts');
  await findChip(page, 'Jonas K.').click();
  await findChip(page, 'Mei L.').click();
  await expect(findText(page, 'Courts published')).toBeHidden();
  await captureScreen(page, 'courts-unpublished-changes');
  await pressButton(page, 'Revert');
  await captureDataStates(page, 'courts', `/events/${event.id}/courts`);
});

test('manual ladder', async ({ club, openApp }) => {
  const players = await club.addPlayers(names.slice(0, 5));
  const [firstEvent, event] = await club.createEvents({
    format: 'ladder',
    playType: 'singles',
    assignRule: 'manual',
    courts: 2,
  });
  await club.answerEvent(firstEvent, players);
  const firstCourt = { courtNumber: 1, sideA: [players[0].memberId], sideB: [] };
  const { version } = await club.captain.put(`/events/${firstEvent.id}/courts`, {
    version: 0,
    courts: [firstCourt],
  });
  const { courts } = await club.captain.post(`/events/${firstEvent.id}/publish`, { version });
  for (const court of courts) await club.recordResult(court);
  await club.answerEvent(event, players);
  const page = await openApp(`${club.path}/events/${event.id}/courts`, club.captain);

  await findChip(page, 'Elena V.').click();
  await findChip(findCourt(page, 1), 'Open spot').first().click();
  await captureScreen(page, 'courts-manual');

  await club.captain.post(`/events/${event.id}/assign`);
  await pressButton(page, 'Back');
  await captureScreen(page, 'courts-leave-prompt');
  await pressButton(page, 'Save draft');
  await expect(findText(page, 'Use mine')).toBeVisible();
  await captureScreen(page, 'courts-conflict');
});

test('player no longer In', async ({ club, openApp }) => {
  const players = await club.addPlayers(names.slice(2));
  const [event] = await club.createEvents();
  await club.answerEvent(event, players);
  await club.captain.post(`/events/${event.id}/assign`);
  await club.answerEvent(event, [players[2]], 'out');
  const page = await openApp(`${club.path}/events/${event.id}/courts`, club.captain);
  await expect(findCourt(page, 1)).toContainText('no longer playing');
  await captureScreen(page, 'courts-withdrawn');
});

test('locked court', async ({ server, club, openApp }) => {
  const [event] = await club.createEvents({ playType: 'singles', courts: 2 });
  const [court] = await club.publishCourts(event, await club.addPlayers(names.slice(0, 4)));
  await server.setClock(addHours(event.startsAt, 1));
  await club.submitResult(court);
  const page = await openApp(`${club.path}/events/${event.id}/courts`, club.captain);
  await expect(findText(page, 'Score entered')).toBeVisible();
  await captureScreen(page, 'courts-locked');
});

test('full roster after the start', async ({ club, openApp }) => {
  const firstNames = ['Ana', 'Jonas', 'Lucía', 'Marco', 'Priya'];
  const lastNames = ['Duarte', 'Keller', 'Lin', 'Ruiz', 'Walsh'];
  await club.addGuests(firstNames.flatMap((first) => lastNames.map((last) => `${first} ${last}`)));
  const [event] = await club.createEvents({
    name: 'Wednesday Evening Intermediate Mixed Cup',
    startsInDays: -1,
    courts: 6,
  });
  const page = await openApp(`${club.path}/events/${event.id}/courts`, club.captain);
  await expect(findText(page, /This event has started/)).toBeVisible();
  await captureScreen(page, 'courts-started');
});

test('nobody In', async ({ club, openApp }) => {
  const [event] = await club.createEvents();
  const page = await openApp(`${club.path}/events/${event.id}/courts`, club.captain);
  await expect(findText(page, 'Nobody’s in yet')).toBeVisible();
  await captureScreen(page, 'courts-empty');

  await club.captain.post(`/events/${event.id}/cancel`, {});
  await expect(findText(page, 'This event was cancelled')).toBeVisible();
  await captureScreen(page, 'courts-cancelled');
});

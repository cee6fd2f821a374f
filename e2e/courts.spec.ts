import { findText, pressButton } from './support/actions';
import { findChip, findCourt, movePointerTo, startDrag } from './support/courts';
import { expect, test } from './support/fixtures';

const names = ['Ana', 'Ben', 'Cleo', 'Dan', 'Eva', 'Finn', 'Gus', 'Hal'];

test('Ranking assignment puts ranks 1 to 4 on court 1', async ({ club, openApp }) => {
  const players = await club.addPlayers(names);
  const [firstEvent, event] = await club.createEvents({ assignRule: 'ranking', courts: 2 });
  for (const court of await club.publishCourts(firstEvent, players)) await club.recordResult(court);
  await club.answerEvent(event, players);
  const standings = await club.captain.get(`/series/${event.seriesId}/standings`);
  const page = await openApp(`${club.path}/events/${event.id}`, club.captain);

  await pressButton(page, 'Assign courts');

  for (const { displayName } of standings.items.slice(0, 4))
    await expect(findChip(findCourt(page, 1), displayName)).toBeVisible();
});

test('Rotation assignment separates the previous week’s partners', async ({ club, openApp }) => {
  const players = await club.addPlayers(names.slice(0, 4));
  const [firstEvent, event] = await club.createEvents({ assignRule: 'rotation' });
  const [{ sideA }] = await club.publishCourts(firstEvent, players);
  const [first, second] = names.filter((_, index) => sideA.includes(players[index]?.memberId));
  await club.answerEvent(event, players);

  const page = await openApp(`${club.path}/events/${event.id}/courts`, club.captain);

  const otherSide = page
    .getByRole('group', { name: /^Side/ })
    .filter({ hasNot: findChip(page, first) });
  await expect(otherSide).toHaveCount(1);
  await expect(findChip(otherSide, second)).toBeVisible();
});

test('Ladder movement promotes the winners of court 2', async ({ club, openApp }) => {
  const players = await club.addPlayers(names);
  const [firstEvent, event] = await club.createEvents({ format: 'ladder', courts: 2 });
  const [, secondCourt] = await club.publishCourts(firstEvent, players);
  await club.submitResult(secondCourt);
  await club.answerEvent(event, players);
  const winners = ['Eva', 'Hal'];
  const page = await openApp(`${club.path}/results`, club.captain);

  await pressButton(page, 'Approve');

  await pressButton(page, 'See standings');
  for (const name of winners)
    await expect(page.getByRole('button', { name })).toContainText('↑ Court 1');
  await page.goto(`${club.path}/events/${event.id}/courts`);
  for (const name of winners) await expect(findChip(findCourt(page, 1), name)).toBeVisible();
});

test('dragging swaps two players in the published courts', async ({ club, openApp }) => {
  const [ana, ben, cleo, dan] = await club.addPlayers(names.slice(0, 4));
  const [event] = await club.createEvents({ playType: 'singles', courts: 2 });
  await club.answerEvent(event, [ana, ben, cleo, dan]);
  const page = await openApp(`${club.path}/events/${event.id}/courts`, club.captain);

  await startDrag(page, 'Ana');
  await movePointerTo(page, findChip(page, 'Dan'));
  await page.mouse.up();
  await pressButton(page, 'Publish to 4 players');

  await expect(findText(page, 'Courts published')).toBeVisible();
  expect((await ana.get(`/events/${event.id}`)).courts).toMatchObject([
    { sideA: [dan.memberId], sideB: [ben.memberId] },
    { sideA: [cleo.memberId], sideB: [ana.memberId] },
  ]);
});

test('holding a player at the bottom edge scrolls to the last court', async ({ club, openApp }) => {
  // Enough courts for the list to recycle the row where the drag starts.
  const courtCount = 10;
  const venue = await club.captain.post(`${club.path}/venues`, {
    name: 'Arena',
    addressText: '1 Park Road',
    courtCount,
  });
  const [event] = await club.createEvents({ venueId: venue.id, courts: courtCount });
  await club.answerEvent(event, await club.addPlayers(['Ana']));
  const page = await openApp(`${club.path}/events/${event.id}/courts`, club.captain);

  await startDrag(page, 'Ana');
  const list = await page.getByTestId('court-list').boundingBox();
  await page.mouse.move(list.x + list.width / 2, list.y + list.height - 4, { steps: 5 });
  await expect(findCourt(page, courtCount)).toBeInViewport({ ratio: 1 });
  await movePointerTo(page, findChip(findCourt(page, courtCount), 'Open spot').first());
  await page.mouse.up();

  await expect(findChip(findCourt(page, courtCount), 'Ana')).toBeVisible();
});

import {
  findText,
  openTab,
  pressButton,
  pressRadio,
  setOffline,
  waitForStoredText,
} from './support/actions';
import { expect, test } from './support/fixtures';

test('Advance RSVP answers exactly the selected events', async ({ club, openApp }) => {
  const [player] = await club.addPlayers(['Ana Ruiz']);
  await club.createEvents({ weeks: 10 });
  const page = await openApp(`${club.path}/schedule`, player);
  const selectedWeeks = [1, 2, 4, 7];

  await pressButton(page, 'Answer ahead');
  for (const week of selectedWeeks) {
    await page.getByRole('checkbox', { name: `Week ${week} ·` }).click();
  }
  await pressButton(page, 'In for 4');
  await pressButton(page, 'Back');

  const isSelected = Array.from({ length: 10 }, (_, index) => selectedWeeks.includes(index + 1));
  await expect(page.getByTestId('event-row')).toHaveText(
    isSelected.map((isIn) => (isIn ? /In$/ : /No answer/)),
  );
  await expect
    .poll(async () => (await player.get(`${club.path}/events`)).items)
    .toMatchObject(isSelected.map((isIn) => ({ myRsvp: { answer: isIn ? 'in' : 'none' } })));
});

test('Offline RSVP is pending until the phone reconnects', async ({ club, openApp }) => {
  const [player] = await club.addPlayers(['Ana Ruiz']);
  const [event] = await club.createEvents();
  const getStoredAnswer = async () => (await player.get(`/events/${event.id}`)).myRsvp.answer;
  const page = await openApp(club.path, player);
  await expect(findText(page, 'Are you playing?')).toBeVisible();
  await setOffline(page, true);

  await pressRadio(page, 'In');
  await expect(findText(page, 'Pending')).toBeVisible();
  expect(await getStoredAnswer()).toBe('none');
  await setOffline(page, false);

  await expect(findText(page, 'Pending')).toBeHidden();
  await expect(findText(page, '1 of 4 spots taken')).toBeVisible();
  expect(await getStoredAnswer()).toBe('in');
});

test('the schedule opens from the cache while the server is unreachable', async ({
  club,
  server,
  openApp,
}) => {
  await club.createEvents({ weeks: 3 });
  const page = await openApp(`${club.path}/schedule`, club.captain);
  await waitForStoredText(page, 'cache', 'listEventPages');

  await page.route(`${server.url}/**`, (route) => route.abort());
  await page.reload();

  await expect(findText(page, /You’re offline/)).toBeVisible();
  await expect(page.getByTestId('event-row')).toHaveCount(3);
});

test('a player who gives up a published spot is replaced from the waitlist', async ({
  club,
  openApp,
}) => {
  const [opponent, waitlistedPlayer] = await club.addPlayers(['Ana Ruiz', 'Ben Carter']);
  const [event] = await club.createEvents({ playType: 'singles' });
  await club.publishCourts(event, [club.captain, opponent, waitlistedPlayer]);
  const page = await openApp(club.path, club.captain);
  await openTab(page, 'Schedule');
  await page.getByTestId('event-row').first().click();

  await pressRadio(page, 'Out');
  await pressButton(page, 'Yes, I’m out');

  await expect(page.getByRole('group', { name: 'Court 1' })).toContainText('Ben C.');
  await expect(findText(page, 'Your court')).toBeHidden();
});

test('an RSVP updates the count in a second browser', async ({ club, openApp }) => {
  const [sam] = await club.addPlayers(['Sam Okafor']);
  await club.createEvents();
  const captainPage = await openApp(club.path, club.captain);
  await expect(findText(captainPage, '0 of 4 spots taken')).toBeVisible();
  const samPage = await openApp(club.path, sam);

  await pressRadio(samPage, 'In');

  await expect(findText(captainPage, '1 of 4 spots taken')).toBeVisible();
});

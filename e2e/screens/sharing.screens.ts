import { findText, pressButton } from '../support/actions';
import { expect, test } from '../support/fixtures';
import { publishDoublesCourt } from '../support/results';
import { captureDataStates, captureScreen } from '../support/screenshots';

const firstNames = ['Ana', 'Jonas', 'Lucía', 'Marco', 'Priya', 'Maximiliana'];
const lastNames = ['Ruiz', 'Keller', 'Walsh', 'Featherstonehaugh-Villalobos'];

test('share sheet and public link', async ({ club, openApp }) => {
  const { court } = await publishDoublesCourt(club);
  const page = await openApp(`${club.path}/standings`, club.captain);
  await pressButton(page, 'Share and export');
  await captureScreen(page, 'share-sheet-no-results');
  await club.recordResult(court);
  await expect(page.getByRole('button', { name: /Export results/ })).toBeEnabled();
  await captureScreen(page, 'share-sheet');

  await pressButton(page, /Public page/);
  await expect(findText(page, 'The page is off')).toBeVisible();
  await captureScreen(page, 'public-link-off');
  await pressButton(page, 'Turn on the page');
  await pressButton(page, 'Turn off the page');
  await captureScreen(page, 'public-link-revoke');
  await pressButton(page, 'Cancel');
  const seriesId = page.url().split('/').at(-1);
  await captureDataStates(page, 'public-link', `/series/${seriesId}/public-link`);
});

test('public page of 24 players on six courts', async ({ club, page }) => {
  const players = await club.addPlayers(
    firstNames.flatMap((firstName) => lastNames.map((lastName) => `${firstName} ${lastName}`)),
  );
  const [firstEvent, secondEvent] = await club.createEvents({
    name: 'Tuesday Evening Intermediate Doubles Ladder, Winter Season',
    format: 'ladder',
    courts: 6,
  });
  for (const court of await club.publishCourts(firstEvent, players)) await club.recordResult(court);
  await club.publishCourts(secondEvent, players);
  const { url } = await club.captain.put(`/series/${firstEvent.seriesId}/public-link`);

  await page.goto(url);
  await captureScreen(page, 'public-page');
  await captureScreen(page, 'public-page-standings', page.getByRole('table'));
  await page.setViewportSize({ width: 1280, height: 800 });
  await page.screenshot({ path: 'screenshots/public-page.1280.light.png', fullPage: true });

  for (const format of ['A4', 'Letter']) {
    const pdf = await page.pdf({ path: `screenshots/public-page.${format}.pdf`, format });
    expect(pdf.toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(1);
  }
});

test('calendar', async ({ club, openApp }) => {
  const { players, eventPath } = await publishDoublesCourt(club);
  const schedule = await openApp(`${club.path}/schedule`, players[0]);
  await pressButton(schedule, 'Add to calendar');
  await captureScreen(schedule, 'calendar-sheet');
  await pressButton(schedule, 'Add my events');
  await captureScreen(schedule, 'calendar-added');

  const event = await openApp(`${eventPath}?calendarPermission=blocked`, players[0]);
  await pressButton(event, 'Add to calendar');
  await expect(findText(event, /calendar access in Settings/)).toBeVisible();
  await captureScreen(event, 'calendar-denied');
});

import { findText, pressButton, pressRadio } from '../support/actions';
import { expect, test } from '../support/fixtures';
import { captureDataStates, captureScreen, longName } from '../support/screenshots';

test('ladder standings', async ({ server, openApp }) => {
  const captain = await server.signInDemoUser('captain');
  const group = (await captain.get('/groups')).items.find(({ sport }) => sport === 'padel');
  const path = `/groups/${group.id}/standings`;
  const page = await openApp(path, captain);

  await pressButton(page, /switch series/);
  await captureScreen(page, 'standings-picker');
  await pressRadio(page, /Club Ladder/);
  await expect(findText(page, 'After week 4')).toBeVisible();
  await captureDataStates(page, 'standings', path);
});

test('standings of a new group', async ({ club, openApp }) => {
  const page = await openApp(`${club.path}/standings`, club.captain);
  await expect(findText(page, 'No standings yet')).toBeVisible();
  await captureScreen(page, 'standings-no-series');

  const players = await club.addPlayers([longName, 'Tom Walsh']);
  const [event] = await club.createEvents({
    name: 'Tuesday Evening Intermediate Singles Ladder',
    format: 'ladder',
    playType: 'singles',
  });
  await page.reload();
  await expect(findText(page, 'No results yet')).toBeVisible();
  await captureScreen(page, 'standings-no-results');

  const [court] = await club.publishCourts(event, players);
  await club.recordResult(court);
  await page.reload();
  await expect(findText(page, 'After week 1')).toBeVisible();
  await captureScreen(page, 'standings-long-names');
});

import { fillField, findText, pressButton } from '../support/actions';
import { expect, test } from '../support/fixtures';
import { captureDataStates, captureScreen } from '../support/screenshots';

test('series list', async ({ club, openApp }) => {
  await club.createEvents({ name: 'Autumn League', startsInDays: -90 });
  await club.createEvents({ name: 'Wednesday Evening Intermediate Mixed Cup' });
  await club.createEvents({
    name: 'Winter Ladder',
    format: 'ladder',
    startsInDays: -25,
    weeks: 10,
  });
  const page = await openApp(`${club.path}/series`, club.captain);
  await pressButton(page, 'Finish Winter Ladder');
  await captureScreen(page, 'series-finish');
  await pressButton(page, 'Keep playing');

  await pressButton(page, 'Edit Winter Ladder');
  await expect(findText(page, /Answers are kept/)).toBeVisible();
  await captureScreen(page, 'series-edit');
  await pressButton(page, 'Save changes');
  await expect(findText(page, /^Series saved/)).toBeVisible();
  await captureScreen(page, 'series-saved');
  await expect(findText(page, /^Series saved/)).toBeHidden();
  await captureDataStates(page, 'series', `${club.path}/series`);
});

test('first series', async ({ club, openApp }) => {
  const page = await openApp(`${club.path}/series`, club.captain);
  await expect(findText(page, 'Plan your season once')).toBeVisible();
  await captureScreen(page, 'series-empty');

  await pressButton(page, 'New series');
  await pressButton(page, 'Create series');
  await expect(findText(page, 'Give your series a name.')).toBeVisible();
  await captureScreen(page, 'series-new-invalid');
  for (const section of ['When', 'Where', 'Messages', 'Points']) {
    const heading = page.getByRole('heading', { name: section, exact: true });
    await captureScreen(page, `series-new-${section.toLowerCase()}`, heading);
  }

  await findText(page, 'Round robin').click();
  await captureScreen(page, 'series-new-formats');
  await findText(page, 'Ladder').click();
  await expect(findText(page, 'Ranking')).toBeVisible();
  await fillField(page, 'Series name', 'Winter Ladder');
  await page.route(`**${club.path}/series`, () => undefined);
  await pressButton(page, 'Create series');
  await captureScreen(page, 'series-saving');
});

test('first series of a group without players', async ({ club, openApp }) => {
  const page = await openApp(`${club.path}/series/new`, club.captain);
  await fillField(page, 'Series name', 'Winter League');
  await pressButton(page, 'Create series');
  await expect(findText(page, 'Add players')).toBeVisible();
  await captureScreen(page, 'series-created');
});

test('change and cancel an event', async ({ club, openApp }) => {
  const [event] = await club.createEvents({ playType: 'singles', courts: 2 });
  await club.answerEvent(event, await club.addPlayers(['Ana Ruiz', 'Ben Cole', 'Cy Park']));
  const page = await openApp(`${club.path}/events/${event.id}`, club.captain);
  await pressButton(page, 'Cancel event');
  await captureScreen(page, 'event-cancel');
  await pressButton(page, 'Keep event');

  await pressButton(page, 'Change event');
  await pressButton(page, 'Decrease Number of courts');
  await captureScreen(page, 'event-change-waitlist', findText(page, /to the waitlist/));

  await pressButton(page, 'Increase Number of courts');
  await captureDataStates(page, 'event-change', `/events/${event.id}/editor`);
});

test('next season', async ({ club, openApp }) => {
  const [{ seriesId }] = await club.createEvents({
    name: 'Autumn Ladder',
    format: 'ladder',
    startsInDays: -90,
  });
  const page = await openApp(`${club.path}/series`, club.captain);
  await expect(findText(page, 'Next season')).toBeVisible();
  await captureScreen(page, 'series-finished');

  await pressButton(page, 'Next season after Autumn Ladder');
  await expect(findText(page, 'Seed from last season')).toBeVisible();
  await captureDataStates(page, 'series-next', `/series/${seriesId}/editor`);
});

test('new series after a finished one', async ({ club, openApp }) => {
  await club.createEvents({ name: 'Autumn Ladder', startsInDays: -90 });
  const page = await openApp(`${club.path}/series/new`, club.captain);
  await expect(findText(page, 'Start from last season')).toBeVisible();
  await captureDataStates(page, 'series-new', `${club.path}/series-editor`);
});

import { fillField, findText, pressButton } from './support/actions';
import { expect, test } from './support/fixtures';
import { publishDoublesCourt, typeScore } from './support/results';

test('Score validation: 6–6 blocks Submit', async ({ club, openApp }) => {
  const { players, entryPath } = await publishDoublesCourt(club);
  const page = await openApp(entryPath, players[0]);

  await typeScore(page, '6-6');

  await expect(findText(page, 'A set cannot be tied.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Submit score' })).toBeDisabled();
});

test('Approval drives standings: 6–3 6–4 counts once approved', async ({ club, openApp }) => {
  const { players, court } = await publishDoublesCourt(club);
  await club.submitResult(court, '6-3 6-4', players[0]);
  const page = await openApp(`${club.path}/results`, club.captain);

  await pressButton(page, 'Approve');
  await pressButton(page, 'See standings');

  const winnerRows = page.getByRole('button', {
    name: /matches 1–0 sets 2–0 games 12–7 100\.0%/,
  });
  await expect(winnerRows).toContainText(['Ana Ruiz', 'Marco Bianchi']);
});

test('a player resubmits a score that the captain rejected', async ({ club, openApp }) => {
  const { players, court, eventPath } = await publishDoublesCourt(club);
  await club.submitResult(court, '6-3 6-4', players[0]);
  const captainPage = await openApp(`${club.path}/results`, club.captain);
  await pressButton(captainPage, 'Reject');
  await fillField(captainPage, 'Reason', 'The second set was 6–2');
  await pressButton(captainPage, 'Reject score');
  await expect(findText(captainPage, 'All caught up')).toBeVisible();

  const page = await openApp(eventPath, players[0]);
  await expect(findText(page, 'The second set was 6–2')).toBeVisible();
  await pressButton(page, 'Enter score');
  await typeScore(page, '6-3 6-2');
  await pressButton(page, 'Submit score');

  await expect(findText(page, 'Pending approval')).toBeVisible();
  await expect(page.getByRole('group', { name: /You & Marco B\. beat .*6–3, 6–2/ })).toBeVisible();
});

test('a captain corrects an approved score', async ({ club, openApp }) => {
  const { court, eventPath } = await publishDoublesCourt(club);
  await club.recordResult(court, '6-3');
  const page = await openApp(`${eventPath}/results`, club.captain);

  await pressButton(page, 'Edit score');
  await typeScore(page, '3-6');
  await pressButton(page, 'Correct and approve');

  await expect(page.getByRole('group', { name: /Jonas K\. & Lucía F\. beat/ })).toBeVisible();
  await expect(findText(page, 'Approved')).toBeVisible();
});

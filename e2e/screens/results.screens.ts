import { findText, pressButton, pressRadio, setOffline } from '../support/actions';
import { expect, test } from '../support/fixtures';
import { publishDoublesCourt, typeScore } from '../support/results';
import { captureDataStates, captureScreen, longName } from '../support/screenshots';

const longSingleWordName = 'Wolfeschlegelsteinhausenbergerdorffvoral';

test('result entry', async ({ club, openApp }) => {
  const { players, eventPath, entryPath } = await publishDoublesCourt(club);
  const page = await openApp(entryPath, players[0]);
  await expect(findText(page, 'Submit score')).toBeVisible();
  await captureDataStates(page, 'result-entry-empty', eventPath.replace(club.path, ''));
  await pressButton(page, 'Retry');

  await typeScore(page, '6-6');
  await captureScreen(page, 'result-entry-tied');

  await typeScore(page, '3 4-6 7-5');
  await captureScreen(page, 'result-entry');

  await pressButton(page, '+ Set');
  await typeScore(page, '2-6');
  await pressButton(page, '+ Match tiebreak');
  await typeScore(page, '10-8');
  await captureScreen(page, 'result-entry-tiebreak');

  await pressRadio(page, 'Retired');
  await captureScreen(page, 'result-entry-retired-prompt');
  await pressRadio(page, 'You & Marco B.');
  await captureScreen(page, 'result-entry-retired');

  await pressRadio(page, 'Walkover');
  await pressRadio(page, 'Jonas K. & Lucía F.');
  await captureScreen(page, 'result-entry-walkover');
});

test('unsent result', async ({ club, openApp }) => {
  const { players, court, eventPath } = await publishDoublesCourt(club);
  const page = await openApp(`${eventPath}/results`, players[0]);
  await pressButton(page, 'Enter score');
  await setOffline(page, true);
  await typeScore(page, '6-3 6-4');
  await pressButton(page, 'Submit score');
  await expect(findText(page, 'Pending')).toBeVisible();
  await captureScreen(page, 'court-result-queued');

  await club.submitResult(court, '6-3 4-6 2-6', players[1]);
  await setOffline(page, false);
  await expect(findText(page, 'Pending approval')).toBeVisible();
  await expect(findText(page, /^Score saved/)).toBeHidden();
  await captureScreen(page, 'court-result-conflict');

  await page.goto(club.path);
  await expect(findText(page, 'Score not sent')).toBeVisible();
  await captureScreen(page, 'home-score-not-sent');
});

test('restricted and rejected scores', async ({ club, openApp }) => {
  const { players, court, eventPath, entryPath } = await publishDoublesCourt(club);
  const result = await club.submitResult(court, '6-3 6-4', players[1]);
  const page = await openApp(entryPath, players[0]);
  await expect(findText(page, 'Pending approval')).toBeVisible();
  await captureScreen(page, 'result-entry-read-only');

  await club.captain.post(`/results/${result.id}/reject`, { reason: 'The second set was 6–2' });
  await expect(findText(page, 'Submit score')).toBeVisible();
  await captureScreen(page, 'result-entry-rejected');

  await page.goto(`${eventPath}/score/${court.id + 1}`);
  await expect(findText(page, 'No score to enter')).toBeVisible();
  await captureScreen(page, 'result-entry-unavailable');
});

test('event results', async ({ club, openApp }) => {
  const players = await club.addPlayers([
    longName,
    longSingleWordName,
    'Ana Ruiz',
    'Ben Carter',
    'Mei Lin',
    'Tom Walsh',
  ]);
  await club.captain.patch(`/members/${players[3].memberId}`, { isSub: true });
  const [event] = await club.createEvents({ playType: 'singles', courts: 3 });
  const courts = await club.publishCourts(event, players);
  await club.submitResult(courts[0], '6-3 4-6 7-5');
  await club.recordResult(courts[1]);
  const page = await openApp(`${club.path}/events/${event.id}/results`, club.captain);
  await expect(findText(page, 'Court 1')).toBeVisible();
  await captureDataStates(page, 'event-results', `/events/${event.id}`);

  await page.goto(`${club.path}/events/${event.id}/score/${courts[1].id}`);
  await typeScore(page, '7-5');
  await captureScreen(page, 'result-correction');

  await page.goto(`${club.path}/members/${players[0].memberId}`);
  await expect(findText(page, longName)).toBeVisible();
  await captureScreen(page, 'player-record');
});

test('result approval', async ({ server, openApp }) => {
  const page = await openApp('/groups/1/results', await server.signInDemoUser('captain'));
  await page.getByRole('button', { name: 'Reject' }).first().click();
  await pressButton(page, 'Reject score');
  await captureScreen(page, 'result-rejection-invalid');
  await pressButton(page, 'Close');
  await captureDataStates(page, 'result-approval', '/groups/1/pending-results');
});

test('own record', async ({ server, openApp }) => {
  const page = await openApp('/groups/1/me', await server.signInDemoUser('captain'));
  await findText(page, 'Head-to-head').evaluate((heading) => heading.scrollIntoView());
  await captureScreen(page, 'me-history');
  await page.reload();
  await expect(findText(page, 'Your climb')).toBeVisible();
  await captureDataStates(page, 'me', '/members/1/record');
});

test('empty results and record', async ({ club, openApp }) => {
  const page = await openApp(`${club.path}/me`, club.captain);
  await expect(findText(page, 'No matches yet')).toBeVisible();
  await captureScreen(page, 'me-empty');

  await page.goto(`${club.path}/results`);
  await expect(findText(page, 'All caught up')).toBeVisible();
  await captureScreen(page, 'result-approval-empty');

  const [event] = await club.createEvents();
  await page.goto(`${club.path}/events/${event.id}/results`);
  await expect(findText(page, 'No full courts yet')).toBeVisible();
  await captureScreen(page, 'event-results-empty');
});

import { fillField, findText, pressButton, pressRadio, setOffline } from '../support/actions';
import { previewText } from '../support/addPlayers';
import { expect, test } from '../support/fixtures';
import { captureDataStates, captureScreen, longName } from '../support/screenshots';

test('roster', async ({ server, openApp }) => {
  const page = await openApp('/groups/1/roster', await server.signInDemoUser('captain'));
  await expect(findText(page, 'Ben Carter')).toBeVisible();
  await captureDataStates(page, 'roster', '/groups/1/members');
});

test('roster of a player', async ({ server, openApp }) => {
  const page = await openApp('/groups/1/roster', await server.signInDemoUser('player'));
  await pressButton(page, /\(you\)/);
  await captureScreen(page, 'roster-player');

  await pressButton(page, 'Leave group');
  await captureScreen(page, 'roster-leave');
});

test('member sheets', async ({ club, openApp }) => {
  const [player] = await club.addPlayers([longName]);
  await club.captain.patch(`/members/${player.memberId}`, { isSub: true, rankingPoints: 120 });
  const page = await openApp(`${club.path}/roster`, club.captain);
  await pressButton(page, /Maximiliana/);
  await captureScreen(page, 'roster-member');

  const actions = { points: /Ranking points/, promote: /Make captain/, remove: /Remove from/ };
  for (const [name, label] of Object.entries(actions)) {
    await pressButton(page, label);
    await captureScreen(page, `roster-${name}`);
    await pressButton(page, 'Close');
  }

  await club.captain.patch(`/members/${player.memberId}`, { role: 'captain' });
  await pressButton(page, /Remove as captain/);
  await captureScreen(page, 'roster-demote');
});

test('only captain', async ({ club, openApp }) => {
  const page = await openApp(`${club.path}/roster`, club.captain);
  await expect(findText(page, '1 member')).toBeVisible();
  await captureScreen(page, 'roster-new-group');

  await pressButton(page, /\(you\)/);
  await pressButton(page, 'Step down as captain');
  await setOffline(page, true);
  await pressButton(page, 'Step down');
  await expect(findText(page, /We can’t reach Upcourt/)).toBeVisible();
  await captureScreen(page, 'roster-step-down-offline');

  await setOffline(page, false);
  await pressButton(page, 'Step down');
  await expect(findText(page, 'Got it')).toBeVisible();
  await captureScreen(page, 'roster-step-down-refused');
});

test('invitations', async ({ club, openApp }) => {
  await club.addPlayers([longName]);
  const page = await openApp(`${club.path}/roster`, club.captain);
  await pressRadio(page, 'Invited');
  await captureScreen(page, 'roster-no-invitations');

  await pressRadio(page, 'Subs');
  await captureScreen(page, 'roster-no-subs');

  await fillField(page, 'Search the roster', 'Rafa');
  await captureScreen(page, 'roster-no-match');
  await pressButton(page, 'Clear');

  await pressRadio(page, 'All');
  await pressButton(page, 'Add players');
  await previewText(page, 'mia@example.com, leopold.vanderbilt@club.example.com');
  await pressButton(page, 'Add 2 players');
  await expect(findText(page, '2 pending invitations')).toBeVisible();
  await captureScreen(page, 'roster-invited');

  await expect(findText(page, '2 invitations sent')).toBeHidden();
  await pressButton(page, /leopold/);
  await captureScreen(page, 'roster-invitation');
});

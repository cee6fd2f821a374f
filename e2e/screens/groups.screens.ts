import { fillField, findText, pressButton } from '../support/actions';
import { createClub } from '../support/club';
import { expect, test } from '../support/fixtures';
import { captureDataStates, captureScreen, longName } from '../support/screenshots';

test('groups', async ({ server, openApp }) => {
  const page = await openApp('/groups', await server.signInDemoUser('captain'));
  await expect(findText(page, 'Riverside Padel')).toBeVisible();
  await captureDataStates(page, 'groups', '/groups');
});

test('first group', async ({ server, openApp }) => {
  const page = await openApp('/', await server.createUser('Ana Ruiz'));
  await expect(findText(page, 'Let’s get you on court')).toBeVisible();
  await captureScreen(page, 'groups-empty');

  await pressButton(page, 'Create a group');
  await pressButton(page, 'Create group');
  await expect(findText(page, 'Choose a sport.')).toBeVisible();
  await captureScreen(page, 'group-form-invalid');

  await fillField(page, 'Group name', 'Riverside Padel');
  await pressButton(page, 'Back');
  await expect(findText(page, 'Discard your changes?')).toBeVisible();
  await captureScreen(page, 'group-form-discard');
});

test('group details', async ({ club, openApp }) => {
  const page = await openApp(`${club.path}/edit`, club.captain);
  await expect(findText(page, 'Group name')).toBeVisible();
  await captureScreen(page, 'group-edit');
});

test('join with code', async ({ server, openApp }) => {
  const page = await openApp('/groups/join', await server.createUser('Ana Ruiz'));
  await expect(findText(page, 'Invite code')).toBeVisible();
  await captureScreen(page, 'join-empty');
});

test('unknown route', async ({ openApp }) => {
  const page = await openApp('/unknown');
  await expect(findText(page, 'Back to Upcourt')).toBeVisible();
  await captureScreen(page, 'not-found');
});

test('group switcher', async ({ server, openApp }) => {
  const page = await openApp('/groups', await server.signInDemoUser('captain'));
  await pressButton(page, /Riverside Padel/);
  await pressButton(page, /switch group/);
  await expect(findText(page, 'Oak Hill Tennis')).toBeVisible();
  await captureScreen(page, 'group-switcher');
});

test('invitation and removal notice', async ({ server, club, openApp }) => {
  const [player] = await club.addPlayers(['Ben Carter']);
  const otherClub = await createClub(server, {
    name: 'Wolverhampton Wednesday Night Racketeers',
    sport: 'tennis',
    captainName: longName,
  });
  const items = [{ email: player.session.user.email }];
  await otherClub.captain.post(`${otherClub.path}/members/import`, { items });
  const page = await openApp(club.path, player);
  await pressButton(page, /switch group/);
  await captureScreen(page, 'group-switcher-invitation');
  await pressButton(page, /invited you/);
  await expect(findText(page, 'Accept')).toBeVisible();
  await captureScreen(page, 'groups-invitation');

  await club.captain.delete(`/members/${player.memberId}`);
  await page.reload();
  await expect(findText(page, 'You are no longer in this group')).toBeVisible();
  await captureScreen(page, 'removal-notice');
});

test('invite link', async ({ server, openApp }) => {
  const page = await openApp('/join/K7M4QX', await server.createUser('Ana Ruiz'));
  await expect(findText(page, 'You’re invited')).toBeVisible();
  await captureScreen(page, 'join');

  await pressButton(page, 'Join group');
  await expect(findText(page, 'No group found for that code.')).toBeVisible();
  await captureScreen(page, 'join-invalid');

  await page.goto(`${server.url}/join/K7M4QX`);
  await captureScreen(page, 'invite-page');
});

test('manage group', async ({ server, openApp }) => {
  const page = await openApp('/groups/1/manage', await server.signInDemoUser('captain'));
  await pressButton(page, 'QR code');
  await captureScreen(page, 'manage-qr-code');
  await pressButton(page, 'Close');

  await pressButton(page, 'Get a new code');
  await captureScreen(page, 'manage-new-code');
  await pressButton(page, 'Cancel');

  await captureDataStates(page, 'manage', '/groups/1/overview');
});

import { submitSignUp } from './support/accounts';
import { fillField, findText, pressButton, waitForStoredText } from './support/actions';
import { previewText } from './support/addPlayers';
import { expect, test } from './support/fixtures';
import { generateEmail } from './support/server';

const switcherName = 'Riverside Padel, switch group';

test('a player joins after mistyping the code', async ({ server, club, openApp }) => {
  const page = await openApp('/', await server.createUser('Mia Wong'));
  await pressButton(page, 'Join with code');
  await fillField(page, 'Invite code', '000000');
  await pressButton(page, 'Join group');
  await expect(findText(page, 'No group found for that code.')).toBeVisible();

  await fillField(page, 'Invite code', club.group.inviteCode);
  await pressButton(page, 'Join group');

  await expect(page.getByRole('button', { name: switcherName })).toBeVisible();
});

test('an invite link survives sign-up and a restart', async ({ server, club, openApp }) => {
  const email = generateEmail();
  const page = await openApp(`/join/${club.group.inviteCode}`);
  await pressButton(page, 'Create account');
  await submitSignUp(page, 'Mia Wong', email);
  await waitForStoredText(page, 'session', email);
  await page.goto('/');
  await fillField(page, 'Code', await server.waitForCode(email));
  await pressButton(page, 'Continue');

  await pressButton(page, 'Join group');

  await expect(page.getByRole('button', { name: switcherName })).toBeVisible();
});

test('an invited person signs up and accepts on Groups', async ({ server, club, openApp }) => {
  const email = generateEmail();
  const captainPage = await openApp(`${club.path}/roster`, club.captain);
  await pressButton(captainPage, 'Add players');
  await previewText(captainPage, email);
  await pressButton(captainPage, 'Add 1 player');
  await expect(findText(captainPage, '1 pending invitation')).toBeVisible();
  await expect.poll(() => server.listEmails(email)).toHaveLength(1);
  const page = await openApp('/sign-up');
  await submitSignUp(page, 'Mia Wong', email);
  await fillField(page, 'Code', await server.waitForCode(email, 2));
  await pressButton(page, 'Continue');

  await pressButton(page, 'Accept');

  await expect(page.getByRole('button', { name: switcherName })).toBeVisible();
});

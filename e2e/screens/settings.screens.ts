import { fillField, findText, pressButton } from '../support/actions';
import { expect, test } from '../support/fixtures';
import { captureDataStates, captureScreen, longName } from '../support/screenshots';

test('settings', async ({ server, openApp }) => {
  const user = await server.createUser(longName, 'maximiliana.villalobos@riverside.example.com');
  const page = await openApp('/settings', user);
  await expect(findText(page, 'Change name')).toBeVisible();
  await captureScreen(page, 'settings');

  await pressButton(page, /Sign out/);
  await captureScreen(page, 'sign-out');
  await pressButton(page, 'Stay signed in');

  await pressButton(page, /Change name/);
  await captureScreen(page, 'change-name');
  await pressButton(page, 'Back');

  await pressButton(page, /Change password/);
  await fillField(page, 'Current password', 'wrong password');
  await fillField(page, 'New password', 'battery staple');
  await pressButton(page, 'Save password');
  await expect(findText(page, 'That isn’t your current password.')).toBeVisible();
  await captureScreen(page, 'change-password-invalid');
});

test('render error', async ({ club, openApp }) => {
  const page = await openApp('/settings', club.captain);
  // The fixture fails a test on any reported crash, and this one is deliberate.
  page.removeAllListeners('console');
  await page.route('**/me/deletion-preview', (route) =>
    route.fulfill({
      json: { groupsToDelete: null },
      headers: { 'Access-Control-Allow-Origin': '*' },
    }),
  );
  await pressButton(page, 'Delete account');
  await expect(findText(page, 'Something went wrong')).toBeVisible();
  await captureScreen(page, 'crash');
});

test('account deletion', async ({ club, openApp }) => {
  const page = await openApp('/settings/delete-account', club.captain);
  await pressButton(page, 'Delete my account');
  await captureScreen(page, 'delete-account-confirmation');

  await pressButton(page, 'Keep my account');
  await captureDataStates(page, 'delete-account', '/me/deletion-preview');
});

test('account deletion web pages', async ({ server, club, page }) => {
  const { email } = club.captain.session.user;
  await page.goto(`${server.url}/delete-account`);
  await captureScreen(page, 'web-deletion-email');

  await fillField(page, 'Email', email);
  await pressButton(page, 'Send code');
  await fillField(page, 'Code', '000000');
  await pressButton(page, 'Continue');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'web-deletion-code-invalid');

  await fillField(page, 'Code', await server.waitForCode(email, 2));
  await pressButton(page, 'Continue');
  await expect(findText(page, 'Riverside Padel')).toBeVisible();
  await captureScreen(page, 'web-deletion-confirmation');
});

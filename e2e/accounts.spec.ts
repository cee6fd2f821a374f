import { submitSignUp } from './support/accounts';
import { fillField, findText, pressButton, waitForStoredText } from './support/actions';
import { expect, test } from './support/fixtures';
import { generateEmail } from './support/server';

test('Email confirmation keeps the session', async ({ server, openApp }) => {
  const email = generateEmail();
  const page = await openApp('/');
  await pressButton(page, 'Create account');
  await submitSignUp(page, 'Ana Ruiz', email);
  await expect(page.getByRole('button', { name: 'Continue' })).toBeDisabled();
  await fillField(page, 'Code', await server.waitForCode(email));
  await pressButton(page, 'Continue');
  await expect(page).toHaveURL('/groups');
  await waitForStoredText(page, 'session', String.raw`\"emailVerified\":true`);

  await page.goto('/');

  await expect(findText(page, 'Let’s get you on court')).toBeVisible();
});

test('a password reset signs in', async ({ server, openApp }) => {
  const user = await server.createUser('Ana Ruiz');
  const { email } = user.session.user;
  const page = await openApp('/sign-in');
  await fillField(page, 'Email', email);
  await pressButton(page, 'Forgot your password?');
  await pressButton(page, 'Send code');
  await fillField(page, 'Code', await server.waitForCode(email, 2));
  await fillField(page, 'New password', 'battery staple');

  await pressButton(page, 'Save and sign in');

  await expect(findText(page, 'Let’s get you on court')).toBeVisible();
});

test('a password reset signs out other devices', async ({ server, openApp }) => {
  const user = await server.createUser('Ana Ruiz');
  const { email } = user.session.user;
  await server.anonymous.post('/auth/forgot-password', { email });
  const code = await server.waitForCode(email, 2);

  await server.anonymous.post('/auth/reset-password', { email, code, password: 'battery staple' });

  await expect(await openApp('/', user)).toHaveURL('/sign-in');
});

test('signing out revokes the token', async ({ server, openApp }) => {
  const user = await server.signInDemoUser('player');
  const page = await openApp('/settings', user);
  await pressButton(page, /Sign out/);

  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await expect(page).toHaveURL('/welcome');
  await expect(() => expect(user.get('/me')).rejects.toThrow('401')).toPass();
});

test('a captain deletes their account in the app', async ({ club, openApp }) => {
  const page = await openApp('/groups', club.captain);
  await pressButton(page, 'Settings');
  await pressButton(page, /Delete account/);
  await pressButton(page, 'Delete my account');
  await expect(page.getByRole('dialog')).toContainText('Riverside Padel');

  await pressButton(page, 'Delete for good');

  await expect(page).toHaveURL('/welcome');
  await expect(club.captain.get('/me')).rejects.toThrow('401');
});

test('a captain deletes their account on the web page', async ({ server, club, page }) => {
  const { email } = club.captain.session.user;
  await page.goto(`${server.url}/delete-account`);
  await fillField(page, 'Email', email);
  await pressButton(page, 'Send code');
  await fillField(page, 'Code', await server.waitForCode(email, 2));
  await pressButton(page, 'Continue');

  await pressButton(page, 'Delete my account');

  await expect(findText(page, 'Your account is deleted')).toBeVisible();
  await expect(club.captain.get('/me')).rejects.toThrow('401');
});

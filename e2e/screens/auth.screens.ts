import { submitSignUp } from '../support/accounts';
import { fillField, findText, pressButton, setOffline } from '../support/actions';
import { expect, test } from '../support/fixtures';
import { captureScreen, longName } from '../support/screenshots';
import { generateEmail, password } from '../support/server';

test('welcome, sign-up and confirmation', async ({ server, openApp }) => {
  const page = await openApp('/');
  await expect(findText(page, 'Your league night, sorted.')).toBeVisible();
  await captureScreen(page, 'welcome');

  await pressButton(page, 'Create account');
  await expect(findText(page, 'Create your account')).toBeVisible();
  await captureScreen(page, 'sign-up');

  await pressButton(page, 'Create account');
  await expect(findText(page, 'Enter your name.')).toBeVisible();
  await captureScreen(page, 'sign-up-invalid');

  const email = 'maximiliana.featherstonehaugh@villalobos.example.com';
  await submitSignUp(page, longName, email);
  await expect(findText(page, 'Check your email')).toBeVisible();
  await captureScreen(page, 'confirm-email');

  await fillField(page, 'Code', '000000');
  await expect(findText(page, 'That code is wrong or has expired.')).toBeVisible();
  await captureScreen(page, 'confirm-email-invalid');

  await pressButton(page, 'Delete account');
  await captureScreen(page, 'confirm-email-delete-account');
  await pressButton(page, 'Keep my account');

  await pressButton(page, 'Wrong address? Change it');
  await captureScreen(page, 'correct-email');

  await pressButton(page, 'Send code');
  await fillField(page, 'Code', await server.waitForCode(email, 2));
  await expect(findText(page, 'You’re all set')).toBeVisible();
  await captureScreen(page, 'confirm-email-confirmed');
});

test('sign-in and password reset', async ({ openApp }) => {
  const page = await openApp('/sign-in');
  await expect(findText(page, 'Welcome back')).toBeVisible();
  await captureScreen(page, 'sign-in');

  await fillField(page, 'Email', generateEmail());
  await fillField(page, 'Password', password);
  await setOffline(page, true);
  await pressButton(page, 'Sign in');
  await expect(findText(page, /We can’t reach Upcourt/)).toBeVisible();
  await captureScreen(page, 'sign-in-unreachable');
  await setOffline(page, false);

  await pressButton(page, 'Forgot your password?');
  await expect(findText(page, 'Reset your password')).toBeVisible();
  await captureScreen(page, 'reset-password');

  await pressButton(page, 'Send code');
  await expect(findText(page, 'Check your email')).toBeVisible();
  await captureScreen(page, 'reset-password-code');
});

test('revoked session', async ({ server, openApp }) => {
  const user = await server.signInDemoUser('player');
  await user.post('/auth/logout');
  const page = await openApp('/', user);
  await expect(findText(page, /You’ve been signed out/)).toBeVisible();
  await captureScreen(page, 'sign-in-revoked');
});

import { findText, pressButton } from '../support/actions';
import { expect, test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';

test('welcome and sign-up', async ({ openApp }) => {
  const page = await openApp('/');
  await expect(findText(page, 'Your league night, sorted.')).toBeVisible();
  await captureScreen(page, 'welcome');

  await pressButton(page, 'Create account');
  await expect(findText(page, 'Create your account')).toBeVisible();
  await captureScreen(page, 'sign-up');
});

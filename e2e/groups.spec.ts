import { pressButton, pressRadio, waitForStoredText } from './support/actions';
import { expect, test } from './support/fixtures';

test('a returning user opens on the group that they switched to', async ({ server, openApp }) => {
  const page = await openApp('/', await server.signInDemoUser('captain'));
  await pressButton(page, /Riverside Padel/);
  await pressButton(page, /switch group/);
  await pressRadio(page, /Oak Hill Tennis/);
  const switcher = page.getByRole('button', { name: 'Oak Hill Tennis, switch group' });
  await expect(switcher).toBeVisible();
  await waitForStoredText(page, 'session', '"lastGroupId":"2"');

  await page.goto('/');

  await expect(switcher).toBeVisible();
});

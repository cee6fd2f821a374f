import { findText, openTab, pressButton, waitForStoredText } from './support/actions';
import { expect, test } from './support/fixtures';

test('screens that were never opened work after a cold start without the server', async ({
  server,
  openApp,
}) => {
  const page = await openApp('/groups/1', await server.signInDemoUser('player'));
  await waitForStoredText(page, 'cache', 'attendees');
  await waitForStoredText(page, 'cache', 'getGroupStandings');
  await page.route(`${server.url}/**`, (route) => route.abort());
  await page.routeWebSocket('**/ws', (socket) => socket.close());

  await page.goto('/');

  await expect(findText(page, /You’re offline · last updated/)).toBeVisible();
  await expect(findText(page, '10 of 12 spots taken')).toBeVisible();
  await openTab(page, 'Standings');
  await expect(findText(page, 'Marco Bianchi')).toBeVisible();
  await openTab(page, 'Schedule');
  await page
    .getByRole('button', { name: /^Social Mixer/ })
    .first()
    .click();
  await expect(findText(page, 'Your court')).toBeVisible();
  await pressButton(page, 'Back');
  await openTab(page, 'Chat');
  await page.getByRole('button', { name: /^Riverside Padel(?!, switch)/ }).click();
  await expect(findText(page, 'Today')).toBeVisible();
});

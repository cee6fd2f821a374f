import { findText, pressButton } from '../support/actions';
import { expect, test } from '../support/fixtures';
import { runJobsBefore, waitForEmail } from '../support/notifications';
import { captureDataStates, captureScreen, longName } from '../support/screenshots';

test('notifications', async ({ server, openApp }) => {
  const page = await openApp('/groups', await server.signInDemoUser('captain'));
  // The demo data is shared, so its notifications must stay unread.
  await page.route('**/notifications/read', (route) =>
    route.fulfill({ status: 204, headers: { 'Access-Control-Allow-Origin': '*' } }),
  );
  await page.goto('/notifications');
  await expect(findText(page, 'Today')).toBeVisible();
  await captureDataStates(page, 'notifications', '/notifications');
});

test('notification settings', async ({ club, openApp }) => {
  const page = await openApp('/notifications?pushPermission=requestable', club.captain);
  await expect(findText(page, 'Nothing here yet')).toBeVisible();
  await captureScreen(page, 'notifications-empty');

  await pressButton(page, 'Notification settings');
  await page.getByLabel('Last calls').first().click();
  await captureScreen(page, 'notification-settings');

  await pressButton(page, 'Not now');
  await captureDataStates(page, 'notification-settings-email-only', '/me/notification-settings');
});

test('account and group emails', async ({ server, club, page }) => {
  const invitee = await server.createUser('Mei Lin');
  await page.setContent((await waitForEmail(server, invitee, 'Upcourt code')).html);
  await captureScreen(page, 'email-code');

  await club.captain.post(`${club.path}/members/import`, {
    items: [{ email: invitee.session.user.email }],
  });
  await page.setContent((await waitForEmail(server, invitee, 'invited you')).html);
  await captureScreen(page, 'email-group-invitation');
});

test('league emails and their pages', async ({ server, club, page }) => {
  const [event] = await club.createEvents({ weeks: 1, startsInDays: 6 });
  await runJobsBefore(server, event, 120);
  const invite = await waitForEmail(server, club.captain, 'Are you in?');
  await page.setContent(invite.html);
  await captureScreen(page, 'email-invite');

  await page.getByRole('link', { name: 'I’m in' }).click();
  await captureScreen(page, 'page-rsvp');
  await pressButton(page, 'Yes, I’m in');
  await captureScreen(page, 'page-rsvp-saved');

  await page.goto(invite.unsubscribe_url);
  await captureScreen(page, 'page-unsubscribe');
  await pressButton(page, 'Unsubscribe');
  await captureScreen(page, 'page-unsubscribed');
  await page.goto(`${server.url}/rsvp/incomplete`);
  await captureScreen(page, 'page-link-error');

  const players = await club.addPlayers(['Mei Lin', 'Tom Walsh', longName]);
  await club.publishCourts(event, players);
  await page.setContent((await waitForEmail(server, players[0], 'Your court is set')).html);
  await captureScreen(page, 'email-court');
});

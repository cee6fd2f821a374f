import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { findText, openTab, pressButton } from './support/actions';
import { expect, test } from './support/fixtures';

async function listSeriousViolations(builder: AxeBuilder) {
  // Legacy mode opens no extra page for each analysis. The app has no frames that would need one.
  const { violations } = await builder.setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

/** Waits for `readyText`, then checks every rule in the light theme and contrast in the dark one. */
async function checkScreen(page: Page, readyText: string | RegExp) {
  await expect(findText(page, readyText).first()).toBeVisible();
  const lightViolations = await listSeriousViolations(new AxeBuilder({ page }));
  expect.soft(lightViolations, `${readyText}, light`).toEqual([]);

  await page.emulateMedia({ colorScheme: 'dark' });
  const darkBuilder = new AxeBuilder({ page }).withRules(['color-contrast', 'link-in-text-block']);
  expect.soft(await listSeriousViolations(darkBuilder), `${readyText}, dark`).toEqual([]);
  await page.emulateMedia({ colorScheme: 'light' });
}

async function checkChildScreen(
  page: Page,
  buttonName: string | RegExp,
  readyText: string | RegExp,
) {
  await pressButton(page, buttonName);
  await checkScreen(page, readyText);
  await pressButton(page, 'Back');
}

async function checkSheet(page: Page, buttonName: string | RegExp, readyText: string) {
  await pressButton(page, buttonName);
  await checkScreen(page, readyText);
  await pressButton(page, 'Close');
  await expect(page.locator('[role=dialog]')).toHaveCount(0);
}

test('the signed-out screens have no serious violation', async ({ openApp }) => {
  const page = await openApp('/');
  await checkScreen(page, 'Your league night, sorted.');
  await checkChildScreen(page, 'Sign in', 'Welcome back');
  await pressButton(page, 'Create account');
  await page.getByLabel('Password', { exact: true }).press('Enter');
  await checkScreen(page, 'Enter your name.');
});

test('the tabs and a player’s screens have no serious violation', async ({ server, openApp }) => {
  const player = await server.signInDemoUser('player');
  const group = (await player.get('/groups')).items.find(({ sport }) => sport === 'padel');
  const page = await openApp(`/groups/${group.id}`, player);

  await checkScreen(page, 'Where you stand');
  await checkSheet(page, /switch group/, 'Switch group');
  await openTab(page, 'Schedule');
  await page.getByTestId('event-row').first().waitFor();
  await checkScreen(page, 'Upcoming');
  await checkChildScreen(page, 'Answer ahead', 'Select all');
  await openTab(page, 'Standings');
  await checkScreen(page, 'Pts');
  await openTab(page, 'Chat');
  await checkScreen(page, 'New message');
  await openTab(page, 'Me');
  await checkScreen(page, 'Last five');
  await pressButton(page, 'Settings');
  await checkScreen(page, 'Change name');
  await checkChildScreen(page, /^Notifications/, 'Last calls');
  await checkChildScreen(page, 'Delete account', 'What happens');
});

test('a captain’s screens have no serious violation', async ({ club, openApp }) => {
  const players = await club.addPlayers(['Ana Ruiz', 'Ben Carter', 'Cleo Dunn']);
  const [event] = await club.createEvents({ playType: 'singles', courts: 2 });
  const [court] = await club.publishCourts(event, [...players, club.captain]);
  await club.submitResult(court);
  const page = await openApp(`${club.path}/events/${event.id}`, club.captain);

  await checkScreen(page, 'Pending approval');
  await checkChildScreen(page, 'Assign courts', 'Redraw');
  await checkChildScreen(page, 'Enter score', 'Submit score');
  await checkSheet(page, 'Cancel event', 'Keep event');
  await pressButton(page, 'Back');
  await checkChildScreen(page, /^Notifications/, 'Notifications');

  await pressButton(page, 'Manage group');
  await checkScreen(page, 'Group details');
  await checkSheet(page, 'QR code', 'Scan to join');
  await checkChildScreen(page, /^Results/, 'Reject');
  await checkChildScreen(page, /^Venues/, 'Open in Maps');
  await pressButton(page, /^Roster/);
  await checkScreen(page, 'Subs');
  await checkSheet(page, /^Ana Ruiz/, 'View profile');
  await pressButton(page, 'Back');
  await pressButton(page, /^Series/);
  await checkScreen(page, 'Running');
  await checkChildScreen(page, 'New series', 'Series name');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');

  await openTab(page, 'Chat');
  await pressButton(page, /Say hello to the group/);
  await page.getByRole('textbox').fill('Directions: https://example.com');
  await pressButton(page, 'Send');
  await checkScreen(page, 'https://example.com');
});

test('the legal pages have no serious violation', async ({ server, page }) => {
  for (const path of ['/terms', '/privacy', '/support']) {
    await page.goto(server.url + path);
    await checkScreen(page, 'support@example.com');
  }
});

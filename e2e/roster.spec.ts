import type { Page } from '@playwright/test';

import { findText, pressButton, waitForStoredText } from './support/actions';
import type { Club } from './support/club';
import { expect, type OpenApp, test } from './support/fixtures';

const removalText = 'You are no longer in this group';

function readStorage(page: Page) {
  return page.evaluate(() => JSON.stringify(localStorage));
}

/** Removes a new player while their app is closed, then opens that app. */
async function reopenAfterRemoval(club: Club, openApp: OpenApp) {
  const [player] = await club.addPlayers(['Ben Carter']);
  const page = await openApp(`${club.path}/roster`, player);
  await waitForStoredText(page, 'cache', 'Zoe Quinn');
  await page.goto('about:blank');
  await club.captain.delete(`/members/${player.memberId}`);
  await page.goto('/');
  return { page, player };
}

async function openMemberSheet(club: Club, openApp: OpenApp) {
  await club.addPlayers(['Ben Carter']);
  const page = await openApp(`${club.path}/roster`, club.captain);
  await pressButton(page, /Ben Carter/);
  return page;
}

test('Removed member is told on next open', async ({ club, openApp }) => {
  const { page } = await reopenAfterRemoval(club, openApp);

  await expect(findText(page, removalText)).toBeVisible();
});

test('the app of a removed member keeps no data of the group', async ({ club, openApp }) => {
  const { page } = await reopenAfterRemoval(club, openApp);

  await pressButton(page, 'OK');

  await expect.poll(() => readStorage(page)).not.toMatch(/Zoe Quinn|Riverside/);
});

test('a dismissed removal notice does not return', async ({ club, openApp }) => {
  const { page, player } = await reopenAfterRemoval(club, openApp);
  await pressButton(page, 'OK');
  await expect.poll(async () => (await player.get('/groups')).removalNotices).toEqual([]);

  await page.goto('/');

  await expect(findText(page, 'Let’s get you on court')).toBeVisible();
  await expect(findText(page, removalText)).toBeHidden();
});

test('a member who is removed with the app open is told at once', async ({ club, openApp }) => {
  const [player] = await club.addPlayers(['Ben Carter']);
  const page = await openApp(`${club.path}/roster`, player);
  await expect(findText(page, 'Zoe Quinn')).toBeVisible();

  await club.captain.delete(`/members/${player.memberId}`);

  await expect(page.getByRole('dialog', { name: removalText })).toBeVisible();
  await expect(page).toHaveURL('/groups');
});

test('a player leaves from the group switcher', async ({ club, openApp }) => {
  const [player] = await club.addPlayers(['Ben Carter']);
  const page = await openApp(club.path, player);
  await pressButton(page, /switch group/);
  await pressButton(page, 'Leave group');

  await pressButton(page, 'Leave');

  await expect(findText(page, 'Let’s get you on court')).toBeVisible();
});

test('a captain removes a player', async ({ club, openApp }) => {
  const page = await openMemberSheet(club, openApp);

  await pressButton(page, 'Remove from group');
  await pressButton(page, 'Remove');

  await expect(findText(page, '1 member')).toBeVisible();
});

test('a captain makes a player a sub', async ({ club, openApp }) => {
  const page = await openMemberSheet(club, openApp);

  await page.getByRole('switch', { name: 'Substitute' }).click();

  await expect(page.getByRole('dialog').getByText('Sub', { exact: true })).toBeVisible();
});

test('a captain promotes a player', async ({ club, openApp }) => {
  const page = await openMemberSheet(club, openApp);

  await pressButton(page, 'Make captain');
  await pressButton(page, 'Promote to captain');

  await expect(findText(page, 'Remove as captain')).toBeVisible();
});

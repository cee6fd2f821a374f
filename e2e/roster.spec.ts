import type { Page } from '@playwright/test';

import { findText, pressButton, waitForStoredText } from './support/actions';
import { expect, test } from './support/fixtures';

const removalText = 'You are no longer in this group';

function readStorage(page: Page) {
  return page.evaluate(() => JSON.stringify(localStorage));
}

test('Removed member is told once, on next open, and keeps no data', async ({ club, openApp }) => {
  const [player] = await club.addPlayers(['Ben Carter']);
  const page = await openApp(`${club.path}/roster`, player);
  await waitForStoredText(page, 'cache', 'Zoe Quinn');
  await page.goto('about:blank');
  const captainPage = await openApp(`${club.path}/roster`, club.captain);
  await pressButton(captainPage, /Ben Carter/);
  await pressButton(captainPage, 'Remove from group');
  await pressButton(captainPage, 'Remove');
  await expect(findText(captainPage, '1 member')).toBeVisible();

  await page.goto('/');

  await expect(findText(page, removalText)).toBeVisible();
  await pressButton(page, 'OK');
  await expect.poll(() => readStorage(page)).not.toMatch(/Zoe Quinn|Riverside/);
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

test('a captain makes a player a sub and a captain', async ({ club, openApp }) => {
  await club.addPlayers(['Ben Carter']);
  const page = await openApp(`${club.path}/manage`, club.captain);
  await pressButton(page, /Roster/);
  await pressButton(page, /Ben Carter/);

  await page.getByRole('switch', { name: 'Substitute' }).click();
  await pressButton(page, 'Make captain');
  await pressButton(page, 'Promote to captain');

  await expect(findText(page, 'Remove captain role')).toBeVisible();
  const { items } = await club.captain.get(`${club.path}/members`);
  expect(items[0]).toMatchObject({ displayName: 'Ben Carter', isSub: true, role: 'captain' });
});

import type { Page } from '@playwright/test';

import { findText, pressButton } from './support/actions';
import { previewFile } from './support/addPlayers';
import { expect, test } from './support/fixtures';

/** Counts the page's own pointer events, so that no helper can tap unnoticed. */
async function startTapCounter(page: Page) {
  const counter = await page.evaluateHandle(() => {
    const state = { tapCount: 0 };
    addEventListener('pointerdown', () => (state.tapCount += 1), { capture: true });
    return state;
  });
  return () => counter.evaluate(({ tapCount }) => tapCount);
}

/** Unlike `fillField`, focuses the field with a pointer event. */
async function tapAndType(page: Page, label: string, text: string) {
  await page.getByRole('textbox', { name: label, exact: true }).click();
  await page.keyboard.press('ControlOrMeta+A');
  await page.keyboard.insertText(text);
}

test('an empty group gets 16 players and a season in at most 15 taps', async ({
  server,
  openApp,
}) => {
  const names = 'Ana Ben Cy Di Eli Fay Gus Hal Ivy Jo Kai Lea Max Nia Oli Pia'.split(' ');
  const pastedList = names.map((name, index) => `${index + 1}. ${name}`).join('\n');
  const captain = await server.createUser('Zoe Quinn');
  const group = await captain.post('/groups', { name: 'Park Padel', sport: 'padel' });
  const page = await openApp(`/groups/${group.id}`, captain);
  const getTapCount = await startTapCounter(page);

  await pressButton(page, /Add a venue/);
  await tapAndType(page, 'Venue name', 'North Park');
  await tapAndType(page, 'Address', '2 Park Road');
  await pressButton(page, 'Save venue');
  await pressButton(page, /Add your players/);
  await tapAndType(page, 'Names or emails', pastedList);
  await pressButton(page, 'Check the list');
  await pressButton(page, 'Add 16 players');
  await pressButton(page, /Schedule a series/);
  await tapAndType(page, 'Series name', 'Spring League');
  await tapAndType(page, 'Number of courts', '4');
  await pressButton(page, 'Create series');

  await expect(page.getByTestId('event-row')).toHaveCount(10);
  const roster = await captain.get(`/groups/${group.id}/members`);
  expect(roster.items.map(({ displayName }) => displayName)).toEqual([...names, 'Zoe Quinn']);
  const tapCount = await getTapCount();
  expect(tapCount).toBeGreaterThan(0);
  expect(tapCount).toBeLessThanOrEqual(15);
});

test('a Windows-1252 file is imported without its deselected row', async ({ club, openApp }) => {
  const csv = 'Name;Email\r\nAna Muñoz;\r\nBen Cole;\r\nCy Park;cy@example.com\r\n';
  const page = await openApp(`${club.path}/roster`, club.captain);
  await pressButton(page, 'Add players');
  await previewFile(page, 'roster.csv', Buffer.from(csv, 'latin1'));
  await page.getByRole('checkbox', { name: /Ben Cole/ }).click();

  await pressButton(page, 'Add 2 players');

  await expect(findText(page, '2 members')).toBeVisible();
  await expect(findText(page, 'Ana Muñoz')).toBeVisible();
  await expect(findText(page, '1 pending invitation')).toBeVisible();
});

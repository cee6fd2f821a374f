import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { findText, pressButton } from './support/actions';
import { expect, test } from './support/fixtures';
import { publishDoublesCourt } from './support/results';

/** The browser stand-ins log what a phone would share or write. */
function collectLogs(page: Page, prefix: string) {
  const logs: string[] = [];
  page.on('console', (message) => {
    if (message.text().startsWith(prefix)) logs.push(message.text());
  });
  return logs;
}

test('a player shares the courts as text', async ({ club, openApp }) => {
  const { players, eventPath } = await publishDoublesCourt(club);
  const page = await openApp(eventPath, players[0]);
  const sharedTexts = collectLogs(page, '[shareText]');

  await pressButton(page, 'Share event');

  await expect
    .poll(() => sharedTexts.join())
    .toContain('Court 1\nAna Ruiz & Marco Bianchi\nv Jonas Keller & Lucía Ferrer');
});

test('the public page works until the captain turns it off', async ({
  club,
  openApp,
  page: visitor,
}) => {
  await publishDoublesCourt(club);
  const page = await openApp(`${club.path}/standings`, club.captain);
  await pressButton(page, 'Share and export');
  await pressButton(page, /Public page/);

  await pressButton(page, 'Turn on the page');
  await visitor.goto(await findText(page, /\/league\//).innerText());
  await expect(visitor.getByText('Lucía F.')).toBeVisible();

  await pressButton(page, 'Turn off the page');
  await pressButton(page, 'Turn off');
  await expect(findText(page, 'The page is off')).toBeVisible();
  await visitor.reload();
  await expect(visitor.getByRole('heading')).toHaveText('This page isn’t available');
});

test('a player exports the results', async ({ club, openApp }) => {
  const { players, court } = await publishDoublesCourt(club);
  await club.recordResult(court, '6-3 6-4');
  const page = await openApp(`${club.path}/standings`, players[0]);
  await pressButton(page, 'Share and export');

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, /Export results/),
  ]);

  expect(download.suggestedFilename()).toBe('Winter-League-results.csv');
  expect(await readFile(await download.path(), 'utf8')).toMatch(
    /^\ufeff.*Lucía Ferrer.*,6,3,6,4,/s,
  );
});

test('the calendar entry of a cancelled event is updated', async ({ club, openApp }) => {
  const [event] = await club.createEvents();
  await club.answerEvent(event, [club.captain]);
  const page = await openApp(`${club.path}/schedule`, club.captain);
  await page.clock.install();
  await page.reload();
  const calendarWrites = collectLogs(page, '[calendar]');
  await pressButton(page, 'Add to calendar');
  await pressButton(page, 'Add my events');
  await expect(findText(page, '1 event added to your calendar')).toBeVisible();

  await club.captain.post(`/events/${event.id}/cancel`, { reason: 'Rain' });
  await expect(findText(page, 'Cancelled')).toBeVisible();
  // Ends the minimum interval between two syncs.
  await page.clock.fastForward(30_000);

  await expect.poll(() => calendarWrites.at(-1)).toContain('Cancelled: Winter League · week 1');
});

import type { Page } from '@playwright/test';

import { submitSignUp } from './support/accounts';
import { fillField, findText, openTab, pressButton, pressRadio } from './support/actions';
import { expect, test } from './support/fixtures';
import { typeScore } from './support/results';
import { generateEmail, type TestServer } from './support/server';

async function createAccount(page: Page, server: TestServer, displayName: string) {
  const email = generateEmail();
  await pressButton(page, 'Create account');
  await submitSignUp(page, displayName, email);
  await fillField(page, 'Code', await server.waitForCode(email));
  await pressButton(page, 'Continue');
}

/** Creates a group, a venue and a series, and returns the invite code. */
async function setUpLeague(page: Page) {
  await pressButton(page, 'Create a group');
  await fillField(page, 'Group name', 'Harbour Tennis');
  await page.getByLabel(/^Sport/).click();
  await page.getByLabel('Tennis', { exact: true }).click();
  await pressButton(page, 'Create group');

  await pressButton(page, /^Add a venue/);
  await fillField(page, 'Venue name', 'Harbour Courts');
  await fillField(page, 'Address', '1 Quay Street');
  await pressButton(page, 'Save venue');

  await pressButton(page, /^Schedule a series/);
  await fillField(page, 'Series name', 'Spring Doubles');
  await pressButton(page, 'Create series');

  await openTab(page, 'Home');
  return (await findText(page, /share the code/).innerText()).slice(-6);
}

test('a new captain and three new players get from sign-up to standings', async ({
  server,
  openApp,
}) => {
  test.slow();
  const captain = await openApp('/');
  await createAccount(captain, server, 'Zoe Quinn');
  const inviteCode = await setUpLeague(captain);
  await pressRadio(captain, 'In');

  const players: Page[] = [];
  for (const displayName of ['Ana Ruiz', 'Ben Carter', 'Cleo Dunn']) {
    const player = await openApp('/');
    await createAccount(player, server, displayName);
    await pressButton(player, 'Join with code');
    await fillField(player, 'Invite code', inviteCode);
    await pressButton(player, 'Join group');
    await pressRadio(player, 'In');
    players.push(player);
  }

  await expect(findText(captain, /^4 of \d+ spots taken/)).toBeVisible();
  await openTab(captain, 'Schedule');
  await captain
    .getByRole('button', { name: /^Spring Doubles/ })
    .first()
    .click();
  await pressButton(captain, 'Assign courts');
  await pressButton(captain, 'Publish to 4 players');

  const [ana] = players;
  await openTab(ana, 'Schedule');
  await ana
    .getByRole('button', { name: /^Spring Doubles/ })
    .first()
    .click();
  await pressButton(ana, 'Enter score');
  await typeScore(ana, '6-3 6-4');
  await pressButton(ana, 'Submit score');
  await expect(findText(ana, 'Pending approval')).toBeVisible();
  await pressButton(ana, 'Back');
  await openTab(ana, 'Standings');

  await pressButton(captain, 'Back');
  await openTab(captain, 'Home');
  await pressButton(captain, /^Approve 1 result/);
  await pressButton(captain, 'Approve');

  const winnerRows = ana.getByRole('button', { name: /matches 1–0 sets 2–0 games 12–7/ });
  await expect(winnerRows).toContainText(['Ana Ruiz', 'Zoe Quinn']);
});

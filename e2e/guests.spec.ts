import type { Page } from '@playwright/test';

import { findText, pressButton, setOffline } from './support/actions';
import { previewText } from './support/addPlayers';
import { findCourt } from './support/courts';
import { Mailbox } from './support/emailMembers';
import { expect, test } from './support/fixtures';
import { runJobsBefore } from './support/notifications';
import { typeScore } from './support/results';
import { generateEmail } from './support/server';

const guestNames = ['Ana', 'Ben', 'Cleo', 'Eva', 'Finn', 'Hugo', 'Ines', 'Jon'];
const emailMemberNames = ['Dev', 'Gia', 'Kai'];

function findAnswer(page: Page, name: string) {
  return page.getByRole('radio', { name, exact: true });
}

async function answerInForPlayers(captain: Page, names: string[]) {
  await pressButton(captain, /No answer/);
  await pressButton(captain, 'Answer for players');
  for (const name of names) await findAnswer(captain, `${name} is in`).click();
  await expect(findText(captain, '12 in · 0 out · 0 to answer')).toBeVisible();
  await pressButton(captain, 'Back');
  await expect(findText(captain, 'You have enough players for every court.')).toBeVisible();
}

async function publishCourts(captain: Page) {
  await pressButton(captain, 'Assign courts');
  await pressButton(captain, 'Publish to 12 players');
}

/** Side A wins on every court. */
async function recordResults(captain: Page) {
  for (const courtNumber of [1, 2, 3]) {
    await findCourt(captain, courtNumber).getByRole('button', { name: 'Enter score' }).click();
    await typeScore(captain, '6-3');
    await pressButton(captain, 'Submit score');
  }
  await pressButton(captain, 'Enter/approve results');
  await pressButton(captain, 'Approve all 3');
  await expect(findText(captain, '3 of 3 approved')).toBeVisible();
}

test('a three-week ladder for twelve players of whom only the captain has the app', async ({
  server,
  club,
  openApp,
}) => {
  test.slow();
  const captain = await openApp(`${club.path}/invite`, club.captain);
  const mailPage = await captain.context().newPage();
  const mailboxes = emailMemberNames.map(() => new Mailbox(server, mailPage, generateEmail()));
  const invitees = emailMemberNames.map((name, index) => `${name}, ${mailboxes[index].address}`);
  await previewText(captain, [...invitees, ...guestNames].join('\n'));
  await pressButton(captain, 'Add 11 players');
  for (const mailbox of mailboxes) await mailbox.acceptInvitation();
  const events = await club.createEvents({ format: 'ladder', courts: 3, weeks: 3 });

  let promotedIds: number[] = [];
  for (const event of events) {
    await runJobsBefore(server, event, 120);
    for (const mailbox of mailboxes) {
      await mailbox.openEmail('Are you in?', event.weekNumber);
      await mailbox.followLink('I’m in');
      await pressButton(mailPage, 'Yes, I’m in');
      await expect(mailPage.getByRole('heading')).toHaveText('You’re in');
    }
    await captain.goto(`${club.path}/events/${event.id}`);
    await answerInForPlayers(captain, [...guestNames, 'Zoe Quinn']);

    await publishCourts(captain);
    for (const mailbox of mailboxes) {
      await mailbox.openEmail('Your court is set', event.weekNumber);
      await expect(mailPage.getByText(/^Court \d, with .+, against .+ and .+/)).toBeVisible();
    }
    const { courts } = await club.captain.get(`/events/${event.id}`);
    expect([...courts[0].sideA, ...courts[0].sideB]).toEqual(expect.arrayContaining(promotedIds));
    promotedIds = courts[1].sideA;

    await recordResults(captain);
    for (const mailbox of mailboxes) await mailbox.openEmail('Result approved', event.weekNumber);
  }

  await captain.goto(`${club.path}/standings`);
  await expect(captain.getByRole('button', { name: /matches (3–0|2–1|1–2|0–3)/ })).toHaveCount(12);
});

test('answers that a captain gives offline arrive after reconnecting', async ({
  club,
  openApp,
}) => {
  await club.addGuests(['Ana', 'Ben']);
  const [event] = await club.createEvents();
  const page = await openApp(`${club.path}/events/${event.id}/players`, club.captain);
  await pressButton(page, 'Answer for players');
  await setOffline(page, true);

  for (const name of ['Ana is in', 'Ben is in', 'Ben is out']) await findAnswer(page, name).click();
  await expect(findText(page, 'Pending')).toHaveCount(2);
  await setOffline(page, false);

  await expect(findText(page, 'Pending')).toHaveCount(0);
  await expect(findText(page, '1 in · 1 out · 1 to answer')).toBeVisible();
  await expect(findAnswer(page, 'Ben is out')).toBeChecked();
});

test('the answer counts include queued answers', async ({ club, openApp }) => {
  await club.addGuests(['Ana']);
  const [event] = await club.createEvents();
  const page = await openApp(`${club.path}/events/${event.id}/players`, club.captain);
  await pressButton(page, 'Answer for players');
  await setOffline(page, true);

  await findAnswer(page, 'Ana is in').click();

  await expect(findText(page, '1 in · 0 out · 1 to answer')).toBeVisible();
});

test('a captain merges a guest who joined with the code', async ({ club, openApp }) => {
  await club.addGuests(['Benny']);
  await club.addPlayers(['Ben Carter']);
  const page = await openApp(`${club.path}/roster`, club.captain);
  await pressButton(page, /Benny/);
  await pressButton(page, 'Merge with a member');
  await page.getByLabel(/^Same person as/).click();
  await page.getByLabel('Ben Carter', { exact: true }).click();

  await pressButton(page, 'Merge');

  await expect(findText(page, '2 members')).toBeVisible();
});

import { fillField, findText, pressButton, pressRadio, setOffline } from '../support/actions';
import { Mailbox } from '../support/emailMembers';
import { expect, test } from '../support/fixtures';
import { captureScreen, longName } from '../support/screenshots';
import { generateEmail } from '../support/server';

test('guest sheets', async ({ club, openApp }) => {
  await club.addGuests([longName, ...'Ana Ben Cleo Dan Eva Finn Nia Oli Pia Rui'.split(' ')]);
  const page = await openApp(`${club.path}/roster`, club.captain);
  await pressButton(page, /Maximiliana/);
  await captureScreen(page, 'guest');

  const actions = { rename: 'Rename', invite: 'Invite by email', merge: 'Merge with a member' };
  for (const [name, label] of Object.entries(actions)) {
    await pressButton(page, label);
    await captureScreen(page, `guest-${name}`);
    await pressButton(page, 'Close');
  }

  await pressButton(page, actions.merge);
  await page.getByLabel(/^Same person as/).click();
  await captureScreen(page, 'guest-merge-options');
});

test('answering for players', async ({ club, openApp }) => {
  const [player] = await club.addPlayers(['Ana Ruiz']);
  await club.addGuests(['Ben Carter', 'Cleo Dunn', 'Hugo Lind', longName]);
  const [event] = await club.createEvents({ playType: 'singles' });
  const eventPath = `${club.path}/events/${event.id}`;
  const page = await openApp(`${eventPath}/players`, club.captain);
  await pressButton(page, 'Answer for players');
  for (const name of [
    'Ana Ruiz is in',
    'Ben Carter is in',
    `${longName} is in`,
    'Cleo Dunn is out',
  ]) {
    await pressRadio(page, name);
  }
  await expect(findText(page, /^3 in · 1 out/)).toBeVisible();
  await club.publishCourts(event);
  await expect(findText(page, /^Court 1/)).toHaveCount(2);
  await captureScreen(page, 'answer-for-players');

  await pressRadio(page, 'Ana Ruiz is out');
  await captureScreen(page, 'answer-for-players-release');
  await pressButton(page, 'Keep the spot');

  await setOffline(page, true);
  await pressRadio(page, 'Hugo Lind is out');
  await captureScreen(page, 'answer-for-players-offline');

  await setOffline(page, false);
  await pressButton(page, 'Done');
  await captureScreen(page, 'answer-for-players-done');

  const playerPage = await openApp(eventPath, player);
  await expect(findText(playerPage, 'Answered by the captain')).toBeVisible();
  await captureScreen(playerPage, 'answered-by-captain');
});

test('member by email', async ({ server, club, openApp }) => {
  const app = await openApp(`${club.path}/roster`, club.captain);
  const page = await app.context().newPage();
  const mailbox = new Mailbox(server, page, generateEmail());
  await club.captain.post(`${club.path}/members/import`, {
    items: [
      { displayName: 'Mia Holm', email: mailbox.address },
      { displayName: 'Leo Park', email: generateEmail() },
      { displayName: 'Ben Carter' },
    ],
  });
  await mailbox.openEmail('invited you');
  await mailbox.followLink('Accept the invitation');
  await captureScreen(page, 'page-invitation');

  await fillField(page, 'Your name, as other players see it', `${longName} II`);
  await pressButton(page, 'Accept invitation');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'page-invitation-error');

  await mailbox.acceptInvitation();
  await captureScreen(page, 'page-invitation-accepted');

  const [event] = await club.createEvents();
  await club.captain.post(`/events/${event.id}/remind`);
  await mailbox.openEmail('Reminder');
  await captureScreen(page, 'email-without-account');

  await mailbox.followLink('Leave the group');
  await captureScreen(page, 'page-leave-group');

  await expect(findText(app, 'By email')).toBeVisible();
  await captureScreen(app, 'roster-kinds');

  await pressButton(app, /Mia Holm/);
  await captureScreen(app, 'roster-email-member');
});

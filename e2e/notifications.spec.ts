import { findText, pressButton, pressRadio } from './support/actions';
import { expect, test } from './support/fixtures';
import { listPushTitles, runJobsBefore, waitForEmail } from './support/notifications';

test('Last call to subs: the first sub to answer In is placed', async ({
  server,
  club,
  openApp,
}) => {
  const [firstSub, secondSub, ...regulars] = await club.addPlayers([
    'Nico',
    'Yuki',
    ...'ABCDEFGHIJ',
  ]);
  for (const sub of [firstSub, secondSub]) {
    await club.captain.patch(`/members/${sub.memberId}`, { isSub: true });
  }
  const [event] = await club.createEvents({ courts: 3, weeks: 1, startsInDays: 2 });
  await club.publishCourts(event, regulars);
  const page = await openApp(`${club.path}?pushPermission=requestable`, firstSub);
  await Promise.all([page.waitForResponse('**/me/device'), pressButton(page, 'Turn on')]);

  await runJobsBefore(server, event, 24);

  await expect.poll(() => listPushTitles(server, event)).toEqual(['Last call: players needed']);
  await waitForEmail(server, secondSub, 'Last call');
  await pressButton(page, 'Notifications, 1 new');
  await pressButton(page, /^New, Last call/);
  await pressRadio(page, 'In');
  await expect(
    page.getByRole('group', { name: 'Court 3' }).getByText('You', { exact: true }),
  ).toBeVisible();
});

test('a member without notifications answers from the email', async ({ server, club, openApp }) => {
  const [event] = await club.createEvents({ weeks: 1, startsInDays: 6 });
  const app = await openApp(`${club.path}?pushPermission=blocked`, club.captain);
  await expect(findText(app, 'Reminders will only arrive by email.')).toBeVisible();
  await runJobsBefore(server, event, 120);
  const mailClient = await app.context().newPage();
  await mailClient.setContent((await waitForEmail(server, club.captain, 'Are you in?')).html);

  await mailClient.getByRole('link', { name: 'I’m in' }).click();
  await pressButton(mailClient, 'Yes, I’m in');

  await expect(mailClient.getByRole('heading')).toHaveText('You’re in');
  await expect(app.getByRole('radio', { name: 'You’re in' })).toBeVisible();
});

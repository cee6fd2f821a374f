import {
  findText,
  openTab,
  pressButton,
  pressRadio,
  setOffline,
  waitForStoredText,
} from './support/actions';
import { getGroupThread, longPressMessage, postMessage, sendFromComposer } from './support/chat';
import { expect, test } from './support/fixtures';

test('Blocking hides group messages', async ({ club, openApp }) => {
  const [xavi, yara] = await club.addPlayers(['Xavi Soler', 'Yara Costa']);
  const thread = await getGroupThread(club);
  await postMessage(yara, thread, 'Before the block');
  const page = await openApp(`${club.path}/chat`, xavi);
  await pressButton(page, /Before the block/);

  await longPressMessage(page, 'Before the block');
  await pressButton(page, 'Block sender');
  await pressButton(page, 'Block');
  await expect(findText(page, 'Yara Costa is blocked')).toBeVisible();
  await postMessage(yara, thread, 'After the block');
  await postMessage(club.captain, thread, 'From the captain');

  await expect(findText(page, 'From the captain')).toBeVisible();
  await expect(page.getByText(/the block/)).toHaveCount(0);
});

test('Blocking removes the member from New message', async ({ club, openApp }) => {
  const [xavi, yara] = await club.addPlayers(['Xavi Soler', 'Yara Costa']);
  await xavi.put(`/members/${yara.memberId}/block`);

  const page = await openApp(`${club.path}/threads/new`, xavi);

  await expect(findText(page, 'Zoe Quinn')).toBeVisible();
  await expect(findText(page, 'Yara Costa')).toBeHidden();
});

test('Blocking refuses a direct thread to the blocked member', async ({ club, openApp }) => {
  const [xavi, yara] = await club.addPlayers(['Xavi Soler', 'Yara Costa']);
  await xavi.put(`/members/${yara.memberId}/block`);
  const page = await openApp(`${club.path}/threads/new`, yara);

  await pressButton(page, 'Xavi Soler');

  await expect(findText(page, 'You can’t message this member.')).toBeVisible();
});

test('a direct message is unread until its thread is opened', async ({ club, openApp }) => {
  const [sam] = await club.addPlayers(['Sam Okafor']);
  const page = await openApp(club.path, club.captain);
  await expect(page.getByRole('tab', { name: 'Chat', exact: true })).toBeVisible();

  await postMessage(sam, await sam.put(`/members/${club.captain.memberId}/thread`), 'Need a lift?');

  await openTab(page, 'Chat, 1 new');
  await pressButton(page, /^Sam Okafor, 1 unread .* Need a lift\?$/);
  await expect(page.getByLabel(/: Need a lift\?/)).toBeVisible();
  await pressButton(page, 'Back');
  await expect(page.getByRole('tab', { name: 'Chat', exact: true })).toBeVisible();
});

test('a reported message disappears when a captain removes it', async ({ club, openApp }) => {
  const [sam, tom] = await club.addPlayers(['Sam Okafor', 'Tom Walsh']);
  const thread = await getGroupThread(club);
  await sendFromComposer(await openApp(thread.path, tom), 'Cheap rackets');
  const samPage = await openApp(thread.path, sam);
  const captainPage = await openApp(`${club.path}/reports`, club.captain);

  await longPressMessage(samPage, 'Cheap rackets');
  await pressButton(samPage, 'Report');
  await pressRadio(samPage, 'Spam');
  await pressButton(samPage, 'Send report');
  await pressButton(captainPage, 'Remove message');
  await pressButton(captainPage, 'Remove');

  await expect(findText(samPage, 'No messages yet')).toBeVisible();
});

test('chat opens from the cache and queues a message', async ({ club, server, openApp }) => {
  const thread = await getGroupThread(club);
  await postMessage(club.captain, thread, 'Gate code 4711');
  const page = await openApp(club.path, club.captain);
  await waitForStoredText(page, 'cache', 'Gate code 4711');
  await waitForStoredText(page, 'chat', 'Gate code 4711');
  // The browser still has to download the app itself, so only the API is cut off.
  await page.route(`${server.url}/**`, (route) => route.abort());
  await page.routeWebSocket(/\/ws$/, (socket) => socket.close());
  await page.reload();

  await openTab(page, 'Chat');
  await pressButton(page, /Gate code 4711/);
  await expect(findText(page, 'Gate code 4711')).toBeVisible();
  await setOffline(page, true);
  await sendFromComposer(page, 'On my way');
  await expect(findText(page, 'Pending')).toBeVisible();
  await page.unrouteAll();
  await setOffline(page, false);

  await expect(findText(page, 'Pending')).toBeHidden();
  const { items } = await club.captain.get(`/threads/${thread.id}/messages`);
  expect(items.map(({ text }) => text)).toEqual(['Gate code 4711', 'On my way']);
});

test('loading earlier messages keeps the scroll position', async ({ club, openApp }) => {
  const thread = await getGroupThread(club);
  for (let index = 1; index <= 70; index += 1)
    await postMessage(club.captain, thread, `Line ${index}`);
  const page = await openApp(thread.path, club.captain);
  const heldRoutes = [];
  await page.route(/messages\?cursor=/, (route) => heldRoutes.push(route));
  await findText(page, 'Line 70').hover();
  await expect(async () => {
    await page.mouse.wheel(0, -5000);
    await expect(page.getByRole('progressbar')).toBeInViewport({ ratio: 1, timeout: 500 });
  }).toPass();
  await findText(page, 'Line 24').hover();
  const getPosition = async () => (await findText(page, 'Line 24').boundingBox()).y;
  const expectedPosition = await getPosition();

  await heldRoutes[0].continue();

  await expect(findText(page, 'Line 20')).toBeAttached();
  await expect.poll(getPosition).toBeCloseTo(expectedPosition, -1);
});

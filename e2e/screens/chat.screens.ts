import { fillField, findText, pressButton, pressRadio, setOffline } from '../support/actions';
import { getGroupThread, longPressMessage, postMessage, sendFromComposer } from '../support/chat';
import { expect, test } from '../support/fixtures';
import { captureDataStates, captureScreen, longName } from '../support/screenshots';

test('new message', async ({ server, openApp }) => {
  const page = await openApp('/groups/1/threads/new', await server.signInDemoUser('captain'));
  await expect(findText(page, 'Ben Carter')).toBeVisible();
  await captureDataStates(page, 'chat-new-message', '/groups/1/contacts');
});

test('new message without a match', async ({ club, openApp }) => {
  const page = await openApp(`${club.path}/threads/new`, club.captain);
  await expect(findText(page, 'No one to message yet')).toBeVisible();
  await captureScreen(page, 'chat-new-message-empty');

  await club.addPlayers([longName]);
  await page.reload();
  await fillField(page, 'Search members', 'Rafa');
  await captureScreen(page, 'chat-new-message-no-match');
});

test('chat tab', async ({ server, openApp }) => {
  const page = await openApp('/groups/1/chat', await server.signInDemoUser('captain'));
  await expect(findText(page, 'Jonas Keller')).toBeVisible();
  await captureDataStates(page, 'chat', '/groups/1/threads');
});

test('thread', async ({ club, openApp }) => {
  const [marco, max] = await club.addPlayers(['Marco Bianchi', longName]);
  const thread = await getGroupThread(club);
  const page = await openApp(`${club.path}/chat`, club.captain);
  await expect(findText(page, 'No direct messages yet')).toBeVisible();
  await captureScreen(page, 'chat-empty');
  await pressButton(page, /Say hello/);
  await expect(findText(page, 'No messages yet')).toBeVisible();
  await captureScreen(page, 'thread-empty');

  await postMessage(marco, thread, 'Great match! That last game went on forever.');
  await postMessage(marco, thread, 'Rematch next week?');
  await postMessage(club.captain, thread, 'Court 1, here we come');
  await postMessage(max, thread, 'Photos: https://example.com/albums/riverside-winter-ladder-2027');
  await expect(findText(page, longName)).toBeVisible();
  await setOffline(page, true);
  await sendFromComposer(page, 'I’ll bring three new tubes');
  await captureScreen(page, 'thread-pending');
  await pressButton(page, 'Pending');
  await captureScreen(page, 'thread-pending-reason');
  await pressButton(page, 'Close');
  await setOffline(page, false);
  await fillField(page, 'Message', 'A long story. '.repeat(150));
  await captureScreen(page, 'thread-too-long');
  await fillField(page, 'Message', '');

  await pressButton(page, 'Conversation options');
  await captureScreen(page, 'thread-options');
  await pressButton(page, 'Close');
  await longPressMessage(page, 'Rematch next week?');
  await captureScreen(page, 'message-options');
  await pressButton(page, 'Report');
  await pressButton(page, 'Send report');
  await captureScreen(page, 'message-report');
  await pressButton(page, 'Close');
  await longPressMessage(page, 'Rematch next week?');
  await pressButton(page, 'Block sender');
  await captureScreen(page, 'message-block');
});

test('direct thread', async ({ club, openApp }) => {
  const [max] = await club.addPlayers([longName]);
  const thread = await max.put(`/members/${club.captain.memberId}/thread`);
  await postMessage(max, thread, 'Do you need a lift?');
  await max.put(`/members/${club.captain.memberId}/block`);
  const page = await openApp(`${club.path}/threads/${thread.id}`, club.captain);
  await sendFromComposer(page, 'Yes please');
  await expect(findText(page, 'Not sent')).toBeVisible();
  await captureScreen(page, 'thread-not-sent');
  await pressButton(page, 'Not sent');
  await captureScreen(page, 'thread-not-sent-reason');
  await pressButton(page, 'Close');

  await pressButton(page, 'Conversation options');
  await captureScreen(page, 'thread-direct-options');
  await pressButton(page, /View profile/);
  await expect(findText(page, 'No matches yet')).toBeVisible();
  await captureScreen(page, 'player-record-empty');
  await pressButton(page, 'Report');
  await captureScreen(page, 'member-report');
});

test('thread states', async ({ club, openApp }) => {
  const thread = await getGroupThread(club);
  await postMessage(club.captain, thread, 'Welcome, everyone');
  const page = await openApp(`${club.path}/threads/${thread.id}`, club.captain);
  await longPressMessage(page, 'Welcome, everyone');
  await captureScreen(page, 'message-own-options');
  await pressButton(page, 'Close');
  await captureDataStates(page, 'thread', `${club.path}/threads`);

  await page.goto(`${club.path}/threads/${thread.id + 1}`);
  await expect(findText(page, 'This conversation isn’t available')).toBeVisible();
  await captureScreen(page, 'thread-unavailable');
});

test('reports', async ({ club, openApp }) => {
  const [marco, max] = await club.addPlayers(['Marco Bianchi', longName]);
  const page = await openApp(`${club.path}/reports`, club.captain);
  await expect(findText(page, 'Nothing to review')).toBeVisible();
  await captureScreen(page, 'reports-empty');

  const message = await postMessage(max, await getGroupThread(club), 'Rackets at half price!');
  await max.post(`/members/${marco.memberId}/reports`, { reason: 'Harassment: shouted at me' });
  await marco.post(`/messages/${message.id}/reports`, { reason: 'Spam' });
  await expect(findText(page, 'Spam')).toBeVisible();
  await captureScreen(page, 'reports');
  await pressButton(page, 'Remove message');
  await captureScreen(page, 'reports-remove');
  await pressButton(page, 'Remove');
  await pressRadio(page, 'Closed');
  await expect(findText(page, 'Message removed')).toBeVisible();
  await captureDataStates(page, 'reports-closed', `${club.path}/reports`);
});

test('blocked users', async ({ club, openApp }) => {
  const page = await openApp('/settings/blocked', club.captain);
  await expect(findText(page, 'You haven’t blocked anyone')).toBeVisible();
  await captureScreen(page, 'blocked-users-empty');

  for (const { memberId } of await club.addPlayers(['Marco Bianchi', longName])) {
    await club.captain.put(`/members/${memberId}/block`);
  }
  await page.reload();
  await expect(findText(page, 'Marco Bianchi')).toBeVisible();
  await captureDataStates(page, 'blocked-users', '/me/blocks');
});

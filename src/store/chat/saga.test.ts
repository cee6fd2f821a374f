import {
  buildMessage,
  buildMessagePage,
  buildThread,
  buildThreadList,
} from '@dev/testing/builders/chat';
import { createChatServer } from '@dev/testing/createChatServer';
import { createTestStore } from '@dev/testing/createTestStore';
import { FakeServer } from '@dev/testing/FakeServer';
import { FakeSocketServer } from '@dev/testing/FakeSocketServer';
import AsyncStorage from '@react-native-async-storage/async-storage';

import { api } from '@/api';

import { commandQueued, selectOutboxItems } from '../outbox/slice';
import { groupOpened, membershipEnded, signedOut, tokenRejected } from '../session';
import { loadPage } from './requests';
import { selectVisibleMessages } from './selectors';
import { selectHistory } from './slice';

const threadKey = { groupId: 1, threadId: 1 };

async function openGroup(server = createChatServer([buildMessage(1)])) {
  const socketServer = new FakeSocketServer();
  const { store, services } = await createTestStore(server, {
    services: { openSocket: socketServer.openSocket },
  });
  store.dispatch(groupOpened(1));
  await jest.advanceTimersByTimeAsync(2_000);
  return { store, services, server, socketServer };
}

function listTexts(store) {
  return selectVisibleMessages(store.getState(), 1, 1).map(({ text }) => text);
}

function queueMessage(store) {
  return store.dispatch(commandQueued({ kind: 'message', ...threadKey, text: 'Hello' })).payload;
}

/** Drops the socket, and answers the catch-up that follows with `page`. */
async function reconnectSocket({ server, socketServer }, page) {
  const thread = buildThread({ lastSequence: page.lastSequence });
  server
    .setReply('GET /groups/1/threads', buildThreadList([thread]))
    .setReply('GET /threads/1/messages', page);
  socketServer.dropConnections();
  await jest.advanceTimersByTimeAsync(2_000);
}

async function restoreLongHistory() {
  const text = '🎾'.repeat(2000);
  const messages = Array.from({ length: 10_000 }, (_, index) => buildMessage(index + 1, { text }));
  await openGroup(createChatServer(messages));
  const { store } = await createTestStore(new FakeServer(), { user: null });
  return selectHistory(store.getState(), 1);
}

test('requests the changes after the last sequence number after a reconnect', async () => {
  const app = await openGroup();

  await reconnectSocket(app, buildMessagePage([buildMessage(2)]));

  const request = app.server.listRequests('GET /threads/1/messages').at(-1);
  expect(request.params).toEqual({ afterSequence: 1 });
});

test('appends a missed message after a reconnect', async () => {
  const app = await openGroup();

  await reconnectSocket(app, buildMessagePage([buildMessage(2)]));

  expect(listTexts(app.store)).toEqual(['Message 1', 'Message 2']);
});

test('applies a missed removal after a reconnect', async () => {
  const app = await openGroup();

  await reconnectSocket(app, buildMessagePage([], { removedIds: [1], lastSequence: 2 }));

  expect(listTexts(app.store)).toEqual([]);
});

test('hides a message that the server delivers from a blocked sender', async () => {
  const server = createChatServer().setReply(
    'GET /groups/1/threads',
    buildThreadList([buildThread()], [2]),
  );
  const { store, socketServer } = await openGroup(server);

  socketServer.sendFrame({ type: 'message:new', groupId: 1, message: buildMessage(1) });

  expect(listTexts(store)).toEqual([]);
});

test('repeats a message over REST with the same clientId when its ack is lost', async () => {
  const { store, server, socketServer } = await openGroup();
  server.setReply('POST /threads/1/messages', buildMessage(2));
  socketServer.mode = 'silent';
  const item = queueMessage(store);
  await jest.advanceTimersByTimeAsync(0);

  socketServer.mode = 'unreachable';
  await jest.advanceTimersByTimeAsync(20_000);

  expect(socketServer.receivedFrames.at(-1)).toMatchObject({ clientId: item.id });
  expect(server.listRequests('POST /threads/1/messages')).toMatchObject([
    { body: { clientId: item.id } },
  ]);
});

test('keeps the text and the reason of a message that the socket refuses', async () => {
  const { store, socketServer } = await openGroup();
  socketServer.error = { status: 403, message: 'You can’t message this member.' };

  queueMessage(store);
  await jest.advanceTimersByTimeAsync(0);

  expect(selectOutboxItems(store.getState())).toMatchObject([
    { command: { text: 'Hello' }, refusalMessage: 'You can’t message this member.' },
  ]);
});

test('restores the history of a thread that was never opened after a restart', async () => {
  await openGroup();

  const { store } = await createTestStore(new FakeServer(), { user: null });

  expect(listTexts(store)).toEqual(['Message 1']);
});

test('stores only the latest of 10,000 long messages', async () => {
  const { messages } = await restoreLongHistory();

  expect(messages.map(({ sequence }) => sequence)).toEqual([9998, 9999, 10_000]);
});

test('stores a cursor for the messages that it evicts', async () => {
  const { olderCursor } = await restoreLongHistory();

  expect(olderCursor).toBe(9998);
});

test.each([signedOut(), tokenRejected(), membershipEnded(1)])(
  'deletes stored messages on $type',
  async (action) => {
    const { store } = await openGroup();

    store.dispatch(action);
    await jest.advanceTimersByTimeAsync(2_000);

    const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    expect(JSON.stringify(entries)).not.toContain('Message 1');
  },
);

test('drops a page that arrives after sign-out', async () => {
  const { store } = await openGroup();
  const request = store.dispatch(loadPage(threadKey, {}));

  store.dispatch(signedOut());
  await Promise.allSettled([request]);

  expect(listTexts(store)).toEqual([]);
});

test('reports no error when a cache reset aborts a catch-up', async () => {
  const server = createChatServer([buildMessage(1)]);
  server.setHandler('GET /threads/1/messages', () => new Promise(() => undefined));
  const { store, services } = await openGroup(server);

  store.dispatch(api.util.resetApiState());
  await jest.advanceTimersByTimeAsync(0);

  expect(services.crashReporter.recordError).not.toHaveBeenCalled();
});

test('sends a message after the socket saga has failed', async () => {
  const server = createChatServer().setReply('POST /threads/1/messages', buildMessage(1));
  const openSocket = () => {
    throw new Error('Invalid socket URL');
  };
  const { store } = await createTestStore(server, { services: { openSocket } });

  queueMessage(store);
  await jest.advanceTimersByTimeAsync(0);

  expect(listTexts(store)).toEqual(['Message 1']);
});

test('requeues an interrupted message after a restart that cannot send it', async () => {
  const { store: killedStore, socketServer } = await openGroup();
  socketServer.mode = 'silent';
  queueMessage(killedStore);
  killedStore.sagaTask.cancel();
  killedStore.dispatch(tokenRejected());
  await jest.advanceTimersByTimeAsync(1_000);

  const { store } = await createTestStore(new FakeServer(), { user: null });

  expect(selectOutboxItems(store.getState())).toMatchObject([{ status: 'queued' }]);
});

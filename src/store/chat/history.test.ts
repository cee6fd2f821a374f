import { buildMessage, buildMessagePage } from '@dev/testing/builders/chat';

import {
  advanceSyncedSequence,
  applyPage,
  createHistory,
  insertMessages,
  removeMessages,
} from './history';

function buildPage(sequences, overrides = {}) {
  return buildMessagePage(
    sequences.map((sequence) => buildMessage(sequence)),
    overrides,
  );
}

function buildHistory(sequences, overrides = {}) {
  const history = createHistory({ groupId: 1, threadId: 1 });
  applyPage(history, {}, buildPage(sequences, overrides));
  return history;
}

function listSequences(history) {
  return history.messages.map(({ sequence }) => sequence);
}

test('orders messages by sequence', () => {
  const history = buildHistory([1]);

  insertMessages(history, [buildMessage(3), buildMessage(2)]);

  expect(listSequences(history)).toEqual([1, 2, 3]);
});

test('stores a repeated message once', () => {
  const history = buildHistory([1]);

  insertMessages(history, [buildMessage(1)]);

  expect(listSequences(history)).toEqual([1]);
});

test('does not count a sequence number after a gap as synced', () => {
  const history = buildHistory([1]);

  advanceSyncedSequence(history, 3);

  expect(history.syncedSequence).toBe(1);
});

test('keeps a message that arrived while the latest page was loading', () => {
  const history = buildHistory([1, 2]);

  applyPage(history, {}, buildPage([1]));

  expect(listSequences(history)).toEqual([1, 2]);
});

test('does not restore a removed message from a late page', () => {
  const history = buildHistory([1, 2]);
  removeMessages(history, [1]);

  applyPage(history, {}, buildPage([1, 2]));

  expect(listSequences(history)).toEqual([2]);
});

test('replaces the history when more than a page was missed', () => {
  const history = buildHistory([1]);

  applyPage(history, { afterSequence: 1 }, buildPage([8, 9], { nextCursor: 8 }));

  expect(listSequences(history)).toEqual([8, 9]);
});

test('ignores an older page that no longer adjoins the history', () => {
  const history = buildHistory([8, 9], { nextCursor: 8 });

  applyPage(history, { cursor: 3 }, buildPage([1, 2]));

  expect(listSequences(history)).toEqual([8, 9]);
});

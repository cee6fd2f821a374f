import { buildMessage } from '@dev/testing/builders/chat';

import { buildBubbles } from './bubbles';

const me = { id: 1, displayName: 'Ana Ruiz' };

function buildBubblesAt(...times) {
  const messages = times.map((time, index) =>
    buildMessage(index, { sentAt: `2027-01-${time}+01:00` }),
  );
  return buildBubbles(messages, [], me.id);
}

test('starts a new run after a pause of five minutes', () => {
  const bubbles = buildBubblesAt('09T10:00', '09T10:04', '09T10:09');

  expect(bubbles.map(({ startsRun }) => startsRun)).toEqual([true, false, true]);
});

test('starts a new run for another sender', () => {
  const bubbles = buildBubbles([buildMessage(1), buildMessage(2, { sender: me })], [], me.id);

  expect(bubbles.map(({ startsRun }) => startsRun)).toEqual([true, true]);
});

test('starts a new day at local midnight', () => {
  const bubbles = buildBubblesAt('08T23:59', '09T00:01', '09T10:00');

  expect(bubbles.map(({ startsDay }) => startsDay)).toEqual([true, true, false]);
});

test('shows a message once while it is both stored and queued', () => {
  const message = buildMessage(1, { sender: me, clientId: 'same' });
  const item = { id: 'same', command: { text: message.text }, createdAt: 0 };

  expect(buildBubbles([message], [item], me.id)).toMatchObject([{ message }]);
});

import { fillField, pressButton, pressRadio } from '@dev/testing/actions';
import { buildMessage } from '@dev/testing/builders/chat';
import { createChatServer } from '@dev/testing/createChatServer';
import { FakeSocketServer } from '@dev/testing/FakeSocketServer';
import { renderApp } from '@dev/testing/renderApp';
import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

async function renderThread() {
  const server = createChatServer([buildMessage(1)], { unreadCount: 1 });
  const socketServer = new FakeSocketServer();
  await renderApp('/groups/1/threads/1', server, {
    services: { openSocket: socketServer.openSocket },
  });
  await screen.findByText('Message 1');
  return { server, socketServer };
}

test('sends 2,000 emoji over the socket', async () => {
  const { socketServer } = await renderThread();
  const text = '🎾'.repeat(2000);
  await fillField('Message', text);

  await pressButton('Send');

  expect(socketServer.receivedFrames.at(-1)).toMatchObject({ type: 'message:send', text });
});

test('does not send a message that is over the limit', async () => {
  await renderThread();

  await fillField('Message', 'x'.repeat(2001));

  await screen.findByText(/1 character over the limit/);
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('keeps a draft when the thread is closed', async () => {
  await renderApp('/groups/1/chat', createChatServer());
  await pressButton(/Say hello/);
  await fillField('Message', 'See you at');

  await pressButton('Back');
  await pressButton(/Say hello/);

  expect(await screen.findByLabelText('Message')).toHaveDisplayValue('See you at');
});

test('makes no request but the read marker for an incoming message', async () => {
  const { server, socketServer } = await renderThread();
  await act(() => jest.advanceTimersByTimeAsync(10_000));
  const requestCount = server.requests.length;

  await act(() =>
    socketServer.sendFrame({ type: 'message:new', groupId: 1, message: buildMessage(2) }),
  );
  await act(() => jest.advanceTimersByTimeAsync(5_000));

  expect(server.requests.slice(requestCount)).toMatchObject([
    { route: 'PUT /threads/1/read-marker', body: { sequence: 2 } },
  ]);
});

test('copies a message through its accessibility action', async () => {
  await renderThread();
  await fireEvent(screen.getByLabelText('Marco Bianchi, 11:00: Message 1'), 'accessibilityAction');

  await pressButton(/Copy/);

  expect(setStringAsync).toHaveBeenCalledWith('Message 1');
});

test('reports a message with its reason', async () => {
  const { socketServer } = await renderThread();
  await userEvent.longPress(screen.getByText('Message 1'));
  await pressButton(/Report/);
  await pressRadio('Spam');
  await fillField('Details (optional)', 'Third advert');

  await pressButton('Send report');

  await screen.findByText('Report sent to the captains');
  expect(socketServer.receivedFrames.at(-1)).toMatchObject({
    type: 'message:report',
    messageId: 1,
    reason: 'Spam: Third advert',
  });
});

test('explains a thread that is not in the list', async () => {
  await renderApp('/groups/1/threads/9', createChatServer());

  expect(await screen.findByText('This conversation isn’t available')).toBeOnTheScreen();
});

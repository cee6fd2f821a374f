import { buildMessage } from '@dev/testing/builders/chat';
import { createChatServer } from '@dev/testing/createChatServer';
import { renderApp } from '@dev/testing/renderApp';
import { screen } from '@testing-library/react-native';

test.each([
  [false, 'Chat, 3 new'],
  [true, 'Chat'],
])('labels the tab of an unread thread with isMuted %j as %j', async (isMuted, expectedName) => {
  await renderApp(
    '/groups/1/chat',
    createChatServer([buildMessage(3)], { unreadCount: 3, isMuted }),
  );
  await screen.findByRole('button', { name: /3 unread/ });

  expect(screen.getByRole('tab', { name: expectedName })).toBeOnTheScreen();
});

import { pressButton } from '@dev/testing/actions';
import { createServerWithGroup, renderApp } from '@dev/testing/renderApp';
import { screen } from '@testing-library/react-native';

const marco = { id: 2, displayName: 'Marco Bianchi' };

test('removes an unblocked user from the list', async () => {
  const server = createServerWithGroup().setReply('GET /me/blocks', { items: [marco] });
  server.setHandler('DELETE /me/blocks/2', () => {
    server.setReply('GET /me/blocks', { items: [] });
  });
  await renderApp('/settings/blocked', server);

  await pressButton('Unblock Marco Bianchi');

  expect(await screen.findByText('You haven’t blocked anyone')).toBeOnTheScreen();
});

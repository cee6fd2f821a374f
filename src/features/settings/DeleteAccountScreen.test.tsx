import { pressText } from '@dev/testing/actions';
import { createAuthServer } from '@dev/testing/createAuthServer';
import { renderApp } from '@dev/testing/renderApp';
import { screen, within } from '@testing-library/react-native';

import { selectToken } from '@/store/session';

function createServer(groupsToDelete = []) {
  return createAuthServer().setReply('GET /me/deletion-preview', { groupsToDelete });
}

async function confirmDeletion() {
  await pressText('Delete my account');
  await pressText('Delete for good');
}

test('names the groups that would be deleted in the confirmation', async () => {
  await renderApp('/settings/delete-account', createServer([{ id: 2, name: 'Oak Hill Tennis' }]));

  await pressText('Delete my account');

  const sheet = within(await screen.findByLabelText('Delete your account?'));
  expect(sheet.getByText('Oak Hill Tennis')).toBeOnTheScreen();
});

test('asks the server to erase messages when that is ticked', async () => {
  const server = createServer().setReply('DELETE /me', null);
  await renderApp('/settings/delete-account', server);
  await pressText('Also erase my messages');

  await confirmDeletion();

  await screen.findByText('Your league night, sorted.');
  expect(server.listRequests('DELETE /me')[0].body).toEqual({ eraseMessages: true });
});

test('keeps the session when the deletion fails', async () => {
  const { store } = await renderApp('/settings/delete-account', createServer());

  await confirmDeletion();

  await screen.findByText(/We can’t reach Upcourt/);
  expect(selectToken(store.getState())).toBe('token-1');
});

import { fillField, pressButton, pressText } from '@dev/testing/actions';
import { createAuthServer } from '@dev/testing/createAuthServer';
import { FakeServer } from '@dev/testing/FakeServer';
import { renderApp } from '@dev/testing/renderApp';
import { act, screen, userEvent, within } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { commandQueued } from '@/store/outbox/slice';

test('shows the new name after a change', async () => {
  await renderApp('/settings', createAuthServer());
  await pressText('Change name');
  await fillField('Name', 'Ana Vidal');

  await pressButton('Save name');

  expect(await screen.findByText('Ana Vidal')).toBeOnTheScreen();
});

test('sends the current and the new password', async () => {
  const server = createAuthServer().setReply('PUT /me/password', null);
  await renderApp('/settings', server);
  await pressText('Change password');
  await fillField('Current password', 'correct horse');
  await fillField('New password', 'battery staple');

  await pressButton('Save password');

  await screen.findByText('Password changed');
  expect(server.listRequests('PUT /me/password')[0].body).toEqual({
    currentPassword: 'correct horse',
    newPassword: 'battery staple',
  });
});

test('signs out while the server is unreachable', async () => {
  await renderApp('/settings', new FakeServer());
  await pressText('Sign out');

  await userEvent.press(within(await screen.findByLabelText('Sign out?')).getByText('Sign out'));

  expect(await screen.findByText('Your league night, sorted.')).toBeOnTheScreen();
});

test('warns about unsent items before signing out', async () => {
  const { store } = await renderApp('/settings', createAuthServer());
  await act(() =>
    store.dispatch(commandQueued({ kind: 'rsvp', groupId: 1, eventId: 1, answer: 'in' })),
  );

  await pressText('Sign out');

  expect(await screen.findByText('1 item not sent yet')).toBeOnTheScreen();
});

test.each([
  ['Help and support', 'http://localhost/support'],
  ['Terms of use', 'http://localhost/terms'],
  ['Privacy policy', 'http://localhost/privacy'],
])('opens %s in the browser', async (title, expectedUrl) => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue();
  await renderApp('/settings', createAuthServer());

  await pressText(title);

  expect(openUrl).toHaveBeenLastCalledWith(expectedUrl);
});

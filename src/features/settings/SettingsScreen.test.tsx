import { createAuthServer } from '@dev/testing/createAuthServer';
import { FakeServer } from '@dev/testing/FakeServer';
import { renderApp } from '@dev/testing/renderApp';
import { act, fireEvent, screen, userEvent, within } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { commandQueued } from '@/store/outbox/slice';

test('shows the new name after a change', async () => {
  await renderApp('/settings', createAuthServer());
  await userEvent.press(await screen.findByText('Change name'));
  await fireEvent.changeText(await screen.findByLabelText('Name'), 'Ana Vidal');

  await userEvent.press(screen.getByRole('button', { name: 'Save name' }));

  expect(await screen.findByText('Ana Vidal')).toBeOnTheScreen();
});

test('sends the current and the new password', async () => {
  const server = createAuthServer().setReply('PUT /me/password', null);
  await renderApp('/settings', server);
  await userEvent.press(await screen.findByText('Change password'));
  await fireEvent.changeText(await screen.findByLabelText('Current password'), 'correct horse');
  await fireEvent.changeText(screen.getByLabelText('New password'), 'battery staple');

  await userEvent.press(screen.getByRole('button', { name: 'Save password' }));

  await screen.findByText('Password changed');
  expect(server.listRequests('PUT /me/password')[0].body).toEqual({
    currentPassword: 'correct horse',
    newPassword: 'battery staple',
  });
});

test('signs out while the server is unreachable', async () => {
  await renderApp('/settings', new FakeServer());
  await userEvent.press(await screen.findByText('Sign out'));

  await userEvent.press(within(await screen.findByLabelText('Sign out?')).getByText('Sign out'));

  expect(await screen.findByText('Your league night, sorted.')).toBeOnTheScreen();
});

test('warns about unsent items before signing out', async () => {
  const { store } = await renderApp('/settings', createAuthServer());
  await act(() =>
    store.dispatch(commandQueued({ kind: 'rsvp', groupId: 1, eventId: 1, answer: 'in' })),
  );

  await userEvent.press(await screen.findByText('Sign out'));

  expect(await screen.findByText('1 item not sent yet')).toBeOnTheScreen();
});

test.each([
  ['Help and support', 'http://localhost/support'],
  ['Terms of use', 'http://localhost/terms'],
  ['Privacy policy', 'http://localhost/privacy'],
])('opens %s in the browser', async (title, expectedUrl) => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue();
  await renderApp('/settings', createAuthServer());

  await userEvent.press(await screen.findByText(title));

  expect(openUrl).toHaveBeenLastCalledWith(expectedUrl);
});

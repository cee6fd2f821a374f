import { buildUser } from '@dev/testing/builders/accounts';
import { createServerWithGroup, renderApp } from '@dev/testing/renderApp';
import { act, screen } from '@testing-library/react-native';

import { signedIn, signedOut } from '@/store/session';

test('signing out leads to Welcome', async () => {
  const { store } = await renderApp('/groups', createServerWithGroup());

  await act(() => store.dispatch(signedOut()));

  expect(await screen.findByRole('button', { name: 'Create account' })).toBeOnTheScreen();
});

test('signing in after opening an invite link leads to Join with its code', async () => {
  const { store } = await renderApp('/join/K7M4QX', createServerWithGroup(), { user: null });

  await act(() => store.dispatch(signedIn({ token: 'token-1', user: buildUser() })));

  expect(await screen.findByLabelText('Invite code')).toHaveDisplayValue('K7M4QX');
});

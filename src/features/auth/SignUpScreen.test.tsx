import { pressButton } from '@dev/testing/actions';
import { createAuthServer } from '@dev/testing/createAuthServer';
import { renderApp } from '@dev/testing/renderApp';
import { screen, userEvent } from '@testing-library/react-native';
import { Linking } from 'react-native';

test('shows an error at each empty field', async () => {
  await renderApp('/sign-up', createAuthServer(), { user: null });

  await pressButton('Create account');

  expect(await screen.findByText('Enter your name.')).toBeOnTheScreen();
  expect(screen.getByText('Enter a valid email address.')).toBeOnTheScreen();
  expect(screen.getByText('Use at least 8 characters.')).toBeOnTheScreen();
});

test('opens the terms page of the server', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue();
  await renderApp('/sign-up', createAuthServer(), { user: null });

  await userEvent.press(await screen.findByRole('link', { name: 'terms of use' }));

  expect(openUrl).toHaveBeenLastCalledWith('http://localhost/terms');
});

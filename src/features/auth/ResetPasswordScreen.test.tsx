import { createAuthServer, fixedCode } from '@dev/testing/createAuthServer';
import { renderApp } from '@dev/testing/renderApp';
import { fireEvent, screen, userEvent } from '@testing-library/react-native';

async function submitReset(code) {
  await renderApp('/sign-in', createAuthServer(), { user: null });
  await fireEvent.changeText(await screen.findByLabelText('Email'), 'ana@example.com');
  await userEvent.press(screen.getByRole('button', { name: 'Forgot your password?' }));
  await userEvent.press(await screen.findByRole('button', { name: 'Send code' }));
  await fireEvent.changeText(await screen.findByLabelText('Code'), code);
  await fireEvent.changeText(screen.getByLabelText('New password'), 'battery staple');
  await userEvent.press(screen.getByRole('button', { name: 'Save and sign in' }));
}

test('signs in after a reset for the email typed on Sign in', async () => {
  await submitReset(fixedCode);

  expect(await screen.findByText('Let’s get you on court')).toBeOnTheScreen();
});

test('keeps the new password after a wrong code', async () => {
  await submitReset('000000');

  await screen.findByText('That code is wrong or has expired.');
  expect(screen.getByLabelText('New password')).toHaveDisplayValue('battery staple');
});

import { fillField, pressButton } from '@dev/testing/actions';
import { createAuthServer, fixedCode } from '@dev/testing/createAuthServer';
import { renderApp } from '@dev/testing/renderApp';
import { screen } from '@testing-library/react-native';

async function submitReset(code) {
  await renderApp('/sign-in', createAuthServer(), { user: null });
  await fillField('Email', 'ana@example.com');
  await pressButton('Forgot your password?');
  await pressButton('Send code');
  await fillField('Code', code);
  await fillField('New password', 'battery staple');
  await pressButton('Save and sign in');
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

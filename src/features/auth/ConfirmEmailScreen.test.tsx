import { fillField, pressButton } from '@dev/testing/actions';
import { createAuthServer, fixedCode } from '@dev/testing/createAuthServer';
import { renderApp } from '@dev/testing/renderApp';
import { act, screen } from '@testing-library/react-native';

async function submitSignUp(server = createAuthServer()) {
  await renderApp('/sign-up', server, { user: null });
  await fillField('Name', 'Ben Carter');
  await fillField('Email', 'ben@example.com');
  await fillField('Password', 'battery staple');
  await pressButton('Create account');
  await screen.findByLabelText('ben@example.com');
}

test('keeps Continue disabled after a wrong code', async () => {
  await submitSignUp();

  await fillField('Code', '000000');

  await screen.findByText('That code is wrong or has expired.');
  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
});

test('opens Groups with Continue after the correct code', async () => {
  await submitSignUp();
  await fillField('Code', fixedCode);
  await screen.findByText('Your email is confirmed.');

  await pressButton('Continue');

  expect(await screen.findByText('Let’s get you on court')).toBeOnTheScreen();
});

test('restarts the countdown after resending the code', async () => {
  await submitSignUp();
  await act(() => jest.advanceTimersByTime(30_000));

  await pressButton('Resend code');

  expect(await screen.findByText('Resend code in 30 s')).toBeOnTheScreen();
});

test('shows why a resend was refused', async () => {
  await submitSignUp(
    createAuthServer().setError('POST /auth/resend', 429, { message: 'Too many' }),
  );
  await act(() => jest.advanceTimersByTime(30_000));

  await pressButton('Resend code');

  expect(await screen.findByText('Too many')).toBeOnTheScreen();
});

test('sends the code to a corrected address', async () => {
  await submitSignUp();
  await pressButton('Wrong address? Change it');
  await fillField('Email', 'benc@example.com');

  await pressButton('Send code');

  expect(await screen.findByLabelText('benc@example.com')).toBeOnTheScreen();
});

test('signs out to Welcome', async () => {
  await submitSignUp();

  await pressButton('Sign out');

  expect(await screen.findByText('Your league night, sorted.')).toBeOnTheScreen();
});

test('deletes the unconfirmed account', async () => {
  const server = createAuthServer().setReply('DELETE /me', null);
  await submitSignUp(server);
  await pressButton('Delete account');

  await pressButton('Delete for good');

  await screen.findByText('Your league night, sorted.');
  expect(server.listRequests('DELETE /me')).toHaveLength(1);
});

import { createAuthServer, fixedCode } from '@dev/testing/createAuthServer';
import { renderApp } from '@dev/testing/renderApp';
import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';

async function pressEnabledButton(name) {
  await userEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

async function submitSignUp(server = createAuthServer()) {
  await renderApp('/sign-up', server, { user: null });
  await fireEvent.changeText(await screen.findByLabelText('Name'), 'Ben Carter');
  await fireEvent.changeText(screen.getByLabelText('Email'), 'ben@example.com');
  await fireEvent.changeText(screen.getByLabelText('Password'), 'battery staple');
  await pressEnabledButton('Create account');
  await screen.findByText('We sent a 6-digit code to ben@example.com.');
}

test('keeps Continue disabled after a wrong code', async () => {
  await submitSignUp();

  await userEvent.paste(screen.getByLabelText('Code'), '000000');

  await screen.findByText('That code is wrong or has expired.');
  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
});

test('opens Groups with Continue after the correct code', async () => {
  await submitSignUp();
  await userEvent.paste(screen.getByLabelText('Code'), fixedCode);

  await pressEnabledButton('Continue');

  expect(await screen.findByText('Let’s get you on court')).toBeOnTheScreen();
});

test('restarts the countdown after resending the code', async () => {
  await submitSignUp();
  await act(() => jest.advanceTimersByTime(30_000));

  await pressEnabledButton('Resend code');

  expect(await screen.findByText('Resend code in 30 s')).toBeOnTheScreen();
});

test('shows why a resend was refused', async () => {
  await submitSignUp(
    createAuthServer().setError('POST /auth/resend', 429, { message: 'Too many' }),
  );
  await act(() => jest.advanceTimersByTime(30_000));

  await pressEnabledButton('Resend code');

  expect(await screen.findByText('Too many')).toBeOnTheScreen();
});

test('sends the code to a corrected address', async () => {
  await submitSignUp();
  await pressEnabledButton('Wrong address? Change it');
  await fireEvent.changeText(await screen.findByLabelText('Email'), 'benc@example.com');

  await pressEnabledButton('Send code');

  expect(await screen.findByText('We sent a 6-digit code to benc@example.com.')).toBeOnTheScreen();
});

test('signs out to Welcome', async () => {
  await submitSignUp();

  await pressEnabledButton('Sign out');

  expect(await screen.findByText('Your league night, sorted.')).toBeOnTheScreen();
});

test('deletes the unconfirmed account', async () => {
  const server = createAuthServer().setReply('DELETE /me', null);
  await submitSignUp(server);
  await pressEnabledButton('Delete account');

  await pressEnabledButton('Delete for good');

  expect(await screen.findByText('Your league night, sorted.')).toBeOnTheScreen();
  expect(server.listRequests('DELETE /me')).toHaveLength(1);
});

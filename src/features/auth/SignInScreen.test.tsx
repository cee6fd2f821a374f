import { fillField, pressButton } from '@dev/testing/actions';
import { createAuthServer, existingPassword } from '@dev/testing/createAuthServer';
import { FakeServer } from '@dev/testing/FakeServer';
import { renderApp } from '@dev/testing/renderApp';
import { act, screen } from '@testing-library/react-native';
import { AxiosError } from 'axios';

import { selectToken } from '@/store/session';

async function submitSignIn(password = existingPassword) {
  await fillField('Email', 'ana@example.com');
  await fillField('Password', password);
  await pressButton('Sign in');
}

/** An adapter whose request gets no reply, and fails as axios does once its timeout has passed. */
function waitForTimeout({ timeout }) {
  return new Promise((_resolve, reject) => {
    setTimeout(() => reject(new AxiosError('timeout', AxiosError.ETIMEDOUT)), timeout);
  });
}

async function submitToSlowServer() {
  const { services } = await renderApp('/sign-in', createAuthServer(), { user: null });
  jest.spyOn(services.httpClient.defaults, 'adapter').mockImplementationOnce(waitForTimeout);
  await submitSignIn();
}

test('opens Groups after signing in', async () => {
  await renderApp('/sign-in', createAuthServer(), { user: null });

  await submitSignIn();

  expect(await screen.findByText('Let’s get you on court')).toBeOnTheScreen();
});

test('keeps the email after a wrong password', async () => {
  await renderApp('/sign-in', createAuthServer(), { user: null });

  await submitSignIn('wrong password');

  await screen.findByText('That email or password is wrong.');
  expect(screen.getByLabelText('Email')).toHaveDisplayValue('ana@example.com');
});

test('stores no session while the server is unreachable', async () => {
  const { store } = await renderApp('/sign-in', new FakeServer(), { user: null });

  await submitSignIn();

  await screen.findByText(/We can’t reach Upcourt/);
  expect(selectToken(store.getState())).toBeNull();
});

test('shows a spinner until the timeout', async () => {
  await submitToSlowServer();

  await act(() => jest.advanceTimersByTimeAsync(14_000));

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeBusy();
});

test('signs in with Retry after the 15 s timeout', async () => {
  await submitToSlowServer();
  await act(() => jest.advanceTimersByTimeAsync(15_000));

  await pressButton('Retry');

  expect(await screen.findByText('Let’s get you on court')).toBeOnTheScreen();
});

test('returns to Sign in after a 401', async () => {
  const { getPathname } = await renderApp('/groups', new FakeServer().setError('GET /groups', 401));

  await screen.findByText('You’ve been signed out. Please sign in again.');

  expect(getPathname()).toBe('/sign-in');
});

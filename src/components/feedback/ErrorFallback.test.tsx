import { pressButton, pressText } from '@dev/testing/actions';
import { FakeServer } from '@dev/testing/FakeServer';
import { renderApp } from '@dev/testing/renderApp';
import { screen } from '@testing-library/react-native';

/** Its malformed reply makes the Delete account screen throw. */
const server = new FakeServer().setReply('GET /me/deletion-preview', { groupsToDelete: null });

beforeEach(() => {
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation();
});

test('reports a render error of a route to the crash reporter', async () => {
  const { services } = await renderApp('/settings/delete-account', server);

  await screen.findByText('Something went wrong');
  expect(services.crashReporter.recordError).toHaveBeenCalledWith(expect.any(TypeError));
});

test('leads back to the previous screen', async () => {
  const { getPathname } = await renderApp('/settings', server);
  await pressText('Delete account');
  await screen.findByText('Something went wrong');

  await pressButton('Back');

  expect(getPathname()).toBe('/settings');
});

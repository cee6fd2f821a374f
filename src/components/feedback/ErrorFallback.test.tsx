import { FakeServer } from '@dev/testing/FakeServer';
import { renderApp } from '@dev/testing/renderApp';
import { screen } from '@testing-library/react-native';

test('reports a render error of a route to the crash reporter', async () => {
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation();
  const server = new FakeServer().setReply('GET /me/deletion-preview', { groupsToDelete: null });

  const { services } = await renderApp('/settings/delete-account', server);

  await screen.findByText('Something went wrong');
  expect(services.crashReporter.recordError).toHaveBeenCalledWith(expect.any(TypeError));
});

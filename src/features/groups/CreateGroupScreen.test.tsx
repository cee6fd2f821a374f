import { createServerWithGroup, renderApp } from '@dev/testing/renderApp';
import { screen, userEvent } from '@testing-library/react-native';

test('reports a missing name at its field', async () => {
  await renderApp('/groups/new', createServerWithGroup());

  await userEvent.press(screen.getByRole('button', { name: 'Create group' }));

  expect(await screen.findByText('Give your group a name.')).toBeOnTheScreen();
});

import { pressButton } from '@dev/testing/actions';
import { createServerWithGroup, renderApp } from '@dev/testing/renderApp';
import { screen } from '@testing-library/react-native';

test('reports a missing name at its field', async () => {
  await renderApp('/groups/new', createServerWithGroup());

  await pressButton('Create group');

  expect(await screen.findByText('Give your group a name.')).toBeOnTheScreen();
});

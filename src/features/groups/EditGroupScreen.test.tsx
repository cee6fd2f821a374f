import { pressButton } from '@dev/testing/actions';
import { createServerWithGroup, renderApp } from '@dev/testing/renderApp';
import { screen, userEvent } from '@testing-library/react-native';

test('keeps the typed name when the server is unreachable', async () => {
  await renderApp('/groups/1/edit', createServerWithGroup({ name: 'Riverside' }));
  await userEvent.type(await screen.findByLabelText('Group name'), ' Aces');

  await pressButton('Save changes');

  await screen.findByText(/We can’t reach Upcourt/);
  expect(screen.getByLabelText('Group name')).toHaveDisplayValue('Riverside Aces');
});

test('shows the message of the server at the field that it names', async () => {
  const server = createServerWithGroup().setError('PUT /groups/1', 422, {
    fields: { name: 'Choose another name.' },
  });
  await renderApp('/groups/1/edit', server);

  await pressButton('Save changes');

  expect(await screen.findByText('Choose another name.')).toBeOnTheScreen();
});

test('asks before discarding edits', async () => {
  await renderApp('/groups/1/edit', createServerWithGroup());
  await userEvent.type(await screen.findByLabelText('Group name'), '!');

  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

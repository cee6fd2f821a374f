import { buildGroup } from '@dev/testing/builders/groups';
import { createServerWithGroup, renderApp } from '@dev/testing/renderApp';
import { screen, userEvent } from '@testing-library/react-native';

async function submitCode(code) {
  await userEvent.paste(screen.getByLabelText('Invite code'), code);
  await userEvent.press(screen.getByRole('button', { name: 'Join group' }));
}

test('sends a pasted code in upper case, without spaces', async () => {
  const server = createServerWithGroup().setReply('POST /groups/join', buildGroup());
  await renderApp('/groups/join', server);

  await submitCode('k7m 4qx');

  expect(server.listRequests('POST /groups/join')).toMatchObject([{ body: { code: 'K7M4QX' } }]);
});

test('reports an incomplete code at its field', async () => {
  await renderApp('/groups/join', createServerWithGroup());

  await submitCode('K7M');

  expect(await screen.findByText('Enter all 6 characters.')).toBeOnTheScreen();
});

test('an invite link fills in the code', async () => {
  await renderApp('/join/k7m4qx', createServerWithGroup());

  expect(await screen.findByLabelText('Invite code')).toHaveDisplayValue('K7M4QX');
});

test('going back from an invite link leads to Groups', async () => {
  await renderApp('/join/K7M4QX', createServerWithGroup());

  await userEvent.press(await screen.findByRole('button', { name: 'Back' }));

  expect(await screen.findByText('Your groups')).toBeOnTheScreen();
});

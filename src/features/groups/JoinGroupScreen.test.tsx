import { fillField, pressButton } from '@dev/testing/actions';
import { buildGroup } from '@dev/testing/builders/groups';
import { createServerWithGroup, renderApp } from '@dev/testing/renderApp';
import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

async function submitCode(code) {
  await fillField('Invite code', code);
  await pressButton('Join group');
}

test('sends a pasted code in upper case, without spaces', async () => {
  const server = createServerWithGroup().setReply('POST /groups/join', buildGroup());
  await renderApp('/groups/join', server);

  await submitCode('k7m 4qx');

  await screen.findByLabelText('Riverside Padel, switch group');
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

test('joining through a link while the app is open leaves only the group in the history', async () => {
  await renderApp(
    '/groups/1/edit',
    createServerWithGroup().setReply('POST /groups/join', buildGroup()),
  );
  await screen.findByLabelText('Group name');
  await act(() => router.navigate('/join/K7M4QX'));

  await pressButton('Join group');

  expect(await screen.findByLabelText('Riverside Padel, switch group')).toBeOnTheScreen();
  expect(router.canGoBack()).toBe(false);
});

test('going back from an invite link leads to Groups', async () => {
  await renderApp('/join/K7M4QX', createServerWithGroup());

  await pressButton('Back');

  expect(await screen.findByText('Your groups')).toBeOnTheScreen();
});

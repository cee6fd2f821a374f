import { pressButton } from '@dev/testing/actions';
import { buildGroupList } from '@dev/testing/builders/groups';
import { FakeServer } from '@dev/testing/FakeServer';
import { createServerWithGroup, renderApp } from '@dev/testing/renderApp';
import { screen } from '@testing-library/react-native';

function createServerWithInvitation() {
  const invitations = [{ id: 5, groupName: 'Oak Hill', sport: 'tennis', inviterName: 'Zoe' }];
  return new FakeServer().setReply('GET /groups', buildGroupList([], { invitations }));
}

test('marks a group with unread messages', async () => {
  await renderApp('/groups', createServerWithGroup({ unreadCount: 3 }));

  expect(await screen.findByLabelText('3 unread messages')).toBeOnTheScreen();
});

test('shows the empty state after the only invitation is declined', async () => {
  const server = createServerWithInvitation().setHandler('POST /invitations/5/decline', () => {
    server.setReply('GET /groups', buildGroupList([]));
  });
  await renderApp('/groups', server);

  await pressButton('Decline');

  expect(await screen.findByText('Let’s get you on court')).toBeOnTheScreen();
});

test('shows why an invitation could not be accepted', async () => {
  const message = 'A group can have up to 500 members.';
  const server = createServerWithInvitation().setError('POST /invitations/5/accept', 409, {
    message,
  });
  await renderApp('/groups', server);

  await pressButton('Accept');

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

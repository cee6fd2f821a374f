import { buildGroup, buildGroupList } from '@dev/testing/builders/groups';
import { createServerWithGroup, renderApp } from '@dev/testing/renderApp';
import { screen, userEvent } from '@testing-library/react-native';

test('opens a pending invitation', async () => {
  const invitations = [{ id: 5, groupName: 'Oak Hill', sport: 'tennis', inviterName: 'Zoe' }];
  const groupList = buildGroupList([buildGroup()], { invitations });
  await renderApp('/groups/1', createServerWithGroup().setReply('GET /groups', groupList));

  await userEvent.press(await screen.findByRole('button', { name: /switch group/ }));
  await userEvent.press(await screen.findByText('Zoe invited you'));

  expect(await screen.findByRole('button', { name: 'Accept' })).toBeOnTheScreen();
});

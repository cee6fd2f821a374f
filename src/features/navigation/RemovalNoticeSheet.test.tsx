import { buildGroup, buildGroupList } from '@dev/testing/builders/groups';
import { FakeServer } from '@dev/testing/FakeServer';
import { renderApp } from '@dev/testing/renderApp';
import { screen } from '@testing-library/react-native';

test.each([
  ['/groups/1/edit', '/groups/1/edit'],
  ['/groups/2/edit', '/groups'],
])('after removal from group 2, opening %s shows the notice on %s', async (url, expectedPath) => {
  const removalNotices = [{ groupId: 2, groupName: 'Oak Hill Tennis' }];
  const groupList = buildGroupList([buildGroup({ id: 1 })], { removalNotices });

  const { getPathname } = await renderApp(url, new FakeServer().setReply('GET /groups', groupList));

  expect(await screen.findByText('You are no longer in this group')).toBeOnTheScreen();
  expect(getPathname()).toBe(expectedPath);
});

import { buildHome } from '@dev/testing/builders/home';
import { createTestStore } from '@dev/testing/createTestStore';
import { createServerWithGroup, renderApp } from '@dev/testing/renderApp';
import { screen } from '@testing-library/react-native';

import { api } from '@/api';
import { groupOpened } from '@/store/session';

async function persistHome(server) {
  const { store } = await createTestStore(server);
  store.dispatch(groupOpened(1));
  await store.dispatch(api.endpoints.listGroups.initiate());
  await store.dispatch(api.endpoints.getHome.initiate({ groupId: 1 }));
  await jest.advanceTimersByTimeAsync(1_000);
  store.sagaTask.cancel();
}

test('draws Home from the persisted cache before any reply', async () => {
  const server = createServerWithGroup().setReply('GET /groups/1/home', buildHome());
  await persistHome(server);
  jest.spyOn(server, 'handleRequest').mockReturnValue(new Promise(() => undefined));

  await renderApp('/', server, { user: null });

  expect(await screen.findByText('Are you playing?')).toBeOnTheScreen();
});

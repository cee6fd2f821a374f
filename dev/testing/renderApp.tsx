import { renderRouter } from 'expo-router/testing-library';

import type { GroupListItem } from '@/api';
import { AppProviders } from '@/AppProviders';

import { buildThreadList } from './builders/chat';
import { buildGroup, buildGroupList } from './builders/groups';
import { createTestStore, type TestApp, type TestStoreOptions } from './createTestStore';
import { FakeServer } from './FakeServer';

/** Returns a server on which the user belongs to one group, by default as the captain of group 1. */
export function createServerWithGroup(group: Partial<GroupListItem> = {}): FakeServer {
  return new FakeServer()
    .setReply(`GET /groups/${group.id ?? 1}/threads`, buildThreadList())
    .setReply('GET /groups', buildGroupList([buildGroup(group)]));
}

/** Renders the real routes at `url`, with the real store and a signed-in user. */
export async function renderApp(
  url: string,
  server: FakeServer,
  options?: TestStoreOptions,
): Promise<TestApp & { getPathname: () => string }> {
  const app = await createTestStore(server, options);
  const { getPathname } = await renderRouter('./app', {
    initialUrl: url,
    wrapper: ({ children }) => <AppProviders {...app}>{children}</AppProviders>,
  });
  return { ...app, getPathname };
}

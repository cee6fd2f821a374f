import { once } from 'node:events';
import { createServer } from 'node:net';

import { type BrowserContext, expect, type Page, test as base } from '@playwright/test';

import { startDevServer } from '../../scripts/devServer';
import { type Club, createClub } from './club';
import { type ApiUser, TestServer } from './server';

/** Opens `path` in a new installation of the app, on which `user` is already signed in. */
export type OpenApp = (path: string, user?: ApiUser) => Promise<Page>;

interface TestFixtures {
  server: TestServer;
  club: Club;
  openApp: OpenApp;
}

async function findFreePort(): Promise<number> {
  const listener = createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address();
  await once(listener.close(), 'close');
  return port;
}

/** redux-persist stores a JSON object whose values are JSON again. */
function serializeSession({ token, user }) {
  return JSON.stringify({ token: JSON.stringify(token), user: JSON.stringify(user) });
}

export const test = base.extend<TestFixtures, { apiUrl: string }>({
  apiUrl: [
    async ({}, provide, { parallelIndex }) => {
      const { url, process } = await startDevServer({
        port: await findFreePort(),
        output: 'ignore',
        extraArguments: ['--scratch', `e2e_${parallelIndex}`],
      });
      await provide(url);
      process.kill();
      await once(process, 'exit');
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  server: async ({ apiUrl }, provide) => {
    const server = new TestServer(apiUrl);
    await server.setClock(new Date());
    await provide(server);
  },

  club: async ({ server }, provide) => provide(await createClub(server)),

  openApp: async ({ browser, baseURL, apiUrl }, provide) => {
    const contexts: BrowserContext[] = [];
    const appErrors: string[] = [];
    await provide(async (path, user) => {
      const localStorage = [{ name: 'apiUrl', value: apiUrl }];
      if (user)
        localStorage.push({ name: 'persist:session', value: serializeSession(user.session) });
      const context = await browser.newContext({
        storageState: { cookies: [], origins: [{ origin: baseURL, localStorage }] },
      });
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', (error) => appErrors.push(error.message));
      page.on('console', (message) => {
        if (message.type() === 'error' && message.text().startsWith('[crashReporter]'))
          appErrors.push(message.text());
      });
      await page.goto(path);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(appErrors).toEqual([]);
  },
});

export { expect };

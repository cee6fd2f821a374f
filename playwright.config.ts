import { existsSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import path from 'node:path';

import { defineConfig } from '@playwright/test';

const appPort = process.env.E2E_APP_PORT ?? '8090';
const appUrl = `http://localhost:${appPort}`;

function findChromium(): string {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  // The headless shell opens a page in a third of the full browser's time.
  const names = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome'];
  const candidates = names.flatMap((name) =>
    directories.map((directory) => path.join(directory, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath) throw new Error('Put Chromium on PATH, or set CHROMIUM_PATH.');
  return executablePath;
}

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/buildBundle.ts',
  workers: availableParallelism() > 2 ? 3 : 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  projects: [
    { name: 'e2e', testMatch: '**/*.spec.ts' },
    { name: 'screenshots', testMatch: '**/*.screens.ts', timeout: 300_000 },
  ],
  use: {
    baseURL: appUrl,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  webServer: {
    command: [
      'npx expo export --platform web --no-minify --output-dir dist dev',
      `npx sirv dev/dist --single --quiet --port ${appPort}`,
    ].join(' && '),
    env: { EXPO_OFFLINE: '1' },
    url: `${appUrl}/status`,
    reuseExistingServer: !process.env.CI,
    timeout: 600_000,
  },
});

import { expect, type Locator, type Page, type Route } from '@playwright/test';

import { findText, setOffline } from './actions';

/** A display name of the maximum length, 40 characters. */
export const longName = 'Maximiliana Featherstonehaugh-Villalobos';

const viewports = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
];

/** Resolves once two screenshots in a row are equal, or a looping animation exhausts the attempts. */
async function saveStableScreenshot(page: Page, path: string) {
  let previous = await page.screenshot({ animations: 'disabled' });
  for (let attempt = 0; attempt < 3; attempt += 1) {
    const current = await page.screenshot({ path, animations: 'disabled' });
    if (current.equals(previous)) return;
    previous = current;
  }
}

function failRequest(route: Route) {
  return route.fulfill({ status: 500, headers: { 'Access-Control-Allow-Origin': '*' } });
}

/**
 * Saves the current screen to screenshots/, in both themes and on a small and a regular phone.
 * `scrollTarget` is scrolled to the top at each size.
 */
export async function captureScreen(page: Page, name: string, scrollTarget?: Locator) {
  // A phone has no hover state.
  await page.mouse.move(0, 0);
  for (const viewport of viewports) {
    await page.setViewportSize(viewport);
    await scrollTarget?.evaluate((element) => element.scrollIntoView());
    for (const colorScheme of ['dark', 'light'] as const) {
      await page.emulateMedia({ colorScheme });
      await saveStableScreenshot(page, `screenshots/${name}.${viewport.width}.${colorScheme}.png`);
    }
  }
}

/**
 * Captures the loaded screen as `name`, then restarts the app to capture it offline, loading and
 * failed. `apiPath` is the path of the request that the screen makes.
 */
export async function captureDataStates(page: Page, name: string, apiPath: string) {
  const apiUrl = await page.evaluate(() => localStorage.getItem('apiUrl'));
  const isScreenRequest = (url: URL) => url.origin === apiUrl && url.pathname === apiPath;
  await captureScreen(page, name);

  await setOffline(page, true);
  await expect(findText(page, /You’re offline/)).toBeVisible();
  await captureScreen(page, `${name}-offline`);
  await setOffline(page, false);

  const pendingRoutes: Route[] = [];
  const screenUrl = page.url();
  await page.goto('about:blank');
  await page.addInitScript(() => localStorage.removeItem('persist:cache'));
  await page.route(isScreenRequest, (route) => pendingRoutes.push(route));
  await page.goto(screenUrl);
  await expect.poll(() => pendingRoutes.length).toBeGreaterThan(0);
  await page.getByRole('progressbar').first().waitFor();
  await captureScreen(page, `${name}-loading`);

  await page.route(isScreenRequest, failRequest);
  await Promise.all(pendingRoutes.map(failRequest));
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen(page, `${name}-error`);
  await page.unroute(isScreenRequest);
}

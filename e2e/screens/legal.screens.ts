import { test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';

test('legal pages', async ({ server, page }) => {
  for (const name of ['terms', 'privacy', 'support']) {
    await page.goto(`${server.url}/${name}`);
    await captureScreen(page, `page-${name}`);
  }
});

import { findText, pressButton, setOffline } from '../support/actions';
import { previewFile, previewText } from '../support/addPlayers';
import { expect, test } from '../support/fixtures';
import { captureScreen, longName } from '../support/screenshots';

const pastedList = `1. Mia Wong mia@example.com
2. ${longName} maximiliana.featherstonehaugh@club.example.com
3. Leo Park leo@example
4. Inés Ortega
5. Tom Hale
6. Zoe Quinn`;

test('add players', async ({ club, openApp }) => {
  const page = await openApp(`${club.path}/invite`, club.captain);
  await expect(findText(page, 'Choose a CSV file')).toBeVisible();
  await captureScreen(page, 'add-players');

  await previewFile(page, 'roster.pdf', Buffer.from('%PDF-1.7'));
  await expect(findText(page, /pick CSV/)).toBeVisible();
  await captureScreen(page, 'add-players-file-error');
  await pressButton(page, 'Got it');

  await previewText(page, pastedList);
  await page.getByRole('checkbox', { name: /Tom Hale/ }).click();
  await captureScreen(page, 'add-players-preview');

  await pressButton(page, 'Back');
  await captureScreen(page, 'add-players-filled');

  await setOffline(page, true);
  await pressButton(page, 'Check the list');
  await expect(findText(page, /We can’t reach Upcourt/)).toBeVisible();
  await captureScreen(page, 'add-players-offline');
  await setOffline(page, false);

  await previewText(page, 'Zoe Quinn');
  await expect(findText(page, 'Nobody new in this list')).toBeVisible();
  await captureScreen(page, 'add-players-nobody-new');
});

import type { Page } from '@playwright/test';

import { fillField, pressButton } from './actions';

export async function previewText(page: Page, text: string) {
  await fillField(page, 'Names or emails', text);
  await pressButton(page, 'Check the list');
}

export async function previewFile(page: Page, name: string, buffer: Buffer) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, /Choose a CSV file/);
  await (await fileChooser).setFiles({ name, mimeType: 'application/octet-stream', buffer });
}

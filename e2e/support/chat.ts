import { randomUUID } from 'node:crypto';

import { expect, type Page } from '@playwright/test';

import { fillField, findText, pressButton } from './actions';
import type { Club } from './club';
import type { ApiUser } from './server';

/** Returns the group thread, with its `path` in the app. */
export async function getGroupThread(club: Club) {
  const [{ id }] = (await club.captain.get(`${club.path}/threads`)).items;
  return { id, path: `${club.path}/threads/${id}` };
}

export function postMessage(sender: ApiUser, thread: { id: number }, text: string) {
  return sender.post(`/threads/${thread.id}/messages`, { text, clientId: randomUUID() });
}

export async function sendFromComposer(page: Page, text: string) {
  await fillField(page, 'Message', text);
  await pressButton(page, 'Send');
}

export async function longPressMessage(page: Page, text: string) {
  await findText(page, text).hover();
  await page.mouse.down();
  await expect(page.getByRole('dialog')).toBeVisible();
  await page.mouse.up();
}

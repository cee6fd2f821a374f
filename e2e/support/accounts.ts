import type { Page } from '@playwright/test';

import { fillField, pressButton } from './actions';
import { password } from './server';

/** Fills in and submits the open Sign up screen. */
export async function submitSignUp(page: Page, displayName: string, email: string) {
  await fillField(page, 'Name', displayName);
  await fillField(page, 'Email', email);
  await fillField(page, 'Password', password);
  await pressButton(page, 'Create account');
}

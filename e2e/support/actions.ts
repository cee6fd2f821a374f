import { expect, type Page } from '@playwright/test';

export function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).click();
}

export function pressRadio(page: Page, name: string | RegExp) {
  return page.getByRole('radio', { name, exact: true }).click();
}

export function openTab(page: Page, name: string) {
  return page.getByRole('tab', { name: new RegExp(`^${name}`) }).click();
}

export function fillField(page: Page, label: string, value: string) {
  return page.getByLabel(label, { exact: true }).filter({ visible: true }).fill(value);
}

/** Screens below the top of the stack stay mounted, so a text locator must skip hidden matches. */
export function findText(page: Page, text: string | RegExp) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

/** Switches airplane mode. */
export async function setOffline(page: Page, isOffline: boolean) {
  await page.context().setOffline(isOffline);
  // NetInfo listens to this event, which Chromium's emulation does not fire on reconnection.
  await page.evaluate(() => navigator.connection.dispatchEvent(new Event('change')));
}

/** The app writes its state asynchronously: wait for the write before restarting it. */
export function waitForStoredText(
  page: Page,
  key: 'session' | 'outbox' | 'cache' | 'chat',
  text: string,
) {
  return expect
    .poll(() => page.evaluate((name) => localStorage.getItem(name), `persist:${key}`))
    .toContain(text);
}

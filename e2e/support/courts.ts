import { expect, type Locator, type Page } from '@playwright/test';

export function findCourt(page: Page, courtNumber: number) {
  return page.getByRole('group', { name: `Court ${courtNumber}`, exact: true });
}

export function findChip(scope: Page | Locator, playerName: string) {
  return scope.getByRole('button', { name: `${playerName},` });
}

export async function movePointerTo(page: Page, target: Locator) {
  const { x, y, width, height } = await target.boundingBox();
  await page.mouse.move(x + width / 2, y + height / 2, { steps: 5 });
}

/** Presses the chip of `playerName` until it lifts. `page.mouse.up()` drops it. */
export async function startDrag(page: Page, playerName: string) {
  await findChip(page, playerName).hover();
  await page.mouse.down();
  await expect(page.getByTestId('dragged-player')).toBeVisible();
}

import { openAsGuest } from './support/accounts';
import { storePlace } from './support/placeDetail';
import { expect, test } from './support/test';

async function openSheet(page) {
  await page.getByRole('button', { name: 'Add to trip' }).click();
  const closeButton = page.getByRole('dialog').getByRole('button', { name: 'Close' });
  await expect(page.getByRole('dialog')).toBeInViewport({ ratio: 0.99 });
  await closeButton.click({ trial: true });
  return closeButton;
}

test.beforeEach(async ({ page }) => openAsGuest(page, await storePlace()));

test('a sheet hides the screen from screen readers until it is closed', async ({ page }) => {
  const closeButton = await openSheet(page);
  await expect(page.getByRole('button', { name: 'Add to trip' })).toHaveCount(0);
  await closeButton.click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(page.getByRole('button', { name: 'Add to trip' })).toBeVisible();
});

test('a sheet opens again after the backdrop closed it', async ({ page }) => {
  await openSheet(page);
  await page.touchscreen.tap(195, 120);
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(await openSheet(page)).toBeVisible();
});

test('dragging a sheet down closes it', async ({ page }) => {
  await openSheet(page);
  const { y } = await page.getByRole('dialog').boundingBox();
  await page.mouse.move(195, y + 10);
  await page.mouse.down();
  await page.mouse.move(195, 840, { steps: 12 });
  await page.mouse.up();
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

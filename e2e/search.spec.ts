import { openSearch, openSearchAsGuest } from './support/search';
import { expect, test } from './support/test';

const MUNICH = { name: 'Munich Bavaria, Germany' };

test('"munchen", "München" and "Munich" find one city', async ({ page }) => {
  const { dialog, field } = await openSearchAsGuest(page);
  for (const query of ['munchen', 'München', 'Munich']) {
    await field.fill(query);
    await expect(dialog.getByRole('button', MUNICH)).toHaveCount(1);
    await dialog.getByRole('button', { name: 'Clear search' }).click();
    await expect(dialog.getByRole('button', MUNICH)).toHaveCount(0);
  }
});

test('a place is found by part of its name', async ({ page }) => {
  const { dialog, field } = await openSearchAsGuest(page);
  await field.fill('explorat');
  await expect(dialog.getByRole('button', { name: /^Exploratorium Museum · San Francisco/ })).toBeVisible();
});

test('a recent search survives a restart and is listed offline', async ({ page, context }) => {
  const { dialog, field } = await openSearchAsGuest(page);
  await field.fill('munchen');
  await dialog.getByRole('button', MUNICH).click();
  await page.reload();
  await openSearch(page);
  await context.setOffline(true);
  await expect(dialog.getByText('You’re offline')).toBeVisible();
  await expect(dialog.getByRole('button', MUNICH)).toBeVisible();
});

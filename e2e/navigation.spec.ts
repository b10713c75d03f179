import { openAsGuest } from './support/accounts';
import { expect, test } from './support/test';

test('the bottom bar switches tabs', async ({ page }) => {
  await openAsGuest(page);
  await page.getByRole('tab', { name: 'Trips' }).click();
  await expect(page.getByRole('tab', { name: 'Trips' })).toHaveAttribute('aria-selected', 'true');
});

import { captureScreen } from '../support/captureScreen';
import { openSearch, openSearchAsGuest } from '../support/search';
import { expect, SAN_FRANCISCO, test } from '../support/test';

test.use({ geolocation: SAN_FRANCISCO, permissions: ['geolocation'] });

test('search', async ({ page, context }) => {
  const { dialog, field } = await openSearchAsGuest(page);
  await captureScreen(page, 'search-start');

  await field.fill('xyzzy');
  await expect(dialog.getByText('Nothing found')).toBeVisible();
  await captureScreen(page, 'search-no-results');

  await field.fill('san');
  const city = dialog.getByRole('button', { name: 'San Francisco California' });
  await expect(city).toBeVisible();
  await captureScreen(page, 'search-results');
  await city.click();

  await openSearch(page);
  const pendingRoute = new Promise((resolve) => void page.route('**/searchPlaces', resolve));
  await field.fill('zoo');
  await captureScreen(page, 'search-loading');
  await (await pendingRoute).abort();
  await expect(dialog.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen(page, 'search-failed');

  await context.setOffline(true);
  await captureScreen(page, 'search-offline');
});

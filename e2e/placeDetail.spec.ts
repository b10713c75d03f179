import { readFile } from 'node:fs/promises';
import { createReviewTotals } from '../packages/domain/test/placeFixtures';
import { openAsGuest } from './support/accounts';
import { failGetPlace, storePlace } from './support/placeDetail';
import { expect, test } from './support/test';

const NAME = 'Tots & Tales';
const GOOGLE_MAPS_URL = 'https://www.google.com/maps/search/Tots%20%26%20Tales/@37.76,-122.43,17z';

test('a guest hands a place to Google Maps by name and coordinates', async ({ page }) => {
  await page.addInitScript(() => {
    window.openedUrls = [];
    window.open = (url) => void window.openedUrls.push(url);
  });
  await openAsGuest(page, await storePlace({ name: NAME }));
  await page.getByRole('button', { name: 'Open in Google Maps' }).click();
  await expect.poll(() => page.evaluate(() => window.openedUrls)).toEqual([GOOGLE_MAPS_URL]);
});

test('sharing a place sends its name and a link', async ({ page }) => {
  await openAsGuest(page, await storePlace({ name: NAME }));
  const downloadEvent = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Share this place' }).click();
  const sharedText = await readFile(await (await downloadEvent).path(), 'utf8');
  expect(sharedText).toBe(`${NAME}, San Francisco\n${GOOGLE_MAPS_URL}`);
});

test('a place shows its score, hours and the evidence for each amenity', async ({ page }) => {
  const path = await storePlace({
    openingHours: 'Mo-Su 09:00-17:00',
    reviewTotals: createReviewTotals(13, 3),
    sourceAmenities: { toilets: true },
    amenityVotes: { fenced: { yesCount: 14, noCount: 1, lastVotedAt: Date.now() } },
  });
  await openAsGuest(page, path);
  await expect(page.getByRole('img', { name: 'Safety: 4.3 out of 5' })).toBeVisible();
  await expect(page.getByText('09:00 – 17:00')).toHaveCount(7);
  await expect(page.getByText(/^14 parents confirmed/)).toBeVisible();
  await expect(page.getByText('From map data')).toBeVisible();
  await page.getByRole('button', { name: 'Show all 11' }).click();
  await expect(page.getByText('Nobody has said yet')).toHaveCount(9);
});

test('a failed request shows the saved copy until Retry succeeds', async ({ page }) => {
  await openAsGuest(page, await storePlace({ name: NAME }));
  await expect(page.getByRole('heading', { name: NAME })).toBeVisible();
  const restoreGetPlace = await failGetPlace(page);
  await page.reload();
  const banner = page.getByRole('status').filter({ hasText: 'may be out of date' });
  await expect(banner).toBeVisible();
  await expect(page.getByRole('heading', { name: NAME })).toBeVisible();
  await restoreGetPlace();
  await banner.getByRole('button', { name: 'Retry' }).click();
  await expect(banner).toBeHidden();
});

test('a link to an unknown place leads back to the map', async ({ page }) => {
  await openAsGuest(page, '/places/unknown');
  await page.getByRole('button', { name: 'Back to the map' }).click();
  await expect(page.getByRole('tab', { name: 'Map' })).toHaveAttribute('aria-selected', 'true');
});

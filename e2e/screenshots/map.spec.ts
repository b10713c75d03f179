import { createMember, openAsGuest, openAsMember } from '../support/accounts';
import { captureScreen } from '../support/captureScreen';
import { getMapFrame, getMarker, grantPosition } from '../support/map';
import { expect, test } from '../support/test';

const DOLORES_PARK = { latitude: 37.7605, longitude: -122.4255 };

test('map, preview, list and filters', async ({ page }) => {
  await grantPosition(page, DOLORES_PARK);
  await openAsMember(page, await createMember());
  await expect(getMarker(page, /, Playground/).first()).toBeVisible();
  await captureScreen(page, 'map');

  await page.getByRole('checkbox', { name: 'Stroller friendly' }).click();
  await page.getByRole('checkbox', { name: 'Ages 3–5' }).click();
  await page.getByRole('button', { name: 'Filters' }).click();
  await expect(page.getByRole('button', { name: /Show \d+ places/ })).toBeVisible();
  await captureScreen(page, 'map-filters');
  await page.getByRole('button', { name: /Show \d+ places/ }).click();

  await getMarker(page, /, Playground/)
    .first()
    .dispatchEvent('click');
  await captureScreen(page, 'map-preview');

  await page.getByRole('button', { name: /show as a list/ }).click();
  await expect(page.getByRole('button', { name: /min walk/ }).first()).toBeVisible();
  await captureScreen(page, 'map-list');

  await page.context().setOffline(true);
  await page.getByRole('button', { name: 'Show map' }).click();
  await page.getByRole('checkbox', { name: 'Ages 3–5' }).click();
  await captureScreen(page, 'map-offline');
  await page.context().setOffline(false);

  await page.getByRole('button', { name: 'Filters' }).click();
  await page.getByRole('dialog').getByRole('checkbox', { name: 'Beach' }).click();
  await page.getByRole('button', { name: 'No places match' }).click();
  await captureScreen(page, 'map-no-results');
});

test('map without a location', async ({ page }) => {
  await openAsGuest(page);
  await expect(
    getMapFrame(page)
      .getByRole('button', { name: /Group of/ })
      .first(),
  ).toBeAttached();
  await captureScreen(page, 'map-start');

  await page.getByRole('button', { name: 'Go to my location' }).click();
  await captureScreen(page, 'map-location-permission');
});

test('map failures', async ({ page }) => {
  await grantPosition(page, DOLORES_PARK);
  await page.route(/\/(queryMap|listPlaces)$/, (route) => route.abort());
  await openAsGuest(page);
  await expect(page.getByText('Nothing saved for this area')).toBeVisible();
  await captureScreen(page, 'map-directory-failed');

  await page.unrouteAll();
  await page.route(/\/map\.[^/]*html/, (route) => route.abort());
  await page.reload();
  await expect(page.getByRole('button', { name: /min walk/ }).first()).toBeVisible();
  await captureScreen(page, 'map-page-failed');
});

import { getPlaceSearchFields } from '@kinroam/domain/search';
import { createReviewTotals, createTestPlace } from '../../packages/domain/test/placeFixtures';
import { createMember, openAsGuest, openAsMember } from '../support/accounts';
import { captureScreen } from '../support/captureScreen';
import { LONG_PLACE_NAMES } from '../support/longText';
import { getMapFrame, getMarker, grantPosition, indexPlaces } from '../support/map';
import { openSearch } from '../support/search';
import { denyLocation } from '../support/suggestions';
import { expect, test } from '../support/test';

const DOLORES_PARK = { latitude: 37.7605, longitude: -122.4255 };
/** Far from every seeded place. */
const OUTBACK = { latitude: -24.5, longitude: 128.5 };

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

test('map with location denied', async ({ page }) => {
  await denyLocation(page);
  await openAsGuest(page);
  await page.getByRole('button', { name: 'Go to my location' }).click();
  await captureScreen(page, 'map-location-denied');
});

test('map of an empty area', async ({ page }) => {
  await grantPosition(page, { ...OUTBACK, latitude: OUTBACK.latitude + 1 });
  await openAsGuest(page);
  await expect(page.getByText('No places here yet')).toBeVisible();
  await captureScreen(page, 'map-empty');

  await page.route(/\/(queryMap|listPlaces)$/, () => {});
  await page.reload();
  await page.getByRole('button', { name: 'List', exact: true }).click();
  await captureScreen(page, 'map-list-loading');
});

test('map and search with long text', async ({ page }) => {
  const places = LONG_PLACE_NAMES.map((name, index) =>
    createTestPlace({
      id: `long-name-${index}`,
      name,
      locality: LONG_PLACE_NAMES[1],
      lat: OUTBACK.latitude + 0.003 * (1 - index),
      lng: OUTBACK.longitude + (index % 2 ? 0.003 : -0.003),
      reviewTotals: createReviewTotals(56_789, 12_345),
      sourceAmenities: { stroller_friendly: true },
    }),
  );
  await indexPlaces(places.map((place) => ({ ...place, ...getPlaceSearchFields(place) })));
  await grantPosition(page, OUTBACK);
  await openAsGuest(page);
  await getMarker(page, LONG_PLACE_NAMES[0]).dispatchEvent('click');
  await captureScreen(page, 'map-preview-long');
  await page.getByRole('button', { name: /show as a list/ }).click();
  await captureScreen(page, 'map-list-long');

  const { dialog, field } = await openSearch(page);
  await field.fill('playground');
  await expect(dialog.getByText(LONG_PLACE_NAMES[0]).first()).toBeVisible();
  await captureScreen(page, 'search-results-long');
});

import { createReviewTotals, createTestPlace } from '../packages/domain/test/placeFixtures';
import { createMember, openAsGuest, openAsMember } from './support/accounts';
import { getMarker, grantPosition, indexPlaces, listMarkerLabels } from './support/map';
import { expect, test } from './support/test';

/** Far from every seeded place. At the starting zoom, 0.005 degrees are more than 100 points. */
const DESERT = { latitude: 39.5, longitude: -116.9 };
const OPEN_SEA = { latitude: -40, longitude: 180 };

/** By default a stroller-friendly playground with a score of 4.0. */
function createDesertPlace(name, latOffset, lngOffset, overrides = {}) {
  return createTestPlace({
    id: `map-${name.replaceAll(' ', '-')}`,
    name,
    lat: DESERT.latitude + latOffset,
    lng: DESERT.longitude + lngOffset,
    sourceAmenities: { stroller_friendly: true },
    reviewTotals: createReviewTotals(12, 3),
    ...overrides,
  });
}

const PLACES = [
  createDesertPlace('Sunny Swings', 0, 0),
  createDesertPlace('Cactus Park', 0, 0.005, { category: 'park' }),
  createDesertPlace('Steep Slides', 0, -0.005, { sourceAmenities: { stroller_friendly: false } }),
  createDesertPlace('Rusty Seesaw', -0.004, 0, { reviewTotals: createReviewTotals(39, 10) }),
  createDesertPlace('Fresh Sandpit', -0.004, 0.005, { reviewTotals: createReviewTotals(10, 2) }),
  // A cluster of four, of which two match.
  createDesertPlace('North Tower', 0.004, 0.005),
  createDesertPlace('North Tunnel', 0.0045, 0.005),
  createDesertPlace('North Library', 0.004, 0.0055, { category: 'library' }),
  createDesertPlace('North Ropes', 0.0045, 0.0055, { sourceAmenities: {} }),
  // Identical coordinates.
  createDesertPlace('Fossil Museum', 0.004, -0.005, { category: 'museum' }),
  createDesertPlace('Fossil Cafe', 0.004, -0.005, { category: 'restaurant' }),
  createDesertPlace('West Beach', 0, 0, { category: 'beach', lat: OPEN_SEA.latitude, lng: 179.996 }),
  createDesertPlace('East Beach', 0, 0, { category: 'beach', lat: OPEN_SEA.latitude, lng: -179.996 }),
];

test.beforeAll(() => indexPlaces(PLACES));

async function openMapAt(page, position) {
  await grantPosition(page, position);
  await openAsGuest(page);
}

test('acceptance 2: filtering by Playground, stroller friendly and score 4 leaves only matching pins and clusters', async ({
  page,
}) => {
  await openMapAt(page, DESERT);
  await expect
    .poll(() => listMarkerLabels(page))
    .toEqual([
      'Cactus Park, Park',
      'Fresh Sandpit, Playground',
      'Group of 2 places',
      'Group of 4 places',
      'Rusty Seesaw, Playground',
      'Steep Slides, Playground',
      'Sunny Swings, Playground',
    ]);

  await page.getByRole('button', { name: 'Filters' }).click();
  const sheet = page.getByRole('dialog', { name: 'Filters' });
  await sheet.getByRole('checkbox', { name: 'Playground' }).click();
  await sheet.getByRole('checkbox', { name: 'Stroller friendly' }).click();
  await sheet.getByRole('radio', { name: '4+', exact: true }).click();
  await sheet.getByRole('button', { name: 'Show 3 places' }).click();

  await expect.poll(() => listMarkerLabels(page)).toEqual(['Group of 2 places', 'Sunny Swings, Playground']);
  await expect(getMarker(page, 'Sunny Swings')).toBeInViewport();
  await expect(getMarker(page, 'Group of 2 places')).toHaveText('2');

  await getMarker(page, 'Group of 2 places').click();
  await expect
    .poll(() => listMarkerLabels(page))
    .toEqual(['North Tower, Playground', 'North Tunnel, Playground']);
  await expect(getMarker(page, 'North Tower')).toBeInViewport();
});

test('a pin opens a preview that leads to Place detail', async ({ page }) => {
  await openMapAt(page, DESERT);
  await getMarker(page, 'Cactus Park').click();
  await expect(getMarker(page, 'Cactus Park')).toHaveAttribute('aria-pressed', 'true');

  await page.getByRole('button', { name: /min walk.*Cactus Park/ }).click();
  await expect(page.getByRole('heading', { name: 'Cactus Park' })).toBeVisible();
});

test('a cluster of places at identical coordinates opens a list of them', async ({ page }) => {
  await openMapAt(page, DESERT);
  await getMarker(page, 'Group of 2 places').click();

  await expect(page.getByRole('heading', { name: '2 places at this spot' })).toBeVisible();
  await expect(page.getByRole('button', { name: /Fossil (Museum|Cafe)/ })).toHaveCount(2);
});

test('a pin under the header is not drawn', async ({ page }) => {
  await openMapAt(page, { ...DESERT, latitude: DESERT.latitude - 0.01 });
  await expect(getMarker(page, 'Sunny Swings').locator('.disc')).toHaveCSS('opacity', '0');
  await expect(getMarker(page, 'Rusty Seesaw').locator('.disc')).toHaveCSS('opacity', '1');
});

test('a viewport across the antimeridian shows places on both sides', async ({ page }) => {
  await openMapAt(page, OPEN_SEA);
  await expect(getMarker(page, 'West Beach')).toBeInViewport();
  await expect(getMarker(page, 'East Beach')).toBeInViewport();
});

test('the map reopens at the searched city', async ({ page }) => {
  await openMapAt(page, DESERT);
  await page.getByRole('button', { name: 'Search a place or city' }).click();
  await page.getByRole('textbox', { name: 'Search a place or city' }).fill('san francisco');
  await page.getByRole('button', { name: /^San Francisco California/ }).click();
  await expect(getMarker(page, 'Sunny Swings')).toBeHidden();

  await page.reload();
  await page.getByRole('button', { name: /\d\d places, show as a list/ }).click();
  await expect(page.getByRole('button', { name: /San Francisco/ }).first()).toBeVisible();
});

test('without location a member starts at home, and "Use my family" outlasts a restart', async ({ page }) => {
  const member = await createMember({
    home: { name: 'Desert', lat: DESERT.latitude, lng: DESERT.longitude },
    children: [{ ageBand: '3-5', interests: [], needs: ['stroller_friendly'] }],
  });
  await openAsMember(page, member);
  await expect(getMarker(page, 'Steep Slides')).toBeVisible();
  await page.getByRole('button', { name: 'Use my family' }).click();
  await expect(getMarker(page, 'Steep Slides')).toBeHidden();

  await page.reload();
  await expect(page.getByRole('checkbox', { checked: true })).toHaveText(['Ages 3–5', 'Stroller friendly']);
});

test('when the directory fails after a restart, cached places are filtered on the device until Retry works', async ({
  page,
}) => {
  await openMapAt(page, DESERT);
  await page.getByRole('button', { name: '11 places, show as a list' }).click();
  await expect(page.getByRole('button', { name: /Sunny Swings/ })).toBeVisible();

  await page.route(/\/(queryMap|listPlaces)$/, (route) => route.abort());
  await page.reload();
  await expect(page.getByText('may be out of date')).toBeVisible();
  await page.getByRole('checkbox', { name: 'Museum' }).click();
  await expect.poll(() => listMarkerLabels(page)).toEqual(['Fossil Museum, Museum']);

  await page.unrouteAll();
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByText('may be out of date')).toBeHidden();
});

test('the list remains when the map page fails, and Retry brings the map back', async ({ page }) => {
  await page.route(/\/map\.[^/]*html/, (route) => route.abort());
  await openMapAt(page, DESERT);
  await expect(page.getByText('The map didn’t load')).toBeVisible();
  await expect(page.getByRole('button', { name: /Sunny Swings/ })).toBeVisible();

  await page.unrouteAll();
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(getMarker(page, 'Sunny Swings')).toBeVisible();
});

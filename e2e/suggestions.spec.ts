import { createReviewTotals, createTestPlace } from '../packages/domain/test/placeFixtures';
import { buildTestTripChanges, createTestSnapshot } from '../packages/domain/test/tripFixtures';
import { createMember, openAsGuest, openAsMember } from './support/accounts';
import { grantPosition, indexPlaces } from './support/map';
import { denyLocation, openForYouTab, waitForStoredFacilities } from './support/suggestions';
import { expect, test } from './support/test';
import { openTripDay, openTripsTab, sendTripChanges } from './support/trips';

/** Far from every seeded place. 0.01 degrees of latitude are 1.1 km. */
const VALLEY = { latitude: 43.2, longitude: -118.9 };
const HOME = { name: 'Juniper Valley', lat: VALLEY.latitude, lng: VALLEY.longitude };
const CHILDREN = [{ ageBand: '3-5', interests: ['animals'], needs: ['stroller_friendly', 'changing_table'] }];

function createValleyPlace(name, latOffset, overrides = {}) {
  const id = `suggestions-${name.replaceAll(' ', '-')}`;
  return createTestPlace({ id, name, lat: HOME.lat + latOffset, lng: HOME.lng, ...overrides });
}

const PLACES = [
  createValleyPlace('Juniper Swings', 0.01, {
    reviewTotals: createReviewTotals(15, 3),
    sourceAmenities: { stroller_friendly: true },
  }),
  ...Array.from({ length: 24 }, (_, index) =>
    createValleyPlace(`Sandpit ${index + 1}`, 0.02 + index * 0.003),
  ),
  createValleyPlace('Sagebrush Zoo', 0.15, { category: 'zoo', sourceAmenities: { changing_table: false } }),
  createValleyPlace('Distant Aquarium', 0.5, { category: 'aquarium' }),
  createValleyPlace('Plain Toilets', 0.001, { category: 'toilets' }),
  createValleyPlace('Locked Toilets', 0.002, {
    category: 'toilets',
    sourceAmenities: { changing_table: true },
    openingHours: 'Mo-Su off',
  }),
  createValleyPlace('Station Toilets', 0.004, {
    category: 'toilets',
    amenityVotes: { changing_table: { yesCount: 4, noCount: 0, lastVotedAt: 0 } },
  }),
];

const getCard = (page, name) => page.getByRole('button', { name: new RegExp(`· .*${name}`) });

async function openValleySuggestions(page) {
  await grantPosition(page, VALLEY);
  await openAsMember(page, await createMember({ children: CHILDREN }));
  await openForYouTab(page);
  await expect(getCard(page, 'Juniper Swings')).toBeVisible();
}

test.beforeAll(() => indexPlaces(PLACES));

test('acceptance 11: with location denied, For you asks for a destination and shows no error', async ({
  page,
}) => {
  await denyLocation(page);
  await openAsMember(page, await createMember({ home: HOME }));
  await openForYouTab(page);
  await expect(page.getByText('Where are you heading?')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Choose a destination' })).toBeVisible();
  await expect(page.getByRole('alert')).toHaveCount(0);
  await expect(page.getByRole('button', { name: 'Retry' })).toHaveCount(0);

  await page.getByRole('button', { name: 'Home area' }).click();
  await expect(getCard(page, 'Juniper Swings')).toBeVisible();
});

test('suggestions give their reasons, keep the zoo in view and reach further on holiday', async ({
  page,
}) => {
  await openValleySuggestions(page);
  await expect(getCard(page, 'Juniper Swings')).toContainText(
    /1\.1 km.*Ages 3–5.*Stroller friendly.*Changing table unknown/,
  );
  await expect(getCard(page, 'Sagebrush Zoo')).toContainText(/Loves animals.*Changing table: no/);

  await page.getByRole('radio', { name: 'Aquarium' }).click();
  await expect(page.getByText('Nothing within 25 km')).toBeVisible();
  await page.getByRole('button', { name: 'Look further away' }).click();
  await expect(getCard(page, 'Distant Aquarium')).toBeVisible();
});

test('the list pages to its end, and waits for the reader after a move', async ({ page, context }) => {
  await openValleySuggestions(page);
  await page.mouse.move(195, 600);
  await expect(async () => {
    await page.mouse.wheel(0, 3_000);
    await expect(getCard(page, 'Sandpit 24')).toBeInViewport({ timeout: 1_000 });
  }).toPass();

  await context.setGeolocation({ ...VALLEY, latitude: VALLEY.latitude + 0.5 });
  const updateButton = page.getByRole('button', { name: 'You’ve moved' });
  await expect(updateButton).toBeVisible();
  await expect(getCard(page, 'Distant Aquarium')).toHaveCount(0);
  await updateButton.click();
  await expect(getCard(page, 'Distant Aquarium')).toBeVisible();
});

test('the last list shows when a new launch cannot reach the server', async ({ page }) => {
  await openValleySuggestions(page);
  await page.route('**/getSuggestions', (route) => route.abort());
  await page.reload();
  await openForYouTab(page);
  await expect(page.getByText('Showing saved data')).toBeVisible();
  await expect(getCard(page, 'Juniper Swings')).toBeVisible();
});

test('offline, two taps from the map give a guest the nearest changing table', async ({ page, context }) => {
  await grantPosition(page, VALLEY);
  await openAsGuest(page);
  await waitForStoredFacilities(page, 'position');
  await context.setOffline(true);

  await page.getByRole('button', { name: 'Need it now' }).click();
  await page.getByRole('radio', { name: 'Changing table' }).click();
  await expect(getCard(page, 'Station Toilets')).toContainText(/9 min walk.*4 parents confirmed/);
  await expect(page.getByRole('button', { name: /^Navigate to/ })).toHaveCount(1);

  await page.evaluate(() => (window.open = (url) => void (window.openedUrl = url)));
  await page.getByRole('button', { name: 'Navigate to Station Toilets' }).click();
  expect(await page.evaluate(() => window.openedUrl)).toMatch(/destination=43\.204(,|%2C)-118\.9/);
});

test('offline, a trip finds the toilet nearest to its stop', async ({ page, context }) => {
  const member = await createMember();
  const createStopPlace = (stopNumber) => createTestSnapshot(stopNumber, { lat: HOME.lat, lng: HOME.lng });
  await sendTripChanges(member, 'trip', buildTestTripChanges([1], {}, createStopPlace));
  await denyLocation(page);
  await openTripsTab(page, member);
  await waitForStoredFacilities(page, 'stop');
  await context.setOffline(true);

  await openTripDay(page, 1);
  await page.getByRole('button', { name: 'Need it now' }).click();
  await expect(getCard(page, 'Plain Toilets')).toContainText('2 min walk');
});

import { MAIN_MEMBER } from '../../dev/seed/members';
import { buildTestTripChanges, createTestSnapshot, toTestId } from '../../packages/domain/test/tripFixtures';
import { createMember, openAsGuest } from '../support/accounts';
import { captureScreen } from '../support/captureScreen';
import { LONG_NOTE, LONG_PLACE_NAMES, LONG_TITLE } from '../support/longText';
import { test } from '../support/test';
import {
  chooseSingleDate,
  chooseTripOption,
  getCalendarDay,
  getStopButton,
  openNewMembersTrip,
  openTripDay,
  openTripsTab,
  saveStopNote,
  sendTripChanges,
} from '../support/trips';

const pressButton = (page, name) => page.getByRole('button', { name }).click();

async function closeSheet(page) {
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
  await page.getByRole('dialog').waitFor({ state: 'detached' });
}

test('trips of a guest', async ({ page }) => {
  await openAsGuest(page);
  await page.getByRole('tab', { name: 'Trips' }).click();
  await captureScreen(page, 'trips-guest');
});

test('new trip', async ({ page }) => {
  await openTripsTab(page, await createMember());
  await page.getByText('No trips yet').waitFor();
  await captureScreen(page, 'trips-empty');
  await pressButton(page, 'Create a trip');
  await chooseSingleDate(page, 'Start date', 10);
  await chooseSingleDate(page, 'End date', 8);
  await pressButton(page, 'Create trip');
  await captureScreen(page, 'trip-form-errors');
  await pressButton(page, 'Destination:');
  await pressButton(page, 'Your home area');
  await getCalendarDay(page, 19).click();
  await getCalendarDay(page, 26).click();
  await captureScreen(page, 'trip-form');
  await pressButton(page, 'Create trip');
  await page.getByRole('tab', { name: 'Day 1 ·' }).click();
  await captureScreen(page, 'trip-day-empty');
  await pressButton(page, 'Add stop');
  await page.getByRole('heading', { name: 'Near San Francisco' }).waitFor();
  await captureScreen(page, 'trip-add-stop');
});

test('trip editor', async ({ page }) => {
  await openTripsTab(page, MAIN_MEMBER);
  await page.getByText('Coming up').waitFor();
  await captureScreen(page, 'trips-list');
  await openTripDay(page, 1);
  await captureScreen(page, 'trip-day');
  await getStopButton(page, 1).click();
  await captureScreen(page, 'trip-stop');
  await pressButton(page, 'Planned time:');
  await captureScreen(page, 'trip-stop-time');
  await closeSheet(page);
  await page.getByRole('tab', { name: 'Overview' }).click();
  await captureScreen(page, 'trip-overview');
});

test('trip sheets and map', async ({ page }) => {
  await openTripsTab(page, MAIN_MEMBER);
  await openTripDay(page, 1);
  await chooseTripOption(page, 'Share trip');
  await captureScreen(page, 'trip-share');
  await closeSheet(page);
  await chooseTripOption(page, 'Duplicate trip');
  await captureScreen(page, 'trip-duplicate');
  await closeSheet(page);
  await pressButton(page, 'Show on map');
  await captureScreen(page, 'trip-day-map');
  await pressButton(page, 'Back');
  await getStopButton(page, 1).click();
  await pressButton(page, 'View place');
  await pressButton(page, 'Add to trip');
  await captureScreen(page, 'trip-add-place');
});

test('directions and sync states', async ({ page, context }) => {
  const member = await openNewMembersTrip(page, [12]);
  await pressButton(page, 'Open in Google Maps');
  await captureScreen(page, 'trip-directions');
  await closeSheet(page);
  await context.setOffline(true);
  await saveStopNote(page, 1, 'Park behind the library');
  await captureScreen(page, 'trip-offline');
  await sendTripChanges(member, 'trip', [{ type: 'removeStop', stopId: toTestId(1) }]);
  await context.setOffline(false);
  await pressButton(page, 'Review');
  await captureScreen(page, 'trip-refused-edits');
});

test('long names in a trip', async ({ page }) => {
  const member = await createMember();
  const details = { title: LONG_TITLE, destination: { name: LONG_PLACE_NAMES[1], lat: 37.77, lng: -122.42 } };
  const createPlace = (stopNumber) =>
    createTestSnapshot(stopNumber, { name: LONG_PLACE_NAMES[stopNumber - 1] });
  await sendTripChanges(member, 'trip', [
    ...buildTestTripChanges([LONG_PLACE_NAMES.length], details, createPlace),
    { type: 'setStopNote', stopId: toTestId(1), note: LONG_NOTE },
    { type: 'setStopTime', stopId: toTestId(1), plannedTime: '10:30' },
  ]);
  await openTripsTab(page, member);
  await page.getByText('Coming up').waitFor();
  await captureScreen(page, 'trips-list-long');
  await openTripDay(page, 1, LONG_TITLE);
  await captureScreen(page, 'trip-day-long');
  await getStopButton(page, 1).click();
  await captureScreen(page, 'trip-stop-long');
  await pressButton(page, 'Move to another day');
  await captureScreen(page, 'trip-move-stop');
  await closeSheet(page);
  await pressButton(page, 'Trip options');
  await captureScreen(page, 'trip-menu-long');
  await pressButton(page, 'Delete trip');
  await captureScreen(page, 'trip-delete-long');
  await pressButton(page, 'Cancel');
  await chooseTripOption(page, 'Edit name');
  await captureScreen(page, 'trip-edit-long');
});

test('trips that are loading, and that fail to load', async ({ page }) => {
  const syncUrlPattern = /applyTripEdits|listTripUpdates/;
  await page.route(syncUrlPattern, () => {});
  await openTripsTab(page, await createMember());
  await captureScreen(page, 'trips-loading');

  await page.route(syncUrlPattern, (route) => route.abort());
  await page.reload();
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await captureScreen(page, 'trips-error');
});

import { toTestId } from '../../packages/domain/test/tripFixtures';
import { captureScreen } from '../support/captureScreen';
import { getAcceptButton, getButton, NAP_SETTINGS, openPlannerTrip } from '../support/planner';
import { test } from '../support/test';

test('planning days', async ({ page }) => {
  await openPlannerTrip(page, { details: { settings: NAP_SETTINGS } });
  await captureScreen(page, 'planner-offer');
  await getButton(page, 'Plan my days').click();
  await getAcceptButton(page).waitFor();
  await captureScreen(page, 'planner-preview');
  await getButton(page, /^Swap /)
    .nth(1)
    .click();
  await page.getByRole('progressbar').waitFor({ state: 'detached' });
  await captureScreen(page, 'planner-swap');
  await getButton(page, 'Close').last().click();
  await getButton(page, 'Pace, naps and travel').click();
  await captureScreen(page, 'planner-settings');
});

test('planning without places or a connection', async ({ page, context }) => {
  await openPlannerTrip(page, { details: { destination: { name: 'Point Nemo', lat: -48.9, lng: -123.4 } } });
  await context.setOffline(true);
  await getButton(page, 'Plan my days').click();
  await getButton(page, 'Retry').waitFor();
  await captureScreen(page, 'planner-offline');
  await context.setOffline(false);
  await page.getByText('Nothing to plan nearby').waitFor();
  await captureScreen(page, 'planner-empty');
});

test('day checks and the rainy day plan', async ({ page }) => {
  const changes = [{ type: 'setStopTime', stopId: toTestId(1), plannedTime: '12:30' }];
  await openPlannerTrip(page, { stopCounts: [3], details: { settings: NAP_SETTINGS }, changes });
  await page.getByRole('tab', { name: 'Day 1 ·' }).click();
  await getButton(page, 'Rainy day plan').scrollIntoViewIfNeeded();
  await captureScreen(page, 'planner-day-checks');
  await getButton(page, 'Rainy day plan').click();
  await page.getByRole('radiogroup').first().waitFor();
  await captureScreen(page, 'planner-rain');
});

test('planning in progress', async ({ page }) => {
  await openPlannerTrip(page);
  await page.route('**/generateItinerary', () => {});
  await getButton(page, 'Plan my days').click();
  await captureScreen(page, 'planner-loading');
});

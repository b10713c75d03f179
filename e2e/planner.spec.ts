import { listDayStops } from '@kinroam/domain/trips';
import { toTestId } from '../packages/domain/test/tripFixtures';
import { createMember } from './support/accounts';
import { getAcceptButton, getButton, NAP_SETTINGS, openPlannerTrip } from './support/planner';
import { expect, test } from './support/test';
import { getCalendarDay, getStopButton, openTripsTab, readTripRecords } from './support/trips';

const DRIVING_SETTINGS = { ...NAP_SETTINGS, travelMode: 'driving', napWindow: null };

const openDay = (page, dayNumber) => page.getByRole('tab', { name: `Day ${dayNumber} ·` }).click();

async function readDayStops(member, dayIndex) {
  const [record = { stops: {} }] = await readTripRecords(member);
  return listDayStops(record, dayIndex);
}

test('eight taps lead from the Trips tab to an accepted three-day plan', async ({ page }) => {
  const member = await createMember();
  // On the first of a month, three days ahead are in the calendar's first page.
  await page.clock.setSystemTime(new Date().setDate(1));
  await openTripsTab(page, member);
  let tapCount = 0;
  const tapControl = (locator) => locator.click().then(() => tapCount++);

  await tapControl(getButton(page, 'Create a trip'));
  await tapControl(getButton(page, 'Destination:'));
  await expect(page.getByRole('dialog').getByRole('textbox')).toBeFocused();
  await page.keyboard.type('San Francisco');
  await tapControl(getButton(page, 'San Francisco California'));
  await tapControl(getCalendarDay(page, 10));
  await tapControl(getCalendarDay(page, 12));
  await tapControl(getButton(page, 'Create trip'));
  await tapControl(getButton(page, 'Plan my days'));
  await tapControl(getAcceptButton(page));

  await expect(page.getByText('3 days planned')).toBeVisible();
  expect(tapCount).toBeLessThanOrEqual(8);
  for (const dayIndex of [0, 1, 2]) {
    await expect.poll(async () => (await readDayStops(member, dayIndex)).length).toBeGreaterThan(1);
  }
});

test('a swapped stop reaches the trip, and existing stops stay', async ({ page }) => {
  const member = await openPlannerTrip(page, { stopCounts: [3], details: { settings: DRIVING_SETTINGS } });
  await openDay(page, 2);
  await getButton(page, 'Plan this day').click();
  await getButton(page, /^Swap /)
    .last()
    .click();
  const alternative = page
    .getByRole('dialog')
    .getByRole('button', { name: /\d:\d\d/ })
    .first();
  const alternativeText = await alternative.innerText();
  await alternative.click();
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  const name = (
    await getButton(page, /^Swap /)
      .last()
      .getAttribute('aria-label')
  ).slice('Swap '.length);
  expect(alternativeText).toContain(name);

  await getAcceptButton(page).click();
  await expect(getButton(page, /^Stop \d+:/).last()).toContainText(name);
  await expect.poll(async () => (await readDayStops(member, 1)).length).toBeGreaterThan(1);
  expect(await readDayStops(member, 0)).toHaveLength(3);
});

test('a nap set from the preview is planned around, and Discard adds nothing', async ({ page }) => {
  const member = await openPlannerTrip(page);
  await getButton(page, 'Plan my days').click();
  await getButton(page, 'Pace, naps and travel').click();
  await page.getByRole('switch', { name: 'Nap time' }).click();
  await getButton(page, /^Save$/).click();
  await expect(page.getByText(/^Nap time ·/).first()).toBeVisible();

  await getButton(page, 'Discard').click();
  await expect(getButton(page, 'Plan my days')).toBeVisible();
  await expect.poll(async () => (await readTripRecords(member))[0]).toMatchObject({ settings: NAP_SETTINGS });
  expect((await readTripRecords(member))[0].stops).toEqual({});
});

test('day checks, tidying and its Undo work offline', async ({ page, context }) => {
  const changes = [{ type: 'setStopTime', stopId: toTestId(1), plannedTime: '13:30' }];
  await openPlannerTrip(page, { stopCounts: [3], details: { settings: NAP_SETTINGS }, changes });
  await context.setOffline(true);
  await openDay(page, 1);
  await expect(getStopButton(page, 1)).toContainText('During nap time');
  await expect(getStopButton(page, 2)).toContainText('Long walk for your youngest: about');
  await expect(getStopButton(page, 3)).toContainText('Step-free access');

  await getButton(page, 'Tidy the route').click();
  await expect(getStopButton(page, 2)).toContainText('Place 3');
  await getButton(page, 'Undo').click();
  await expect(getStopButton(page, 2)).toContainText('Place 2');
});

test('the rainy day plan replaces an outdoor stop, with Undo', async ({ page }) => {
  const member = await openPlannerTrip(page, { stopCounts: [1] });
  await openDay(page, 1);
  await getButton(page, 'Rainy day plan').click();
  await getButton(page, 'Replace 1 stop').click();
  await expect(getStopButton(page, 1)).not.toContainText('Place 1');
  await expect.poll(() => readDayStops(member, null)).toMatchObject([{ id: toTestId(1) }]);

  await getButton(page, 'Undo').click();
  await expect(getStopButton(page, 1)).toContainText('Place 1');
});

test('offline, planning says so and continues after reconnecting', async ({ page, context }) => {
  await openPlannerTrip(page);
  await context.setOffline(true);
  await getButton(page, 'Plan my days').click();
  await expect(page.getByText('We couldn’t make a plan')).toBeVisible();
  await context.setOffline(false);
  await expect(getAcceptButton(page)).toBeVisible();
});

import { listDayStops } from '@kinroam/domain/trips';
import { readFile } from 'node:fs/promises';
import { SPECIAL_TEXT, toTestId } from '../packages/domain/test/tripFixtures';
import { createMember, openAsMember } from './support/accounts';
import { createReviewablePlace } from './support/reviews';
import { tapButton } from './support/signIn';
import { expect, test } from './support/test';
import {
  chooseSingleDate,
  chooseTripOption,
  getCalendarDay,
  getStopButton,
  openNewMembersTrip,
  openTripDay,
  openTripsTab,
  readTripRecords,
  saveStopNote,
  sendTripChanges,
} from './support/trips';

const SAVED_STATUS = 'Saved, and available offline';

async function startTripNearHome(page) {
  await page.getByRole('button', { name: 'Create a trip' }).click();
  await page.getByRole('button', { name: 'Destination:' }).click();
  await page.getByRole('button', { name: 'Your home area' }).click();
}

/** The sortable list ignores touches until it has measured its rows and positioned each one absolutely. */
function isInPositionedRow(handle) {
  let ancestor = handle;
  while (ancestor && getComputedStyle(ancestor).position !== 'absolute') ancestor = ancestor.parentElement;
  return ancestor?.querySelectorAll('[data-testid=drag-handle]').length === 1;
}

async function dragByTouch(page, source, target) {
  await expect.poll(() => source.evaluate(isInPositionedRow)).toBe(true);
  const [from, to] = await Promise.all([source.boundingBox(), target.boundingBox()]);
  const session = await page.context().newCDPSession(page);
  const dispatchTouch = (type, y) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints: y ? [{ x: from.x + 10, y }] : [] });
  await dispatchTouch('touchStart', from.y + 10);
  await page.waitForTimeout(450);
  for (let step = 1; step <= 20; step += 1) {
    await dispatchTouch('touchMove', from.y + 10 + ((to.y - 30 - from.y) * step) / 20);
    await page.waitForTimeout(25);
  }
  await page.waitForTimeout(300);
  await dispatchTouch('touchEnd');
}

/** Records the URLs that the app opens, without loading them. */
async function recordOpenedUrls(page) {
  const urls = [];
  await page.exposeFunction('recordUrl', (url) => urls.push(new URL(url)));
  await page.evaluate('window.open = (url) => window.recordUrl(url)');
  return urls;
}

const countLinkStops = ({ searchParams }) => 1 + (searchParams.get('waypoints')?.split('|').length ?? 0);

test('acceptance 5: a trip from the 10th to the 8th is refused', async ({ page }) => {
  const member = await createMember();
  await openTripsTab(page, member);
  await expect(page.getByText('No trips yet – create one')).toBeVisible();
  await startTripNearHome(page);
  await chooseSingleDate(page, 'Start date', 10);
  await chooseSingleDate(page, 'End date', 8);
  await page.getByRole('button', { name: 'Create trip' }).click();

  await expect(page.getByText('End date must be after start date')).toBeVisible();
  expect(await readTripRecords(member)).toEqual([]);
});

test('acceptance 6: a dragged stop keeps its new position', async ({ page }) => {
  const member = await openNewMembersTrip(page, [3]);
  const handles = page.getByTestId('drag-handle');
  await getStopButton(page, 3).click({ trial: true });
  await dragByTouch(page, handles.nth(2), handles.nth(0));
  await expect(getStopButton(page, 1)).toContainText('Place 3');
  await expect(page.getByText(SAVED_STATUS)).toBeVisible();

  await openTripsTab(page, member);
  await openTripDay(page, 1);
  await expect(page.getByRole('button', { name: /^Stop \d/ })).toContainText([
    'Place 3',
    'Place 1',
    'Place 2',
  ]);
  const [record] = await readTripRecords(member);
  expect(listDayStops(record, 0).map(({ id }) => id)).toEqual([3, 1, 2].map(toTestId));
});

test('acceptance 7: a day of 12 stops offers two direction links', async ({ page }) => {
  await openNewMembersTrip(page, [12]);
  const openedUrls = await recordOpenedUrls(page);
  await page.getByRole('button', { name: 'Open in Google Maps' }).click();
  const links = page.getByRole('dialog').getByRole('link');
  await expect(links).toContainText(['Stops 1–10', 'Stops 11–12']);
  await expect(links).toHaveCount(2);
  for (const link of await links.all()) await link.click();
  await expect.poll(() => openedUrls.map(countLinkStops)).toEqual([10, 2]);

  await page.evaluate("localStorage.setItem('dev:googleMapsAbsent', 'true')");
  await links.first().click();
  await expect(links).toContainText(['Stops 1–4', 'Stops 5–8', 'Stops 9–10']);
});

test('acceptance 10: a note edited offline reaches the server', async ({ page, context }) => {
  const member = await openNewMembersTrip(page, [1]);
  const readNote = async () => (await readTripRecords(member))[0].stops[toTestId(1)].note;
  await context.setOffline(true);
  await saveStopNote(page, 1, SPECIAL_TEXT);
  await expect(getStopButton(page, 1)).toContainText('Fish & chips');
  await expect(page.getByText('1 change waiting to sync')).toBeVisible();
  expect(await readNote()).toBe('');

  await context.setOffline(false);
  await expect(page.getByText(SAVED_STATUS)).toBeVisible();
  expect(await readNote()).toBe(SPECIAL_TEXT);
});

test('trips, one of them created offline, survive a launch without the server', async ({ page, context }) => {
  const member = await openNewMembersTrip(page, [1]);
  await page.getByRole('button', { name: 'Back' }).click();
  const appOrigin = new URL(page.url()).origin;
  const isServerUrl = (url) => url.origin !== appOrigin;
  await context.route(isServerUrl, (route) => route.abort('internetdisconnected'));
  await startTripNearHome(page);
  await getCalendarDay(page, 20).click();
  await page.getByRole('button', { name: 'Create trip' }).click();
  await expect(page.getByText('1 change waiting to sync')).toBeVisible();

  await page.goto('/');
  await page.getByRole('tab', { name: 'Trips' }).click();
  await expect(page.getByRole('button', { name: 'San Francisco trip' })).toContainText('Waiting to sync');
  await expect(page.getByRole('button', { name: 'Half-term by the bay' })).toContainText('1 stop');

  await context.unroute(isServerUrl);
  await page.reload();
  await expect.poll(() => readTripRecords(member)).toHaveLength(2);
});

test('shortening a trip fills the last day, unschedules the rest and says so', async ({ page }) => {
  await openNewMembersTrip(page, [0, 0, 8, 6, 4]);
  await chooseTripOption(page, 'Edit name');
  await chooseSingleDate(page, 'End date', 12);
  await page.getByRole('button', { name: 'Save', exact: true }).click();

  await expect(
    page.getByText('7 stops moved to the last day. 3 stops didn’t fit and are in Unscheduled.'),
  ).toBeVisible();
  await page.getByRole('tab', { name: 'Overview' }).click();
  await expect(page.getByRole('button', { name: 'Day 3 · 15 stops' })).toBeVisible();
  await expect(page.getByRole('button', { name: '3 stops Unscheduled' })).toBeVisible();
});

test('a stop is added, moved to another day, removed and restored', async ({ page }) => {
  await openNewMembersTrip(page, []);
  await page.getByRole('button', { name: 'Add stop' }).click();
  await page
    .getByRole('button', { name: /Playground · / })
    .first()
    .click();
  await page.getByRole('button', { name: 'Done · 1 stop' }).click();
  await getStopButton(page, 1).click();
  await page.getByRole('button', { name: 'Move to another day' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Day 2 ·' }).click();
  await page.getByRole('tab', { name: 'Day 2 ·' }).click();
  await getStopButton(page, 1).click();
  await page.getByRole('button', { name: 'Remove stop' }).click();
  await expect(page.getByText('Add a playground, a museum')).toBeVisible();
  await page.getByRole('alert').filter({ hasText: 'removed' }).getByRole('button', { name: 'Undo' }).click();
  await expect(getStopButton(page, 1)).toBeVisible();
});

test('a trip is duplicated to new dates, and the copy is deleted', async ({ page }) => {
  const member = await openNewMembersTrip(page, [2]);
  await chooseTripOption(page, 'Duplicate trip');
  const sheet = page.getByRole('dialog', { name: 'Duplicate trip' });
  await getCalendarDay(sheet, 20).click();
  await sheet.getByRole('button', { name: 'Duplicate trip' }).click();
  await expect(page.getByRole('heading', { name: 'Copy of Half-term by the bay' })).toBeVisible();

  await chooseTripOption(page, 'Delete trip');
  await page.getByRole('alertdialog').getByRole('button', { name: 'Delete trip' }).click();
  await expect(page.getByRole('button', { name: 'Half-term by the bay' })).toHaveCount(1);
  await expect.poll(() => readTripRecords(member)).toContain(null);
});

test.describe('on a phone in New York', () => {
  test.use({ timezoneId: 'America/New_York' });

  test("another phone's stop on day 2 at 09:00 in Bangkok stays there, in the calendar file too", async ({
    page,
  }) => {
    const member = await openNewMembersTrip(page, [0, 1]);
    await sendTripChanges(member, 'trip', [
      { type: 'setDestination', destination: { name: 'Bangkok', lat: 13.75, lng: 100.5 } },
      { type: 'setStopTime', stopId: toTestId(1), plannedTime: '09:00' },
    ]);
    await page.getByRole('tab', { name: /^Day 2 · Tuesday,? (11 June|June 11)/ }).click();
    await expect(getStopButton(page, 1)).toHaveAccessibleName(/ 0?9:00/);

    await chooseTripOption(page, 'Share trip');
    const download = page.waitForEvent('download');
    await page.getByRole('button', { name: 'Add to a calendar' }).click();
    expect(await readFile(await (await download).path(), 'utf8')).toContain('DTSTART:20300611T090000\r\n');
  });
});

test('saved places export as KML', async ({ page }) => {
  const place = await createReviewablePlace({ name: 'Swings & <Slides>' });
  await openAsMember(page, await createMember(), `/places/${place.id}`);
  await tapButton(page, `Save ${place.name}`);
  await tapButton(page, 'Back');
  await page.getByRole('tab', { name: 'Profile' }).click();

  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Export for Google Maps' }).click();

  expect(await readFile(await (await download).path(), 'utf8')).toContain('<name>Swings &#x26; &#x3C;Slides');
});

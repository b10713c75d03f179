import { MAIN_MEMBER } from '../../dev/seed/members';
import { createMember, openAsGuest, openAsMember } from '../support/accounts';
import { captureScreen } from '../support/captureScreen';
import { LONG_PLACE_NAMES } from '../support/longText';
import { grantPosition } from '../support/map';
import { denyLocation, openForYouTab } from '../support/suggestions';
import { expect, SAN_FRANCISCO, test } from '../support/test';

test('For you', async ({ page }) => {
  await grantPosition(page, SAN_FRANCISCO);
  await openAsMember(page, MAIN_MEMBER);
  await openForYouTab(page);
  await expect(page.getByText('Something different')).toBeVisible();
  await captureScreen(page, 'for-you');

  await page.mouse.move(195, 450);
  await page.mouse.wheel(0, 340);
  await captureScreen(page, 'for-you-highlights');

  await page.route('**/getSuggestions', (route) => route.abort());
  await page.getByRole('radio', { name: 'Playground' }).click();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen(page, 'for-you-error');

  await page.getByRole('button', { name: 'Change destination' }).click();
  await captureScreen(page, 'for-you-destination');
});

test('For you without location', async ({ page }) => {
  await denyLocation(page);
  await openAsMember(page, MAIN_MEMBER);
  await openForYouTab(page);
  await expect(page.getByText('Where are you heading?')).toBeVisible();
  await captureScreen(page, 'for-you-prompt');
});

test('a guest', async ({ page, context }) => {
  await grantPosition(page, SAN_FRANCISCO);
  await openAsGuest(page);
  await openForYouTab(page);
  await captureScreen(page, 'for-you-guest');

  await page.getByRole('tab', { name: 'Map' }).click();
  await captureScreen(page, 'need-it-now-map');
  await page.getByRole('button', { name: 'Need it now' }).click();
  await page.getByRole('radio', { name: 'Changing table' }).click();
  await expect(page.getByRole('heading', { name: 'Nearest' })).toBeVisible();
  await captureScreen(page, 'need-it-now');

  await context.setOffline(true);
  await page.getByRole('radio', { name: 'Quiet space' }).click();
  await captureScreen(page, 'need-it-now-offline');
});

test('For you, loading and empty, with a long destination name', async ({ page }) => {
  await denyLocation(page);
  const home = { name: LONG_PLACE_NAMES[1], lat: -48.9, lng: -123.4 };
  await openAsMember(page, await createMember({ home }), '/for-you');
  await page.getByRole('button', { name: home.name }).click();
  await expect(page.getByText('Nothing within')).toBeVisible();
  await captureScreen(page, 'for-you-empty');

  await page.route('**/getSuggestions', () => {});
  await page.getByRole('radio', { name: 'Holiday' }).click();
  await captureScreen(page, 'for-you-loading');
});

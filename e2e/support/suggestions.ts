import { expect } from './test';

export async function openForYouTab(page) {
  await page.getByRole('tab', { name: 'For you' }).click();
}

/** Answers the permission query and every position request as a phone does after a denial. */
export async function denyLocation(page) {
  await page.addInitScript(() => {
    navigator.permissions.query = async () => ({ state: 'denied' });
    navigator.geolocation.getCurrentPosition = (_onPosition, onError) =>
      onError({ code: 1, PERMISSION_DENIED: 1 });
  });
}

/** `name` is `position` or `stop`. */
export async function waitForStoredFacilities(page, name) {
  const listKeys = () => page.evaluate(() => Object.keys(localStorage).join());
  await expect.poll(listKeys).toContain(`cache:facilities:${name}`);
}

import { test as baseTest, expect } from '@playwright/test';
import { createEmulatorDependencies } from '../../dev/backend/emulatorDependencies';

/** The server dependencies of the test backend, for arranging and inspecting data. */
export const backend = createEmulatorDependencies();

export const SAN_FRANCISCO = { latitude: 37.7694, longitude: -122.4467 };

/** Playwright's `test`, failing on any uncaught error in the page. */
export const test = baseTest.extend({
  page: async ({ page }, use) => {
    const pageErrors = [];
    page.on('pageerror', (error) => pageErrors.push(error.stack ?? error.message));
    await use(page);
    expect(pageErrors).toEqual([]);
  },
});

export { expect };

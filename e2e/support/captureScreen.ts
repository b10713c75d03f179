import AxeBuilder from '@axe-core/playwright';
import { scaleText, setRootFontScale } from './fontScale';
import { expect } from './test';

const SETTLE_MS = 450;
const DIALOG_SELECTOR = '[role=dialog], [role=alertdialog]';

const VARIANTS = [
  { suffix: 'dark', colorScheme: 'dark', viewport: { width: 390, height: 844 } },
  { suffix: 'large-text', colorScheme: 'light', viewport: { width: 375, height: 812 }, fontScale: 2 },
  { suffix: 'narrow', colorScheme: 'light', viewport: { width: 320, height: 640 } },
  { suffix: 'light', colorScheme: 'light', viewport: { width: 390, height: 844 } },
];

async function waitUntilSettled(page) {
  await page.waitForTimeout(SETTLE_MS);
  // Chromium can start no idle period until it draws a frame.
  await page.evaluate(() => new Promise(requestAnimationFrame));
  await page.evaluate(() => new Promise((resolve) => requestIdleCallback(resolve, { timeout: 1_000 })));
}

async function listSeriousViolations(page) {
  const builder = new AxeBuilder({ page });
  // The screen behind a dialog is dimmed and inactive.
  if ((await page.locator(DIALOG_SELECTOR).count()) > 0) builder.include(DIALOG_SELECTOR);
  const { violations } = await builder
    .setLegacyMode()
    .options({ iframes: false, resultTypes: ['violations'] })
    // These rules concern a browser document; the phone's own scroll views take focus by themselves.
    .disableRules(['scrollable-region-focusable', 'document-title', 'meta-viewport'])
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 200)}`);
}

/** Writes `screenshots/<name>.<variant>.png` for each variant, and checks the screen with axe. */
export async function captureScreen(page, name) {
  // Chromium drops a colour scheme's change event if a render reads the media query first, leaving icons in the old colours.
  await waitUntilSettled(page);
  for (const { suffix, colorScheme, viewport, fontScale = 1 } of VARIANTS) {
    await page.emulateMedia({ colorScheme });
    await setRootFontScale(page, fontScale);
    await page.setViewportSize(viewport);
    await waitUntilSettled(page);
    // The second pass scales the text that the first one causes to mount, such as rows of a list.
    for (let pass = 0; fontScale !== 1 && pass < 2; pass++) {
      await scaleText(page, fontScale);
      await waitUntilSettled(page);
    }
    await page.screenshot({ path: `screenshots/${name}.${suffix}.png` });
  }
  expect.soft(await listSeriousViolations(page), `axe violations on ${name}`).toEqual([]);
}

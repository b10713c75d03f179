import { advanceSessionCutoff } from '@kinroam/functions/accounts/sessionCutoff';
import { LOOPBACK_HOST, PORTS } from '../../dev/emulatorSettings';
import { backend, expect } from './test';

export const UNREACHABLE_TEXT = 'We can’t reach Kinroam';
export const SAVED_DATA_TEXT = 'Showing saved data, which may be out of date';

export function getVisibleText(page, text) {
  return page.getByText(text).filter({ visible: true }).first();
}

export function expectText(page, text, options) {
  return expect(getVisibleText(page, text)).toBeVisible(options);
}

export async function countDocuments(query) {
  return (await query.get()).size;
}

/** Lets the server apply the next request to `url`, and fails it in the page. */
export function dropNextReply(page, url) {
  return page.route(
    url,
    async (route) => {
      await route.fetch();
      await route.abort('connectionreset');
    },
    { times: 1 },
  );
}

/** `service` is `emulators` or `smtp`, and `action` is `stop` or `start`. The emulators keep their data. */
export async function controlService(service, action) {
  const url = `http://${LOOPBACK_HOST}:${PORTS.testBackend}/${service}/${action}`;
  expect((await fetch(url, { method: 'POST' })).status).toBe(200);
}

/** Ends the member's sessions, as a password change on another phone does. A later sign-in is valid. */
export async function revokeSessions({ id }) {
  const cutoff = Math.ceil(Date.now() / 1000) * 1000;
  await advanceSessionCutoff(backend.firestore, id, cutoff);
  await expect.poll(Date.now).toBeGreaterThan(cutoff);
}

/** Restarts the app at `path`, with `json` in place of each stored value whose key matches `keyPattern`. */
export async function restartWithCorruptValues(page, keyPattern, json, path) {
  await page.route('/empty', (route) => route.fulfill({ contentType: 'text/html', body: '' }), { times: 1 });
  await page.goto('/empty');
  const matchingKeys = (await page.evaluate(() => Object.keys(localStorage))).filter((key) =>
    keyPattern.test(key),
  );
  expect(matchingKeys).not.toEqual([]);
  await page.evaluate(
    ({ matchingKeys, json }) => matchingKeys.forEach((key) => localStorage.setItem(key, json)),
    {
      matchingKeys,
      json,
    },
  );
  await page.goto(path);
}

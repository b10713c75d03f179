import { MINUTE_MS } from '@kinroam/domain/time';
import { getMessagesCollection } from '@kinroam/functions/chat/conversationDocuments';
import { getPlaceId } from '@kinroam/scripts/place-import/readListings';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { LOOPBACK_HOST, PORTS } from '../dev/emulatorSettings';
import { buildTestTripChanges, toTestId } from '../packages/domain/test/tripFixtures';
import { createEmail, createMember, openAsMember } from './support/accounts';
import { createDirectConversation, getMessageField, getRow, sendMessageAs } from './support/chat';
import {
  controlService,
  countDocuments,
  expectText,
  getVisibleText,
  SAVED_DATA_TEXT,
} from './support/faults';
import { tapButton } from './support/signIn';
import { backend, expect, test } from './support/test';
import { openTripDay, readTripRecords, saveStopNote, sendTripChanges } from './support/trips';

// These faults take real time, so `npm run test:outage` runs them and CI does not.

/** Firestore retries a broken connection before it reports it, and then backs off for up to 90 s. */
const BACKOFF_WAIT = { timeout: 2 * MINUTE_MS };

/** Opens the app on a phone of its own. */
async function openPhone(browser, member, path) {
  const page = await browser.newPage();
  await openAsMember(page, member, path);
  return page;
}

test('open screens outlast a restart of the emulators, and every edit arrives once', async ({
  browser,
  page,
}) => {
  test.setTimeout(10 * MINUTE_MS);
  const [member, peer] = [await createMember(), await createMember()];
  const conversationId = await createDirectConversation(member, peer);
  await sendTripChanges(member, 'trip', buildTestTripChanges([1]));
  const chatPage = await openPhone(browser, member, `/messages/${conversationId}`);
  const placePage = await openPhone(browser, member, `/places/${getPlaceId('sample-exploratorium')}`);
  await openAsMember(page, member, '/trips');
  await openTripDay(page, 1);
  await getMessageField(chatPage).fill('Half a thought');
  await expectText(placePage, 'Write review');

  await controlService('emulators', 'stop');
  try {
    await saveStopNote(page, 1, 'Bring hats');
    await expectText(page, '1 change waiting to sync');
    await expectText(chatPage, 'chat is paused', BACKOFF_WAIT);
    await placePage.reload();
    await expectText(placePage, SAVED_DATA_TEXT);
    await tapButton(placePage, 'Save Exploratorium');
  } finally {
    await controlService('emulators', 'start');
  }

  await expectText(page, 'Saved, and available offline', BACKOFF_WAIT);
  await expect(getVisibleText(placePage, SAVED_DATA_TEXT)).toBeHidden(BACKOFF_WAIT);
  await expect(getMessageField(chatPage)).toHaveValue('Half a thought', BACKOFF_WAIT);
  await expect(getVisibleText(chatPage, 'chat is paused')).toBeHidden(BACKOFF_WAIT);
  await tapButton(chatPage, 'Send');
  await sendMessageAs(peer, conversationId, 'Bring wellies');
  await expect(getRow(chatPage, 'Bring wellies')).toBeVisible();

  const savedPlaces = backend.firestore.collection(`users/${member.id}/savedPlaces`);
  await expect.poll(() => countDocuments(savedPlaces), BACKOFF_WAIT).toBe(1);
  await expect.poll(() => countDocuments(getMessagesCollection(backend.firestore, conversationId))).toBe(2);
  expect((await readTripRecords(member))[0].stops[toTestId(1)].note).toBe('Bring hats');
  await Promise.all([chatPage.close(), placePage.close()]);
});

test.describe('with a faulty SMTP server', () => {
  test.beforeEach(() => controlService('smtp', 'stop'));
  test.afterEach(() => controlService('smtp', 'start'));

  for (const [description, greeting] of [
    ['rejects the connection', '554 No service\r\n'],
    ['never greets', ''],
    ['hangs after its greeting', '220 Ready\r\n'],
  ]) {
    test(`that ${description}, the app says so before its own timeout`, async ({ page }) => {
      const server = createServer((socket) => socket.resume().write(greeting)).listen(
        PORTS.smtp,
        LOOPBACK_HOST,
      );
      try {
        await page.goto('/');
        await tapButton(page, 'Sign in');
        await page.getByRole('textbox', { name: 'E-mail' }).fill(createEmail());
        await tapButton(page, 'E-mail me a link');
        await expectText(page, 'We couldn’t send the e-mail');
      } finally {
        await once(server.close(), 'close');
      }
    });
  }
});

import { findAuthAccount } from '@kinroam/functions/accounts/authAccounts';
import { deleteAccount } from '@kinroam/functions/account-data/deleteAccount';
import { executeAs } from '@kinroam/functions/core/executeAs';
import { readFile } from 'node:fs/promises';
import { createMember, openAsGuest, openAsMember } from './support/accounts';
import { createReviewablePlace, postReviewAsNewMember } from './support/reviews';
import { expectHeading, tapButton } from './support/signIn';
import { backend, expect, test } from './support/test';

const DELETION_TIMEOUT_MS = 45_000;

async function confirmDeletion(page) {
  await tapButton(page, 'Delete account');
  await tapButton(page, 'Delete my account');
  await tapButton(page, 'Delete for good');
}

async function expectSignedOutWithoutData(page, member) {
  await expect(page.getByText('Your account has been deleted.')).toBeVisible();
  await expectHeading(page, 'Kinroam');
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).not.toContain(member.id);
}

async function isDeletionComplete({ id }) {
  const deletion = await backend.firestore.doc(`accountDeletions/${id}`).get();
  return !deletion.exists && (await findAuthAccount(backend.auth, { uid: id })) === null;
}

test('deleting the account signs out, clears the phone and leaves a former member’s review', async ({
  page,
}) => {
  const place = await createReviewablePlace();
  const member = await postReviewAsNewMember(place.id);
  await openAsMember(page, member, '/profile');
  await confirmDeletion(page);
  await expectSignedOutWithoutData(page, member);

  await expect.poll(() => isDeletionComplete(member), { timeout: DELETION_TIMEOUT_MS }).toBe(true);
  await page.goto(`/places/${place.id}`);
  await expect(page.getByText('Former member')).toBeVisible();
});

test('a deletion that needs a recent sign-in continues after the password', async ({ page }) => {
  const member = await createMember({ status: 'pending' });
  const error = {
    status: 'FAILED_PRECONDITION',
    details: { reason: 'recent_sign_in_required', retryAt: null },
  };
  await page.route('**/deleteAccount', (route) => route.fulfill({ status: 400, json: { error } }), {
    times: 1,
  });
  await openAsMember(page, member, '/profile');
  await confirmDeletion(page);
  await page.getByLabel('Password', { exact: true }).fill(member.password);
  await page.keyboard.press('Enter');
  await expectSignedOutWithoutData(page, member);
});

test('a deletion on another phone clears this one', async ({ page }) => {
  const member = await createMember();
  await openAsMember(page, member, '/profile');
  await expect(page.getByText('Aged 3–5')).toBeVisible();
  await executeAs(backend, member.id, deleteAccount, { shouldDeleteReviews: true });
  await expectSignedOutWithoutData(page, member);
});

test('"Download my data" shares a JSON file with the family profile', async ({ page }) => {
  const member = await createMember();
  await openAsMember(page, member, '/profile');
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: /^Download my data/ }).click();
  expect(JSON.parse(await readFile(await (await download).path(), 'utf8'))).toMatchObject({
    account: [{ email: member.email }],
    family: [{ children: member.children }],
  });
});

test('a guest opens the privacy policy from About, and goes on to the contact page', async ({
  page,
  context,
}) => {
  await openAsGuest(page, '/profile');
  await tapButton(page, 'About and credits');
  const openedPage = context.waitForEvent('page');
  await page.getByRole('link', { name: 'Privacy policy' }).click();
  const browserPage = await openedPage;
  await expectHeading(browserPage, 'Privacy policy');
  await browserPage.getByRole('link', { name: 'Contact us' }).click();
  await expect(browserPage.getByRole('link', { name: backend.getSettings().contactEmail })).toBeVisible();
});

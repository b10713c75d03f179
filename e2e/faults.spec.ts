import { SECOND_MS } from '@kinroam/domain/time';
import { getCommentsCollection, getPostsCollection } from '@kinroam/functions/community/postDocuments';
import { TEST_PASSWORD } from '../dev/seed/registerMember';
import { toTestId } from '../packages/domain/test/tripFixtures';
import { createEmail, createMember, openAsGuest, openAsMember } from './support/accounts';
import { createPost, createUniqueText, deletePostsAfterEach, getArticle } from './support/community';
import {
  controlService,
  countDocuments,
  dropNextReply,
  expectText,
  getVisibleText,
  restartWithCorruptValues,
  revokeSessions,
  SAVED_DATA_TEXT,
  UNREACHABLE_TEXT,
} from './support/faults';
import { waitForMail } from './support/mail';
import { storePlace } from './support/placeDetail';
import { expectHeading, fillCredentials, signInWithPassword, tapButton } from './support/signIn';
import { backend, expect, test } from './support/test';
import {
  getStopButton,
  openNewMembersTrip,
  openTripDay,
  readTripRecords,
  saveStopNote,
} from './support/trips';

const SIGNED_OUT_TEXT = 'You’ve been signed out';

const getPostField = (page) => page.getByRole('textbox', { name: 'Your post' });

async function postWithDroppedReply(page) {
  const member = await createMember();
  const text = createUniqueText('Any tips for a rainy Sunday?');
  await openAsMember(page, member, '/community');
  await tapButton(page, 'New post');
  await getPostField(page).fill(text);
  await dropNextReply(page, '**/savePost');
  await tapButton(page, 'Post');
  await expectText(page, UNREACHABLE_TEXT);
  return { member, text };
}

/** Makes the server refuse the ID token of the next `getPlace`, as it does once the token has expired. */
function refuseNextIdToken(page) {
  const error = { status: 'UNAUTHENTICATED', message: 'Unauthenticated' };
  return page.route('**/getPlace', (route) => route.fulfill({ status: 401, json: { error } }), { times: 1 });
}

deletePostsAfterEach();

test('a directory that is silent for 8 s gives way to the saved copy, and recovers unprompted', async ({
  page,
}) => {
  await page.clock.install();
  await openAsGuest(page, await storePlace({ name: 'Heron Park' }));
  await expectHeading(page, 'Heron Park');

  const heldRequest = new Promise((resolve) => page.route('**/getPlace', resolve, { times: 1 }));
  await page.reload();
  await heldRequest;
  await page.clock.fastForward(8 * SECOND_MS);
  await expectText(page, SAVED_DATA_TEXT);
  await expectHeading(page, 'Heron Park');

  await page.clock.fastForward(30 * SECOND_MS);
  await expect(getVisibleText(page, SAVED_DATA_TEXT)).toBeHidden();
});

test.describe('after a dropped reply', () => {
  test('posting again stores one post', async ({ page }) => {
    const { member, text } = await postWithDroppedReply(page);
    await tapButton(page, 'Post');
    await expect(getPostField(page)).toBeHidden();
    await expect(getArticle(page, text)).not.toContainText('Edited');
    expect(
      await countDocuments(getPostsCollection(backend.firestore).where('authorId', '==', member.id)),
    ).toBe(1);
  });

  test('a post that has reached the feed leaves no draft to write over', async ({ page }) => {
    const { text } = await postWithDroppedReply(page);
    await tapButton(page, 'Back');
    await expect(getArticle(page, text)).toBeVisible();
    await tapButton(page, 'New post');
    await expect(getPostField(page)).toHaveValue('');
  });

  test('a comment is stored once and leaves its field', async ({ page }) => {
    const member = await createMember();
    const { postId } = await createPost(member);
    const field = page.getByRole('textbox', { name: 'Add a comment' });
    await openAsMember(page, member, `/posts/${postId}`);
    await field.fill('Try the library');
    await dropNextReply(page, '**/saveComment');
    await tapButton(page, 'Send comment');

    await expect(field).toHaveValue('');
    await expect(getVisibleText(page, UNREACHABLE_TEXT)).toBeHidden();
    expect(await countDocuments(getCommentsCollection(backend.firestore, postId))).toBe(1);
  });

  test('signing up again continues with the new account', async ({ page }) => {
    const email = createEmail();
    await page.goto('/');
    await tapButton(page, 'Create an account');
    await fillCredentials(page, { email, password: TEST_PASSWORD });
    await dropNextReply(page, /accounts:signUp/);
    await tapButton(page, 'Create account');
    await expectText(page, UNREACHABLE_TEXT);

    await tapButton(page, 'Create account');
    await expectHeading(page, 'What should we call you?');
    await waitForMail(email);
  });

  test('a deleted account still leaves nothing on the phone', async ({ page }) => {
    const member = await createMember();
    await openAsMember(page, member, '/profile');
    await dropNextReply(page, '**/deleteAccount');
    await dropNextReply(page, '**/ensureUser');
    for (const name of ['Delete account', 'Delete my account', 'Delete for good'])
      await tapButton(page, name);

    await expectText(page, 'Your account has been deleted.');
    await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).not.toContain(member.id);
  });
});

test('a sign-in link fails clearly while SMTP is down, and is sent once it is back', async ({ page }) => {
  const email = createEmail();
  await page.goto('/');
  await tapButton(page, 'Sign in');
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await controlService('smtp', 'stop');
  try {
    await tapButton(page, 'E-mail me a link');
    await expectText(page, 'We couldn’t send the e-mail');
  } finally {
    await controlService('smtp', 'start');
  }
  await tapButton(page, 'E-mail me a link');
  await waitForMail(email);
});

test('with every stored value corrupt, the app says so and restores the session and the trip', async ({
  page,
}) => {
  await openNewMembersTrip(page, [1]);
  await restartWithCorruptValues(page, /^kinroam:/, '{"cut":', '/trips');
  await expectText(page, 'Something saved on this phone was damaged');
  await openTripDay(page, 1);
  await expect(getStopButton(page, 1)).toBeVisible();
});

test('after a revoked session, the same member finds a draft and sends a queued edit', async ({ page }) => {
  const member = await openNewMembersTrip(page, [1]);
  await page.route('**/applyTripEdits', (route) => route.abort());
  await saveStopNote(page, 1, 'Bring hats');
  await expectText(page, '1 change waiting to sync');
  await page.goto('/community');
  await tapButton(page, 'New post');
  await getPostField(page).fill('Half a thought');

  await revokeSessions(member);
  await expectText(page, SIGNED_OUT_TEXT);
  await page.unroute('**/applyTripEdits');
  await signInWithPassword(page, member);

  await expect
    .poll(async () => (await readTripRecords(member))[0].stops[toTestId(1)].note)
    .toBe('Bring hats');
  await page.getByRole('tab', { name: 'Community' }).click();
  await tapButton(page, 'New post');
  await expect(getPostField(page)).toHaveValue('Half a thought');
});

test('an ID token that the server finds expired is renewed unnoticed', async ({ page }) => {
  await refuseNextIdToken(page);
  await openAsMember(page, await createMember(), await storePlace({ name: 'Heron Park' }));
  await expectHeading(page, 'Heron Park');
});

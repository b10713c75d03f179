import { MODERATOR, PENDING_MEMBER } from '../../dev/seed/members';
import { createMember, openAsMember } from '../support/accounts';
import { captureScreen } from '../support/captureScreen';
import { createPost } from '../support/community';
import { LONG_DISPLAY_NAME, LONG_NOTE } from '../support/longText';
import { decideTarget, fileReport, getQueueCard, selectQueue, toPostTarget } from '../support/moderation';
import { uploadDraftPhoto } from '../support/reviews';
import { expectHeading, tapButton } from '../support/signIn';
import { expect, test } from '../support/test';

async function captureCase(page, text, name) {
  await getQueueCard(page, text).click();
  await expect(page.getByRole('heading', { name: 'Their record' })).toBeVisible();
  await captureScreen(page, name);
}

test('reports', async ({ page }) => {
  await openAsMember(page, MODERATOR, '/moderation');
  await expect(getQueueCard(page, 'HALF PRICE')).toBeVisible();
  await captureScreen(page, 'moderation-queue');

  await captureCase(page, 'Only a lazy parent', 'moderation-message');
  await tapButton(page, 'Back');
  await captureCase(page, 'HALF PRICE', 'moderation-post');
  await tapButton(page, 'Suspend');
  await captureScreen(page, 'moderation-suspend');
});

test('an empty queue', async ({ page }) => {
  // Other tests leave suspended and declined members in the shared backend.
  const result = { entries: [], nextCursor: null };
  await page.route('**/listModerationQueue', (route) => route.fulfill({ json: { result } }));
  await openAsMember(page, MODERATOR, '/moderation');
  await selectQueue(page, 'Suspended');
  await expectHeading(page, 'Nobody is suspended');
  await captureScreen(page, 'moderation-queue-empty');
});

test('members and places', async ({ page }) => {
  await openAsMember(page, MODERATOR, '/moderation');
  await selectQueue(page, 'New members');
  await captureCase(page, PENDING_MEMBER.displayName, 'moderation-member');
  await tapButton(page, 'Back');

  await selectQueue(page, 'Places');
  await captureCase(page, 'Story Corner', 'moderation-place');
  await tapButton(page, 'Correct the details');
  await captureScreen(page, 'moderation-correct-place');
});

test('a hidden photo, and the sanctioned member’s notices', async ({ page }) => {
  const author = await createMember({ displayName: 'Sunday Wanderers' });
  const post = await createPost(author, { photoIds: [await uploadDraftPhoto(author)] });
  await fileReport(toPostTarget(post), 'child_privacy');
  await openAsMember(page, MODERATOR, '/moderation');
  await captureCase(page, post.text, 'moderation-photo');

  await decideTarget(
    toPostTarget(post),
    'warn',
    'child_privacy',
    'Please blur every child’s face, not only your own.',
  );
  await openAsMember(page, author, '/profile');
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreen(page, 'moderation-warned');

  await decideTarget({ type: 'user', id: author.id, parentId: null }, 'suspend', 'child_privacy');
  await expect(page.getByRole('dialog', { name: 'Your account is suspended' })).toBeVisible();
  await captureScreen(page, 'moderation-suspended');

  await tapButton(page, 'Close');
  await page.getByRole('tab', { name: 'Trips' }).click();
  await captureScreen(page, 'trips-suspended');
  await page.getByRole('tab', { name: 'Community' }).click();
  await page
    .getByRole('button', { name: /^\d+ comments?$/ })
    .first()
    .click();
  await captureScreen(page, 'community-post-suspended');
});

test('a long name in a case, offline', async ({ page, context }) => {
  const post = await createPost(await createMember({ displayName: LONG_DISPLAY_NAME }), { text: LONG_NOTE });
  await fileReport(toPostTarget(post));
  await openAsMember(page, MODERATOR, '/moderation');
  await getQueueCard(page, LONG_DISPLAY_NAME).click();
  await tapButton(page, 'Warn');
  await captureScreen(page, 'moderation-warn-long');

  await tapButton(page, 'Close');
  await context.setOffline(true);
  await captureScreen(page, 'moderation-offline-long');
});

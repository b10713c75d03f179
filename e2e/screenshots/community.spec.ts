import { getPostsCollection } from '@kinroam/functions/community/postDocuments';
import { executeAs } from '@kinroam/functions/core/executeAs';
import { setBlock } from '@kinroam/functions/safety/setBlock';
import { MAIN_MEMBER, NEW_MEMBER } from '../../dev/seed/members';
import { createTestSnapshot } from '../../packages/domain/test/tripFixtures';
import { createMember, openAsGuest, openAsMember } from '../support/accounts';
import { captureScreen } from '../support/captureScreen';
import { createComment, createPost, getArticle, selectMenuAction } from '../support/community';
import {
  ARABIC_DISPLAY_NAME,
  LONG_DISPLAY_NAME,
  LONG_PLACE_NAMES,
  MULTILINGUAL_TEXTS,
} from '../support/longText';
import { expectHeading, tapButton } from '../support/signIn';
import { backend, expect, test } from '../support/test';

const SEEDED_TEXT = 'The first hour was calm';

test('feed, groups, composer and notifications', async ({ page }) => {
  await openAsMember(page, MAIN_MEMBER, '/community');
  await expect(page.getByRole('article').first()).toBeVisible();
  await captureScreen(page, 'community-feed');

  await tapButton(page, 'Groups');
  await expectHeading(page, 'Topic groups');
  await captureScreen(page, 'community-groups');
  await tapButton(page, 'Back');

  await tapButton(page, 'New post');
  await page
    .getByRole('textbox', { name: 'Your post' })
    .fill('The tinkering studio kept both of ours busy for an hour.');
  await page.getByRole('button', { name: 'Link a place' }).click();
  await page.getByRole('dialog').getByRole('textbox').fill('Exploratorium');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /Exploratorium/ })
    .first()
    .click();
  await expect(page.getByRole('button', { name: 'Remove Exploratorium' })).toBeVisible();
  await captureScreen(page, 'community-composer');

  await page.goto('/inbox');
  await expect(page.getByText('commented on your post').first()).toBeVisible();
  await captureScreen(page, 'notifications');
  await tapButton(page, 'Notification settings');
  await expectHeading(page, 'Notification settings');
  await captureScreen(page, 'notification-settings');
});

test('post, member card and report', async ({ page }) => {
  await openAsMember(page, MAIN_MEMBER, '/posts/seed-post-0');
  await expect(getArticle(page, 'More humid than loud')).toBeVisible();
  await captureScreen(page, 'community-post');
  await getArticle(page, SEEDED_TEXT).getByRole('button', { name: 'Quiet Corners' }).click();
  await captureScreen(page, 'member-card');
  await tapButton(page, 'Close');
  await expect(page.getByRole('dialog')).toBeHidden();
  await selectMenuAction(page, SEEDED_TEXT, 'Report post');
  await page.getByRole('radio', { name: 'Spam' }).click();
  await captureScreen(page, 'report');
});

test('a held post in its group, offline', async ({ page, context }) => {
  await openAsMember(page, NEW_MEMBER, '/community');
  await page.getByRole('radio', { name: 'Babies' }).click();
  await expect(getArticle(page, 'One slow lap')).toBeVisible();
  await context.setOffline(true);
  await captureScreen(page, 'community-held-offline');
});

test('pending member and blocked members', async ({ page }) => {
  const member = await createMember({ status: 'pending' });
  await executeAs(backend, member.id, setBlock, { userId: 'seed-quiet', isBlocked: true });
  await openAsMember(page, member, '/community');
  await page.getByRole('radio', { name: 'Sensory needs' }).click();
  await expectHeading(page, 'No posts here yet');
  await captureScreen(page, 'community-pending-empty');

  await page.getByRole('tab', { name: 'Profile' }).click();
  await tapButton(page, 'Blocked members');
  await expect(page.getByRole('button', { name: 'Unblock Quiet Corners' })).toBeVisible();
  await captureScreen(page, 'blocked-members');
});

test('guest', async ({ page }) => {
  await openAsGuest(page, '/community');
  await expectHeading(page, 'A private place for parents');
  await captureScreen(page, 'community-guest');
  await page.goto('/inbox');
  await expectHeading(page, 'Sign in to see your notifications');
  await captureScreen(page, 'notifications-guest');
});

test('empty lists and an unavailable post', async ({ page }) => {
  await openAsMember(page, await createMember(), '/inbox');
  await expectHeading(page, 'You’re all caught up');
  await captureScreen(page, 'notifications-empty');

  await page.goto('/posts/absent');
  await expectHeading(page, 'This post isn’t available');
  await captureScreen(page, 'community-post-unavailable');

  await page.goto('/profile');
  await tapButton(page, 'Blocked members');
  await expectHeading(page, 'You haven’t blocked anyone');
  await captureScreen(page, 'blocked-members-empty');
});

test('long names and large counts in the community', async ({ page }) => {
  const author = await createMember({ displayName: ARABIC_DISPLAY_NAME });
  const commenter = await createMember({ displayName: LONG_DISPLAY_NAME });
  const { postId } = await createPost(author, { text: MULTILINGUAL_TEXTS[2] });
  await createComment(commenter, postId, MULTILINGUAL_TEXTS[1]);
  await getPostsCollection(backend.firestore)
    .doc(postId)
    .update({
      place: createTestSnapshot(1, { name: LONG_PLACE_NAMES[0], score: 4.8, reviewCount: 12_345 }),
      reactionCount: 123_456,
      commentCount: 12_345,
    });
  await openAsMember(page, author, `/posts/${postId}`);
  await expect(getArticle(page, LONG_DISPLAY_NAME)).toBeVisible();
  await captureScreen(page, 'community-post-long');
  await page.getByRole('button', { name: LONG_DISPLAY_NAME }).click();
  await captureScreen(page, 'member-card-long');

  await page.goto('/inbox');
  await expect(page.getByText(LONG_DISPLAY_NAME)).toBeVisible();
  await captureScreen(page, 'notifications-long');

  await executeAs(backend, author.id, setBlock, { userId: commenter.id, isBlocked: true });
  await page.goto('/profile');
  await tapButton(page, 'Blocked members');
  await expect(page.getByText(LONG_DISPLAY_NAME)).toBeVisible();
  await captureScreen(page, 'blocked-members-long');
});

test('a feed that is loading', async ({ page }) => {
  await page.route('**/Listen/channel*', () => {});
  await openAsMember(page, await createMember(), '/community');
  await page.getByRole('progressbar').waitFor();
  await captureScreen(page, 'community-loading');
});

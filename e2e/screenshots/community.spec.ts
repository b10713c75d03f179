import { executeAs } from '@kinroam/functions/core/executeAs';
import { setBlock } from '@kinroam/functions/safety/setBlock';
import { MAIN_MEMBER, NEW_MEMBER } from '../../dev/seed/members';
import { createMember, openAsGuest, openAsMember } from '../support/accounts';
import { captureScreen } from '../support/captureScreen';
import { getArticle, selectMenuAction } from '../support/community';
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
});

import { openDirectConversation } from '@kinroam/functions/chat/openDirectConversation';
import { executeAs } from '@kinroam/functions/core/executeAs';
import { getUserReference } from '@kinroam/functions/core/users';
import sharp from 'sharp';
import { createEmail, createMember, openAsMember } from './support/accounts';
import {
  confirmDialog,
  createComment,
  createPost,
  createUniqueText,
  deletePostsAfterEach,
  getArticle,
  selectMenuAction,
} from './support/community';
import { confirmPhoto, providePhotos } from './support/reviews';
import { completeFamilySetup, expectHeading, signUp, tapButton } from './support/signIn';
import { backend, expect, test } from './support/test';

deletePostsAfterEach();

test('acceptance 1: a new member reads the feed and awaits approval', async ({ page }) => {
  const post = await createPost(await createMember());
  const email = createEmail();
  await page.goto('/');
  await signUp(page, { email, password: 'first password' });
  await completeFamilySetup(page);
  await page.getByRole('tab', { name: 'Community' }).click();
  await expect(getArticle(page, post.text)).toBeVisible();
  await expect(page.getByRole('button', { name: 'Awaiting approval' })).toBeVisible();

  const { uid } = await backend.auth.getUserByEmail(email);
  await getUserReference(backend.firestore, uid).update({ memberStatus: 'active' });
  await expect(page.getByRole('button', { name: 'New post', exact: true })).toBeVisible();
});

test('acceptance 9: a blocked member vanishes and cannot start a conversation', async ({ page }) => {
  const [blocker, blocked] = [await createMember(), await createMember()];
  const post = await createPost(blocked);
  await openAsMember(page, blocker, '/community');
  await getArticle(page, post.text).getByRole('button', { name: blocked.displayName }).click();
  await tapButton(page.getByRole('dialog'), `Block ${blocked.displayName}`);
  await confirmDialog(page, 'Block');
  await expect(getArticle(page, post.text)).toBeHidden();
  await expect(
    executeAs(backend, blocked.id, openDirectConversation, { peerId: blocker.id }),
  ).rejects.toMatchObject({ reason: 'member_unavailable' });

  await page.getByRole('tab', { name: 'Profile' }).click();
  await tapButton(page, 'Blocked members');
  await tapButton(page, `Unblock ${blocked.displayName}`);
  await confirmDialog(page, 'Unblock');
  await tapButton(page, 'Back');
  await page.getByRole('tab', { name: 'Community' }).click();
  await expect(getArticle(page, post.text)).toBeVisible();
});

test('a draft survives a restart, and is posted with a photo, edited and deleted', async ({ page }) => {
  const text = createUniqueText('Call me on 415 555 0132 about the picnic');
  const editedText = createUniqueText('Message me about the picnic');
  const field = page.getByRole('textbox', { name: 'Your post' });
  await openAsMember(page, await createMember(), '/community');
  await tapButton(page, 'New post');
  await field.fill(text);
  await page.getByRole('button', { name: /^Group No group/ }).click();
  await tapButton(page.getByRole('dialog'), 'Days out');

  await page.goto('/community');
  await tapButton(page, 'New post');
  await expect(field).toHaveValue(text);
  const photo = sharp({ create: { width: 400, height: 300, channels: 3, background: 'green' } });
  await providePhotos(page, 'Choose photos', await photo.jpeg().toBuffer());
  await confirmPhoto(page);
  await tapButton(page, 'Post');
  await confirmDialog(page, 'Share anyway');
  await expect(getArticle(page, text)).toContainText('Days out');
  await expect(getArticle(page, text).locator('img')).not.toHaveJSProperty('naturalWidth', 0);

  await selectMenuAction(page, text, 'Edit post');
  await field.fill(editedText);
  await tapButton(page, 'Save');
  await expect(getArticle(page, editedText)).toContainText('Edited');

  await selectMenuAction(page, editedText, 'Delete post');
  await confirmDialog(page, 'Delete');
  await expect(getArticle(page, editedText)).toBeHidden();
});

test('a new post waits behind the pill, and a like shows before the server answers', async ({ page }) => {
  const author = await createMember();
  const firstPost = await createPost(author);
  await openAsMember(page, await createMember(), '/community');
  await expect(getArticle(page, firstPost.text)).toBeVisible();
  const { text } = await createPost(author);
  await expect(page.getByRole('button', { name: 'New posts' })).toBeVisible();
  await expect(getArticle(page, text)).toBeHidden();
  await tapButton(page, 'New posts');

  const pendingRoute = new Promise((resolve) => page.route('**/setReaction', resolve, { times: 1 }));
  const unlikeButton = getArticle(page, text).getByRole('button', { name: 'Remove your like, 1 like' });
  await tapButton(getArticle(page, text), 'Like, 0 likes');
  await expect(unlikeButton).toBeVisible();
  await Promise.all([page.waitForResponse('**/setReaction'), (await pendingRoute).continue()]);
  await page.reload();
  await expect(unlikeButton).toBeVisible();
});

test('a notification opens the post, whose comments are live', async ({ page }) => {
  const [author, commenter] = [await createMember(), await createMember()];
  const { postId } = await createPost(author);
  await openAsMember(page, author, '/community');
  await createComment(commenter, postId, 'Try the library');
  await tapButton(page, 'Notifications, 1');
  await page.getByRole('button', { name: `${commenter.displayName} commented on your post` }).click();
  await expect(getArticle(page, 'Try the library')).toBeVisible();

  const field = page.getByRole('textbox', { name: 'Add a comment' });
  await field.fill('Good idae');
  await tapButton(page, 'Send comment');
  await expect(field).toHaveValue('');
  await selectMenuAction(page, 'Good idae', 'Edit comment');
  await field.fill('Good idea');
  await tapButton(page, 'Save');
  await expect(getArticle(page, 'Good idea')).toContainText('Edited');
  await selectMenuAction(page, 'Good idea', 'Delete comment');
  await confirmDialog(page, 'Delete');
  await expect(getArticle(page, 'Good idea')).toBeHidden();

  await selectMenuAction(page, 'Try the library', 'Report comment');
  await page.getByRole('radio', { name: 'Something else' }).click();
  await tapButton(page, 'Send report');
  await expect(page.getByText('A moderator will take a look')).toBeVisible();
});

test('the server honours a notification setting', async ({ page }) => {
  const author = await createMember();
  const { postId } = await createPost(author);
  const userReference = getUserReference(backend.firestore, author.id);
  await openAsMember(page, author, '/inbox');
  await tapButton(page, 'Notification settings');
  await page.getByRole('switch', { name: 'Comments' }).click();
  await expect
    .poll(async () => (await userReference.collection('settings').doc('notifications').get()).get('comments'))
    .toBe(false);
  await createComment(await createMember(), postId, 'Try the library');
  expect((await userReference.collection('inbox').get()).size).toBe(0);
});

test('"My groups" shows the posts of joined groups, page by page', async ({ page }) => {
  const author = await createMember();
  const posts = [];
  for (let index = 0; index < 22; index++) {
    posts.push(await createPost(author, { groupId: 'teens', text: createUniqueText(`Tip ${index}`) }));
  }
  const otherPost = await createPost(author);
  await openAsMember(page, await createMember(), '/community');
  await tapButton(page, 'Groups');
  await expectHeading(page, 'Topic groups');
  await tapButton(page, 'Join Teens');
  await tapButton(page, 'Back');
  await page.getByRole('radio', { name: 'My groups' }).click();
  await expect(getArticle(page, otherPost.text)).toBeHidden();

  await getArticle(page, posts.at(-1).text).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 400);
    await expect(getArticle(page, posts[0].text)).toBeVisible({ timeout: 300 });
  }).toPass({ intervals: [0] });
});

test('offline, the feed stays readable and posting is disabled', async ({ page, context }) => {
  const { text } = await createPost(await createMember());
  await openAsMember(page, await createMember(), '/community');
  await expect(getArticle(page, text)).toBeVisible();
  await context.setOffline(true);
  await expect(page.getByText('Offline – showing saved data')).toBeVisible();
  await tapButton(page, 'New post');
  await expect(page.getByText('You can post when you’re back online')).toBeVisible();
  await tapButton(getArticle(page, text), '0 comments');
  await expect(page.getByText('You can comment when you’re back online')).toBeVisible();
});

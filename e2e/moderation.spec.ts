import { getUserReference } from '@kinroam/functions/core/users';
import { getPlaceReference } from '@kinroam/functions/places/placeDocuments';
import { MODERATOR } from '../dev/seed/members';
import { createMember, openAsMember } from './support/accounts';
import { createPost, createUniqueText, getArticle, selectMenuAction } from './support/community';
import { decideTarget, fileReport, getQueueCard, selectQueue, toPostTarget } from './support/moderation';
import { createReviewablePlace } from './support/reviews';
import { tapButton } from './support/signIn';
import { backend, expect, test } from './support/test';

async function readStatus(member) {
  return (await getUserReference(backend.firestore, member.id).get()).get('memberStatus');
}

async function createReportedPost() {
  const author = await createMember();
  const post = await createPost(author);
  await fileReport(toPostTarget(post));
  return { author, post };
}

test('acceptance 8: a post with three spam reports leaves the feed and enters the queue', async ({
  page,
}) => {
  const { post } = await createReportedPost();
  await fileReport(toPostTarget(post));
  await openAsMember(page, await createMember(), '/community');
  await selectMenuAction(page, post.text, 'Report');
  await page.getByRole('radio', { name: /^Spam/ }).click();
  await tapButton(page, 'Send report');
  await expect(page.getByRole('button', { name: 'New post', exact: true })).toBeVisible();
  await expect(getArticle(page, post.text)).toBeHidden();

  await openAsMember(page, MODERATOR, '/profile');
  await page.getByRole('button', { name: /^Moderation queue \d+ waiting/ }).click();
  const card = getQueueCard(page, post.text);
  await expect(card).toContainText('Reported by 3 members');
  await expect(card).toContainText('Hidden automatically');

  await card.click();
  await tapButton(page, 'Dismiss and restore');
  await expect(page.getByRole('heading', { name: 'Moderation queue' })).toBeVisible();
  await expect(card).toBeHidden();
  await page.goto('/community');
  await expect(getArticle(page, post.text)).toBeVisible();
});

test('a warned member reads why, and posts again after acknowledging', async ({ page }) => {
  const { author, post } = await createReportedPost();
  const sheet = page.getByRole('dialog');
  await openAsMember(page, MODERATOR, '/moderation');
  await getQueueCard(page, post.text).click();
  await tapButton(page, 'Warn');
  await sheet.getByRole('textbox').fill('No adverts, please.');
  await tapButton(sheet, 'Warn');
  await expect(page.getByText('Warning sent.')).toBeVisible();

  await openAsMember(page, author, '/profile');
  await expect(sheet).toContainText('No adverts, please.');
  await expect(sheet).toContainText(post.text);
  await tapButton(sheet, 'Close');
  await expect(sheet).toBeHidden();
  await tapButton(page, 'See why');
  await tapButton(sheet, 'I understand');
  await expect(sheet).toBeHidden();
  expect(await readStatus(author)).toBe('active');
});

test('a member who is suspended while in the app sees why and whom to contact', async ({ page }) => {
  const { author, post } = await createReportedPost();
  await openAsMember(page, author, '/community');
  await expect(getArticle(page, post.text)).toBeVisible();
  await decideTarget(toPostTarget(post), 'suspend', 'harassment', 'Repeated insults.');

  const sheet = page.getByRole('dialog', { name: 'Your account is suspended' });
  await expect(sheet).toContainText('Repeated insults.');
  await expect(sheet).toContainText(backend.getSettings().contactEmail);
});

test('the second of two moderators is told that the case has changed', async ({ page }) => {
  const { post } = await createReportedPost();
  await openAsMember(page, await createMember({ role: 'moderator' }), '/moderation');
  await getQueueCard(page, post.text).click();
  await expect(page.getByRole('button', { name: 'Dismiss', exact: true })).toBeVisible();
  await decideTarget(toPostTarget(post), 'hide', 'spam');

  await tapButton(page, 'Dismiss');
  await expect(page.getByText('This changed while you were looking at it')).toBeVisible();
  await expect(page.getByText('This is hidden from other members.')).toBeVisible();
});

test('a pending member is approved in two taps', async ({ page }) => {
  const member = await createMember({ status: 'pending', accountAgeDays: 900 });
  await openAsMember(page, MODERATOR, '/moderation');
  await selectQueue(page, 'New members');
  await getQueueCard(page, member.displayName).click();
  await tapButton(page, 'Approve');
  await expect.poll(() => readStatus(member)).toBe('active');
});

test('a proposed place is corrected and approved', async ({ page }) => {
  const { id: placeId, name } = await createReviewablePlace({
    name: createUniqueText('harbor swngs'),
    category: 'park',
    status: 'pending_review',
    createdBy: (await createMember()).id,
    updatedAt: 0,
  });

  await openAsMember(page, MODERATOR, '/moderation');
  await selectQueue(page, 'Places');
  await getQueueCard(page, name).click();
  await tapButton(page, 'Correct the details');
  await page.getByRole('textbox').first().fill('Harbour Swings');
  await page.getByRole('radio', { name: 'Playground' }).click();
  await tapButton(page, 'Save');
  await tapButton(page, 'Approve');
  await expect(page.getByText('It’s going on the map')).toBeVisible();

  expect((await getPlaceReference(backend.firestore, placeId).get()).data()).toMatchObject({
    status: 'visible',
    corrections: { name: 'Harbour Swings', category: 'playground' },
  });
});

import { getPhotoUrl } from '@kinroam/domain/photos';
import { executeAs } from '@kinroam/functions/core/executeAs';
import { saveReview } from '@kinroam/functions/reviews/saveReview';
import { createReviewRequest } from '../functions/test/reviewFixtures';
import { drawChequerboard } from '../functions/test/testImages';
import { createMember, openAsMember } from './support/accounts';
import { confirmPhoto, createReviewablePlace, providePhotos, uploadDraftPhoto } from './support/reviews';
import { tapButton } from './support/signIn';
import { backend, expect, test } from './support/test';

const getThumbnails = (page) => page.getByRole('button', { name: 'Open photo 1 of 1' });

async function postPhotoReview(author, content) {
  const [place, photoId] = await Promise.all([createReviewablePlace(), uploadDraftPhoto(author)]);
  await executeAs(
    backend,
    author.id,
    saveReview,
    createReviewRequest(place.id, { content, photoIds: [photoId] }),
  );
  return { placePath: `/places/${place.id}`, photoId };
}

async function choosePhotoOption(page, optionName) {
  await getThumbnails(page).first().click();
  await tapButton(page, 'Photo options');
  await tapButton(page.getByRole('dialog'), optionName);
}

async function requestAsGuest(page, photoId) {
  return (
    await page.request.get(getPhotoUrl(backend.getSettings().functionsBaseUrl, photoId, 'full'))
  ).status();
}

test('a child privacy report from the viewer hides the photo at once', async ({ page }) => {
  const { placePath, photoId } = await postPhotoReview(await createMember());
  await openAsMember(page, await createMember(), placePath);

  await choosePhotoOption(page, 'Report photo');
  await page.getByRole('radio', { name: 'A child’s privacy' }).click();
  await tapButton(page, 'Send report');

  await expect(page.getByRole('button', { name: 'Review options' })).toBeVisible();
  await expect(getThumbnails(page)).toHaveCount(0);
  expect(await requestAsGuest(page, photoId)).toBe(404);
});

test("a block from the viewer removes the member's review and photo, from the stored copy too", async ({
  page,
}) => {
  const author = await createMember();
  const { placePath } = await postPhotoReview(author);
  await openAsMember(page, await createMember(), placePath);
  await expect(getThumbnails(page)).toHaveCount(2);
  await page.route('**/getReviewOverview', (route) => route.abort());

  await choosePhotoOption(page, `Block ${author.displayName}`);
  await tapButton(page.getByRole('alertdialog'), 'Block');

  await expect(page.getByRole('heading', { name: 'What parents say' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Review options' })).toHaveCount(0);
  await expect(getThumbnails(page)).toHaveCount(0);
});

test("the photo of a held review loads with its author's token only", async ({ page }) => {
  const author = await createMember({ accountAgeDays: 0 });
  const text = 'Book the tickets at example.com before you go.';
  const { placePath, photoId } = await postPhotoReview(author, { text });

  await openAsMember(page, author, placePath);

  await expect
    .poll(() =>
      getThumbnails(page)
        .locator('img')
        .last()
        .evaluate((image) => image.naturalWidth),
    )
    .toBeGreaterThan(0);
  expect(await requestAsGuest(page, photoId)).toBe(404);
});

test('a public photo is refused to a request with an invalid token', async ({ request }) => {
  const { photoId } = await postPhotoReview(await createMember());
  const url = getPhotoUrl(backend.getSettings().functionsBaseUrl, photoId, 'full');

  const response = await request.get(url, { headers: { Authorization: 'Bearer expired' } });

  expect(response.status()).toBe(404);
});

test('signing out deletes the photos of a draft', async ({ page }) => {
  const member = await createMember();
  const hasDraftFiles = () => page.evaluate(() => caches.has('draft-photos'));
  await openAsMember(page, member, `/places/${(await createReviewablePlace()).id}`);
  await tapButton(page, 'Write review');
  await providePhotos(page, 'Choose photos', await drawChequerboard(400, 300).jpeg().toBuffer());
  await confirmPhoto(page);
  await page.goto('/profile');
  expect(await hasDraftFiles()).toBe(true);

  await tapButton(page, `Sign out ${member.email}`);
  await tapButton(page.getByRole('alertdialog'), 'Sign out');

  await expect.poll(hasDraftFiles).toBe(false);
});

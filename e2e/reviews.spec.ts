import { getPhotoUrl } from '@kinroam/domain/photos';
import { executeAs } from '@kinroam/functions/core/executeAs';
import { saveReview } from '@kinroam/functions/reviews/saveReview';
import sharp from 'sharp';
import { createReviewRequest } from '../functions/test/reviewFixtures';
import { drawChequerboard, GPS_EXIF, listMetadataKinds, measureDetail } from '../functions/test/testImages';
import { createMember, openAsMember } from './support/accounts';
import {
  confirmPhoto,
  createReviewablePlace,
  dragOnPhoto,
  fillReviewForm,
  getAuthorizationHeaders,
  getPhotoConfirmation,
  postReviewAsNewMember,
  providePhotos,
  REVIEW_TEXT,
  uploadDraftPhoto,
} from './support/reviews';
import { backend, expect, test } from './support/test';

const getPostButton = (page) => page.getByRole('button', { name: 'Post', exact: true });

async function openReviewForm(page, place) {
  await openAsMember(page, await createMember(), `/places/${place.id}`);
  await page.getByRole('button', { name: 'Write review' }).click();
}

test('acceptance 3: a photo is posted only after confirmation, blurred and without location', async ({
  page,
}) => {
  const jpeg = await drawChequerboard(1_000, 750)
    .withMetadata({ orientation: 6 })
    .withExifMerge(GPS_EXIF)
    .jpeg()
    .toBuffer();
  await openReviewForm(page, await createReviewablePlace());
  await fillReviewForm(page, 5);
  await providePhotos(page, 'Choose photos', jpeg);
  await expect(getPhotoConfirmation(page)).toBeEnabled();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(getPostButton(page)).toBeDisabled();

  await page.getByRole('button', { name: 'Tap to check for faces' }).click();
  await dragOnPhoto(page, [0.1, 0.1], [0.5, 0.4]);
  await confirmPhoto(page);
  await getPostButton(page).click();
  await page.getByRole('button', { name: 'Open photo 1 of 1' }).first().click();

  const photoUrl = await page.locator('img[src$="/full"]').last().getAttribute('src');
  const published = await (await page.request.get(photoUrl)).body();
  expect(await sharp(published).metadata()).toMatchObject({ width: 750, height: 1_000 });
  expect(await listMetadataKinds(published)).toEqual([]);
  expect(await measureDetail(published, { x: 0.1, y: 0.1, w: 0.4, h: 0.3 })).toBeLessThan(1);
  expect(await measureDetail(published, { x: 0.6, y: 0.5, w: 0.4, h: 0.5 })).toBeGreaterThan(15);
});

test('acceptance 4: a place is "New" until its third review, then shows 4.0', async ({ page }) => {
  const place = await createReviewablePlace();
  await postReviewAsNewMember(place.id, { content: { score: 5 } });
  await postReviewAsNewMember(place.id, { content: { score: 4 } });
  await openAsMember(page, await createMember(), `/places/${place.id}`);
  const familyScore = page.getByRole('group', { name: 'Family score' });
  await expect(familyScore).toContainText('New2 reviews');

  await page.getByRole('button', { name: 'Write review' }).click();
  await fillReviewForm(page, 3);
  await getPostButton(page).click();

  await expect(familyScore).toContainText('4.03 reviews');
});

test('a draft with a camera photo survives a failed upload and a restart', async ({ page }) => {
  const place = await createReviewablePlace();
  await openReviewForm(page, place);
  await fillReviewForm(page, 4);
  await page.getByRole('button', { name: 'Take a photo' }).click();
  await page.getByRole('button', { name: 'Continue' }).click();
  await providePhotos(page, 'Take the photo', await drawChequerboard(400, 300).jpeg().toBuffer());
  await confirmPhoto(page);
  await page.route('**/uploadPhoto', (route) => route.abort());
  await getPostButton(page).click();
  await expect(page.getByText('Not uploaded')).toBeVisible();

  await page.unroute('**/uploadPhoto');
  await page.goto(`/places/${place.id}`);
  await page.getByRole('button', { name: 'Write review' }).click();
  await expect(page.getByRole('textbox', { name: 'Your review' })).toHaveValue(REVIEW_TEXT);
  await getPostButton(page).click();

  await expect(page.getByRole('button', { name: 'Open photo 1 of 1' })).toHaveCount(2);
});

test('a member edits and then deletes their review', async ({ page }) => {
  const place = await createReviewablePlace();
  await openAsMember(page, await postReviewAsNewMember(place.id), `/places/${place.id}`);

  await page.getByRole('button', { name: 'Edit review' }).click();
  await fillReviewForm(page, 2);
  await getPostButton(page).click();
  await expect(page.getByRole('img', { name: '2 stars' })).toBeVisible();

  await page.getByRole('button', { name: 'Review options' }).click();
  await page.getByRole('button', { name: 'Delete review' }).click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Delete' }).click();
  await expect(page.getByRole('heading', { name: 'No reviews yet' })).toBeVisible();
});

test('"Tell us" turns an unknown amenity into a confirmed one', async ({ page }) => {
  await openAsMember(page, await createMember(), `/places/${(await createReviewablePlace()).id}`);

  await page.getByRole('button', { name: 'Tell us: Step-free access' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Yes' }).click();

  await expect(page.getByText('1 parent confirmed')).toBeVisible();
});

test("reviews narrow to the family's ages, and stay readable when the server is unreachable", async ({
  page,
}) => {
  const place = await createReviewablePlace();
  await postReviewAsNewMember(place.id, { content: { text: REVIEW_TEXT, childAgeBands: ['3-5'] } });
  await Promise.all(
    [1, 2, 3].map(() => postReviewAsNewMember(place.id, { content: { childAgeBands: ['13+'] } })),
  );
  await openAsMember(page, await createMember(), `/places/${place.id}`);
  await page.getByRole('button', { name: 'Ages like ours' }).click();
  await expect(page.getByText(REVIEW_TEXT)).toBeVisible();
  await expect(page.getByRole('button', { name: 'Review options' })).toHaveCount(1);

  await page.route(/\/(getPlace|getReviewOverview|listReviews)$/, (route) => route.abort());
  await page.goto(`/places/${place.id}`);
  await page.getByRole('button', { name: 'Ages like ours' }).click();

  await expect(page.getByText(REVIEW_TEXT)).toBeVisible();
  await expect(page.getByText('Offline – showing saved data')).toBeVisible();
});

test('a proposed place waits for a moderator', async ({ page }) => {
  const name = `Pocket garden ${Date.now()}`;
  const emptyArea = { name: null, lat: -46.5, lng: -70 };
  await openAsMember(page, await createMember({ home: emptyArea }));
  await page.getByRole('button', { name: 'Add a missing place' }).click();

  await page.getByRole('button', { name: 'The pin is in the right place' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await page.getByRole('radio', { name: 'Aquarium' }).click();
  await page.getByRole('checkbox', { name: 'This is a public place' }).click();
  await page.getByRole('button', { name: 'Send to a moderator' }).click();

  await expect(page.getByRole('heading', { name })).toBeVisible();
  await expect(page.getByText('Waiting for a moderator')).toBeVisible();
});

test('servePhoto answers neither for a draft nor for an original, not even to the owner', async ({
  request,
}) => {
  const owner = await createMember();
  const headers = await getAuthorizationHeaders(owner);
  const photoId = await uploadDraftPhoto(owner);
  const fetchPhoto = (variant) =>
    request.get(getPhotoUrl(backend.getSettings().functionsBaseUrl, photoId, variant), { headers });
  expect((await fetchPhoto('full')).status()).toBe(404);

  const place = await createReviewablePlace();
  await executeAs(backend, owner.id, saveReview, createReviewRequest(place.id, { photoIds: [photoId] }));

  expect((await fetchPhoto('original')).status()).toBe(404);
  expect((await fetchPhoto('full')).headers()).toMatchObject({
    'content-type': 'image/jpeg',
    'cache-control': 'private, no-store',
  });
});

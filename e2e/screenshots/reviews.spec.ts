import { executeAs } from '@kinroam/functions/core/executeAs';
import { saveReview } from '@kinroam/functions/reviews/saveReview';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import { findPlaceDataDirectory } from '../../dev/backend/paths';
import { createReviewRequest } from '../../functions/test/reviewFixtures';
import { drawImage } from '../../functions/test/testImages';
import { createMember, openAsMember } from '../support/accounts';
import { captureScreen } from '../support/captureScreen';
import {
  ARABIC_DISPLAY_NAME,
  LONG_DISPLAY_NAME,
  LONG_PLACE_NAMES,
  MULTILINGUAL_TEXTS,
  THAI_DISPLAY_NAME,
} from '../support/longText';
import {
  confirmPhoto,
  createReviewablePlace,
  dragOnPhoto,
  fillReviewForm,
  postReviewAsNewMember,
  providePhotos,
  REVIEW_TEXT,
  uploadDraftPhoto,
} from '../support/reviews';
import { backend, expect, test } from '../support/test';

const PHOTO_NAMES = ['climbing-wall', 'seesaw', 'hopscotch', 'spinning-circle'];

function loadPhoto(name) {
  const directory = findPlaceDataDirectory();
  const image =
    directory === null
      ? drawImage(800, 600, (x, y) => [x % 256, y % 256, name.length * 12])
      : sharp(readFileSync(path.join(directory, 'photos/playgrounds', `${name}.jpg`)))
          .rotate()
          .resize(1_000);
  return image.jpeg().toBuffer();
}

async function postReviewWithPhotos(placeId, displayName, text) {
  const member = await createMember({ displayName });
  const photoIds = [];
  for (const name of PHOTO_NAMES) {
    const jpegBase64 = (await loadPhoto(name)).toString('base64');
    photoIds.push(
      await uploadDraftPhoto(member, { jpegBase64, blurBoxes: [{ x: 0.4, y: 0.3, w: 0.15, h: 0.2 }] }),
    );
  }
  await executeAs(
    backend,
    member.id,
    saveReview,
    createReviewRequest(placeId, { photoIds, content: { text } }),
  );
  return member;
}

function scrollToTop(locator) {
  return locator.evaluate((element) => element.scrollIntoView({ block: 'start' }));
}

test('writing a review', async ({ page, context }) => {
  await openAsMember(page, await createMember(), `/places/${(await createReviewablePlace()).id}`);
  await page.getByRole('button', { name: 'Write review' }).click();
  await page.getByRole('button', { name: 'Post', exact: true }).click();
  await captureScreen(page, 'review-form-errors');
  await fillReviewForm(page, 4);
  await captureScreen(page, 'review-form');

  await page.getByRole('button', { name: 'Take a photo' }).click();
  await captureScreen(page, 'camera-permission');
  await page.getByRole('button', { name: 'Continue' }).click();
  await captureScreen(page, 'camera');
  await page.getByRole('button', { name: 'Close' }).click();

  await providePhotos(page, 'Choose photos', ...(await Promise.all(PHOTO_NAMES.slice(0, 2).map(loadPhoto))));
  await expect(page.getByText('No location data in this photo')).toBeVisible();
  await captureScreen(page, 'privacy-editor-empty');
  await dragOnPhoto(page, [0.15, 0.2], [0.4, 0.5]);
  await dragOnPhoto(page, [0.6, 0.4], [0.85, 0.7]);
  await captureScreen(page, 'privacy-editor');
  await confirmPhoto(page);
  await page.getByRole('button', { name: 'Back' }).click();
  await scrollToTop(page.getByRole('heading', { name: 'Photos' }));
  await captureScreen(page, 'review-form-photos');

  await context.setOffline(true);
  await scrollToTop(page.getByRole('heading', { name: 'What did you find?' }));
  await captureScreen(page, 'review-form-offline');
});

test('uploading a photo', async ({ page }) => {
  await openAsMember(page, await createMember(), `/places/${(await createReviewablePlace()).id}`);
  await page.getByRole('button', { name: 'Write review' }).click();
  await fillReviewForm(page, 4);
  await providePhotos(page, 'Choose photos', await loadPhoto('seesaw'));
  await confirmPhoto(page);

  const pendingRoute = new Promise((resolve) => void page.route('**/uploadPhoto', resolve, { times: 1 }));
  await page.getByRole('button', { name: 'Post', exact: true }).click();
  await scrollToTop(page.getByRole('heading', { name: 'Photos' }));
  await captureScreen(page, 'review-form-uploading');

  await page.route('**/uploadPhoto', (route) => route.abort());
  await (await pendingRoute).abort();
  await expect(page.getByText('Not uploaded')).toBeVisible();
  await captureScreen(page, 'review-form-upload-failed');
});

test('reading reviews', async ({ page }) => {
  const place = await createReviewablePlace();
  await Promise.all([1, 2].map(() => postReviewAsNewMember(place.id, { content: { text: REVIEW_TEXT } })));
  await postReviewWithPhotos(place.id, 'Muddy Boots', `${REVIEW_TEXT} `.repeat(9));
  const member = await postReviewWithPhotos(place.id, 'Kite Weather', REVIEW_TEXT);
  await openAsMember(page, member, `/places/${place.id}`);
  await scrollToTop(page.getByRole('heading', { name: 'Photos' }));
  await captureScreen(page, 'place-reviews');

  await page.getByRole('button', { name: 'Tell us: Step-free access' }).click();
  await captureScreen(page, 'amenity-vote');
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();

  await page.getByRole('button', { name: 'See all photos' }).click();
  await captureScreen(page, 'place-photos');
  await page.getByRole('button', { name: 'Open photo 5 of 8' }).click();
  await page.getByRole('button', { name: 'Next photo' }).click();
  await expect(page.getByRole('heading', { name: 'Photo 6 of 8' })).toBeVisible();
  await captureScreen(page, 'photo-viewer');
  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'Back' }).click();

  await page.getByRole('button', { name: 'See all 4 reviews' }).click();
  await captureScreen(page, 'review-list');

  await page.goto('/');
  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByRole('button', { name: 'My reviews' }).click();
  await captureScreen(page, 'own-reviews');
  await page.getByRole('radio', { name: 'Places I added' }).click();
  await captureScreen(page, 'own-places-empty');
});

test('reviews with long text', async ({ page }) => {
  const place = await createReviewablePlace({ name: LONG_PLACE_NAMES[0] });
  await postReviewAsNewMember(place.id, { content: { text: REVIEW_TEXT } });
  let member;
  for (const [index, displayName] of [LONG_DISPLAY_NAME, THAI_DISPLAY_NAME, ARABIC_DISPLAY_NAME].entries()) {
    member = await createMember({ displayName });
    const content = { text: MULTILINGUAL_TEXTS[index], childAgeBands: ['0-2', '6-9'] };
    await executeAs(backend, member.id, saveReview, createReviewRequest(place.id, { content }));
  }
  await openAsMember(page, await createMember(), `/places/${place.id}`);
  await page.getByRole('button', { name: 'See all 4 reviews' }).click();
  await captureScreen(page, 'review-list-long');
  await page.getByRole('button', { name: 'Review options' }).filter({ visible: true }).nth(2).click();
  await captureScreen(page, 'review-menu-long');

  for (const [index, status] of ['visible', 'pending_review', 'hidden'].entries()) {
    await createReviewablePlace({
      name: LONG_PLACE_NAMES[index],
      source: 'member',
      createdBy: member.id,
      status,
    });
  }
  await openAsMember(page, member, '/profile');
  await page.getByRole('button', { name: 'My reviews' }).click();
  await captureScreen(page, 'own-reviews-long');
  await page.getByRole('radio', { name: 'Places I added' }).click();
  await captureScreen(page, 'own-places');
});

test('reviews without data', async ({ page }) => {
  await page.route('**/getReviewOverview', (route) => route.abort());
  await openAsMember(page, await createMember(), `/places/${(await createReviewablePlace()).id}`);
  await page.getByText('The reviews didn’t load').scrollIntoViewIfNeeded();
  await captureScreen(page, 'place-reviews-error');

  await page.route('**/listOwnReviews', (route) => route.abort());
  await page.goto('/profile');
  await page.getByRole('button', { name: 'My reviews' }).click();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen(page, 'own-reviews-error');
  await page.route('**/listOwnReviews', () => {});
  await page.getByRole('button', { name: 'Retry' }).click();
  await captureScreen(page, 'own-reviews-loading');
});

test('adding a place', async ({ page, context }) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 37.7587, longitude: -122.4268 });
  await openAsMember(page, await createMember());
  await page.getByRole('button', { name: /show as a list/ }).click();
  await page.getByRole('button', { name: 'Add a missing place' }).dispatchEvent('click');
  await captureScreen(page, 'add-place-pin');

  await page.getByRole('button', { name: 'The pin is in the right place' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('The big slide');
  await page.getByRole('radio', { name: 'Playground' }).click();
  await page.getByRole('checkbox', { name: 'This is a public place' }).click();
  await captureScreen(page, 'add-place-form');

  await page.getByRole('button', { name: 'Send to a moderator' }).click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreen(page, 'add-place-similar');
});

import { executeAs } from '@kinroam/functions/core/executeAs';
import { saveReview } from '@kinroam/functions/reviews/saveReview';
import { createReviewRequest, storePlace } from '../../functions/test/reviewFixtures';
import { createUploadRequest } from '../../functions/test/testImages';
import { createMember, requestPasswordSignIn } from './accounts';
import { backend, expect } from './test';

export const REVIEW_TEXT = 'Plenty of shade, and the slide is just right for small legs.';

/** Far from the seeded places, whose counts other tests check. */
export function createReviewablePlace(overrides = {}) {
  const position = { lat: -43 - Math.random(), lng: -68 - Math.random() };
  return storePlace(backend.firestore, { name: 'Fern Hollow Playground', ...position, ...overrides });
}

export async function postReviewAsNewMember(placeId, overrides) {
  const member = await createMember();
  await executeAs(backend, member.id, saveReview, createReviewRequest(placeId, overrides));
  return member;
}

export async function getAuthorizationHeaders(member) {
  return { Authorization: `Bearer ${(await requestPasswordSignIn(member)).idToken}` };
}

/** Resolves to the draft's id. It goes over HTTP, because Playwright cannot run the operation's dynamic import. */
export async function uploadDraftPhoto(member, overrides) {
  const data = await createUploadRequest(overrides);
  const response = await fetch(`${backend.getSettings().functionsBaseUrl}/uploadPhoto`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', ...(await getAuthorizationHeaders(member)) },
    body: JSON.stringify({ data }),
  });
  expect(response.status).toBe(200);
  return data.photoId;
}

export async function fillReviewForm(page, score) {
  for (const label of ['Overall', 'Safety', 'Cleanliness', 'Kid fun']) {
    await page.getByRole('radio', { name: `${label}, ${score} star` }).click();
  }
  await page.getByRole('textbox', { name: 'Your review' }).fill(REVIEW_TEXT);
}

/** Presses the button called `buttonName`, and answers the file chooser that stands in for the phone. */
export async function providePhotos(page, buttonName, ...buffers) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: buttonName }).click();
  await (
    await fileChooser
  ).setFiles(buffers.map((buffer) => ({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer })));
}

/** Drags a finger over the Privacy editor's photo. Points are `[x, y]` in fractions of the photo. */
export async function dragOnPhoto(page, from, to) {
  const canvas = page.getByRole('img', { name: /^Your photo/ });
  await canvas.hover();
  const { x, y, width, height } = await canvas.locator('div').first().boundingBox();
  const session = await page.context().newCDPSession(page);
  const stepCount = 8;
  for (let step = 0; step <= stepCount; step++) {
    const [fractionX, fractionY] = from.map((value, axis) => value + ((to[axis] - value) * step) / stepCount);
    const touchPoints = [{ x: x + fractionX * width, y: y + fractionY * height }];
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints,
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

export function getPhotoConfirmation(page) {
  return page.getByRole('checkbox', { name: 'No child can be identified in this photo' });
}

export async function confirmPhoto(page) {
  await expect(page.getByText('No location data in this photo')).toBeVisible();
  await getPhotoConfirmation(page).click();
  await page.getByRole('button', { name: /^(Done|Next photo)$/ }).click();
}

import { readFamilyProfile } from '@kinroam/functions/accounts/profiles';
import { getPlaceId } from '@kinroam/scripts/place-import/readListings';
import { PORTS } from '../dev/emulatorSettings';
import { createEmail, createMember, openAsGuest, openAsMember } from './support/accounts';
import {
  addChild,
  expectHeading,
  signInWithPassword,
  signUp,
  submitDisplayName,
  tapButton,
} from './support/signIn';
import { backend, expect, SAN_FRANCISCO, test } from './support/test';

const PLACE_PATH = `/places/${getPlaceId('sample-exploratorium')}`;
const SAVE_LABEL = 'Save Exploratorium';
const REMOVE_LABEL = 'Remove Exploratorium from saved places';
const BACKEND_PORTS = [PORTS.auth, PORTS.firestore, PORTS.functions];

function isBackendUrl(url) {
  return BACKEND_PORTS.includes(Number(url.port));
}

async function countSavedPlaces({ id }) {
  return (await backend.firestore.collection(`users/${id}/savedPlaces`).get()).size;
}

test('Family setup resumes at the step where it was left, and stores a rounded home', async ({
  page,
  context,
}) => {
  const email = createEmail();
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation(SAN_FRANCISCO);
  await page.goto('/');
  await signUp(page, { email, password: 'first password' });
  await submitDisplayName(page, 'Puddle Jumpers');
  await tapButton(page, 'Use my current location');
  await tapButton(page, 'Continue');

  await page.goto('/');
  await expectHeading(page, 'Who’s coming along?');
  await addChild(page, '3–5', ['Animals', 'Stroller friendly']);
  await tapButton(page, 'Continue');
  await tapButton(page, 'Accept and join');
  await page.getByRole('tab', { name: 'Profile' }).click();
  await expect(page.getByText('Awaiting approval')).toBeVisible();

  const { uid } = await backend.auth.getUserByEmail(email);
  expect(await readFamilyProfile(backend.firestore, uid)).toMatchObject({
    home: { lat: 37.77, lng: -122.45 },
    children: [{ ageBand: '3-5', interests: ['animals'], needs: ['stroller_friendly'] }],
  });
});

test('the profile shows an edited name, child and home area', async ({ page }) => {
  await openAsMember(page, await createMember(), '/profile');
  await tapButton(page, 'Change display name');
  await page.getByRole('textbox', { name: 'Display name' }).fill('Kite Flyers');
  await tapButton(page, 'Save');
  await tapButton(page, 'Edit your family');
  await addChild(page, '6–9');
  await tapButton(page, 'Search for a town or city');
  await page.getByRole('textbox', { name: 'Search a town or city' }).fill('munchen');
  await page
    .getByRole('button', { name: /^Munich/ })
    .first()
    .click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await tapButton(page, 'Back');

  for (const text of ['Kite Flyers', 'Aged 6–9', 'Munich']) {
    await expect(page.getByText(text, { exact: true }).filter({ visible: true })).toBeVisible();
  }
});

test('a guest’s save explains itself, leads to sign-in and then completes', async ({ page }) => {
  const member = await createMember({
    children: [{ ageBand: '6-9', interests: [], needs: ['quiet_space'] }],
  });
  await openAsGuest(page, PLACE_PATH);
  await tapButton(page, SAVE_LABEL);
  await expectHeading(page, 'Sign in to save places');
  await signInWithPassword(page, member);

  await expect(page.getByRole('button', { name: REMOVE_LABEL })).toBeVisible();
  await expect(page.getByText('Suits ages 6–9')).toBeVisible();
  await expect.poll(() => countSavedPlaces(member)).toBe(1);
});

test('a save made offline survives a restart and reaches the server later', async ({ page, context }) => {
  const member = await createMember();
  await openAsMember(page, member, PLACE_PATH);
  await expect(page.getByRole('button', { name: SAVE_LABEL })).toBeVisible();
  await context.route(isBackendUrl, (route) => route.abort('internetdisconnected'));
  await tapButton(page, SAVE_LABEL);

  await page.goto('/profile');
  await tapButton(page, `Sign out ${member.email}`);
  await expect(page.getByText('1 change is only on this phone')).toBeVisible();
  await tapButton(page, 'Cancel');
  await page.getByRole('button', { name: 'Saved places 1 place' }).click();
  await expect(page.getByRole('button', { name: REMOVE_LABEL })).toBeVisible();
  expect(await countSavedPlaces(member)).toBe(0);

  await context.unrouteAll();
  await page.reload();
  await expect.poll(() => countSavedPlaces(member)).toBe(1);
});

test('a stored session opens the map while every backend request is unanswered', async ({
  page,
  context,
}) => {
  const member = await createMember();
  await context.route(isBackendUrl, () => {});
  await openAsMember(page, member);
  await expect(page.getByRole('tab', { name: 'Map' })).toHaveAttribute('aria-selected', 'true');
  await expect(page.frameLocator('iframe').locator('canvas')).toBeVisible();
  await page.getByRole('tab', { name: 'Profile' }).click();
  await expect(page.getByText(member.displayName)).toBeVisible();
});

test('a second user on the same phone sees nothing of the first', async ({ page }) => {
  const first = await createMember({ children: [{ ageBand: '13+', interests: [], needs: [] }] });
  const second = await createMember();
  await openAsMember(page, first, PLACE_PATH);
  await tapButton(page, SAVE_LABEL);
  await expect.poll(() => countSavedPlaces(first)).toBe(1);
  await tapButton(page, 'Back');
  await page.getByRole('tab', { name: 'Profile' }).click();
  await tapButton(page, `Sign out ${first.email}`);
  await tapButton(page.getByRole('alertdialog'), 'Sign out');

  await signInWithPassword(page, second);
  await page.getByRole('tab', { name: 'Profile' }).click();
  await expect(page.getByRole('button', { name: 'Saved places None yet' })).toBeVisible();
  await expect(page.getByText('Aged 3–5')).toBeVisible();
  await expect(page.getByText('Aged 13+')).toHaveCount(0);
  const storedText = await page.evaluate(() => JSON.stringify(localStorage));
  for (const text of [first.id, first.email, 'Exploratorium']) expect(storedText).not.toContain(text);
});

import { SIGN_IN_LINK_PATH } from '@kinroam/domain/accounts';
import { AGE_BANDS, INTERESTS, NEEDS } from '@kinroam/domain/places';
import { getPlaceId } from '@kinroam/scripts/place-import/readListings';
import { createReviewTotals } from '../../packages/domain/test/placeFixtures';
import { MAIN_MEMBER } from '../../dev/seed/members';
import { createEmail, createMember, openAsGuest, openAsMember } from '../support/accounts';
import { captureScreen } from '../support/captureScreen';
import { CJK_DISPLAY_NAME, LONG_DISPLAY_NAME, LONG_PLACE_NAMES } from '../support/longText';
import { waitForMail } from '../support/mail';
import { storePlace } from '../support/placeDetail';
import {
  addChild,
  expectHeading,
  fillCredentials,
  signInWithPassword,
  submitDisplayName,
  tapButton,
} from '../support/signIn';
import { backend, expect, test } from '../support/test';

const PLACE_PATH = `/places/${getPlaceId('sample-exploratorium')}`;

test('sign-in by link', async ({ page }) => {
  const { id, email } = await createMember({ status: 'pending' });
  await backend.auth.updateUser(id, { emailVerified: false });
  await page.goto('/');
  await expectHeading(page, 'Kinroam');
  await captureScreen(page, 'welcome');
  await signInWithPassword(page, { email, password: 'not the password' });
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'sign-in-refused');
  await tapButton(page, 'E-mail me a link');
  await expectHeading(page, 'Check your mail');
  await captureScreen(page, 'check-mail');

  const { html, url, appPath } = await waitForMail(email);
  await page.goto(url);
  await captureScreen(page, 'sign-in-link-page');
  await page.setContent(html);
  await captureScreen(page, 'sign-in-mail');
  const pendingRoute = new Promise(
    (resolve) => void page.route('**/redeemSignInLink', resolve, { times: 1 }),
  );
  await page.goto(appPath);
  await expect(page.getByText('Signing you in…')).toBeVisible();
  await captureScreen(page, 'sign-in-link-redeeming');
  await (await pendingRoute).continue();
  await expectHeading(page, 'We’ve secured your account');
  await captureScreen(page, 'account-recovered');
  await tapButton(page, 'Choose a new password');
  await captureScreen(page, 'new-password');
  await page.goto(appPath);
  await expectHeading(page, 'That link didn’t work');
  await captureScreen(page, 'sign-in-link-used');
});

test('sign-in link from another device', async ({ page }) => {
  await openAsGuest(page, `/${SIGN_IN_LINK_PATH}?token=${'a'.repeat(43)}`);
  await expectHeading(page, 'One more step');
  await captureScreen(page, 'sign-in-link-address');
});

test('sign-up and Family setup', async ({ page }) => {
  await page.goto('/');
  await tapButton(page, 'Create an account');
  await captureScreen(page, 'sign-up');
  await tapButton(page, 'Create account');
  await captureScreen(page, 'sign-up-errors');
  await fillCredentials(page, { email: createEmail(), password: 'first password' });
  await tapButton(page, 'Create account');
  await expectHeading(page, 'What should we call you?');
  await captureScreen(page, 'setup-name');
  await submitDisplayName(page, 'Puddle Jumpers');
  await captureScreen(page, 'setup-home');
  await tapButton(page, 'Skip for now');
  await addChild(page, '3–5', ['Animals', 'Water', 'Stroller friendly']);
  await captureScreen(page, 'setup-children');
  await page.getByRole('button', { name: 'Aged 3–5' }).click();
  await captureScreen(page, 'setup-child-sheet');
  await tapButton(page, 'Close');
  await tapButton(page, 'Continue');
  await captureScreen(page, 'setup-rules');
  await tapButton(page, 'Accept and join');
  await page.getByRole('tab', { name: 'Profile' }).click();
  await expect(page.getByText('Confirm your e-mail address')).toBeVisible();
  await captureScreen(page, 'profile-pending');
});

test('guest', async ({ page }) => {
  await openAsGuest(page, '/profile');
  await tapButton(page, 'About and credits');
  await captureScreen(page, 'about');
  await tapButton(page, 'Back');
  await captureScreen(page, 'profile-guest');
  await tapButton(page, 'Community rules');
  await captureScreen(page, 'community-rules');
  await page.goto('/saved');
  await expectHeading(page, 'Sign in to save places');
  await captureScreen(page, 'saved-places-guest');
  await page.goto(PLACE_PATH);
  await tapButton(page, 'Save Exploratorium');
  await captureScreen(page, 'access-guest');
});

test('profile and saved places', async ({ page }) => {
  const { displayName, home, children } = MAIN_MEMBER;
  const member = await createMember({ displayName, home, children });
  await openAsMember(page, member, '/saved');
  await expectHeading(page, 'Nothing saved yet');
  await captureScreen(page, 'saved-places-empty');
  await page.goto(PLACE_PATH);
  await tapButton(page, 'Save Exploratorium');
  await page.getByText('Changing table').first().scrollIntoViewIfNeeded();
  await captureScreen(page, 'place-family-fit');
  await page.goto('/profile');
  await page.getByRole('button', { name: 'Saved places 1 place' }).click();
  await captureScreen(page, 'saved-places');
  await tapButton(page, 'Back');
  await tapButton(page, 'Edit your family');
  await captureScreen(page, 'edit-family');
  await tapButton(page, 'Back');
  await captureScreen(page, 'profile');
  await tapButton(page, `Sign out ${member.email}`);
  await captureScreen(page, 'sign-out-confirmation');
  await tapButton(page.getByRole('alertdialog'), 'Cancel');

  await backend.firestore.doc(`users/${member.id}`).update({ memberStatus: 'suspended' });
  await expect(page.getByText('Account suspended')).toBeVisible();
  await captureScreen(page, 'profile-suspended');
  await tapButton(page, 'Edit your family');
  await captureScreen(page, 'access-suspended');
});

test('profile with long text', async ({ page, context }) => {
  const member = await createMember({
    displayName: LONG_DISPLAY_NAME,
    home: { name: LONG_PLACE_NAMES[1], lat: 53.22, lng: -4.2 },
    children: AGE_BANDS.map((ageBand) => ({ ageBand, interests: [...INTERESTS], needs: [...NEEDS] })),
    status: 'warned',
  });
  await openAsMember(page, member, '/profile');
  await expect(page.getByText('You have a warning')).toBeVisible();
  await captureScreen(page, 'profile-long-warned');

  const userReference = backend.firestore.doc(`users/${member.id}`);
  await userReference.update({ memberStatus: 'declined', displayName: CJK_DISPLAY_NAME });
  await expect(page.getByText('Membership not approved')).toBeVisible();
  await context.setOffline(true);
  await captureScreen(page, 'profile-declined-offline');
  await tapButton(page, 'Change display name');
  await captureScreen(page, 'profile-edit-name');
});

test('saved places with long text', async ({ page, context }) => {
  await openAsMember(page, await createMember({ status: 'pending' }), '/saved');
  for (const name of LONG_PLACE_NAMES) {
    await page.goto(
      await storePlace({
        name,
        locality: LONG_PLACE_NAMES[1],
        reviewTotals: createReviewTotals(56_789, 12_345),
      }),
    );
    await tapButton(page, `Save ${name}`);
    await expect(page.getByRole('button', { name: `Remove ${name}` })).toBeVisible();
  }
  await tapButton(page, 'Write review');
  await captureScreen(page, 'access-pending');

  await page.goto('/saved');
  await expect(page.getByText(LONG_PLACE_NAMES[0])).toBeVisible();
  await context.setOffline(true);
  await captureScreen(page, 'saved-places-long-offline');
});

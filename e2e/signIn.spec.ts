import {
  createEmail,
  createMember,
  openAsGuest,
  openAsMember,
  requestPasswordSignIn,
} from './support/accounts';
import { waitForMail } from './support/mail';
import { completeFamilySetup, expectHeading, signInWithPassword, signUp, tapButton } from './support/signIn';
import { backend, expect, test } from './support/test';

const NEW_PASSWORD = 'a new password';

async function requestLink(page, email, buttonName = 'E-mail me a link') {
  await tapButton(page, 'Sign in');
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await tapButton(page, buttonName);
  await expectHeading(page, 'Check your mail');
}

async function saveNewPassword(page) {
  await page.getByLabel('New password', { exact: true }).fill(NEW_PASSWORD);
  await tapButton(page, 'Save password');
}

async function expectProfile(page, displayName) {
  await page.getByRole('tab', { name: 'Profile' }).click();
  await expect(page.getByText(displayName, { exact: true })).toBeVisible();
}

test('a guest passes Welcome once', async ({ page }) => {
  await page.goto('/');
  await tapButton(page, 'Look around as a guest');
  await page.reload();
  await page.getByRole('tab', { name: 'Profile' }).click();
  await expectHeading(page, 'Make Kinroam yours');
});

test('a refused password keeps the form, and an untidy address signs in', async ({ page }) => {
  const member = await createMember();
  await page.goto('/');
  await signInWithPassword(page, { email: ` ${member.email.toUpperCase()} `, password: 'not the password' });
  await expect(page.getByText('That e-mail and password don’t match')).toBeVisible();

  await page.getByLabel('Password', { exact: true }).fill(member.password);
  await tapButton(page, 'Sign in');
  await expectProfile(page, member.displayName);
});

test('after sign-up, the verification link opened in the same session keeps the password', async ({
  page,
}) => {
  const credentials = { email: createEmail(), password: 'first password' };
  await page.goto('/');
  await signUp(page, credentials);
  await completeFamilySetup(page);
  await page.getByRole('tab', { name: 'Profile' }).click();
  await expect(page.getByText('Confirm your e-mail address')).toBeVisible();

  await page.goto((await waitForMail(credentials.email)).appPath);
  await expectProfile(page, 'Puddle Jumpers');
  expect((await backend.auth.getUserByEmail(credentials.email)).emailVerified).toBe(true);
  expect(await requestPasswordSignIn(credentials)).toHaveProperty('idToken');
});

test('a link that a mail scanner opened first still signs in, once', async ({ page, request }) => {
  const member = await createMember();
  await page.goto('/');
  await requestLink(page, member.email);
  await tapButton(page, 'Send it again');
  const { url, appPath } = await waitForMail(member.email, 2);
  expect(await (await request.get(url)).text()).toContain(`href="kinroam:/${appPath}"`);

  await page.goto(appPath);
  await expectProfile(page, member.displayName);
  await page.goto(appPath);
  await expect(page.getByText('This link has already been used')).toBeVisible();
});

test('a link opened on another phone asks for the address that it was sent to', async ({ page }) => {
  const email = createEmail();
  await page.goto('/');
  await requestLink(page, email);
  await page.evaluate(() => localStorage.clear());

  await page.goto((await waitForMail(email)).appPath);
  await page.getByRole('textbox', { name: 'E-mail' }).fill(createEmail());
  await tapButton(page, 'Continue');
  await expect(page.getByText('This link was sent to a different address.')).toBeVisible();
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await tapButton(page, 'Continue');
  await expectHeading(page, 'What should we call you?');
});

test('"Forgot password" is a link followed by a new password', async ({ page }) => {
  const { email } = await createMember();
  await openAsGuest(page, '/profile');
  await requestLink(page, email, 'Forgot password?');
  await page.goto((await waitForMail(email)).appPath);
  await saveNewPassword(page);
  await expect(page.getByText('Password saved')).toBeVisible();
  expect(await requestPasswordSignIn({ email, password: NEW_PASSWORD })).toHaveProperty('idToken');
});

test('changing the password of an old session asks for the current one first', async ({ page }) => {
  const member = await createMember();
  await openAsMember(page, member, '/profile');
  // The emulator never asks for a recent sign-in, so production's refusal is supplied.
  const refusal = { error: { code: 400, message: 'CREDENTIAL_TOO_OLD_LOGIN_AGAIN' } };
  await page.route(/accounts:update/, (route) => route.fulfill({ status: 400, json: refusal }), { times: 1 });
  await tapButton(page, 'Change password');
  await saveNewPassword(page);

  await page.getByRole('dialog').getByLabel('Password', { exact: true }).fill(member.password);
  await tapButton(page, 'Confirm');
  await expect(page.getByText('Password saved')).toBeVisible();
  expect(await requestPasswordSignIn({ ...member, password: NEW_PASSWORD })).toHaveProperty('idToken');
});

test('changing the password signs out another phone at once, and not this one', async ({ page, browser }) => {
  const member = await createMember();
  const otherPage = await browser.newPage();
  await openAsMember(otherPage, member, '/profile');
  await expectProfile(otherPage, member.displayName);
  // auth_time counts whole seconds.
  await otherPage.waitForTimeout(1_000);

  await openAsMember(page, member, '/profile');
  await tapButton(page, 'Change password');
  await saveNewPassword(page);
  await expect(otherPage.getByRole('button', { name: 'Look around as a guest' })).toBeVisible();
  await otherPage.close();

  await backend.firestore.doc(`users/${member.id}`).update({ displayName: 'Still Here' });
  await expectProfile(page, 'Still Here');
});

test('a link ends the password and session of whoever registered the address unverified', async ({
  page,
  browser,
}) => {
  const stranger = await createMember({ status: 'pending', displayName: 'Stranger' });
  await backend.auth.updateUser(stranger.id, { emailVerified: false });
  const strangerPage = await browser.newPage();
  await openAsMember(strangerPage, stranger, '/profile');
  await expectProfile(strangerPage, 'Stranger');

  await page.goto('/');
  await requestLink(page, stranger.email);
  await page.goto((await waitForMail(stranger.email)).appPath);
  await expectHeading(page, 'We’ve secured your account');
  await expect(strangerPage.getByRole('button', { name: 'Look around as a guest' })).toBeVisible();
  expect(await requestPasswordSignIn(stranger)).toHaveProperty('error');
  await strangerPage.close();

  await tapButton(page, 'That wasn’t me: start afresh');
  await tapButton(page, 'Start afresh');
  await expect(page.getByRole('textbox', { name: 'Display name' })).toBeEmpty();
});

import { expect } from './test';

export function tapButton(scope, name) {
  return scope.getByRole('button', { name, exact: true }).click();
}

export function expectHeading(page, name) {
  return expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
}

export async function fillCredentials(page, { email, password }) {
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
}

/** Signs in from a screen that offers "Sign in". */
export async function signInWithPassword(page, credentials) {
  await tapButton(page, 'Sign in');
  await expectHeading(page, 'Welcome back');
  // A sheet that led here has its own "Sign in" until it has slid away.
  await expect(page.getByRole('dialog')).toBeHidden();
  await fillCredentials(page, credentials);
  await tapButton(page, 'Sign in');
}

/** Signs up from Welcome, and stops at the first step of Family setup. */
export async function signUp(page, credentials) {
  await tapButton(page, 'Create an account');
  await fillCredentials(page, credentials);
  await tapButton(page, 'Create account');
  await expectHeading(page, 'What should we call you?');
}

export async function submitDisplayName(page, displayName) {
  await page.getByRole('textbox', { name: 'Display name' }).fill(displayName);
  await tapButton(page, 'Continue');
  await expectHeading(page, 'Where’s home?');
}

export async function addChild(page, ageBand, choices = []) {
  await page.getByRole('button', { name: /^Add (a|another) child$/ }).click();
  await page.getByRole('radio', { name: ageBand }).click();
  for (const name of choices) await page.getByRole('dialog').getByRole('checkbox', { name }).click();
  await tapButton(page.getByRole('dialog'), 'Save');
  await expect(page.getByRole('dialog')).toBeHidden();
}

/** Completes Family setup with no home area and one child aged 3 to 5, and accepts the rules. */
export async function completeFamilySetup(page, displayName = 'Puddle Jumpers') {
  await submitDisplayName(page, displayName);
  await tapButton(page, 'Skip for now');
  await addChild(page, '3–5');
  await tapButton(page, 'Continue');
  await tapButton(page, 'Accept and join');
  await expect(page.getByRole('heading', { name: 'Community rules' })).toBeHidden();
}

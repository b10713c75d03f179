import { getPublicPageUrl } from '@kinroam/domain/account-data';
import { createMember, openAsMember } from '../support/accounts';
import { captureScreen } from '../support/captureScreen';
import { tapButton } from '../support/signIn';
import { backend, expect, test } from '../support/test';

test('account deletion', async ({ page, context }) => {
  await openAsMember(page, await createMember(), '/profile');
  await page.getByRole('button', { name: 'Contact us' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'profile-your-data');
  await tapButton(page, 'Delete account');
  await captureScreen(page, 'delete-account');
  await tapButton(page, 'Delete my account');
  await captureScreen(page, 'delete-account-confirmation');
  await tapButton(page, 'Keep my account');
  await context.setOffline(true);
  await expect(page.getByText('You need a connection to delete your account.')).toBeVisible();
  await page.getByText('Moderation records').scrollIntoViewIfNeeded();
  await captureScreen(page, 'delete-account-offline');
});

test('public pages', async ({ page }) => {
  await page.goto('/');
  await tapButton(page, 'Create an account');
  await captureScreen(page, 'sign-up-links');
  for (const pageName of ['privacy', 'contact']) {
    await page.goto(getPublicPageUrl(backend.getSettings().functionsBaseUrl, pageName));
    await captureScreen(page, `page-${pageName}`);
  }
});

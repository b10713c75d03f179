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
  const error = {
    status: 'FAILED_PRECONDITION',
    details: { reason: 'recent_sign_in_required', retryAt: null },
  };
  await page.route('**/deleteAccount', (route) => route.fulfill({ status: 400, json: { error } }));
  await tapButton(page, 'Delete for good');
  await expect(page.getByRole('dialog', { name: 'Confirm that it’s you' })).toBeVisible();
  await captureScreen(page, 'reauthentication');
  await tapButton(page, 'Close');
  await context.setOffline(true);
  await expect(page.getByText('You need a connection to delete your account.')).toBeVisible();
  await page.getByText('Moderation records').scrollIntoViewIfNeeded();
  await captureScreen(page, 'delete-account-offline');
});

test('public pages', async ({ page }) => {
  for (const pageName of ['privacy', 'contact']) {
    await page.goto(getPublicPageUrl(backend.getSettings().functionsBaseUrl, pageName));
    await captureScreen(page, `page-${pageName}`);
  }
});

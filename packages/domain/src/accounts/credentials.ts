import { z } from 'zod';
import { MINUTE_MS } from '../time';

export const MAX_EMAIL_LENGTH = 254;
export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 128;

export const SIGN_IN_LINK_LIFETIME_MINUTES = 15;
/** The deep link after `kinroam://` that redeems a link. */
export const SIGN_IN_LINK_PATH = 'sign-in-link';

/** How long after signing in a member may change the password or delete data. Firebase Auth uses the same. */
export const RECENT_SIGN_IN_MS = 5 * MINUTE_MS;

// The messages of these schemas are keys of the app's `auth.validation` text.

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .pipe(z.email('email_invalid').max(MAX_EMAIL_LENGTH, 'email_invalid'));

export const currentPasswordSchema = z.string().min(1, 'password_missing');

export const newPasswordSchema = z
  .string()
  .min(MIN_PASSWORD_LENGTH, 'password_too_short')
  .max(MAX_PASSWORD_LENGTH, 'password_too_long');

/** 32 random bytes in base64url. */
export const signInTokenSchema = z.string().regex(/^[\w-]{43}$/);

/** Every link signs in. The purpose selects the e-mail's wording and the screen that follows. */
export const signInLinkPurposeSchema = z.enum([
  'sign_in',
  'verify_email',
  'reset_password',
  'reauthenticate',
]);
export type SignInLinkPurpose = z.infer<typeof signInLinkPurposeSchema>;

export function isRecentSignIn(signedInAt: number, now: number): boolean {
  return now - signedInAt <= RECENT_SIGN_IN_MS;
}

import { z } from 'zod';

const MAX_EMAIL_LENGTH = 254;
export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 128;

export const SIGN_IN_LINK_LIFETIME_MINUTES = 15;
/** The deep link after `kinroam://` that redeems a link. */
export const SIGN_IN_LINK_PATH = 'sign-in-link';

export const emailSchema = z.string().trim().toLowerCase().pipe(z.email().max(MAX_EMAIL_LENGTH));

export const currentPasswordSchema = z.string().min(1);

export const newPasswordSchema = z.string().min(MIN_PASSWORD_LENGTH).max(MAX_PASSWORD_LENGTH);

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

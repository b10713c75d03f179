import {
  requestSignInLinkContract,
  SIGN_IN_LINK_LIFETIME_MINUTES,
  type SignInLinkPurpose,
} from '@kinroam/domain/accounts';
import { HOUR_MS } from '@kinroam/domain/time';
import { computeHash } from '../core/computeHash';
import { SMTP_URL_SECRET } from '../core/dependencies';
import { definePublicOperation } from '../core/operation';
import { refundRateLimit } from '../core/rateLimits';
import type { RequestLimit } from '../core/requestThrottle';
import type { LinkMail } from '../mail/linkMail';
import { sendMail } from '../mail/sendMail';
import { SIGN_IN_LINK_PAGE_NAME } from './signInLinkPage';
import { createSignInLink, SIGN_IN_LINK_LIMIT } from './signInLinks';

/** Stops one caller from mailing many recipients. Parents behind one carrier address share it. */
const CLIENT_ADDRESS_LIMIT: RequestLimit = { maxCount: 100, windowMs: HOUR_MS };

const MAIL_TEXT: Record<SignInLinkPurpose, Omit<LinkMail, 'url' | 'footnote'>> = {
  sign_in: {
    subject: 'Sign in to Kinroam',
    introduction: 'Open this on the phone where you use Kinroam. No password needed.',
    buttonLabel: 'Sign in',
  },
  verify_email: {
    subject: 'Confirm your e-mail address',
    introduction:
      'Welcome to Kinroam! Open this on the phone where you signed up, so that a moderator can approve your membership.',
    buttonLabel: 'Confirm my address',
  },
  reset_password: {
    subject: 'Choose a new Kinroam password',
    introduction:
      'Open this on the phone where you use Kinroam. We’ll sign you in and ask for a new password.',
    buttonLabel: 'Choose a new password',
  },
  reauthenticate: {
    subject: 'Confirm that it’s you',
    introduction: 'Open this on the phone where you use Kinroam to carry on with the change to your account.',
    buttonLabel: 'Yes, it’s me',
  },
};

const FOOTNOTE = `The link works once, for ${SIGN_IN_LINK_LIFETIME_MINUTES} minutes. Don’t forward it. If you didn’t ask for it, you can ignore this e-mail.`;

/** Never looks the address up, so neither the reply nor its timing shows whether an account exists. */
export const requestSignInLink = definePublicOperation(
  requestSignInLinkContract,
  async (context, { email, purpose }) => {
    const settings = context.getSettings();
    const token = await createSignInLink(context, email, purpose);
    const url = `${settings.functionsBaseUrl}/${SIGN_IN_LINK_PAGE_NAME}?token=${token}`;
    try {
      await sendMail(settings, email, { ...MAIL_TEXT[purpose], url, footnote: FOOTNOTE });
    } catch (error) {
      // Otherwise the attempts during an SMTP outage would lock the address out for an hour after it.
      await refundRateLimit(context.firestore, SIGN_IN_LINK_LIMIT, computeHash(email));
      throw error;
    }
    return {};
  },
  { secrets: [SMTP_URL_SECRET], maxInstances: 2, clientAddressLimit: CLIENT_ADDRESS_LIMIT },
);

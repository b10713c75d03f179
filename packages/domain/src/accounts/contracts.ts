import { z } from 'zod';
import { defineContract, documentIdSchema, emptyPayloadSchema } from '../callable';
import { userSchema } from '../membership';
import { emailSchema, signInLinkPurposeSchema, signInTokenSchema } from './credentials';
import { displayNameSchema } from './displayName';

/** Answers alike for known and unknown addresses. */
export const requestSignInLinkContract = defineContract({
  name: 'requestSignInLink',
  access: 'public',
  request: z.object({ email: emailSchema, purpose: signInLinkPurposeSchema }),
  response: emptyPayloadSchema,
});

export const redeemSignInLinkContract = defineContract({
  name: 'redeemSignInLink',
  access: 'public',
  request: z.object({ token: signInTokenSchema, email: emailSchema }),
  response: z.object({
    customToken: z.string(),
    purpose: signInLinkPurposeSchema,
    /** The account was unverified and the caller was not signed in to it, so its password and sessions ended. */
    wasPasswordRevoked: z.boolean(),
  }),
});

/** Creates the caller's user document if it is missing. */
export const ensureUserContract = defineContract({
  name: 'ensureUser',
  access: 'authenticated',
  request: emptyPayloadSchema,
  response: userSchema,
});

/** Refuses, from now on, every session that signed in before the caller's. */
export const revokeOlderSessionsContract = defineContract({
  name: 'revokeOlderSessions',
  access: 'account',
  request: emptyPayloadSchema,
  response: emptyPayloadSchema,
});

export const setDisplayNameContract = defineContract({
  name: 'setDisplayName',
  access: 'account',
  request: z.object({ displayName: displayNameSchema }),
  response: userSchema,
});

export const acceptRulesContract = defineContract({
  name: 'acceptRules',
  access: 'account',
  request: emptyPayloadSchema,
  response: userSchema,
});

/** Discards the name, family, saved places and trips of an account that has never been approved. */
export const resetProfileContract = defineContract({
  name: 'resetProfile',
  access: 'account',
  request: emptyPayloadSchema,
  response: userSchema,
});

export const approveMemberContract = defineContract({
  name: 'approveMember',
  access: 'moderator',
  request: z.object({ userId: documentIdSchema }),
  response: emptyPayloadSchema,
});

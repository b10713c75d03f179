import { SIGN_IN_LINK_LIFETIME_MINUTES, type SignInLinkPurpose } from '@kinroam/domain/accounts';
import { OperationError } from '@kinroam/domain/callable';
import { HOUR_MS, MINUTE_MS } from '@kinroam/domain/time';
import { Timestamp, type CollectionReference, type Firestore } from 'firebase-admin/firestore';
import { randomBytes } from 'node:crypto';
import { getCollection } from '../core/collections';
import { computeHash } from '../core/computeHash';
import type { Dependencies } from '../core/dependencies';
import { checkRateLimit, type RateLimit } from '../core/rateLimits';

/** Per address. */
export const SIGN_IN_LINK_LIMIT: RateLimit = { name: 'signInLink', maxCount: 6, windowMs: HOUR_MS };

/** The document `signInLinks/{hash of the token}`. It holds neither the token nor the address. */
interface SignInLink {
  emailHash: string;
  purpose: SignInLinkPurpose;
  isUsed: boolean;
  /** The TTL field. */
  expiresAt: Timestamp;
}

export function getSignInLinksCollection(firestore: Firestore): CollectionReference<SignInLink, SignInLink> {
  return getCollection<SignInLink>(firestore, 'signInLinks');
}

export function generateSecret(): string {
  return randomBytes(32).toString('base64url');
}

/** Stores a new link for `email` and returns its token. */
export async function createSignInLink(
  dependencies: Dependencies,
  email: string,
  purpose: SignInLinkPurpose,
): Promise<string> {
  const { firestore, clock } = dependencies;
  const token = generateSecret();
  const emailHash = computeHash(email);
  const expiresAt = Timestamp.fromMillis(clock.now() + SIGN_IN_LINK_LIFETIME_MINUTES * MINUTE_MS);

  await firestore.runTransaction(async (transaction) => {
    const recordRequest = await checkRateLimit(dependencies, transaction, SIGN_IN_LINK_LIMIT, emailHash);
    recordRequest();
    const reference = getSignInLinksCollection(firestore).doc(computeHash(token));
    transaction.create(reference, { emailHash, purpose, isUsed: false, expiresAt });
  });
  return token;
}

/** Marks the link as used, exactly once, and returns its purpose. A mistyped `email` leaves it usable. */
export function consumeSignInLink(
  { firestore, clock }: Dependencies,
  token: string,
  email: string,
): Promise<SignInLinkPurpose> {
  const reference = getSignInLinksCollection(firestore).doc(computeHash(token));
  return firestore.runTransaction(async (transaction) => {
    const link = (await transaction.get(reference)).data();
    if (link?.isUsed) throw new OperationError('sign_in_link_used', 'The token has been redeemed.');
    if (link === undefined || link.expiresAt.toMillis() <= clock.now()) {
      throw new OperationError('sign_in_link_expired', 'The token is unknown or has expired.');
    }
    if (link.emailHash !== computeHash(email)) {
      throw new OperationError('sign_in_link_address_mismatch', 'The token was issued for another email.');
    }
    transaction.update(reference, { isUsed: true });
    return link.purpose;
  });
}

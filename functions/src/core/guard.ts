import { OperationError } from '@kinroam/domain/callable';
import { getAccessErrorReason, type MemberAccessLevel, type User } from '@kinroam/domain/membership';
import type { Firestore } from 'firebase-admin/firestore';
import { getUserReference } from './users';

/** The verified claims of an ID token. */
export interface Identity {
  userId: string;
  /** The token's `auth_time`, in milliseconds. */
  signedInAt: number;
}

export function requireIdentity(identity: Identity | null): Identity {
  if (identity === null) throw new OperationError('sign_in_required', 'The request has no ID token.');
  return identity;
}

/** Reads role and status from the user document, because token claims can be an hour old. */
export async function authorizeUser(
  firestore: Firestore,
  identity: Identity,
  level: MemberAccessLevel,
): Promise<User> {
  const user = (await getUserReference(firestore, identity.userId).get()).data();
  if (user === undefined) {
    throw new OperationError('setup_incomplete', `User ${identity.userId} has no user document.`);
  }
  if (identity.signedInAt < user.sessionsValidAfter) {
    throw new OperationError('session_expired', `auth_time precedes sessionsValidAfter of user ${user.id}.`);
  }
  const reason = getAccessErrorReason(user, level);
  if (reason !== null) throw new OperationError(reason, `User ${user.id} lacks access level "${level}".`);
  return user;
}

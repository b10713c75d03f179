import { OperationError, type ErrorReason } from '@kinroam/domain/callable';
import { SECOND_MS } from '@kinroam/domain/time';
import { FirebaseError } from 'firebase/app';
import { toOperationError, withTimeout } from '../../services/callFunction';

export const FIREBASE_REQUEST_TIMEOUT_MS = 15 * SECOND_MS;

const ERROR_REASONS: Record<string, ErrorReason> = {
  'auth/invalid-credential': 'wrong_credentials',
  'auth/wrong-password': 'wrong_credentials',
  'auth/user-not-found': 'wrong_credentials',
  'auth/invalid-email': 'invalid_request',
  'auth/email-already-in-use': 'email_in_use',
  'auth/weak-password': 'password_too_weak',
  'auth/password-does-not-meet-requirements': 'password_too_weak',
  'auth/too-many-requests': 'too_many_attempts',
  'auth/requires-recent-login': 'recent_sign_in_required',
  // Firestore's codes have no prefix.
  unavailable: 'unreachable',
  'permission-denied': 'not_owner',
};

/** Gives a direct Auth or Firestore request what callables have: a timeout, and only `OperationError`. */
export async function runFirebaseRequest<Result>(request: Promise<Result>): Promise<Result> {
  try {
    return await withTimeout(request, FIREBASE_REQUEST_TIMEOUT_MS);
  } catch (error) {
    const reason = error instanceof FirebaseError ? ERROR_REASONS[error.code] : undefined;
    throw reason === undefined ? toOperationError(error) : new OperationError(reason, String(error));
  }
}

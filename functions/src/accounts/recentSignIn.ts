import { OperationError } from '@kinroam/domain/callable';
import { MINUTE_MS } from '@kinroam/domain/time';
import type { AuthenticatedContext } from '../core/operation';

export const RECENT_SIGN_IN_MS = 5 * MINUTE_MS;

/** Guards an operation that destroys data. The app answers the refusal with `ReauthenticationSheet`. */
export function requireRecentSignIn({ identity, clock }: AuthenticatedContext): void {
  if (clock.now() - identity.signedInAt > RECENT_SIGN_IN_MS) {
    throw new OperationError('recent_sign_in_required', `auth_time is older than ${RECENT_SIGN_IN_MS} ms.`);
  }
}

import { isRecentSignIn, RECENT_SIGN_IN_MS } from '@kinroam/domain/accounts';
import { OperationError } from '@kinroam/domain/callable';
import type { AuthenticatedContext } from '../core/operation';

export function requireRecentSignIn({ identity, clock }: AuthenticatedContext): void {
  if (!isRecentSignIn(identity.signedInAt, clock.now())) {
    throw new OperationError('recent_sign_in_required', `auth_time is older than ${RECENT_SIGN_IN_MS} ms.`);
  }
}

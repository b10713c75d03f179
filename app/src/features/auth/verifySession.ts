import { ensureUserContract } from '@kinroam/domain/accounts';
import { isTransientError } from '@kinroam/domain/callable';
import { SECOND_MS } from '@kinroam/domain/time';
import { backOff } from 'exponential-backoff';
import type { FunctionCaller } from '../../services/callFunction';

const BACKOFF_OPTIONS = { startingDelay: SECOND_MS, maxDelay: 30 * SECOND_MS, numOfAttempts: Infinity };

/**
 * The rules refuse an invalid write, a revoked session and a deleted account with one error. This resolves for the
 * first, and rejects with `session_expired` or `not_found` for the others. It outlasts an outage while `isNeeded`.
 */
export async function verifySession(callFunction: FunctionCaller, isNeeded: () => boolean): Promise<void> {
  await backOff(() => callFunction(ensureUserContract, {}), {
    ...BACKOFF_OPTIONS,
    retry: (error) => isTransientError(error) && isNeeded(),
  });
}

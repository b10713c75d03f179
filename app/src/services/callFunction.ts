import {
  errorDetailsSchema,
  OperationError,
  type Contract,
  type RequestInput,
  type ResponseOf,
} from '@kinroam/domain/callable';
import { SECOND_MS } from '@kinroam/domain/time';
import { FirebaseError } from 'firebase/app';
import type { Auth } from 'firebase/auth';
import { FunctionsError, httpsCallableFromURL, type Functions } from 'firebase/functions';
import { z } from 'zod';
import { useCurrentUserStore } from './currentUser';

const DEFAULT_TIMEOUT_MS = 20 * SECOND_MS;

/** After this long, the app shows cached places in place of a directory response. */
export const DIRECTORY_TIMEOUT_MS = 8 * SECOND_MS;

/** Rejects only with `OperationError`. A timeout does not cancel the call on the server. */
export type FunctionCaller = <C extends Contract>(
  contract: C,
  request: RequestInput<C>,
  options?: { timeoutMs: number },
) => Promise<ResponseOf<C>>;

export function toOperationError(error: unknown): OperationError {
  if (!(error instanceof FirebaseError)) return new OperationError('unexpected', String(error));

  const details = errorDetailsSchema.safeParse(error instanceof FunctionsError ? error.details : null);
  if (details.success) return new OperationError(details.data.reason, error.message, details.data.retryAt);

  switch (error.code) {
    case 'functions/deadline-exceeded':
      return new OperationError('timeout', error.message);
    // The SDK reports a network failure as `internal`.
    case 'functions/internal':
    case 'functions/unavailable':
    case 'auth/network-request-failed':
      return new OperationError('unreachable', error.message);
    case 'functions/unauthenticated':
    case 'auth/user-token-expired':
    case 'auth/invalid-user-token':
    case 'auth/user-disabled':
      return new OperationError('session_expired', error.message);
    default:
      return new OperationError('unexpected', error.message);
  }
}

/** The SDK's own timeout starts only after the token refresh, which can hang on a poor connection. */
export function withTimeout<Result>(promise: Promise<Result>, timeoutMs: number): Promise<Result> {
  return new Promise((resolve, reject) => {
    const error = new FunctionsError('deadline-exceeded', `No response within ${timeoutMs} ms.`);
    const timer = setTimeout(() => reject(error), timeoutMs);
    promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

/** The server refused the ID token itself, before the operation ran. Refusals by an operation have details. */
function isIdTokenRefusal(error: unknown): boolean {
  return error instanceof FunctionsError && error.code === 'functions/unauthenticated' && !error.details;
}

export function createFunctionCaller(functions: Functions, auth: Auth, baseUrl: string): FunctionCaller {
  async function sendRequest<C extends Contract>(contract: C, request: unknown): Promise<ResponseOf<C>> {
    const { userId } = useCurrentUserStore.getState();
    if (contract.access !== 'public') {
      // When a token refresh fails, the SDK sends the call without a token, which would look like a sign-out.
      await auth.authStateReady();
      await auth.currentUser?.getIdToken();
    }
    const sendOnce = httpsCallableFromURL(functions, `${baseUrl}/${contract.name}`);
    const { data } = await sendOnce(request).catch(async (error: unknown) => {
      if (!isIdTokenRefusal(error) || auth.currentUser?.uid !== userId) throw error;
      // The SDK expires a token by the phone's clock, which may have been set back. A revoked session signs out here.
      await auth.currentUser.getIdToken(true);
      return sendOnce(request);
    });
    return z.parse<C['response']>(contract.response, data);
  }

  return (contract, request, options) =>
    withTimeout(sendRequest(contract, request), options?.timeoutMs ?? DEFAULT_TIMEOUT_MS).catch(
      (error: unknown) => {
        throw toOperationError(error);
      },
    );
}

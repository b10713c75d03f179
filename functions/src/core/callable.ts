import { OperationError, type ErrorReason } from '@kinroam/domain/callable';
import { SECOND_MS } from '@kinroam/domain/time';
import type { DecodedIdToken } from 'firebase-admin/auth';
import { HttpsError, onCall, type CallableFunction, type FunctionsErrorCode } from 'firebase-functions/https';
import type { Dependencies } from './dependencies';
import type { Identity } from './guard';
import type { Operation, RuntimeOptions } from './operation';
import { createRequestThrottle } from './requestThrottle';

export const DEFAULT_RUNTIME_OPTIONS = {
  memory: '256MiB',
  concurrency: 40,
  maxInstances: 10,
} satisfies RuntimeOptions;

const ERROR_CODES: Partial<Record<ErrorReason, FunctionsErrorCode>> = {
  invalid_request: 'invalid-argument',
  not_found: 'not-found',
  not_owner: 'permission-denied',
  moderator_required: 'permission-denied',
  rate_limited: 'resource-exhausted',
  sign_in_required: 'unauthenticated',
  session_expired: 'unauthenticated',
};

export function toIdentity(token: DecodedIdToken): Identity {
  return { userId: token.uid, signedInAt: token.auth_time * SECOND_MS };
}

function toHttpsError({ reason, message, retryAt }: OperationError): HttpsError {
  return new HttpsError(ERROR_CODES[reason] ?? 'failed-precondition', message, { reason, retryAt });
}

export function createCallable(
  operation: Operation,
  dependencies: Dependencies,
): CallableFunction<unknown, Promise<unknown>> {
  const throttleRequest = createRequestThrottle(dependencies.clock, operation.clientAddressLimit);
  return onCall<unknown>({ ...DEFAULT_RUNTIME_OPTIONS, ...operation.runtimeOptions }, async (request) => {
    const identity = request.auth ? toIdentity(request.auth.token) : null;
    try {
      await throttleRequest(identity, request.rawRequest);
      return await operation.execute(dependencies, identity, request.data);
    } catch (error) {
      throw error instanceof OperationError ? toHttpsError(error) : error;
    }
  });
}

import { OperationError, type ErrorReason } from '@kinroam/domain/callable';
import { SECOND_MS } from '@kinroam/domain/time';
import type { DecodedIdToken } from 'firebase-admin/auth';
import { HttpsError, onCall, type CallableFunction, type FunctionsErrorCode } from 'firebase-functions/https';
import type { Dependencies } from './dependencies';
import type { Identity } from './guard';
import type { Operation, RuntimeOptions } from './operation';
import { isDecodable } from './requestData';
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

type Callable = CallableFunction<unknown, Promise<unknown>>;

/**
 * The SDK decodes `data` before the handler runs, and answers `internal` when that throws. Such data is replaced
 * with null, which every contract refuses as `invalid_request`.
 */
function withDecodableData(callable: Callable): Callable {
  function handleRequest(...[request, response]: Parameters<Callable>): ReturnType<Callable> {
    if (!isDecodable(request.body?.data)) request.body.data = null;
    return callable(request, response);
  }
  // The Firebase CLI reads a function's deployment options from its properties.
  return Object.assign(handleRequest, callable);
}

export function createCallable(operation: Operation, dependencies: Dependencies): Callable {
  const throttleRequest = createRequestThrottle(dependencies.clock, operation.clientAddressLimit);
  const callable = onCall<unknown>(
    { ...DEFAULT_RUNTIME_OPTIONS, ...operation.runtimeOptions },
    async (request) => {
      const identity = request.auth ? toIdentity(request.auth.token) : null;
      try {
        await throttleRequest(identity, request.rawRequest);
        return await operation.execute(dependencies, identity, request.data);
      } catch (error) {
        throw error instanceof OperationError ? toHttpsError(error) : error;
      }
    },
  );
  return withDecodableData(callable);
}

import { OperationError } from '@kinroam/domain/callable';
import { MINUTE_MS, SECOND_MS } from '@kinroam/domain/time';
import { RateLimiterMemory, type RateLimiterRes } from 'rate-limiter-flexible';
import type { Request } from 'firebase-functions/https';
import type { Clock } from './dependencies';
import type { Identity } from './guard';
import type { RateLimit } from './rateLimits';

/** Per caller, function and instance. Guests behind one carrier address share it. */
export const MAX_REQUESTS_PER_MINUTE = 1_200;

export type RequestLimit = Pick<RateLimit, 'maxCount' | 'windowMs'>;

type RequestOrigin = Pick<Request, 'headers' | 'ip'>;
type RequestThrottle = (identity: Identity | null, request: RequestOrigin) => Promise<void>;

/** Google's front end appends the peer address to X-Forwarded-For; earlier entries come from the client. */
function getClientAddress({ headers, ip }: RequestOrigin): string {
  const forwardedAddress = headers['x-forwarded-for']?.toString().split(',').at(-1)?.trim();
  return forwardedAddress ?? ip ?? 'unknown';
}

function createKeyedThrottle(
  clock: Clock,
  { maxCount, windowMs }: RequestLimit,
): (key: string) => Promise<void> {
  const limiter = new RateLimiterMemory({ points: maxCount, duration: windowMs / SECOND_MS });
  return async (key) => {
    await limiter.consume(key).catch((state: RateLimiterRes) => {
      const message = `The caller exceeded ${maxCount} requests in ${windowMs} ms.`;
      throw new OperationError('rate_limited', message, clock.now() + state.msBeforeNext);
    });
  };
}

/**
 * Limits request bursts in memory, at no Firestore cost. Persistent limits are in `rateLimits.ts`.
 * `clientAddressLimit` counts signed-in callers too, because anybody can create accounts.
 */
export function createRequestThrottle(clock: Clock, clientAddressLimit?: RequestLimit): RequestThrottle {
  const throttleCaller = createKeyedThrottle(clock, {
    maxCount: MAX_REQUESTS_PER_MINUTE,
    windowMs: MINUTE_MS,
  });
  const throttleAddress = clientAddressLimit && createKeyedThrottle(clock, clientAddressLimit);
  return async (identity, request) => {
    const clientAddress = getClientAddress(request);
    await throttleCaller(identity?.userId ?? clientAddress);
    await throttleAddress?.(clientAddress);
  };
}

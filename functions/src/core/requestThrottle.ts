import { OperationError } from '@kinroam/domain/callable';
import { RateLimiterMemory, type RateLimiterRes } from 'rate-limiter-flexible';
import type { Request } from 'firebase-functions/https';
import type { Clock } from './dependencies';
import type { Identity } from './guard';

/** Per caller, function and instance. Guests behind one carrier address share it. */
export const MAX_REQUESTS_PER_MINUTE = 1_200;

type RequestOrigin = Pick<Request, 'headers' | 'ip'>;
type RequestThrottle = (identity: Identity | null, request: RequestOrigin) => Promise<void>;

/** Google's front end appends the peer address to X-Forwarded-For; earlier entries come from the client. */
function getClientAddress({ headers, ip }: RequestOrigin): string {
  const forwardedAddress = headers['x-forwarded-for']?.toString().split(',').at(-1)?.trim();
  return forwardedAddress ?? ip ?? 'unknown';
}

/** Limits request bursts in memory, at no Firestore cost. Persistent limits are in `rateLimits.ts`. */
export function createRequestThrottle(clock: Clock): RequestThrottle {
  const limiter = new RateLimiterMemory({ points: MAX_REQUESTS_PER_MINUTE, duration: 60 });
  return async (identity, request) => {
    await limiter.consume(identity?.userId ?? getClientAddress(request)).catch((state: RateLimiterRes) => {
      const message = `The caller exceeded ${MAX_REQUESTS_PER_MINUTE} requests per minute.`;
      throw new OperationError('rate_limited', message, clock.now() + state.msBeforeNext);
    });
  };
}

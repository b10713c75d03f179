import type { MemberContext } from '../core/operation';
import { checkRateLimit, type RateLimit } from '../core/rateLimits';

/** Counts one request of the caller, and throws when they have reached `limit`. */
export function countExportRequest(context: MemberContext, limit: RateLimit): Promise<void> {
  return context.firestore.runTransaction(async (transaction) => {
    const recordRequest = await checkRateLimit(context, transaction, limit, context.user.id);
    recordRequest();
  });
}

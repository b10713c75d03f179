import { DAILY_LIMITS, isNewAccount, type DailyLimitName } from '@kinroam/domain/safety';
import { DAY_MS } from '@kinroam/domain/time';
import type { Transaction } from 'firebase-admin/firestore';
import type { MemberContext } from '../core/operation';
import { checkRateLimit, type RateLimit } from '../core/rateLimits';

/** Applies `checkRateLimit` with the daily limit that suits the age of the caller's account. */
export function checkDailyLimit(
  context: MemberContext,
  transaction: Transaction,
  name: DailyLimitName,
): Promise<() => void> {
  const { newAccount, establishedAccount } = DAILY_LIMITS[name];
  const limit: RateLimit = isNewAccount(context.user, context.clock.now())
    ? { name, windowMs: DAY_MS, maxCount: newAccount, errorReason: `new_account_${name}_limit` }
    : { name, windowMs: DAY_MS, maxCount: establishedAccount };
  return checkRateLimit(context, transaction, limit, context.user.id);
}

import { DAY_MS } from '@kinroam/domain/time';
import type { Transaction } from 'firebase-admin/firestore';
import type { MemberContext } from '../core/operation';
import { checkRateLimit, type RateLimit } from '../core/rateLimits';
import { checkDailyLimit } from '../safety/checkDailyLimit';

/** Shared by posts and comments. */
const EDIT_LIMIT: RateLimit = { name: 'contentEdits', maxCount: 100, windowMs: DAY_MS };

/** Applies the daily limit `name` to a creation, and `EDIT_LIMIT` to a save of stored content. */
export function checkSaveLimit(
  context: MemberContext,
  transaction: Transaction,
  name: 'post' | 'comment',
  isStored: boolean,
): Promise<() => void> {
  return isStored
    ? checkRateLimit(context, transaction, EDIT_LIMIT, context.user.id)
    : checkDailyLimit(context, transaction, name);
}

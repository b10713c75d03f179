import { setDisplayNameContract } from '@kinroam/domain/accounts';
import { OperationError } from '@kinroam/domain/callable';
import { DAY_MS } from '@kinroam/domain/time';
import { defineMemberOperation } from '../core/operation';
import { checkRateLimit, type RateLimit } from '../core/rateLimits';
import { getPublicProfileReference } from './profiles';
import { updateUser } from './updateUser';

export const DISPLAY_NAME_LIMIT: RateLimit = { name: 'displayName', maxCount: 10, windowMs: DAY_MS };

export const setDisplayName = defineMemberOperation(setDisplayNameContract, (context, { displayName }) =>
  updateUser(context.firestore, context.user.id, async (user, transaction) => {
    // The `writer` level would also refuse a user who is still in Family setup.
    if (user.memberStatus === 'suspended') {
      throw new OperationError('member_suspended', `User ${user.id} is suspended.`);
    }
    if (user.displayName === displayName) return {};

    const recordChange = await checkRateLimit(context, transaction, DISPLAY_NAME_LIMIT, user.id);
    recordChange();
    transaction.set(getPublicProfileReference(context.firestore, user.id), { displayName });
    return { displayName };
  }),
);

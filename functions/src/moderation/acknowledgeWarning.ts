import { acknowledgeWarningContract } from '@kinroam/domain/moderation';
import { updateUser } from '../accounts/updateUser';
import { defineMemberOperation } from '../core/operation';
import { getStandingReference } from './caseDocuments';

export const acknowledgeWarning = defineMemberOperation(
  acknowledgeWarningContract,
  async ({ firestore, user }, { decidedAt }) => {
    const reference = getStandingReference(firestore, user.id);
    await updateUser(firestore, user.id, async ({ memberStatus }, transaction) => {
      const standing = (await transaction.get(reference)).data();
      if (memberStatus !== 'warned' || standing?.decidedAt !== decidedAt) return {};
      transaction.delete(reference);
      return { memberStatus: standing.baseStatus };
    });
    return {};
  },
);

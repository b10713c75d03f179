import { OperationError } from '@kinroam/domain/callable';
import { getAccessErrorReason } from '@kinroam/domain/membership';
import type { MemberContext } from '../core/operation';
import { getUserReference } from '../core/users';
import { getHiddenUserIds } from '../safety/blocks';

/** Gives one reason for a block, a suspension and a deleted account, so that the caller cannot tell them apart. */
export async function requireContactableMembers(
  { firestore, user }: MemberContext,
  memberIds: string[],
): Promise<void> {
  const excludedIds = [user.id, ...(await getHiddenUserIds(firestore, user.id))];
  await Promise.all(
    memberIds.map(async (memberId) => {
      const member = (await getUserReference(firestore, memberId).get()).data();
      if (!member || getAccessErrorReason(member, 'writer') !== null || excludedIds.includes(memberId)) {
        throw new OperationError('member_unavailable', `User ${memberId} cannot be contacted.`);
      }
    }),
  );
}

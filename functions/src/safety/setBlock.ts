import { OperationError } from '@kinroam/domain/callable';
import { MAX_BLOCK_COUNT, setBlockContract } from '@kinroam/domain/safety';
import { FieldValue } from 'firebase-admin/firestore';
import type { Dependencies } from '../core/dependencies';
import { defineMemberOperation } from '../core/operation';
import { getUserReference } from '../core/users';
import { getBlocksCollection, getHiddenUsersReference } from './blocks';

/** Stores or deletes a block, and keeps both members' `hiddenUserIds` in step. */
export async function writeBlock(
  { firestore, clock }: Dependencies,
  blockerId: string,
  blockedId: string,
  isBlocked: boolean,
): Promise<void> {
  const blocks = getBlocksCollection(firestore, blockerId);
  await firestore.runTransaction(async (transaction) => {
    const blockedUser = await transaction.get(getUserReference(firestore, blockedId));
    if (!blockedUser.exists) throw new OperationError('not_found', `User ${blockedId} does not exist.`);
    const reverseBlock = await transaction.get(getBlocksCollection(firestore, blockedId).doc(blockerId));

    if (isBlocked) transaction.set(blocks.doc(blockedId), { blockerId, blockedId, createdAt: clock.now() });
    else transaction.delete(blocks.doc(blockedId));

    const changeArray = isBlocked || reverseBlock.exists ? FieldValue.arrayUnion : FieldValue.arrayRemove;
    for (const [userId, otherUserId] of [
      [blockerId, blockedId],
      [blockedId, blockerId],
    ] as const) {
      const change = { hiddenUserIds: changeArray(otherUserId) };
      transaction.set(getHiddenUsersReference(firestore, userId), change, { merge: true });
    }
  });
}

export const setBlock = defineMemberOperation(setBlockContract, async (context, request) => {
  const { firestore } = context;
  const blockerId = context.user.id;
  const { userId: blockedId, isBlocked } = request;
  if (blockedId === blockerId) throw new OperationError('own_content', 'userId is the caller.');

  const blocks = getBlocksCollection(firestore, blockerId);
  if (isBlocked && (await blocks.count().get()).data().count >= MAX_BLOCK_COUNT) {
    throw new OperationError('block_limit_reached', `The caller has ${MAX_BLOCK_COUNT} blocks.`);
  }

  await writeBlock(context, blockerId, blockedId, isBlocked);
  return {};
});

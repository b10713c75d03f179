import { getUserReference } from '../../core/users';
import { createSnapshot, type TargetLoader } from './loadedTarget';

export const loadMember: TargetLoader = async ({ firestore }, transaction, { id }) => {
  const user = (await transaction.get(getUserReference(firestore, id))).data();
  if (user === undefined || user.memberStatus === null) return null;

  return {
    authorId: id,
    status: 'visible',
    version: null,
    snapshot: createSnapshot({ text: user.displayName ?? '' }),
    isAccessibleTo: () => true,
  };
};

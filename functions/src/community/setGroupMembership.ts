import { setGroupMembershipContract, type GroupMemberships } from '@kinroam/domain/community';
import { FieldValue } from 'firebase-admin/firestore';
import { getCollection } from '../core/collections';
import { defineMemberOperation } from '../core/operation';
import { getUserReference } from '../core/users';

export const setGroupMembership = defineMemberOperation(
  setGroupMembershipContract,
  async ({ firestore, user }, { groupId, isMember }) => {
    const groupIds = isMember ? FieldValue.arrayUnion(groupId) : FieldValue.arrayRemove(groupId);
    await getCollection<GroupMemberships>(getUserReference(firestore, user.id), 'memberships')
      .doc('topicGroups')
      .set({ groupIds }, { merge: true });
    return {};
  },
);

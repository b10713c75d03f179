import {
  groupMembershipsSchema,
  setGroupMembershipContract,
  TOPIC_GROUP_IDS,
  type GroupMemberships,
  type TopicGroupId,
} from '@kinroam/domain/community';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { showErrorNotice } from '../../../components/Notice';
import { useServices } from '../../../services/services';
import { useStoredState, type StoredStateDefinition } from '../../../services/storedState';
import { useGatedAction } from '../../auth/useGatedAction';
import { useOwnDocumentSync } from '../../auth/useOwnDocumentSync';

const MEMBERSHIPS_STATE: StoredStateDefinition<GroupMemberships> = {
  name: 'topicGroups',
  schema: groupMembershipsSchema,
  defaultValue: { groupIds: [] },
  scope: 'user',
};

interface GroupMembership {
  isMember: boolean;
  isSaving: boolean;
  toggleMembership(): void;
}

export function useGroupMembershipSync(): void {
  useOwnDocumentSync('memberships/topicGroups', MEMBERSHIPS_STATE);
}

/** In the order of `TOPIC_GROUP_IDS`. */
export function useJoinedGroupIds(): TopicGroupId[] {
  const { groupIds } = useStoredState(MEMBERSHIPS_STATE).value;
  return TOPIC_GROUP_IDS.filter((groupId) => groupIds.includes(groupId));
}

export function useGroupMembership(groupId: TopicGroupId): GroupMembership {
  const { t } = useTranslation();
  const { callFunction } = useServices();
  const isMember = useJoinedGroupIds().includes(groupId);
  const update = useMutation({
    mutationFn: () => callFunction(setGroupMembershipContract, { groupId, isMember: !isMember }),
    onError: showErrorNotice,
  });
  const toggleMembership = useGatedAction('writer', t('community.signInToJoin'), update.mutate, groupId);
  return { isMember, isSaving: update.isPending, toggleMembership };
}

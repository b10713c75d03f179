import { getPeerId, MAX_GROUP_MEMBER_COUNT, type Conversation } from '@kinroam/domain/chat';
import Eye from 'lucide-react-native/icons/eye';
import LogOut from 'lucide-react-native/icons/log-out';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet } from '../../../components/ActionSheet';
import { ListGroup, ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/SectionHeader';
import { Sheet } from '../../../components/Sheet';
import { useAppNavigation } from '../../../navigation/routes';
import { useAccess } from '../../auth/useAccess';
import { MemberSheet } from '../../safety/MemberSheet';
import { useDisplayName } from '../../safety/useDisplayName';
import { useHiddenUserIds } from '../../safety/useHiddenUserIds';
import { useSafetyActions } from '../../safety/useSafetyActions';
import { MemberRow } from '../MemberRow';
import { useConversationTitle } from '../useConversationTitle';
import { useOpenDirectConversation } from '../useOpenDirectConversation';
import { useLeaveConversation } from './useLeaveConversation';

interface ConversationMenuProps {
  conversation: Conversation;
  userId: string;
  /** Absent when no message is hidden. Only a group's menu offers it. */
  onShowHiddenMessages?(): void;
  onClose(): void;
}

function DirectMenu({ conversation, userId, onClose }: ConversationMenuProps): ReactElement {
  const peerId = getPeerId(conversation, userId);
  const displayName = useConversationTitle(null, peerId);
  const { label, leaveConversation } = useLeaveConversation(conversation, userId);
  const peer = { id: peerId ?? '', displayName };
  const safetyActions = useSafetyActions({ type: 'user', id: peer.id, parentId: null }, peer);
  const leaveAction = { label, icon: LogOut, onPress: leaveConversation };
  const actions = peerId === null ? [leaveAction] : [leaveAction, ...safetyActions];
  return <ActionSheet isOpen onClose={onClose} title={displayName} actions={actions} />;
}

function GroupMemberSheet({ memberId, onClose }: { memberId: string; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const displayName = useDisplayName(memberId) ?? t('safety.unknownMember');
  const { openConversation } = useOpenDirectConversation(memberId);
  return (
    <MemberSheet
      isOpen
      onClose={onClose}
      member={{ id: memberId, displayName }}
      messageAction={{ label: t('chat.menu.messageMember'), icon: MessageCircle, onPress: openConversation }}
    />
  );
}

/** A hook, because a sheet's content is in a portal, outside the screen's navigation context. */
function useGroupActions({
  conversation,
  userId,
  onShowHiddenMessages,
  onClose,
}: ConversationMenuProps): ReactElement {
  const { id: conversationId, memberIds, pendingMemberIds } = conversation;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { label, leaveConversation } = useLeaveConversation(conversation, userId);
  const canInvite =
    useAccess('poster').isAllowed &&
    !pendingMemberIds.includes(userId) &&
    memberIds.length < MAX_GROUP_MEMBER_COUNT;

  function createPressHandler(runAction: () => void): () => void {
    return () => {
      onClose();
      runAction();
    };
  }

  return (
    <ListGroup>
      {canInvite && (
        <ListRow
          title={t('chat.invite.title')}
          icon={UserPlus}
          onPress={createPressHandler(() =>
            navigation.navigate('InviteMembers', { conversationId, memberIds }),
          )}
        />
      )}
      {onShowHiddenMessages && (
        <ListRow
          title={t('chat.hidden.show')}
          subtitle={t('chat.hidden.showHint')}
          icon={Eye}
          trailing={null}
          onPress={createPressHandler(onShowHiddenMessages)}
        />
      )}
      <ListRow
        title={label}
        icon={LogOut}
        isDestructive
        trailing={null}
        onPress={createPressHandler(leaveConversation)}
      />
    </ListGroup>
  );
}

function GroupMenu(props: ConversationMenuProps): ReactElement {
  const { conversation, userId, onClose } = props;
  const { title, memberIds, pendingMemberIds } = conversation;
  const { t } = useTranslation();
  const hiddenUserIds = useHiddenUserIds();
  const groupActions = useGroupActions(props);
  const [selectedMemberId, setSelectedMemberId] = useState<string | null>(null);
  if (selectedMemberId !== null) return <GroupMemberSheet memberId={selectedMemberId} onClose={onClose} />;

  function getMemberNote(memberId: string): string | undefined {
    if (memberId === userId) return t('chat.thread.you');
    if (hiddenUserIds.includes(memberId)) return t('chat.menu.hiddenMember');
    return pendingMemberIds.includes(memberId) ? t('chat.menu.invited') : undefined;
  }

  return (
    <Sheet isOpen onClose={onClose} title={title ?? ''}>
      <Section title={t('chat.menu.memberCount', { count: memberIds.length })}>
        <ListGroup>
          {memberIds.map((memberId) => (
            <MemberRow
              key={memberId}
              memberId={memberId}
              subtitle={getMemberNote(memberId)}
              onPress={memberId === userId ? undefined : () => setSelectedMemberId(memberId)}
            />
          ))}
        </ListGroup>
      </Section>
      {groupActions}
    </Sheet>
  );
}

export function ConversationMenu(props: ConversationMenuProps): ReactElement {
  return props.conversation.kind === 'group' ? <GroupMenu {...props} /> : <DirectMenu {...props} />;
}

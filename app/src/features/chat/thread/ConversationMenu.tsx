import { getPeerId, type Conversation } from '@kinroam/domain/chat';
import LogOut from 'lucide-react-native/icons/log-out';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet } from '../../../components/ActionSheet';
import { ListGroup, ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/SectionHeader';
import { Sheet } from '../../../components/Sheet';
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

function GroupMenu({ conversation, userId, onClose }: ConversationMenuProps): ReactElement {
  const { title, memberIds, pendingMemberIds } = conversation;
  const { t } = useTranslation();
  const hiddenUserIds = useHiddenUserIds();
  const { label, leaveConversation } = useLeaveConversation(conversation, userId);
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
      <ListGroup>
        <ListRow
          title={label}
          icon={LogOut}
          isDestructive
          trailing={null}
          onPress={() => {
            onClose();
            leaveConversation();
          }}
        />
      </ListGroup>
    </Sheet>
  );
}

export function ConversationMenu(props: ConversationMenuProps): ReactElement {
  return props.conversation.kind === 'group' ? <GroupMenu {...props} /> : <DirectMenu {...props} />;
}

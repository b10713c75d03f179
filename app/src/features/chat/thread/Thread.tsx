import {
  countRemainingRequestMessages,
  getPeerId,
  getSendRestriction,
  isPeerHidden,
  type Conversation,
} from '@kinroam/domain/chat';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Eye from 'lucide-react-native/icons/eye';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Banner } from '../../../components/Banner';
import { EmptyState } from '../../../components/EmptyState';
import { IconButton } from '../../../components/IconButton';
import { DisconnectedBanner } from '../../../components/LiveListView';
import { Screen } from '../../../components/Screen';
import { useAccess } from '../../auth/useAccess';
import { useHiddenUserIds } from '../../safety/useHiddenUserIds';
import { useAccessNotice } from '../useAccessNotice';
import { useConversationTitle } from '../useConversationTitle';
import { Composer } from './Composer';
import { ConversationMenu } from './ConversationMenu';
import { MessageList } from './MessageList';
import { RequestPanel } from './RequestPanel';
import { useMarkRead } from './useMarkRead';
import { useThreadRows } from './useThreadRows';

interface ThreadProps {
  conversation: Conversation;
  userId: string;
}

export function Thread({ conversation, userId }: ThreadProps): ReactElement {
  const { t } = useTranslation();
  const hiddenUserIds = useHiddenUserIds();
  const accessNotice = useAccessNotice();
  const [showsHiddenSenders, setShowsHiddenSenders] = useState(false);
  const list = useThreadRows(conversation, userId, showsHiddenSenders);
  const peerId = getPeerId(conversation, userId);
  const title = useConversationTitle(conversation.title, peerId);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const canWrite = useAccess('writer').isAllowed;
  useMarkRead(conversation.id, userId, canWrite && list.items !== undefined && !list.isDisconnected);

  const restriction = getSendRestriction(conversation, userId, hiddenUserIds);
  const isThreadHidden = isPeerHidden({ peerId }, hiddenUserIds) && !showsHiddenSenders;
  const isGroup = conversation.kind === 'group';
  const openMenu = (): void => setIsMenuOpen(true);
  const showHiddenSenders = (): void => setShowsHiddenSenders(true);

  function renderFooter(): ReactElement {
    if (restriction === 'own_request_pending' && !list.isDisconnected) {
      return <RequestPanel conversation={conversation} userId={userId} onOpenMenu={openMenu} />;
    }
    const restrictionNotice = restriction && t(`chat.thread.restrictions.${restriction}`);
    return (
      <Composer
        conversationId={conversation.id}
        remainingMessageCount={countRemainingRequestMessages(conversation)}
        disabledNotice={list.isDisconnected ? t('chat.offline') : (accessNotice ?? restrictionNotice)}
      />
    );
  }

  const menuButton = (
    <IconButton
      icon={isGroup ? Users : Ellipsis}
      label={t(isGroup ? 'chat.menu.members' : 'chat.menu.options')}
      onPress={openMenu}
    />
  );
  return (
    <Screen title={title} actions={menuButton} footer={renderFooter()} isScrollable={false}>
      {list.isDisconnected && <DisconnectedBanner />}
      {showsHiddenSenders && (
        <Banner
          icon={Eye}
          message={t('chat.hidden.shownNotice')}
          action={{ label: t('chat.hidden.hide'), onPress: () => setShowsHiddenSenders(false) }}
          style={styles.banner}
        />
      )}
      {isThreadHidden ? (
        <ScrollView contentContainerStyle={styles.hiddenNotice}>
          <EmptyState
            isCompact
            title={t('chat.thread.blockedTitle')}
            message={t('chat.thread.blockedMessage')}
            action={{ label: t('chat.hidden.show'), icon: Eye, onPress: showHiddenSenders }}
          />
        </ScrollView>
      ) : (
        <MessageList conversation={conversation} title={title} list={list} />
      )}
      {isMenuOpen && (
        <ConversationMenu
          conversation={conversation}
          userId={userId}
          onShowHiddenMessages={list.hasHiddenSenders && !showsHiddenSenders ? showHiddenSenders : undefined}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create(({ spacing }) => ({
  hiddenNotice: { flexGrow: 1 },
  banner: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
}));

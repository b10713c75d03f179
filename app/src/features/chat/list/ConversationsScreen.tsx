import type { ConversationSummary } from '@kinroam/domain/chat';
import EyeOff from 'lucide-react-native/icons/eye-off';
import SquarePen from 'lucide-react-native/icons/square-pen';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { IconButton } from '../../../components/IconButton';
import { RowSkeleton } from '../../../components/ListSkeletons';
import { LiveListView } from '../../../components/LiveListView';
import { Screen } from '../../../components/Screen';
import { SectionHeader } from '../../../components/SectionHeader';
import { useAppNavigation } from '../../../navigation/routes';
import { useAccess } from '../../auth/useAccess';
import { useGatedAction } from '../../auth/useGatedAction';
import { ChatInvitationScreen } from '../ChatInvitationScreen';
import { useAccessNotice } from '../useAccessNotice';
import { useConversationSummaries } from '../useConversationSummaries';
import { ConversationRow } from './ConversationRow';

type SectionName = 'requests' | 'conversations';
type ListItem = SectionName | ConversationSummary;

/** Requests come first. Without any, the list needs no headings. */
function groupSummaries(summaries: ConversationSummary[]): ListItem[] {
  const requests = summaries.filter(({ isRequest }) => isRequest);
  const conversations = summaries.filter(({ isRequest }) => !isRequest);
  if (requests.length === 0) return conversations;
  if (conversations.length === 0) return ['requests', ...requests];
  return ['requests', ...requests, 'conversations', ...conversations];
}

function ListItemView({ item }: { item: ListItem }): ReactElement {
  const { t } = useTranslation();
  if (typeof item !== 'string') return <ConversationRow summary={item} />;
  return (
    <View style={styles.heading}>
      <SectionHeader title={t(`chat.list.${item}`)} />
    </View>
  );
}

function ConversationList(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const list = useConversationSummaries();
  const accessNotice = useAccessNotice();
  const startMessage = useGatedAction('poster', t('chat.guestTitle'), () =>
    navigation.navigate('NewConversation'),
  );
  const composeAction = { label: t('chat.compose.newMessage'), icon: SquarePen, onPress: startMessage };
  const hiddenListButton = list.hiddenItems?.length ? (
    <Button
      variant="quiet"
      icon={EyeOff}
      label={t('chat.hidden.title')}
      onPress={() => navigation.navigate('HiddenConversations')}
    />
  ) : null;

  return (
    <Screen title={t('chat.title')} actions={<IconButton {...composeAction} />} isScrollable={false}>
      {accessNotice !== null && <Banner message={accessNotice} style={styles.banner} />}
      <LiveListView
        list={{ ...list, items: list.items && groupSummaries(list.items) }}
        keyExtractor={(item) => (typeof item === 'string' ? item : item.id)}
        getItemType={(item) => typeof item}
        renderItem={({ item }) => <ListItemView item={item} />}
        maintainVisibleContentPosition={{ disabled: true }}
        {...(!list.hasMore && { ListFooterComponent: hiddenListButton })}
        skeleton={<RowSkeleton />}
        emptyState={
          <EmptyState
            scene="playground"
            title={t('chat.list.emptyTitle')}
            message={t('chat.list.emptyMessage')}
            action={accessNotice === null ? composeAction : undefined}
          >
            {hiddenListButton}
          </EmptyState>
        }
      />
    </Screen>
  );
}

export function ConversationsScreen(): ReactElement {
  return useAccess('reader').needsOnboarding ? <ChatInvitationScreen /> : <ConversationList />;
}

const styles = StyleSheet.create(({ spacing }) => ({
  banner: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
  heading: { paddingVertical: spacing.xs },
}));

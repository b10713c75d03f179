import type { ConversationSummary } from '@kinroam/domain/chat';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { EmptyState } from '../../../components/EmptyState';
import { ListGroup } from '../../../components/ListRow';
import { RowSkeleton } from '../../../components/ListSkeletons';
import { LiveListView } from '../../../components/LiveListView';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { formatRelativeTime } from '../../../format/dates';
import { useAppNavigation } from '../../../navigation/routes';
import { MemberRow } from '../MemberRow';
import { useConversationSummaries } from '../useConversationSummaries';

/** Shows no preview or unread count. */
function HiddenConversationRow({ id, peerId, updatedAt }: ConversationSummary): ReactElement {
  const navigation = useAppNavigation();
  return (
    <View style={styles.row}>
      <ListGroup>
        <MemberRow
          memberId={peerId ?? ''}
          subtitle={formatRelativeTime(updatedAt)}
          onPress={() => navigation.navigate('ChatThread', { conversationId: id })}
        />
      </ListGroup>
    </View>
  );
}

/** The direct conversations that a block hides, so that their messages can still be reported. */
export function HiddenConversationsScreen(): ReactElement {
  const { t } = useTranslation();
  const list = useConversationSummaries();
  return (
    <Screen title={t('chat.hidden.title')} isScrollable={false}>
      <LiveListView
        list={{ ...list, items: list.hiddenItems }}
        header={
          <Text tone="secondary" style={styles.introduction}>
            {t('chat.hidden.introduction')}
          </Text>
        }
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <HiddenConversationRow {...item} />}
        skeleton={<RowSkeleton />}
        emptyState={<EmptyState isCompact title={t('chat.hidden.emptyTitle')} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create(({ spacing }) => ({
  introduction: { marginBottom: spacing.lg },
  row: { marginBottom: spacing.sm },
}));

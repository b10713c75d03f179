import type { Conversation } from '@kinroam/domain/chat';
import type { FlashListRef } from '@shopify/flash-list';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View, type NativeScrollEvent } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Button } from '../../../components/Button';
import { ErrorState } from '../../../components/ErrorState';
import { IconButton } from '../../../components/IconButton';
import { RecyclingList } from '../../../components/RecyclingList';
import type { LiveListResult } from '../../../services/useLiveList';
import { MessageMenu } from './MessageMenu';
import { MessageRow } from './MessageRow';
import { RequestExplanation } from './RequestExplanation';
import { ThreadIntroduction } from './ThreadIntroduction';
import type { ThreadRow } from './threadRows';
import { ThreadSkeleton } from './ThreadSkeleton';

/** In list heights. Within it the list follows new messages; beyond it the reader's position is kept. */
const AUTOSCROLL_THRESHOLD = 0.3;
const SCROLL_POSITION = { startRenderingFromBottom: true, autoscrollToBottomThreshold: AUTOSCROLL_THRESHOLD };

interface MessageListProps {
  conversation: Conversation;
  title: string;
  list: LiveListResult<ThreadRow>;
}

function isScrolledUp({ contentSize, contentOffset, layoutMeasurement }: NativeScrollEvent): boolean {
  const distanceToEnd = contentSize.height - contentOffset.y - layoutMeasurement.height;
  return distanceToEnd > AUTOSCROLL_THRESHOLD * layoutMeasurement.height;
}

export function MessageList({ conversation, title, list }: MessageListProps): ReactElement {
  const { t } = useTranslation();
  const listRef = useRef<FlashListRef<ThreadRow>>(null);
  const [menuMessageId, setMenuMessageId] = useState<string | null>(null);
  const [showsLatestButton, setShowsLatestButton] = useState(false);
  const { items: rows } = list;

  const lastRow = rows?.at(-1);
  const sendingMessageId = lastRow?.deliveryStatus === 'sending' ? lastRow.id : null;
  useEffect(() => {
    if (sendingMessageId !== null) listRef.current?.scrollToEnd();
  }, [sendingMessageId]);

  if (list.error) return <ErrorState error={list.error} onRetry={list.retry} />;
  if (rows === undefined) return <ThreadSkeleton />;

  const introduction = <ThreadIntroduction conversation={conversation} title={title} />;
  const explanation = <RequestExplanation conversation={conversation} />;
  if (rows.length === 0 && !list.hasMore) {
    return (
      <ScrollView>
        {introduction}
        {explanation}
      </ScrollView>
    );
  }

  const loadEarlierButton = (
    <Button
      variant="quiet"
      label={t('chat.thread.loadEarlier')}
      isDisabled={list.isDisconnected}
      onPress={list.loadMore}
    />
  );
  const menuRow = rows.find(({ id }) => id === menuMessageId);
  return (
    <View style={styles.container}>
      <RecyclingList
        ref={listRef}
        data={rows}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <>
            <MessageRow {...item} isGroup={conversation.kind === 'group'} onOpenMenu={setMenuMessageId} />
            {/* Not in the list's footer, whose height FlashList ignores when it aligns few rows to the bottom. */}
            {item.id === lastRow?.id && explanation}
          </>
        )}
        ListHeaderComponent={list.hasMore ? loadEarlierButton : introduction}
        maintainVisibleContentPosition={SCROLL_POSITION}
        onStartReached={list.loadMore}
        onScroll={({ nativeEvent }) => setShowsLatestButton(isScrolledUp(nativeEvent))}
        keyboardDismissMode="interactive"
      />
      {showsLatestButton && (
        <View style={styles.latestButton}>
          <IconButton
            variant="floating"
            icon={ChevronDown}
            label={t('chat.thread.scrollToLatest')}
            onPress={() => listRef.current?.scrollToEnd()}
          />
        </View>
      )}
      {menuRow && (
        <MessageMenu conversationId={conversation.id} row={menuRow} onClose={() => setMenuMessageId(null)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create(({ spacing }) => ({
  container: { flex: 1, paddingBottom: spacing.sm },
  latestButton: { position: 'absolute', end: spacing.lg, bottom: spacing.lg },
}));

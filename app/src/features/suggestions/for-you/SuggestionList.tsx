import {
  listSelectedCategories,
  SUGGESTION_RADIUS_METERS,
  type Suggestion,
} from '@kinroam/domain/suggestions';
import type { FlashListRef } from '@shopify/flash-list';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { OfflineBanner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { ErrorState } from '../../../components/ErrorState';
import { RecyclingList } from '../../../components/RecyclingList';
import { SectionHeader } from '../../../components/SectionHeader';
import { SkeletonGroup } from '../../../components/Skeleton';
import { Spinner } from '../../../components/Spinner';
import { Text } from '../../../components/Text';
import { formatDistance } from '../../../format/numbers';
import { SPACING } from '../../../theme/tokens';
import { PlaceCardSkeleton } from '../../places/PlaceCard';
import { useAnchoredPosition } from '../useAnchoredPosition';
import { Highlights, SuggestionCard } from './SuggestionCards';
import { useSuggestions, type SuggestionQuery } from './useSuggestions';

const REFRESH_DISTANCE_METERS = 1_000;
const LIST_CONTENT_STYLE = { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg };

type ListItem = Suggestion | 'highlights' | 'remaining';

interface SuggestionListProps {
  query: SuggestionQuery;
  /** The way out of an empty list. */
  emptyAction: { label: string; onPress(): void };
}

function listItems(suggestions: Suggestion[], hasHighlights: boolean): ListItem[] {
  const [best, ...others] = suggestions;
  return best && hasHighlights ? [best, 'highlights', 'remaining', ...others] : suggestions;
}

export function SuggestionSkeleton(): ReactElement {
  return (
    <SkeletonGroup style={styles.item}>
      <PlaceCardSkeleton />
      <PlaceCardSkeleton />
    </SkeletonGroup>
  );
}

export function SuggestionList({ query, emptyAction }: SuggestionListProps): ReactElement {
  const { t } = useTranslation();
  const listRef = useRef<FlashListRef<ListItem>>(null);
  const [isScrolled, setIsScrolled] = useState(false);
  const [isTouched, setIsTouched] = useState(false);
  const [isRefreshing, setIsRefreshing] = useState(false);
  // The list does not change under the reader's finger: it offers the update instead.
  const { anchor, hasMoved } = useAnchoredPosition(
    query.origin,
    REFRESH_DISTANCE_METERS,
    isScrolled || isTouched,
  );
  const results = useSuggestions({ ...query, origin: anchor ?? query.origin });
  const { suggestions, highlights, isShowingSavedData } = results;
  const cardContext = { origin: query.origin, isShowingSavedData };
  const distance = formatDistance(SUGGESTION_RADIUS_METERS[query.mode]);

  function refreshList(): void {
    setIsRefreshing(true);
    void results.refresh().then(() => setIsRefreshing(false));
  }

  function renderItem(item: ListItem): ReactElement {
    if (item === 'highlights') return <Highlights highlights={highlights} {...cardContext} />;
    if (item === 'remaining') return <SectionHeader title={t('suggestions.remaining')} />;
    return <SuggestionCard suggestion={item} {...cardContext} />;
  }

  function renderEmptyState(): ReactElement {
    if (results.error) return <ErrorState error={results.error} onRetry={() => void results.refresh()} />;
    if (suggestions === undefined) return <SuggestionSkeleton />;
    return (
      <EmptyState
        scene={listSelectedCategories(query.selection)[0]}
        title={t('suggestions.empty.title', { distance })}
        message={t('suggestions.empty.message')}
        action={emptyAction}
      />
    );
  }

  function renderFooter(): ReactNode {
    if (!suggestions?.length || isShowingSavedData) return null;
    if (results.hasMore) return <Spinner />;
    return (
      <Text variant="label" tone="secondary" isCentered>
        {t('suggestions.end', { distance })}
      </Text>
    );
  }

  return (
    <View
      style={styles.list}
      onTouchStart={() => setIsTouched(true)}
      onTouchEnd={() => setIsTouched(false)}
      onTouchCancel={() => setIsTouched(false)}
    >
      {isShowingSavedData && <OfflineBanner isShowingSavedData onRetry={refreshList} style={styles.banner} />}
      <RecyclingList
        ref={listRef}
        data={listItems(suggestions ?? [], highlights.length > 0)}
        keyExtractor={(item) => (typeof item === 'string' ? item : item.place.id)}
        getItemType={(item) => (typeof item === 'string' ? item : 'suggestion')}
        renderItem={({ item }) => <View style={styles.item}>{renderItem(item)}</View>}
        ListEmptyComponent={renderEmptyState()}
        ListFooterComponent={<View style={styles.footer}>{renderFooter()}</View>}
        contentContainerStyle={LIST_CONTENT_STYLE}
        maintainVisibleContentPosition={{ disabled: true }}
        onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > SPACING.xxl)}
        onEndReached={results.loadMore}
        refreshing={isRefreshing}
        onRefresh={refreshList}
      />
      {hasMoved && isScrolled && (
        <Button
          isPill
          isFloating
          icon={RefreshCw}
          label={t('suggestions.moved')}
          onPress={() => listRef.current?.scrollToOffset({ offset: 0, animated: false })}
          style={styles.updateButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create(({ spacing }) => ({
  list: { flex: 1 },
  banner: { marginHorizontal: spacing.lg, marginVertical: spacing.xs },
  item: { paddingVertical: spacing.xs + 2 },
  footer: { padding: spacing.md },
  updateButton: { position: 'absolute', alignSelf: 'center', bottom: spacing.lg },
}));

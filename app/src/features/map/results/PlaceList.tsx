import type { Coordinates } from '@kinroam/domain/geo';
import { MAX_PLACE_LIST_OFFSET, type PlaceFilters } from '@kinroam/domain/places';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Banner } from '../../../components/Banner';
import { RecyclingList } from '../../../components/RecyclingList';
import { Text } from '../../../components/Text';
import { SPACING } from '../../../theme/tokens';
import { PlaceListSkeleton } from '../../places/PlaceListSkeleton';
import { formatPlaceCount } from '../formatPlaceCount';
import { PlaceResultRow } from './PlaceResultRow';
import type { ListResults } from './useListResults';

/** The bottom padding clears the floating "Show map" button. */
const CONTENT_STYLE = { paddingHorizontal: SPACING.lg, paddingBottom: 88 };
const SKELETON_ROW_COUNT = 5;

interface PlaceListProps {
  title: string;
  results: ListResults;
  filters: PlaceFilters;
  position: Coordinates | null;
  emptyState: ReactNode;
  addPlaceAction: ReactNode;
  onRefresh(): Promise<void>;
}

function ListFooter({ results, addPlaceAction }: PlaceListProps): ReactElement {
  const { t } = useTranslation();
  const rowCount = results.places?.length ?? 0;
  if (results.isNextPageFailed) {
    const action = { label: t('common.retry'), onPress: results.fetchNextPage };
    return <Banner message={t('map.list.nextPageFailed')} action={action} />;
  }
  if (results.hasNextPage) return <PlaceListSkeleton rowCount={1} />;
  return (
    <View style={styles.footer}>
      {rowCount > MAX_PLACE_LIST_OFFSET && (
        <Text variant="label" tone="secondary" isCentered>
          {t('map.list.truncated', { places: formatPlaceCount(rowCount) })}
        </Text>
      )}
      {addPlaceAction}
    </View>
  );
}

export function PlaceList(props: PlaceListProps): ReactElement {
  const { title, results, filters, position, emptyState, onRefresh } = props;
  const { t } = useTranslation();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function refreshList(): void {
    setIsRefreshing(true);
    void onRefresh().finally(() => setIsRefreshing(false));
  }

  if (results.places?.length === 0) {
    return <ScrollView contentContainerStyle={[CONTENT_STYLE, { flexGrow: 1 }]}>{emptyState}</ScrollView>;
  }
  return (
    <RecyclingList
      data={results.places}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <View style={styles.row}>
          <PlaceResultRow place={item} filters={filters} position={position} />
        </View>
      )}
      contentContainerStyle={CONTENT_STYLE}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={
        <View style={styles.header}>
          <Text role="heading" variant="heading">
            {title}
          </Text>
          <Text variant="caption" tone="secondary">
            {t('map.list.order')}
          </Text>
        </View>
      }
      ListEmptyComponent={<PlaceListSkeleton rowCount={SKELETON_ROW_COUNT} />}
      ListFooterComponent={results.places && <ListFooter {...props} />}
      onEndReached={results.hasNextPage && !results.isNextPageFailed ? results.fetchNextPage : undefined}
      onEndReachedThreshold={1}
      onRefresh={refreshList}
      refreshing={isRefreshing}
    />
  );
}

const styles = StyleSheet.create(({ spacing }) => ({
  header: { paddingTop: spacing.xs, paddingBottom: spacing.md },
  row: { paddingBottom: spacing.md },
  footer: { alignItems: 'center', gap: spacing.sm },
}));

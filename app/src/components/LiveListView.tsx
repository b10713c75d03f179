import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { Fragment, useEffect, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import type { LiveListResult } from '../services/useLiveList';
import { SPACING } from '../theme/tokens';
import { Banner } from './Banner';
import { ErrorState } from './ErrorState';
import { CardSkeleton } from './ListSkeletons';
import { RecyclingList } from './RecyclingList';
import { SkeletonGroup } from './Skeleton';
import { Spinner } from './Spinner';

// Unistyles does not process the styles of third-party components.
export const LIST_CONTENT_STYLE = { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xl };
const SKELETON_ROW_KEYS = [1, 2, 3, 4];

interface LiveListViewProps<Item> extends Omit<FlashListProps<Item>, 'data'> {
  list: LiveListResult<Item>;
  /** Scrolls with the rows, and is also shown above `emptyState`. */
  header?: ReactElement;
  emptyState: ReactElement;
  /** One row's placeholder, repeated while the list loads. By default a `CardSkeleton`. */
  skeleton?: ReactElement;
  ref?: Ref<FlashListRef<Item>>;
}

/** A paged list with its loading, empty, error and offline states. */
export function LiveListView<Item>(props: LiveListViewProps<Item>): ReactElement {
  const { list, header, emptyState, skeleton = <CardSkeleton />, ...listProps } = props;

  // A filter, such as blocks, can empty a whole page, and an empty list never scrolls to its end.
  useEffect(() => {
    if (list.items?.length === 0 && list.hasMore) list.loadMore();
  }, [list]);

  function renderBody(): ReactElement {
    if (list.error) {
      return (
        <ScrollView contentContainerStyle={styles.emptyContent}>
          <ErrorState error={list.error} onRetry={list.retry} />
        </ScrollView>
      );
    }
    if (list.items === undefined) {
      return (
        <SkeletonGroup style={styles.inset}>
          {SKELETON_ROW_KEYS.map((key) => (
            <Fragment key={key}>{skeleton}</Fragment>
          ))}
        </SkeletonGroup>
      );
    }
    if (list.items.length === 0 && !list.hasMore) {
      return (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.emptyContent}>
          {header}
          {emptyState}
        </ScrollView>
      );
    }
    return (
      <RecyclingList
        data={list.items}
        contentContainerStyle={LIST_CONTENT_STYLE}
        onEndReached={list.loadMore}
        ListHeaderComponent={header}
        ListFooterComponent={list.hasMore && !list.isDisconnected ? <LoadingFooter /> : null}
        {...listProps}
      />
    );
  }

  return (
    <>
      {list.isDisconnected && list.items !== undefined && <DisconnectedBanner />}
      {renderBody()}
    </>
  );
}

export function DisconnectedBanner(): ReactElement {
  const { t } = useTranslation();
  return <Banner icon={CloudOff} message={t('common.offline')} style={styles.banner} />;
}

function LoadingFooter(): ReactElement {
  return (
    <View style={styles.footer}>
      <Spinner />
    </View>
  );
}

const styles = StyleSheet.create(({ spacing }) => ({
  inset: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  emptyContent: { flexGrow: 1, paddingHorizontal: spacing.lg },
  banner: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
  footer: { padding: spacing.lg },
}));

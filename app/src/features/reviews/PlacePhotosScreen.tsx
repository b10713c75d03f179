import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { EmptyState } from '../../components/EmptyState';
import { LiveListView } from '../../components/LiveListView';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { useRouteParams } from '../../navigation/routes';
import { RADII } from '../../theme/tokens';
import { PhotoThumbnail } from '../photos/PhotoThumbnail';
import { getPlaceQueryKey } from '../places/usePlaceDetail';
import { usePlacePhotos } from './reviewQueries';
import { usePullToRefresh } from './usePullToRefresh';

function PhotoRowSkeleton(): ReactElement {
  const tile = <Skeleton width="48.5%" height={170} radius={RADII.thumbnail} />;
  return (
    <View style={styles.skeletonRow}>
      {tile}
      {tile}
    </View>
  );
}

export function PlacePhotosScreen(): ReactElement {
  const { t } = useTranslation();
  const { placeId } = useRouteParams<'PlacePhotos'>();
  const list = usePlacePhotos(placeId);
  const refreshProps = usePullToRefresh(getPlaceQueryKey(placeId));
  return (
    <Screen title={t('reviews.gallery.title')} isScrollable={false}>
      <LiveListView
        {...refreshProps}
        list={list}
        numColumns={2}
        keyExtractor={({ id }) => id}
        extraData={list.items}
        renderItem={({ index }) => (
          <PhotoThumbnail
            photos={list.items ?? []}
            index={index}
            requiresToken={false}
            style={styles.thumbnail}
          />
        )}
        skeleton={<PhotoRowSkeleton />}
        emptyState={
          <EmptyState title={t('reviews.gallery.emptyTitle')} message={t('reviews.gallery.emptyMessage')} />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  thumbnail: { aspectRatio: 1, margin: 2 },
  skeletonRow: { flexDirection: 'row', justifyContent: 'space-between' },
});

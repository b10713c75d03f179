import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';
import { EmptyState } from '../../components/EmptyState';
import { LiveListView } from '../../components/LiveListView';
import { Screen } from '../../components/Screen';
import { useRouteParams } from '../../navigation/routes';
import { PhotoThumbnail } from '../photos/PhotoThumbnail';
import { usePlacePhotos } from './reviewQueries';

export function PlacePhotosScreen(): ReactElement {
  const { t } = useTranslation();
  const list = usePlacePhotos(useRouteParams<'PlacePhotos'>().placeId);
  return (
    <Screen title={t('reviews.gallery.title')} isScrollable={false}>
      <LiveListView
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
        skeletonHeight={170}
        emptyState={
          <EmptyState title={t('reviews.gallery.emptyTitle')} message={t('reviews.gallery.emptyMessage')} />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ thumbnail: { aspectRatio: 1, margin: 2 } });

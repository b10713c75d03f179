import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { LiveListView } from '../../components/LiveListView';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useAppNavigation, useRouteParams } from '../../navigation/routes';
import { getPlaceQueryKey, usePlaceDetail } from '../places/usePlaceDetail';
import { CardSeparator, ListToolbar } from './ListLayout';
import { ReviewCard } from './ReviewCard';
import { usePlaceReviews } from './reviewQueries';
import { useFamilyAgeBands } from './useFamilyAgeBands';
import { usePullToRefresh } from './usePullToRefresh';

export function PlaceReviewsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { placeId, isNarrowed } = useRouteParams<'PlaceReviews'>();
  const place = usePlaceDetail(placeId).data;
  const familyAgeBands = useFamilyAgeBands();
  const list = usePlaceReviews(placeId, isNarrowed ? familyAgeBands : []);
  const refreshProps = usePullToRefresh(getPlaceQueryKey(placeId));

  const emptyState = isNarrowed ? (
    <EmptyState
      scene={place?.category}
      title={t('reviews.list.emptyForAgesTitle')}
      message={t('reviews.list.emptyForAgesMessage')}
      action={{
        label: t('reviews.list.showAll'),
        onPress: () => navigation.setParams({ isNarrowed: false }),
      }}
    />
  ) : (
    <EmptyState scene={place?.category} title={t('reviews.emptyTitle')} message={t('reviews.emptyMessage')} />
  );

  return (
    <Screen title={place?.name ?? t('reviews.list.title')} isScrollable={false}>
      {familyAgeBands.length > 0 && (
        <ListToolbar>
          <SegmentedControl
            label={t('reviews.list.filter')}
            options={[false, true]}
            value={isNarrowed}
            onChange={(value) => navigation.setParams({ isNarrowed: value })}
            getLabel={(value) => t(value ? 'reviews.list.ownAges' : 'reviews.list.allAges')}
          />
        </ListToolbar>
      )}
      <LiveListView
        key={String(isNarrowed)}
        {...refreshProps}
        list={list}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <ReviewCard review={item} />}
        ItemSeparatorComponent={CardSeparator}
        emptyState={emptyState}
      />
    </Screen>
  );
}

import type { OwnReview, ProposedPlace } from '@kinroam/domain/reviews';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { EmptyState } from '../../components/EmptyState';
import { LiveListView } from '../../components/LiveListView';
import { showNotice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useScaledLineCount } from '../../components/useIsLargeText';
import { useAppNavigation } from '../../navigation/routes';
import { AVATAR_SIZE } from '../../theme/tokens';
import { PlaceRow, PlaceRowSkeleton } from '../places/PlaceRow';
import { PlaceThumbnail } from '../places/PlaceThumbnail';
import { CardSeparator, ListToolbar } from './ListLayout';
import { ReviewCard } from './ReviewCard';
import { OWN_REVIEWS_KEY, PROPOSED_PLACES_KEY, useOwnReviews, useProposedPlaces } from './reviewQueries';
import { usePullToRefresh } from './usePullToRefresh';

const TABS = ['reviews', 'places'] as const;
type Tab = (typeof TABS)[number];

const STATUS_TONES = { visible: 'positive', pending_review: 'caution', hidden: 'neutral' } as const;

function OwnReviewCard({ review, place }: OwnReview): ReactElement {
  const navigation = useAppNavigation();
  const nameLineCount = useScaledLineCount(2);
  return (
    <ReviewCard
      review={review}
      renderHeading={(detail) => (
        <Touchable
          onPress={() => navigation.navigate('PlaceDetail', { placeId: place.id })}
          style={styles.heading}
        >
          <PlaceThumbnail place={place} size={AVATAR_SIZE} />
          <View style={styles.name}>
            <Text variant="bodyStrong" numberOfLines={nameLineCount}>
              {place.name}
            </Text>
            <Text variant="caption" tone="secondary">
              {detail}
            </Text>
          </View>
        </Touchable>
      )}
    />
  );
}

function ProposedPlaceRow({ place, status }: ProposedPlace): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  function openPlace(): void {
    if (status === 'hidden') showNotice({ type: 'info', message: t('reviews.own.placeHidden') });
    else navigation.navigate('PlaceDetail', { placeId: place.id });
  }

  return (
    <PlaceRow place={place} onPress={openPlace}>
      <Tag tone={STATUS_TONES[status]} label={t(`reviews.own.placeStatuses.${status}`)} />
    </PlaceRow>
  );
}

function EmptyTab({ title, message }: { title: string; message: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const action = {
    label: t('reviews.own.openMap'),
    onPress: () => navigation.popTo('Tabs', { screen: 'Map' }),
  };
  return <EmptyState scene="playground" title={title} message={message} action={action} />;
}

function ReviewList(): ReactElement {
  const { t } = useTranslation();
  return (
    <LiveListView
      {...usePullToRefresh(OWN_REVIEWS_KEY)}
      list={useOwnReviews()}
      keyExtractor={({ review }) => review.id}
      renderItem={({ item }) => <OwnReviewCard {...item} />}
      ItemSeparatorComponent={CardSeparator}
      emptyState={<EmptyTab title={t('reviews.emptyTitle')} message={t('reviews.own.emptyMessage')} />}
    />
  );
}

function ProposedPlaceList(): ReactElement {
  const { t } = useTranslation();
  return (
    <LiveListView
      {...usePullToRefresh(PROPOSED_PLACES_KEY)}
      list={useProposedPlaces()}
      keyExtractor={({ place }) => place.id}
      renderItem={({ item }) => <ProposedPlaceRow {...item} />}
      ItemSeparatorComponent={CardSeparator}
      skeleton={<PlaceRowSkeleton />}
      emptyState={
        <EmptyTab title={t('reviews.own.noPlacesTitle')} message={t('reviews.own.noPlacesMessage')} />
      }
    />
  );
}

export function OwnReviewsScreen(): ReactElement {
  const { t } = useTranslation();
  const [tab, setTab] = useState<Tab>('reviews');
  return (
    <Screen title={t('reviews.own.title')} isScrollable={false}>
      <ListToolbar>
        <SegmentedControl<Tab>
          label={t('reviews.own.title')}
          options={TABS}
          value={tab}
          onChange={setTab}
          getLabel={(value) => t(`reviews.own.tabs.${value}`)}
        />
      </ListToolbar>
      {tab === 'reviews' ? <ReviewList /> : <ProposedPlaceList />}
    </Screen>
  );
}

const styles = StyleSheet.create(({ spacing, touchTarget }) => ({
  heading: { flex: 1, minHeight: touchTarget, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  name: { flex: 1 },
}));

import type { PlaceDetail } from '@kinroam/domain/places';
import type { ReviewOverview } from '@kinroam/domain/reviews';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { CardSkeleton } from '../../components/ListSkeletons';
import { Section } from '../../components/SectionHeader';
import { SkeletonGroup } from '../../components/Skeleton';
import { useAppNavigation } from '../../navigation/routes';
import { ReviewCard } from './ReviewCard';
import { useReviewOverview } from './reviewQueries';
import { useFamilyAgeBands } from './useFamilyAgeBands';
import { useWriteReviewAction } from './useWriteReviewAction';

function ReviewPreview({ place, overview }: { place: PlaceDetail; overview: ReviewOverview }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const hasAgeBands = useFamilyAgeBands().length > 0;
  const { ownReview, latestReviews } = overview;
  const otherReviews = latestReviews.filter(({ id }) => id !== ownReview?.id);
  const reviews = ownReview === null ? otherReviews : [ownReview, ...otherReviews];
  const hasMore = place.reviewCount > reviews.filter(({ status }) => status === 'visible').length;

  if (reviews.length === 0 && !hasMore) {
    const message = t(place.isCreatedByCaller ? 'reviews.emptyForCreator' : 'reviews.emptyMessage');
    return (
      <Card isPadded={false}>
        <EmptyState isCompact title={t('reviews.emptyTitle')} message={message} />
      </Card>
    );
  }

  function openList(isNarrowed: boolean): void {
    navigation.navigate('PlaceReviews', { placeId: place.id, isNarrowed });
  }

  return (
    <>
      {reviews.map((review) => (
        <ReviewCard key={review.id} review={review} />
      ))}
      {hasMore && (
        <View style={styles.buttons}>
          <Button
            variant="secondary"
            label={t('reviews.seeAll', { count: place.reviewCount })}
            onPress={() => openList(false)}
            style={styles.button}
          />
          {hasAgeBands && (
            <Button
              variant="secondary"
              icon={Users}
              label={t('reviews.list.ownAges')}
              onPress={() => openList(true)}
              style={styles.button}
            />
          )}
        </View>
      )}
    </>
  );
}

function ReviewsSection({ place }: { place: PlaceDetail }): ReactElement {
  const { t } = useTranslation();
  const { data, error, refetch } = useReviewOverview(place.id);
  const writeReview = useWriteReviewAction(place.id);
  const action = !place.isCreatedByCaller && (
    <Button
      variant="quiet"
      label={t(data?.ownReview ? 'reviews.edit' : 'reviews.write')}
      onPress={writeReview}
    />
  );

  return (
    <Section title={t('reviews.sectionTitle')} action={action}>
      {data && <ReviewPreview place={place} overview={data} />}
      {!data && error && (
        <Card isPadded={false}>
          <ErrorState isCompact title={t('reviews.loadFailed')} error={error} onRetry={refetch} />
        </Card>
      )}
      {!data && !error && (
        <SkeletonGroup>
          <CardSkeleton />
        </SkeletonGroup>
      )}
    </Section>
  );
}

export function PlaceReviewsSection({ place }: { place: PlaceDetail }): ReactNode {
  return place.isAwaitingApproval ? null : <ReviewsSection place={place} />;
}

const styles = StyleSheet.create(({ spacing }) => ({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
}));

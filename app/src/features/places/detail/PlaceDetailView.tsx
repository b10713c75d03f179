import { getErrorReason } from '@kinroam/domain/callable';
import type { PlaceSnapshot } from '@kinroam/domain/places';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';
import { OfflineBanner } from '../../../components/Banner';
import { EmptyState } from '../../../components/EmptyState';
import { ErrorState } from '../../../components/ErrorState';
import { HeroScreen } from '../../../components/HeroScreen';
import { Screen } from '../../../components/Screen';
import { Skeleton, SkeletonGroup } from '../../../components/Skeleton';
import { useAppNavigation } from '../../../navigation/routes';
import { RADII } from '../../../theme/tokens';
import { PlaceCover } from '../PlaceCover';
import { usePlaceDetail } from '../usePlaceDetail';
import { AboutSection } from './AboutSection';
import { PlaceFooter, SharePlaceButton } from './PlaceActions';
import { PlaceDetailContent, type PlaceSectionSlots } from './PlaceDetailContent';
import { PlaceHeading } from './PlaceHeading';

export interface PlaceDetailSlots extends PlaceSectionSlots {
  renderHeaderAction(place: PlaceSnapshot): ReactNode;
  renderMainAction(place: PlaceSnapshot): ReactNode;
}

interface PlaceDetailViewProps {
  placeId: string;
  /** A copy that is already on the phone, shown while the details load or when they cannot. */
  snapshot?: PlaceSnapshot;
  slots: PlaceDetailSlots;
}

/** A malformed id in a link is refused as an invalid request. */
function isPlaceMissing(error: Error | null): boolean {
  return error !== null && ['not_found', 'invalid_request'].includes(getErrorReason(error));
}

function PlaceNotFound(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <EmptyState
      title={t('places.detail.notFoundTitle')}
      message={t('places.detail.notFound')}
      action={{
        label: t('places.detail.backToMap'),
        onPress: () => navigation.popTo('Tabs', { screen: 'Map' }),
      }}
    />
  );
}

function DetailSkeleton({ hasHeading }: { hasHeading: boolean }): ReactElement {
  return (
    <SkeletonGroup>
      {hasHeading && (
        <>
          <Skeleton width="30%" height={14} />
          <Skeleton width="80%" height={34} />
          <Skeleton width="55%" />
        </>
      )}
      <Skeleton height={100} radius={RADII.card} />
      <Skeleton width="40%" height={24} />
      <Skeleton height={180} radius={RADII.card} />
    </SkeletonGroup>
  );
}

export function PlaceDetailView({ placeId, snapshot, slots }: PlaceDetailViewProps): ReactElement {
  const { data: detail, error, isShowingSavedData, refetch } = usePlaceDetail(placeId);
  const place = detail ?? snapshot;

  if (isPlaceMissing(error)) {
    return (
      <Screen actions={snapshot && slots.renderHeaderAction(snapshot)}>
        <PlaceNotFound />
      </Screen>
    );
  }
  if (place === undefined) {
    return error ? (
      <Screen>
        <ErrorState error={error} onRetry={refetch} />
      </Screen>
    ) : (
      <HeroScreen>
        <DetailSkeleton hasHeading />
      </HeroScreen>
    );
  }

  const isListed = !detail?.isAwaitingApproval;
  return (
    <HeroScreen
      title={place.name}
      cover={<PlaceCover place={place} size="full" style={styles.cover} />}
      actions={
        <>
          <SharePlaceButton place={place} />
          {isListed && slots.renderHeaderAction(place)}
        </>
      }
      footer={<PlaceFooter place={place} mainAction={isListed && slots.renderMainAction(place)} />}
    >
      {detail ? (
        <PlaceDetailContent
          place={detail}
          slots={slots}
          isShowingSavedData={isShowingSavedData}
          onRetry={refetch}
        />
      ) : (
        <>
          <PlaceHeading place={place} />
          {error ? (
            <OfflineBanner isShowingSavedData onRetry={refetch} />
          ) : (
            <DetailSkeleton hasHeading={false} />
          )}
          {error && <AboutSection place={place} />}
        </>
      )}
    </HeroScreen>
  );
}

const styles = StyleSheet.create({ cover: { height: '100%' } });

import type { Coordinates } from '@kinroam/domain/geo';
import {
  FACILITY_AREA_RADIUS_METERS,
  FACILITY_RADIUS_METERS,
  listNearestFacilities,
  type FacilityKind,
} from '@kinroam/domain/suggestions';
import { MINUTE_MS } from '@kinroam/domain/time';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, OfflineBanner } from '../../../components/Banner';
import { EmptyState } from '../../../components/EmptyState';
import { ErrorState } from '../../../components/ErrorState';
import { Section } from '../../../components/SectionHeader';
import { formatDistance } from '../../../format/numbers';
import { PlaceListSkeleton } from '../../places/PlaceListSkeleton';
import { FacilityCard } from './FacilityCard';
import { useFacilityAreas } from './useFacilityAreas';

function useCurrentTime(): number {
  const [timestamp, setTimestamp] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setTimestamp(Date.now()), MINUTE_MS);
    return () => clearInterval(timer);
  }, []);
  return timestamp;
}

interface FacilityListProps {
  kind: FacilityKind;
  origin: Coordinates;
  onKindChange(kind: FacilityKind): void;
}

export function FacilityList({ kind, origin, onKindChange }: FacilityListProps): ReactElement {
  const { t } = useTranslation();
  const { areas, offsetMeters, isShowingSavedData, error, retry } = useFacilityAreas(origin);
  const timestamp = useCurrentTime();

  if (areas === undefined) return <PlaceListSkeleton hasHeading />;
  if (areas.length === 0) {
    if (error) return <ErrorState error={error} onRetry={retry} />;
    return (
      <EmptyState
        scene="rain"
        title={t('suggestions.facilities.notSavedTitle')}
        message={t('suggestions.facilities.notSavedMessage')}
        action={{ label: t('common.retry'), onPress: retry }}
      />
    );
  }

  // Few places state a changing table, and a toilet is the likeliest to have one.
  const toiletAction = {
    label: t('suggestions.facilities.showToilets'),
    onPress: () => onKindChange('toilet'),
  };
  const [nearest, ...others] = listNearestFacilities(areas, { kind, origin, timestamp });
  return (
    <>
      <OfflineBanner isShowingSavedData={isShowingSavedData} onRetry={retry} />
      {offsetMeters > FACILITY_AREA_RADIUS_METERS && (
        <Banner
          tone="neutral"
          message={t('suggestions.facilities.savedElsewhere', { distance: formatDistance(offsetMeters) })}
        />
      )}
      {nearest ? (
        <Section title={t('suggestions.facilities.nearest')}>
          <FacilityCard isNearest nearby={nearest} kind={kind} origin={origin} />
        </Section>
      ) : (
        <EmptyState
          scene="park"
          action={kind === 'changing_table' ? toiletAction : undefined}
          title={t('suggestions.facilities.emptyTitle')}
          message={t('suggestions.facilities.emptyMessage', {
            distance: formatDistance(FACILITY_RADIUS_METERS),
          })}
        />
      )}
      {others.length > 0 && (
        <Section title={t('suggestions.facilities.others')}>
          {others.map((nearby) => (
            <FacilityCard
              key={nearby.facility.id}
              isNearest={false}
              nearby={nearby}
              kind={kind}
              origin={origin}
            />
          ))}
        </Section>
      )}
    </>
  );
}

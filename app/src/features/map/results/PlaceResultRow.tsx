import { estimateTravelMinutes, getDistanceMeters, type Coordinates } from '@kinroam/domain/geo';
import { NEEDS, type PlaceFilters, type PlacePin, type PlaceSummary } from '@kinroam/domain/places';
import { t } from 'i18next';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { Tag } from '../../../components/Tag';
import { formatAgeBands } from '../../../format/ageBands';
import { formatDistance, formatDuration } from '../../../format/numbers';
import { useAppNavigation } from '../../../navigation/routes';
import { PlaceRow } from '../../places/PlaceRow';

const MAX_WALKING_MINUTES = 25;
/** Further away, the locality says more than the distance. */
const MAX_DISPLAYED_DISTANCE_METERS = 100_000;

type ResultPlace = PlacePin & Partial<PlaceSummary>;

interface PlaceResultRowProps {
  place: ResultPlace;
  filters: PlaceFilters;
  position: Coordinates | null;
  maxTagCount?: number;
  isBorderless?: boolean;
}

function formatJourney(position: Coordinates, place: Coordinates): string | undefined {
  const distanceMeters = getDistanceMeters(position, place);
  if (distanceMeters > MAX_DISPLAYED_DISTANCE_METERS) return undefined;
  const minutes = estimateTravelMinutes(distanceMeters, 'walking');
  if (minutes > MAX_WALKING_MINUTES) return formatDistance(distanceMeters);
  return t('map.walkingTime', { duration: formatDuration(minutes) });
}

/** The ages, then the needs that the place meets, with the filtered ones first. */
function listTagLabels({ ageBands = [], amenities = [] }: ResultPlace, filters: PlaceFilters): string[] {
  const needs = [...new Set([...filters.needs, ...NEEDS])].filter((need) => amenities.includes(need));
  const labels = [formatAgeBands(ageBands), ...needs.map((need) => t(`vocabulary.amenities.${need}`))];
  return labels.filter(Boolean);
}

/** A row of the list, or the preview card. It opens Place detail. */
export function PlaceResultRow({
  place,
  filters,
  position,
  maxTagCount = 2,
  ...rowProps
}: PlaceResultRowProps): ReactElement {
  const navigation = useAppNavigation();
  const tagLabels = listTagLabels(place, filters).slice(0, maxTagCount);
  return (
    <PlaceRow
      {...rowProps}
      place={place}
      detail={position ? formatJourney(position, place) : undefined}
      onPress={() => navigation.navigate('PlaceDetail', { placeId: place.id })}
    >
      {tagLabels.length > 0 &&
        tagLabels.map((label) => <Tag key={label} label={label} tone="positive" icon={Check} />)}
    </PlaceRow>
  );
}

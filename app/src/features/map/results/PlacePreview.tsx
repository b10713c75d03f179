import type { Coordinates } from '@kinroam/domain/geo';
import type { PlaceFilters, PlacePin } from '@kinroam/domain/places';
import { useState, type ReactElement } from 'react';
import { useIsNarrowScreen } from '../../../components/useIsNarrowScreen';
import { usePlaceDetail } from '../../places/usePlaceDetail';
import { MapCard } from '../MapCard';
import { PlaceResultRow } from './PlaceResultRow';
import { usePlaceCache } from './usePlaceCache';

interface PlacePreviewProps {
  pin: PlacePin;
  filters: PlaceFilters;
  position: Coordinates | null;
}

/** Shows what is already known of `pin`, and loads the rest, so that Place detail opens without a wait. */
export function PlacePreview({ pin, ...rowProps }: PlacePreviewProps): ReactElement {
  const { data, isShowingSavedData } = usePlaceDetail(pin.id);
  const [mountedAt] = useState(Date.now);
  const cachedPlace = usePlaceCache()
    .getPlaces(mountedAt)
    .find(({ id }) => id === pin.id);
  // A saved detail has the open state of an unknown time.
  const currentDetail = isShowingSavedData ? undefined : data;
  // A second line of tags would push the buttons over the selected pin.
  const maxTagCount = useIsNarrowScreen() ? 1 : undefined;
  return (
    <MapCard>
      <PlaceResultRow
        {...rowProps}
        place={currentDetail ?? cachedPlace ?? pin}
        maxTagCount={maxTagCount}
        isBorderless
      />
    </MapCard>
  );
}

import type { Amenity, PlaceDetail } from '@kinroam/domain/places';
import type { ReactNode } from 'react';

export function AmenityVoteButton(_props: { place: PlaceDetail; amenity: Amenity }): ReactNode {
  return null;
}

import type { PlaceDetail } from '@kinroam/domain/places';
import type { ReactNode } from 'react';

export function PlaceGallery(_props: { place: PlaceDetail }): ReactNode {
  return null;
}

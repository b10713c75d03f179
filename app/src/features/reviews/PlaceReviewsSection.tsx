import type { PlaceDetail } from '@kinroam/domain/places';
import type { ReactNode } from 'react';

export function PlaceReviewsSection(_props: { place: PlaceDetail }): ReactNode {
  return null;
}

import type { PlaceDetail } from '@kinroam/domain/places';
import type { ReactNode } from 'react';

export function FamilyFitSection(_props: { place: PlaceDetail }): ReactNode {
  return null;
}

import type { PlaceSnapshot } from '@kinroam/domain/places';
import type { ReactNode } from 'react';

export function SavePlaceButton(_props: { place: PlaceSnapshot }): ReactNode {
  return null;
}

import type { ReactNode } from 'react';

export function PlaceDetailScreen(): ReactNode {
  return null;
}

import type { ComponentProps, ReactNode } from 'react';
import { useIsLargeText } from '../../components/useIsLargeText';
import { RADII } from '../../theme/tokens';
import { PlaceCover } from './PlaceCover';

interface PlaceThumbnailProps {
  place: ComponentProps<typeof PlaceCover>['place'];
  size: number;
}

/** A square cover beside a row's text. Renders nothing with large text, which needs the row's whole width. */
export function PlaceThumbnail({ place, size }: PlaceThumbnailProps): ReactNode {
  if (useIsLargeText()) return null;
  return <PlaceCover place={place} style={{ width: size, height: size, borderRadius: RADII.thumbnail }} />;
}

import { getDistanceMeters, type Coordinates } from '@kinroam/domain/geo';
import { useState } from 'react';

interface AnchoredPosition {
  anchor: Coordinates | null;
  /** The position has left the anchor, which stays because `isPaused` is set. */
  hasMoved: boolean;
}

/** Follows `position` in steps of at least `stepMeters`, so that a query does not repeat with every fix. */
export function useAnchoredPosition(
  position: Coordinates | null,
  stepMeters: number,
  isPaused = false,
): AnchoredPosition {
  const [anchor, setAnchor] = useState(position);
  const hasMoved = position !== null && anchor !== null && getDistanceMeters(anchor, position) >= stepMeters;
  const isOutdated = (position === null) !== (anchor === null) || (hasMoved && !isPaused);
  if (isOutdated) setAnchor(position);
  return { anchor: isOutdated ? position : anchor, hasMoved: hasMoved && isPaused };
}

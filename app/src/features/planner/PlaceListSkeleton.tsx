import type { ReactElement } from 'react';
import { Skeleton, SkeletonGroup } from '../../components/Skeleton';
import { PlaceRowSkeleton } from '../places/PlaceRow';

export function PlaceListSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <Skeleton width="60%" height={22} />
      <PlaceRowSkeleton />
      <PlaceRowSkeleton />
      <PlaceRowSkeleton />
    </SkeletonGroup>
  );
}

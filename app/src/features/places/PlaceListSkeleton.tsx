import type { ReactElement } from 'react';
import { Skeleton, SkeletonGroup } from '../../components/Skeleton';
import { PlaceRowSkeleton } from './PlaceRow';

interface PlaceListSkeletonProps {
  rowCount?: number;
  hasHeading?: boolean;
}

export function PlaceListSkeleton({ rowCount = 3, hasHeading }: PlaceListSkeletonProps): ReactElement {
  return (
    <SkeletonGroup>
      {hasHeading && <Skeleton width="60%" height={22} />}
      {Array.from({ length: rowCount }, (_, index) => (
        <PlaceRowSkeleton key={index} />
      ))}
    </SkeletonGroup>
  );
}

import type { ReactElement } from 'react';
import { Skeleton, SkeletonGroup } from '../../components/Skeleton';
import { RADII } from '../../theme/tokens';

export function FamilySkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <Skeleton width="50%" height={28} />
      <Skeleton height={130} radius={RADII.card} />
    </SkeletonGroup>
  );
}

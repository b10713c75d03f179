import type { ReactElement } from 'react';
import { RowSkeleton } from '../../components/ListSkeletons';
import { SkeletonGroup } from '../../components/Skeleton';

const TITLE_WIDTHS = ['45%', '60%', '35%', '55%', '40%'] as const;

export function SearchSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      {TITLE_WIDTHS.map((titleWidth) => (
        <RowSkeleton key={titleWidth} titleWidth={titleWidth} />
      ))}
    </SkeletonGroup>
  );
}

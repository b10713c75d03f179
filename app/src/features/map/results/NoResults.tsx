import { clearFilterGroup, type FilterGroup, type PlaceFilters } from '@kinroam/domain/places';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/EmptyState';
import { ErrorState } from '../../../components/ErrorState';
import { formatList } from '../../../format/lists';
import { listSelectedOptions } from '../filters/filterOptions';

interface NoResultsProps {
  filters: PlaceFilters;
  mostRestrictiveFilter: FilterGroup | null;
  /** Set when the result came from the cache, so the area may have places after all. */
  error: Error | null;
  isCompact: boolean;
  /** Shown when the area has no places at all. */
  addPlaceAction: ReactNode;
  onFiltersChange(filters: PlaceFilters): void;
  onZoomOut(): void;
  onRetry(): void;
}

export function NoResults(props: NoResultsProps): ReactElement {
  const { filters, mostRestrictiveFilter, error, isCompact } = props;
  const { t } = useTranslation();

  if (mostRestrictiveFilter !== null) {
    const options = listSelectedOptions(filters).filter(({ group }) => group === mostRestrictiveFilter);
    const filter = formatList(options.map(({ label }) => label));
    return (
      <EmptyState
        isCompact={isCompact}
        scene="playground"
        title={t('map.empty.filteredTitle')}
        message={t('map.empty.filteredMessage', { filter })}
        action={{
          label: t('map.empty.clearFilter', { filter }),
          onPress: () => props.onFiltersChange(clearFilterGroup(filters, mostRestrictiveFilter)),
        }}
      />
    );
  }
  if (error !== null) {
    return (
      <ErrorState
        isCompact={isCompact}
        title={t('map.empty.savedTitle')}
        error={error}
        onRetry={props.onRetry}
      />
    );
  }
  return (
    <EmptyState
      isCompact={isCompact}
      title={t('map.empty.areaTitle')}
      message={t('map.empty.areaMessage')}
      action={{ label: t('map.empty.widenArea'), icon: ZoomOut, onPress: props.onZoomOut }}
    >
      {props.addPlaceAction}
    </EmptyState>
  );
}

import type { Bounds } from '@kinroam/domain/geo';
import { SECOND_MS } from '@kinroam/domain/time';
import { useQueryClient } from '@tanstack/react-query';
import { useDebouncedValue } from '../../../services/useDebouncedValue';
import type { AreaQuery } from './cachedPlaces';
import { useListResults, type ListResults } from './useListResults';
import { useMapResults, type MapResults } from './useMapResults';

const PREFETCH_DELAY_MS = 1.5 * SECOND_MS;
const MIN_PREFETCH_ZOOM = 10;

export interface AreaResults {
  map: MapResults;
  list: ListResults;
  retry(): Promise<void>;
}

/**
 * The markers of `area`, and the list of `listBounds`, which is null while the list is closed.
 * Where the map rests, the list's first page is fetched too: it opens at once, and fills the offline cache.
 */
export function useAreaResults(area: AreaQuery | null, listBounds: Bounds | null): AreaResults {
  const queryClient = useQueryClient();
  const areaKey = JSON.stringify(area);
  const isResting = useDebouncedValue(areaKey, PREFETCH_DELAY_MS) === areaKey;
  const prefetchArea = area && isResting && area.zoom >= MIN_PREFETCH_ZOOM ? area : null;

  return {
    map: useMapResults(area),
    list: useListResults(area && listBounds ? { ...area, bounds: listBounds } : prefetchArea),
    retry: () => queryClient.refetchQueries({ queryKey: ['directory'], type: 'active' }),
  };
}

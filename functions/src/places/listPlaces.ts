import { listPlacesContract, MAX_PLACE_LIST_OFFSET, PLACE_LIST_PAGE_SIZE } from '@kinroam/domain/places';
import { definePublicOperation } from '../core/operation';
import { createFilterPredicate } from './placeIndex/filterPredicate';
import { openPlaceIndex, PLACE_INDEX_RUNTIME_OPTIONS } from './placeIndex/openPlaceIndex';
import { toRowSummary } from './placeIndex/placeRow';
import { findNearestRows } from './placeIndex/rowQueries';

export const listPlaces = definePublicOperation(
  listPlacesContract,
  async ({ firestore, clock }, { bounds, filters, origin, offset }) => {
    const timestamp = clock.now();
    const pageEnd = offset + PLACE_LIST_PAGE_SIZE;
    const isMatch = createFilterPredicate(filters, timestamp);
    const index = await openPlaceIndex(firestore);
    const nearest = await findNearestRows(index, { origin, bounds, isMatch, limit: pageEnd + 1 });
    return {
      places: nearest.slice(offset, pageEnd).map(({ row }) => toRowSummary(row, timestamp)),
      nextOffset: nearest.length > pageEnd && pageEnd <= MAX_PLACE_LIST_OFFSET ? pageEnd : null,
    };
  },
  PLACE_INDEX_RUNTIME_OPTIONS,
);

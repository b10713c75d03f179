import {
  getResultLocation,
  includesPlaces,
  MAX_SEARCH_RESULTS,
  normalizeSearchText,
  searchPlacesContract,
} from '@kinroam/domain/search';
import { definePublicOperation } from '../core/operation';
import { PLACE_INDEX_RUNTIME_OPTIONS } from '../places/placeIndex/openPlaceIndex';
import { findCategoryPlaces, parseCategoryQuery } from './findCategoryPlaces';
import { findDistantPlaces } from './findDistantPlaces';
import { findNearbyPlaces } from './findNearbyPlaces';
import { findRegions } from './findRegions';
import { selectBest } from './ranking';

export const searchPlaces = definePublicOperation(
  searchPlacesContract,
  async ({ firestore }, request) => {
    if (normalizeSearchText(request.query) === '') return { results: [] };
    const category = includesPlaces(request.scope) ? parseCategoryQuery(request.query) : null;
    if (category !== null && request.origin !== null) {
      return { results: await findCategoryPlaces(firestore, category, request.origin) };
    }
    const matchLists = await Promise.all([
      request.scope === 'places' ? [] : findRegions(firestore, request),
      includesPlaces(request.scope) ? findNearbyPlaces(firestore, request) : [],
      includesPlaces(request.scope) ? findDistantPlaces(firestore, request) : [],
    ]);
    // A place that was found twice keeps its later match, which is scored from the whole document.
    const matchesById = new Map(matchLists.flat().map((match) => [getResultLocation(match.value).id, match]));
    return { results: selectBest([...matchesById.values()], MAX_SEARCH_RESULTS).map(({ value }) => value) };
  },
  PLACE_INDEX_RUNTIME_OPTIONS,
);

import { MAX_SEARCH_RESULTS, normalizeSearchText, searchPlacesContract } from '@kinroam/domain/search';
import { definePublicOperation } from '../core/operation';
import { findRegions } from './findRegions';
import { selectBest } from './ranking';

export const searchPlaces = definePublicOperation(searchPlacesContract, async ({ firestore }, request) => {
  if (normalizeSearchText(request.query) === '') return { results: [] };
  const matches = await findRegions(firestore, request);
  return { results: selectBest(matches, MAX_SEARCH_RESULTS).map(({ value }) => value) };
});

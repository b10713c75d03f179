import {
  findIndoorAlternativesContract,
  getAlternativesArea,
  isIndoor,
  listIndoorAlternatives,
} from '@kinroam/domain/planner';
import { defineMemberOperation } from '../core/operation';
import { PLACE_INDEX_RUNTIME_OPTIONS } from '../places/placeIndex/openPlaceIndex';
import { ALTERNATIVE_CANDIDATES_PER_CATEGORY, openCandidateFinder } from './findCandidates';

export const findIndoorAlternatives = defineMemberOperation(
  findIndoorAlternativesContract,
  async (context, request) => {
    // The indoor pool beside an outdoor pool is a repeat of it, but its best replacement.
    const findCandidates = await openCandidateFinder(context, request, isIndoor);
    const searches = await Promise.all(
      request.stops.map(async (stop) => {
        const area = getAlternativesArea(stop, request.settings);
        return { stop, candidates: await findCandidates(area, ALTERNATIVE_CANDIDATES_PER_CATEGORY) };
      }),
    );
    return { alternatives: listIndoorAlternatives(searches, request) };
  },
  PLACE_INDEX_RUNTIME_OPTIONS,
);

import { generateItineraryContract, getItineraryArea, planItinerary } from '@kinroam/domain/planner';
import { defineMemberOperation } from '../core/operation';
import { PLACE_INDEX_RUNTIME_OPTIONS } from '../places/placeIndex/openPlaceIndex';
import { ITINERARY_CANDIDATES_PER_CATEGORY, openCandidateFinder } from './findCandidates';

/** Writes nothing: an accepted plan reaches the trip through the edit queue. */
export const generateItinerary = defineMemberOperation(
  generateItineraryContract,
  async (context, request) => {
    const findCandidates = await openCandidateFinder(context, request);
    const candidates = await findCandidates(getItineraryArea(request), ITINERARY_CANDIDATES_PER_CATEGORY);
    return { days: planItinerary(candidates, request) };
  },
  PLACE_INDEX_RUNTIME_OPTIONS,
);

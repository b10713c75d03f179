import { generateItineraryContract, getItineraryArea, planItinerary } from '@kinroam/domain/planner';
import { defineMemberOperation } from '../core/operation';
import { toLocalDateTime } from '../places/openingHours/localTime';
import { PLACE_INDEX_RUNTIME_OPTIONS } from '../places/placeIndex/openPlaceIndex';
import { getTimeZone } from '../places/timeZone';
import { ITINERARY_CANDIDATES_PER_CATEGORY, openCandidateFinder } from './findCandidates';

/** Writes nothing: an accepted plan reaches the trip through the edit queue. */
export const generateItinerary = defineMemberOperation(
  generateItineraryContract,
  async (context, request) => {
    const findCandidates = await openCandidateFinder(context, request);
    const area = getItineraryArea(request);
    const candidates = await findCandidates(area, ITINERARY_CANDIDATES_PER_CATEGORY);
    const now = toLocalDateTime(getTimeZone(area.origin), context.clock.now());
    return { days: planItinerary(candidates, request, now) };
  },
  PLACE_INDEX_RUNTIME_OPTIONS,
);

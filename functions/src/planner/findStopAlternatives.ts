import {
  findStopAlternativesContract,
  getAlternativesArea,
  getReplacedStop,
  listStopAlternatives,
} from '@kinroam/domain/planner';
import { defineMemberOperation } from '../core/operation';
import { PLACE_INDEX_RUNTIME_OPTIONS } from '../places/placeIndex/openPlaceIndex';
import { ALTERNATIVE_CANDIDATES_PER_CATEGORY, openCandidateFinder } from './findCandidates';

export const findStopAlternatives = defineMemberOperation(
  findStopAlternativesContract,
  async (context, request) => {
    const findCandidates = await openCandidateFinder(context, request);
    const area = getAlternativesArea(getReplacedStop(request).place, request.settings);
    const candidates = await findCandidates(area, ALTERNATIVE_CANDIDATES_PER_CATEGORY);
    return { days: listStopAlternatives(candidates, request) };
  },
  PLACE_INDEX_RUNTIME_OPTIONS,
);

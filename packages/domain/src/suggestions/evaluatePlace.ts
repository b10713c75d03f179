import { z } from 'zod';
import {
  listFamilyAgeBands,
  listFamilyInterests,
  listFamilyNeeds,
  listSuitedChildren,
  type Child,
} from '../family';
import { ageBandListSchema, interestListSchema, needListSchema, type PlaceSnapshot } from '../places';
import { getSuggestionScore } from './score';

/** How a place fits a family. Each list is a subset of the family's own age bands, needs or interests. */
export const suggestionReasonsSchema = z.object({
  suitedAgeBands: ageBandListSchema,
  unsuitedAgeBands: ageBandListSchema,
  metNeeds: needListSchema,
  unmetNeeds: needListSchema,
  unknownNeeds: needListSchema,
  matchedInterests: interestListSchema,
});
export type SuggestionReasons = z.infer<typeof suggestionReasonsSchema>;

type EvaluatedPlace = Pick<
  PlaceSnapshot,
  'score' | 'ageBands' | 'interests' | 'amenities' | 'absentAmenities'
>;

export interface EvaluationContext {
  children: Child[];
  distanceMeters: number;
  radiusMeters: number;
}

/** The suggestion score of `place` for a family, and the reasons for it. */
export function evaluatePlace(
  place: EvaluatedPlace,
  { children, distanceMeters, radiusMeters }: EvaluationContext,
): { score: number; reasons: SuggestionReasons } {
  const family = { children };
  const ageBands = listFamilyAgeBands(family);
  const needs = listFamilyNeeds(family);
  const metNeeds = needs.filter((need) => place.amenities.includes(need));
  const unmetNeeds = needs.filter((need) => place.absentAmenities.includes(need));
  const inputs = {
    familyScore: place.score,
    metNeedCount: metNeeds.length,
    needCount: needs.length,
    suitedChildCount: listSuitedChildren(family, place.ageBands).length,
    childCount: children.length,
  };
  return {
    score: getSuggestionScore(inputs, distanceMeters, radiusMeters),
    reasons: {
      suitedAgeBands: ageBands.filter((ageBand) => place.ageBands.includes(ageBand)),
      unsuitedAgeBands: ageBands.filter((ageBand) => !place.ageBands.includes(ageBand)),
      metNeeds,
      unmetNeeds,
      unknownNeeds: needs.filter((need) => !metNeeds.includes(need) && !unmetNeeds.includes(need)),
      matchedInterests: listFamilyInterests(family).filter((interest) => place.interests.includes(interest)),
    },
  };
}

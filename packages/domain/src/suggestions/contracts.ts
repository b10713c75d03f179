import { z } from 'zod';
import { defineContract, documentIdSchema } from '../callable';
import { childSchema, MAX_CHILD_COUNT } from '../family';
import { coordinatesSchema } from '../geo';
import { categoryListSchema, placeSummarySchema } from '../places';
import { suggestionReasonsSchema } from './evaluatePlace';
import { facilityAreaSchema, facilityTargetSchema } from './facilities';
import { suggestionModeSchema, suggestionRankSchema } from './score';

export const SUGGESTION_PAGE_SIZE = 20;
/** Twenty trips that are full. */
export const MAX_TRIP_PLACE_IDS = 10_000;

export const suggestionSchema = z.object({
  place: placeSummarySchema,
  score: z.number(),
  reasons: suggestionReasonsSchema,
});
export type Suggestion = z.infer<typeof suggestionSchema>;

export const suggestionPageSchema = z.object({
  suggestions: z.array(suggestionSchema),
  /** On the first page: the best place of each category but the first suggestion's, if it suits a child. */
  highlights: z.array(suggestionSchema),
  nextCursor: suggestionRankSchema.nullable(),
});
export type SuggestionPage = z.infer<typeof suggestionPageSchema>;

export const getSuggestionsContract = defineContract({
  name: 'getSuggestions',
  access: 'reader',
  request: z.object({
    origin: coordinatesSchema,
    mode: suggestionModeSchema,
    categories: categoryListSchema.min(1),
    // The device sends these two: it saves reads, and its trips include the edits that are not synced yet.
    children: z.array(childSchema).max(MAX_CHILD_COUNT),
    tripPlaceIds: z.array(documentIdSchema).max(MAX_TRIP_PLACE_IDS),
    cursor: suggestionRankSchema.nullable(),
  }),
  response: suggestionPageSchema,
});

export const findNearestFacilitiesContract = defineContract({
  name: 'findNearestFacilities',
  access: 'public',
  request: facilityTargetSchema,
  response: facilityAreaSchema,
});

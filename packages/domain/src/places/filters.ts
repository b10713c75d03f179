import { z } from 'zod';
import { ageBandListSchema, categoryListSchema, interestListSchema, needListSchema } from './vocabulary';

/** OR within `categories` and within `interests`; AND across groups, `needs` and `ageBands`. */
export const placeFiltersSchema = z.object({
  categories: categoryListSchema,
  ageBands: ageBandListSchema,
  needs: needListSchema,
  interests: interestListSchema,
  minScore: z.number().min(1).max(5).nullable(),
  isOpenNow: z.boolean(),
  isIndoor: z.boolean(),
  isFree: z.boolean(),
});
export type PlaceFilters = z.infer<typeof placeFiltersSchema>;

export const filterGroupSchema = placeFiltersSchema.keyof();
export type FilterGroup = z.infer<typeof filterGroupSchema>;

export const EMPTY_FILTERS: PlaceFilters = {
  categories: [],
  ageBands: [],
  needs: [],
  interests: [],
  minScore: null,
  isOpenNow: false,
  isIndoor: false,
  isFree: false,
};

import {
  AGE_BANDS,
  AMENITIES,
  INTERESTS,
  listAcceptedCategories,
  listRequiredAmenities,
  meetsMinScore,
  type PlaceFilters,
} from '@kinroam/domain/places';
import { isOpenAt } from '../openingHours/openingSchedule';
import { toBitSet } from './placeRow';
import type { PointPredicate } from './rowQueries';

/** `matchesPlaceFilters` on bit sets. Opening hours come last, because they cost the most. */
export function createFilterPredicate(filters: PlaceFilters, timestamp: number): PointPredicate {
  const categories = new Set(listAcceptedCategories(filters));
  const ageBandBits = toBitSet(AGE_BANDS, filters.ageBands);
  const amenityBits = toBitSet(AMENITIES, listRequiredAmenities(filters));
  const interestBits = toBitSet(INTERESTS, filters.interests);
  const { minScore, isOpenNow } = filters;
  return (point) =>
    (point.ageBandBits & ageBandBits) === ageBandBits &&
    (point.amenityBits & amenityBits) === amenityBits &&
    (interestBits === 0 || (point.interestBits & interestBits) !== 0) &&
    meetsMinScore(point.score, minScore) &&
    categories.has(point.category) &&
    (!isOpenNow || isOpenAt(point.openingRule, timestamp));
}

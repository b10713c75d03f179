import { EMPTY_FILTERS, filterGroupSchema, type FilterGroup, type PlaceFilters } from './filters';
import { isOpen } from './openingSchedule';
import type { PlaceSummary } from './placeViews';
import { CATEGORIES, type Amenity, type Category } from './vocabulary';

export type FilterablePlace = Pick<
  PlaceSummary,
  'category' | 'ageBands' | 'interests' | 'amenities' | 'score' | 'openState'
>;

const DEFAULT_CATEGORIES = CATEGORIES.filter((category) => category !== 'toilets');

/** Toilets appear only when the filter names them. */
export function listAcceptedCategories({ categories }: PlaceFilters): Category[] {
  return categories.length > 0 ? categories : DEFAULT_CATEGORIES;
}

export function listRequiredAmenities({ needs, isIndoor, isFree }: PlaceFilters): Amenity[] {
  const amenities: Amenity[] = [...needs];
  if (isIndoor) amenities.push('indoor');
  if (isFree) amenities.push('free_entry');
  return amenities;
}

export function meetsMinScore(score: number | null, minScore: number | null): boolean {
  return minScore === null || (score !== null && score >= minScore);
}

export function matchesPlaceFilters(place: FilterablePlace, filters: PlaceFilters): boolean {
  const { ageBands, interests, minScore, isOpenNow } = filters;
  return (
    listAcceptedCategories(filters).includes(place.category) &&
    ageBands.every((ageBand) => place.ageBands.includes(ageBand)) &&
    listRequiredAmenities(filters).every((amenity) => place.amenities.includes(amenity)) &&
    (interests.length === 0 || interests.some((interest) => place.interests.includes(interest))) &&
    meetsMinScore(place.score, minScore) &&
    (!isOpenNow || isOpen(place.openState))
  );
}

export function listActiveFilterGroups(filters: PlaceFilters): FilterGroup[] {
  return filterGroupSchema.options.filter((group) => {
    const value = filters[group];
    return Array.isArray(value) ? value.length > 0 : value !== EMPTY_FILTERS[group];
  });
}

export function clearFilterGroup(filters: PlaceFilters, group: FilterGroup): PlaceFilters {
  return { ...filters, [group]: EMPTY_FILTERS[group] };
}

/**
 * For filters that match nothing: the group whose removal restores the most places. Ties go to the group
 * that matches the fewest places alone. Null when the area is empty without filters too.
 */
export function findMostRestrictiveFilter(
  filters: PlaceFilters,
  countPlaces: (filters: PlaceFilters) => number,
): FilterGroup | null {
  const [candidate] = listActiveFilterGroups(filters)
    .map((group) => ({
      group,
      countWithout: countPlaces(clearFilterGroup(filters, group)),
      countAlone: countPlaces({ ...EMPTY_FILTERS, [group]: filters[group] }),
    }))
    .sort(
      (first, second) => second.countWithout - first.countWithout || first.countAlone - second.countAlone,
    );
  if (candidate === undefined) return null;
  return candidate.countWithout > 0 || countPlaces(EMPTY_FILTERS) > 0 ? candidate.group : null;
}

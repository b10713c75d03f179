import type { Category } from '@kinroam/domain/places';
import { DuplicateFinder } from '../duplicates';
import type { ImportSummary, SkipReason } from '../importSummary';
import { containsPoint, getExtent } from '../outline';
import { isOsmSourceId, type PlaceCandidate, type SourceData } from '../placeCandidate';
import { findNearest, getPlaceBounds, SpatialIndex } from '../spatialIndex';
import { getTextSkipReason, isBarName } from './screenText';

const MAX_PLAYGROUND_DISTANCE_METERS = 150;

/** Per category, the categories that are only exhibits, rides or basins when they lie inside it. */
const COMPONENT_CATEGORIES: Partial<Record<Category, Category[]>> = {
  zoo: ['attraction', 'zoo', 'park', 'swimming'],
  theme_park: ['attraction', 'theme_park'],
  museum: ['attraction'],
  swimming: ['attraction', 'swimming'],
};

/** A node with the container's name is a duplicate, whose tags are merged later. */
function isComponentOf(candidate: PlaceCandidate, container: PlaceCandidate): boolean {
  return (
    (COMPONENT_CATEGORIES[container.category]?.includes(candidate.category) ?? false) &&
    candidate.name !== container.name &&
    getExtent(container.outline) > getExtent(candidate.outline) &&
    containsPoint(container.outline, candidate)
  );
}

/** Judges an OpenStreetMap feature by what encloses it, and a CSV row by its private duplicates. */
function createSurroundingsRule(
  candidates: PlaceCandidate[],
  { restrictedAreas, privatePlaces }: SourceData,
): (candidate: PlaceCandidate) => SkipReason | null {
  const privatePlaceFinder = new DuplicateFinder(privatePlaces);
  const restrictedIndex = new SpatialIndex(restrictedAreas, ({ bounds }) => bounds);
  const containerIndex = new SpatialIndex(
    candidates.filter(({ outline, category }) => outline !== null && category in COMPONENT_CATEGORIES),
    getPlaceBounds,
  );

  return (candidate) => {
    if (!isOsmSourceId(candidate.sourceId)) {
      return privatePlaceFinder.listDuplicates(candidate).length > 0 ? 'private' : null;
    }
    const enclosingAreas = restrictedIndex.search(candidate, 0, (area) => containsPoint(area, candidate));
    if (candidate.name === '' && enclosingAreas.length > 0) return 'private';
    const containers = containerIndex.search(candidate, 0, (other) => isComponentOf(candidate, other));
    return containers.length > 0 ? 'part_of_larger_place' : null;
  };
}

/** Keeps the candidates that a family can and would visit, and counts the rest in `summary`. */
export function screenCandidates(data: SourceData, summary: ImportSummary): PlaceCandidate[] {
  const suitableCandidates = summary.filterRecords(data.candidates, getTextSkipReason);
  const publicCandidates = summary.filterRecords(
    suitableCandidates,
    createSurroundingsRule(suitableCandidates, data),
  );

  const playgrounds = publicCandidates.filter(({ category }) => category === 'playground');
  const playgroundIndex = new SpatialIndex(playgrounds, getPlaceBounds);
  return summary.filterRecords(publicCandidates, (candidate) => {
    if (!candidate.requiresNearbyPlayground) return null;
    if (isBarName(candidate.name)) return 'no_family_signal';
    return findNearest(playgroundIndex, candidate, MAX_PLAYGROUND_DISTANCE_METERS)
      ? null
      : 'no_family_signal';
  });
}

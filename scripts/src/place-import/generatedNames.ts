import { MAX_PLACE_NAME_LENGTH, type Category } from '@kinroam/domain/places';
import { containsPoint, getExtent } from './outline';
import type { Neighborhood, PlaceCandidate } from './placeCandidate';
import { truncateText } from './placeText';
import { findNearest, getPlaceBounds, SpatialIndex } from './spatialIndex';

const MAX_LANDMARK_DISTANCE_METERS = 150;
const MAX_NEIGHBORHOOD_DISTANCE_METERS = 2_000;

const GENERATED_NAME_NOUNS: Partial<Record<Category, string>> = {
  playground: 'Playground',
  beach: 'Beach',
  toilets: 'Toilets',
};
const NON_LANDMARK_CATEGORIES: Category[] = ['restaurant', 'toilets'];

export function isNameableCategory(category: Category): boolean {
  return category in GENERATED_NAME_NOUNS;
}

/**
 * Returns a function that names an unnamed candidate after the smallest place that encloses it, or else
 * after the nearest landmark, its street, the nearest neighbourhood, or `locality`.
 */
export function createNameGenerator(
  candidates: PlaceCandidate[],
  neighborhoods: Neighborhood[],
): (candidate: PlaceCandidate, locality: string) => string {
  const landmarkIndex = new SpatialIndex(
    candidates.filter(({ name, category }) => name !== '' && !NON_LANDMARK_CATEGORIES.includes(category)),
    getPlaceBounds,
  );
  const neighborhoodIndex = new SpatialIndex(neighborhoods, getPlaceBounds);

  function describeLocation(candidate: PlaceCandidate, locality: string): string {
    const [container] = landmarkIndex
      .search(candidate, 0, ({ outline }) => containsPoint(outline, candidate))
      .sort((first, second) => getExtent(first.outline) - getExtent(second.outline));
    if (container) return `${container.category === 'park' ? 'in' : 'at'} ${container.name}`;

    const landmark = findNearest(landmarkIndex, candidate, MAX_LANDMARK_DISTANCE_METERS);
    if (landmark) return `near ${landmark.name}`;

    const [streetLine] = candidate.address.split(',');
    if (streetLine) return `at ${streetLine}`;

    const neighborhood = findNearest(neighborhoodIndex, candidate, MAX_NEIGHBORHOOD_DISTANCE_METERS);
    return `near ${neighborhood?.name ?? locality}`;
  }

  return (candidate, locality) => {
    const name = `${GENERATED_NAME_NOUNS[candidate.category]} ${describeLocation(candidate, locality)}`;
    return truncateText(name, MAX_PLACE_NAME_LENGTH);
  };
}

import { groupItems } from '@kinroam/domain/collections';
import { RADIANS_PER_DEGREE, type Coordinates } from '@kinroam/domain/geo';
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
const COMPASS_POINTS = [
  'north',
  'north-east',
  'east',
  'south-east',
  'south',
  'south-west',
  'west',
  'north-west',
];

interface GeneratedName {
  candidate: PlaceCandidate;
  name: string;
  locality: string;
}

export function isNameableCategory(category: Category): boolean {
  return category in GENERATED_NAME_NOUNS;
}

/**
 * Returns a function that names an unnamed candidate after the smallest place that encloses it, or else
 * after the nearest landmark, its street, the nearest neighbourhood, or `locality`.
 */
function createNameGenerator(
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

  return (candidate, locality) =>
    `${GENERATED_NAME_NOUNS[candidate.category]} ${describeLocation(candidate, locality)}`;
}

function getCompassPoint(origin: Coordinates, { lat, lng }: Coordinates): string {
  const radians = Math.atan2((lng - origin.lng) * Math.cos(lat * RADIANS_PER_DEGREE), lat - origin.lat);
  return COMPASS_POINTS.at(Math.round((radians / (2 * Math.PI)) * COMPASS_POINTS.length)) ?? '';
}

/** Adds the direction from the centre of `duplicateNames`, and a number from west to east where that repeats. */
function qualifyDuplicateNames(duplicateNames: GeneratedName[]): [PlaceCandidate, string][] {
  const center = {
    lat: duplicateNames.reduce((sum, { candidate }) => sum + candidate.lat, 0) / duplicateNames.length,
    lng: duplicateNames.reduce((sum, { candidate }) => sum + candidate.lng, 0) / duplicateNames.length,
  };
  const sectors = groupItems(
    duplicateNames.toSorted((first, second) => first.candidate.lng - second.candidate.lng),
    ({ candidate }) => getCompassPoint(center, candidate),
  );
  return [...sectors].flatMap(([direction, sector]) =>
    sector.map(({ candidate, name }, index): [PlaceCandidate, string] => {
      const qualifier = sector.length === 1 ? ` (${direction})` : ` (${direction} ${index + 1})`;
      const suffix = duplicateNames.length === 1 ? '' : qualifier;
      return [candidate, truncateText(name, MAX_PLACE_NAME_LENGTH - suffix.length) + suffix];
    }),
  );
}

/** The names of the unnamed `candidates`. No two in one locality are equal. */
export function generateNames(
  candidates: PlaceCandidate[],
  neighborhoods: Neighborhood[],
  findLocality: (candidate: PlaceCandidate) => string,
): Map<PlaceCandidate, string> {
  const generateName = createNameGenerator(candidates, neighborhoods);
  const generatedNames = candidates
    .filter(({ name }) => name === '')
    .map((candidate) => {
      const locality = findLocality(candidate);
      return { candidate, locality, name: generateName(candidate, locality) };
    });
  const groups = groupItems(generatedNames, ({ name, locality }) => `${name}|${locality}`);
  return new Map([...groups.values()].flatMap(qualifyDuplicateNames));
}

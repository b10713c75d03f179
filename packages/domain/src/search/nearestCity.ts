import { getDistanceMeters, type Coordinates } from '../geo';

/** Corresponds to a disc with about 5,000 inhabitants per square kilometre. */
const RADIUS_METERS_PER_ROOT_POPULATION = 8;

interface PopulatedPoint extends Coordinates {
  population: number;
}

export function estimateCityRadiusMeters(population: number): number {
  return RADIUS_METERS_PER_ROOT_POPULATION * Math.sqrt(population);
}

/** Measures to each city's estimated edge, so that a point in London is not named after a closer suburb. */
export function selectNearestCity<City extends PopulatedPoint>(
  cities: City[],
  coordinates: Coordinates,
): City | null {
  let nearestCity: City | null = null;
  let nearestDistance = Infinity;
  for (const city of cities) {
    const distance = getDistanceMeters(coordinates, city) - estimateCityRadiusMeters(city.population);
    if (distance >= nearestDistance) continue;
    nearestCity = city;
    nearestDistance = distance;
  }
  return nearestCity;
}

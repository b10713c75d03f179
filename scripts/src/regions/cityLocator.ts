import { EARTH_RADIUS_METERS, RADIANS_PER_DEGREE, type Coordinates } from '@kinroam/domain/geo';
import { estimateCityRadiusMeters, selectNearestCity } from '@kinroam/domain/search';
import Flatbush from 'flatbush';
import { isNeighborhood, loadCities, type City } from './cities';

/** The spatial index measures in degrees, so several candidates are compared by their true distance. */
const CANDIDATE_COUNT = 8;

export interface CityLocator {
  /** Prefers a city in `countryCode`, so that a place at a border is not named after a town abroad. */
  findNearestCity(coordinates: Coordinates, countryCode?: string | null): City;
}

function createSpatialIndex(cities: City[]): Flatbush {
  const spatialIndex = new Flatbush(cities.length);
  for (const { lat, lng, population } of cities) {
    const latitudeRadius = estimateCityRadiusMeters(population) / EARTH_RADIUS_METERS / RADIANS_PER_DEGREE;
    const longitudeRadius = latitudeRadius / Math.cos(lat * RADIANS_PER_DEGREE);
    spatialIndex.add(
      lng - longitudeRadius,
      lat - latitudeRadius,
      lng + longitudeRadius,
      lat + latitudeRadius,
    );
  }
  spatialIndex.finish();
  return spatialIndex;
}

export function loadCityLocator(): CityLocator {
  const cities = loadCities().filter((city) => !isNeighborhood(city));
  const spatialIndex = createSpatialIndex(cities);
  return {
    findNearestCity(coordinates, countryCode) {
      const candidates = spatialIndex
        .neighbors(coordinates.lng, coordinates.lat, CANDIDATE_COUNT)
        .flatMap((index) => cities[index] ?? []);
      const domesticCandidates = candidates.filter((city) => city.countryCode === countryCode);
      const city =
        selectNearestCity(domesticCandidates, coordinates) ?? selectNearestCity(candidates, coordinates);
      if (city === null) throw new Error('The GeoNames dump contains no cities.');
      return city;
    },
  };
}

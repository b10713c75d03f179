import { isNeighborhood, loadCities } from '@kinroam/scripts/regions/cities';
import type { Feature, FeatureCollection, MultiPolygon, Polygon, Position } from 'geojson';
import { existsSync } from 'node:fs';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { feature } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';
import type { BasemapData, BasemapLabel } from './basemapData';

const MIN_CITY_POPULATION = 100_000;
const DISTRICT_MIN_ZOOM = 11.5;
/** Its outline encloses the pole, so it has no planar form. */
const ANTARCTICA_ID = '010';

async function readJsonFile<Value>(file: string): Promise<Value> {
  return JSON.parse(await readFile(file, 'utf8'));
}

/** A ring that jumps across the antimeridian would be filled as a band around the world. */
function unwrapRing(ring: Position[]): Position[] {
  let previousLng = ring[0]?.[0] ?? 0;
  return ring.map(([lng = 0, lat = 0]) => {
    previousLng = lng + 360 * Math.round((previousLng - lng) / 360);
    return [Number(previousLng.toFixed(3)), Number(lat.toFixed(3))];
  });
}

async function loadCountries(): Promise<Feature[]> {
  const topology = await readJsonFile<Topology<{ countries: GeometryCollection }>>(
    require.resolve('world-atlas/countries-50m.json'),
  );
  const { features } = feature(topology, topology.objects.countries) as FeatureCollection<
    Polygon | MultiPolygon
  >;
  return features
    .filter(({ id }) => id !== ANTARCTICA_ID)
    .flatMap(({ geometry }) => (geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates))
    .map((rings) => ({
      type: 'Feature',
      properties: {},
      geometry: { type: 'Polygon', coordinates: rings.map(unwrapRing) },
    }));
}

function listCityLabels(): BasemapLabel[] {
  return loadCities()
    .filter((city) => city.population >= MIN_CITY_POPULATION && !isNeighborhood(city))
    .sort((first, second) => second.population - first.population)
    .map(({ name, lat, lng }) => ({ name, lat, lng, minZoom: 0 }));
}

async function loadStreets(placeDataDirectory: string | null): Promise<Feature[]> {
  if (placeDataDirectory === null) return [];
  const directory = path.join(placeDataDirectory, 'basemap');
  const fileNames = existsSync(directory) ? await readdir(directory) : [];
  const collections = await Promise.all(
    fileNames
      .filter((fileName) => fileName.endsWith('.geojson'))
      .map((fileName) => readJsonFile<FeatureCollection>(path.join(directory, fileName))),
  );
  return collections.flatMap(({ features }) => features);
}

function listDistrictLabels(streets: Feature[]): BasemapLabel[] {
  return streets.flatMap(({ geometry, properties }) => {
    if (geometry.type !== 'Point') return [];
    const [lng = 0, lat = 0] = geometry.coordinates;
    return { name: String(properties?.name), lat, lng, minZoom: DISTRICT_MIN_ZOOM };
  });
}

export async function loadBasemapData(placeDataDirectory: string | null): Promise<BasemapData> {
  const streets = await loadStreets(placeDataDirectory);
  const labels = [...listCityLabels(), ...listDistrictLabels(streets)];
  return { countries: await loadCountries(), streets, labels };
}

import { RADIANS_PER_DEGREE, type Coordinates } from '@kinroam/domain/geo';
import type { Region } from '@kinroam/domain/search';

/** The fraction of cities ignored on each side, so that Alaska does not widen the United States. */
const OUTLIER_FRACTION = 0.02;
/** At zoom 0, a 390-point screen shows this many degrees of the 512-point world. */
const SCREEN_WIDTH_DEGREES = (360 * 390) / 512;
const SCREEN_ASPECT_RATIO = 1.5;
const MIN_ZOOM = 1;
const MAX_ZOOM = 10;

function wrapLongitude(longitude: number): number {
  return ((longitude + 540) % 360) - 180;
}

function getTrimmedRange(values: number[]): { center: number; span: number } {
  const sortedValues = values.toSorted((first, second) => first - second);
  const outlierCount = Math.floor(values.length * OUTLIER_FRACTION);
  const minimum = sortedValues.at(outlierCount) ?? 0;
  const maximum = sortedValues.at(-1 - outlierCount) ?? 0;
  return { center: (minimum + maximum) / 2, span: maximum - minimum };
}

/** The centre and zoom that show `cities`. Longitudes are relative to `anchor`, for the antimeridian. */
export function getRegionExtent(
  cities: Coordinates[],
  anchor: Coordinates,
): Pick<Region, 'lat' | 'lng' | 'zoom'> {
  const latitudes = getTrimmedRange(cities.map(({ lat }) => lat));
  const longitudes = getTrimmedRange(cities.map(({ lng }) => wrapLongitude(lng - anchor.lng)));
  const projectedHeight = latitudes.span / Math.cos(latitudes.center * RADIANS_PER_DEGREE);
  const widthDegrees = Math.max(longitudes.span, projectedHeight / SCREEN_ASPECT_RATIO);
  const zoom = Math.floor(2 * Math.log2(SCREEN_WIDTH_DEGREES / widthDegrees)) / 2;
  return {
    lat: latitudes.center,
    lng: wrapLongitude(anchor.lng + longitudes.center),
    zoom: Math.min(MAX_ZOOM, Math.max(MIN_ZOOM, zoom)),
  };
}

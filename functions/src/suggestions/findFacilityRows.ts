import type { Coordinates } from '@kinroam/domain/geo';
import { AMENITIES } from '@kinroam/domain/places';
import {
  FACILITY_KINDS,
  FACILITY_LIST_LENGTH,
  FACILITY_RADIUS_METERS,
  FACILITY_RULES,
  type FacilityKind,
} from '@kinroam/domain/suggestions';
import { getOpenState } from '../places/openingHours/openingSchedule';
import type { PlaceIndex } from '../places/placeIndex/openPlaceIndex';
import { toBitSet, type PlaceRow } from '../places/placeIndex/placeRow';
import { findNearestRows, type PointPredicate } from '../places/placeIndex/rowQueries';

/** More than a list shows, so that a stored area still answers at another hour or a few streets away. */
const ROWS_PER_KIND = 2 * FACILITY_LIST_LENGTH;

export interface FacilityRow {
  row: PlaceRow;
  kinds: FacilityKind[];
}

function createKindPredicate(kind: FacilityKind): PointPredicate {
  const { amenity, categories } = FACILITY_RULES[kind];
  const amenityBit = toBitSet(AMENITIES, amenity === null ? [] : [amenity]);
  return (point) =>
    (point.amenityBits & amenityBit) !== 0 ||
    (categories.includes(point.category) && (point.absentAmenityBits & amenityBit) === 0);
}

/** Of each kind: the nearest rows at any hour, and the nearest that are not closed at `timestamp`. */
export async function findFacilityRows(
  index: PlaceIndex,
  origin: Coordinates,
  timestamp: number,
): Promise<FacilityRow[]> {
  const isNotClosed: PointPredicate = (point) =>
    getOpenState(point.openingRule, timestamp).status !== 'closed';
  const rules = FACILITY_KINDS.map((kind) => ({ kind, isMatch: createKindPredicate(kind) }));
  const area = { origin, radiusMeters: FACILITY_RADIUS_METERS };
  const results = await Promise.all(
    rules.flatMap(({ isMatch }) => [
      findNearestRows(index, { ...area, limit: ROWS_PER_KIND, isMatch }),
      findNearestRows(index, {
        ...area,
        limit: FACILITY_LIST_LENGTH,
        isMatch: (point) => isMatch(point) && isNotClosed(point),
      }),
    ]),
  );
  const rowsById = new Map(results.flat().map(({ row }) => [row.id, row]));
  return [...rowsById.values()].map((row) => ({
    row,
    kinds: rules.filter(({ isMatch }) => isMatch(row)).map(({ kind }) => kind),
  }));
}

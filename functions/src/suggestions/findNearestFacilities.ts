import { getAmenityEvidence, type Amenity, type Place } from '@kinroam/domain/places';
import {
  FACILITY_RULES,
  FACILITY_SCHEDULE_DAYS,
  findNearestFacilitiesContract,
  type Facility,
  type FacilityKind,
} from '@kinroam/domain/suggestions';
import { HOUR_MS } from '@kinroam/domain/time';
import type { Firestore } from 'firebase-admin/firestore';
import { definePublicOperation } from '../core/operation';
import { getUtcOffsetMinutes, toLocalDateTime } from '../places/openingHours/localTime';
import { expandOpeningRule } from '../places/openingHours/openingSchedule';
import { getPlaceReference } from '../places/placeDocuments';
import { openPlaceIndex, PLACE_INDEX_RUNTIME_OPTIONS } from '../places/placeIndex/openPlaceIndex';
import { toRowSnapshot, type PlaceRow } from '../places/placeIndex/placeRow';
import { findFacilityRows, type FacilityRow } from './findFacilityRows';

type AmenitySources = Pick<Place, 'sourceAmenities' | 'amenityVotes'>;

/** The amenity that makes `row` a facility of `kind`, or null when its category does. */
function findMatchedAmenity(row: PlaceRow, kind: FacilityKind): Amenity | null {
  const { amenity } = FACILITY_RULES[kind];
  return amenity !== null && toRowSnapshot(row).amenities.includes(amenity) ? amenity : null;
}

/** The index does not say who vouches for an amenity, so each place that matches by one costs a read. */
async function readAmenitySources(
  firestore: Firestore,
  facilityRows: FacilityRow[],
): Promise<Map<string, AmenitySources>> {
  const references = facilityRows
    .filter(({ row, kinds }) => kinds.some((kind) => findMatchedAmenity(row, kind) !== null))
    .map(({ row }) => getPlaceReference(firestore, row.id));
  if (references.length === 0) return new Map();
  const snapshots = await firestore.getAll(...references, { fieldMask: ['sourceAmenities', 'amenityVotes'] });
  return new Map(
    snapshots
      .filter(({ exists }) => exists)
      .map((snapshot) => [
        snapshot.id,
        {
          sourceAmenities: snapshot.get('sourceAmenities') ?? {},
          amenityVotes: snapshot.get('amenityVotes') ?? {},
        },
      ]),
  );
}

function listMatches({ row, kinds }: FacilityRow, sources: AmenitySources | undefined): Facility['matches'] {
  return kinds.map((kind) => {
    const amenity = findMatchedAmenity(row, kind);
    return { kind, evidence: amenity && sources ? getAmenityEvidence(sources, amenity) : null };
  });
}

function getHours({ openingRule }: PlaceRow, startDate: string | null, timestamp: number): Facility['hours'] {
  if (openingRule === null) return null;
  const { timeZone } = openingRule;
  const localDate = startDate ?? toLocalDateTime(timeZone, timestamp).localDate;
  const schedule = expandOpeningRule(openingRule, localDate, FACILITY_SCHEDULE_DAYS);
  const offsetTimestamp = startDate === null ? timestamp : Date.parse(startDate) + 12 * HOUR_MS;
  return schedule && { schedule, utcOffsetMinutes: getUtcOffsetMinutes(timeZone, offsetTimestamp) };
}

export const findNearestFacilities = definePublicOperation(
  findNearestFacilitiesContract,
  async ({ firestore, clock }, { origin, startDate }) => {
    const timestamp = clock.now();
    const facilityRows = await findFacilityRows(await openPlaceIndex(firestore), origin, timestamp);
    const sourcesById = await readAmenitySources(firestore, facilityRows);
    const facilities = facilityRows.map((facilityRow) => {
      const { id, name, category, lat, lng } = facilityRow.row;
      const matches = listMatches(facilityRow, sourcesById.get(id));
      return {
        id,
        name,
        category,
        lat,
        lng,
        matches,
        hours: getHours(facilityRow.row, startDate, timestamp),
      };
    });
    return { origin, startDate, facilities, createdAt: timestamp };
  },
  PLACE_INDEX_RUNTIME_OPTIONS,
);

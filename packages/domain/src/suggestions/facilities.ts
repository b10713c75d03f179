import { z } from 'zod';
import { coordinatesSchema, getDistanceMeters, type Coordinates } from '../geo';
import {
  amenityEvidenceSchema,
  getOpenStateAt,
  openingScheduleSchema,
  placePinSchema,
  UNKNOWN_OPEN_STATE,
  type Amenity,
  type Category,
  type OpenState,
} from '../places';
import { MINUTE_MS, timestampSchema, toMinuteOfDay } from '../time';
import { tripDateSchema } from '../trips';

export const FACILITY_KINDS = ['toilet', 'changing_table', 'quiet_space', 'playground', 'food'] as const;
export type FacilityKind = (typeof FACILITY_KINDS)[number];

export const FACILITY_RADIUS_METERS = 25_000;
export const FACILITY_LIST_LENGTH = 5;
export const FACILITY_SCHEDULE_DAYS = 7;

/** A place matches if it has `amenity`, or is of one of `categories` and is not known to lack `amenity`. */
export const FACILITY_RULES: Record<FacilityKind, { amenity: Amenity | null; categories: Category[] }> = {
  toilet: { amenity: 'toilets', categories: ['toilets'] },
  changing_table: { amenity: 'changing_table', categories: [] },
  // Map data never states a quiet space, so without these categories most towns would have none.
  quiet_space: { amenity: 'quiet_space', categories: ['library', 'park'] },
  playground: { amenity: null, categories: ['playground', 'indoor_play'] },
  food: { amenity: 'cafe', categories: ['restaurant'] },
};

export const facilitySchema = placePinSchema.omit({ score: true }).extend({
  /** `evidence` is null when only the category makes the place a match. */
  matches: z.array(z.object({ kind: z.enum(FACILITY_KINDS), evidence: amenityEvidenceSchema.nullable() })),
  hours: z.object({ schedule: openingScheduleSchema, utcOffsetMinutes: z.int() }).nullable(),
});
export type Facility = z.infer<typeof facilitySchema>;

export const facilityTargetSchema = z.object({
  origin: coordinatesSchema,
  /** The first local date of the opening hours. Null is today at each facility. */
  startDate: tripDateSchema.nullable(),
});
export type FacilityTarget = z.infer<typeof facilityTargetSchema>;

/** The facilities around `origin`. The device ranks them, so that a stored area works offline. */
export const facilityAreaSchema = facilityTargetSchema.extend({
  facilities: z.array(facilitySchema),
  createdAt: timestampSchema,
});
export type FacilityArea = z.infer<typeof facilityAreaSchema>;

export interface NearbyFacility {
  facility: Facility;
  evidence: Facility['matches'][number]['evidence'];
  openState: OpenState;
  distanceMeters: number;
}

function getFacilityOpenState({ hours }: Facility, timestamp: number): OpenState {
  if (hours === null) return UNKNOWN_OPEN_STATE;
  const wallClock = new Date(timestamp + hours.utcOffsetMinutes * MINUTE_MS).toISOString();
  return getOpenStateAt(hours.schedule, wallClock.slice(0, 10), toMinuteOfDay(wallClock.slice(11)));
}

/** The nearest facilities of `kind` in `areas`, without those that are known to be closed at `timestamp`. */
export function listNearestFacilities(
  areas: FacilityArea[],
  { kind, origin, timestamp }: { kind: FacilityKind; origin: Coordinates; timestamp: number },
): NearbyFacility[] {
  const nearbyById = new Map<string, NearbyFacility>();
  for (const facility of areas.flatMap(({ facilities }) => facilities)) {
    const match = facility.matches.find((candidate) => candidate.kind === kind);
    // Areas overlap and cover different dates, so a copy that knows the current hours is kept.
    const knownStatus = nearbyById.get(facility.id)?.openState.status ?? 'unknown';
    if (match === undefined || knownStatus !== 'unknown') continue;
    nearbyById.set(facility.id, {
      facility,
      evidence: match.evidence,
      openState: getFacilityOpenState(facility, timestamp),
      distanceMeters: getDistanceMeters(origin, facility),
    });
  }
  return [...nearbyById.values()]
    .filter(
      ({ openState, distanceMeters }) =>
        openState.status !== 'closed' && distanceMeters <= FACILITY_RADIUS_METERS,
    )
    .sort((first, second) => first.distanceMeters - second.distanceMeters)
    .slice(0, FACILITY_LIST_LENGTH);
}

import { z } from 'zod';
import { coordinatesSchema, type Coordinates } from '../geo';
import { ageBandSchema, interestListSchema, needListSchema, placeFiltersSchema } from '../places';

// firestore.rules repeats these limits.
export const MAX_CHILD_COUNT = 8;
export const MAX_HOME_NAME_LENGTH = 120;

/** A child has no name and no birthdate. */
export const childSchema = z.object({
  ageBand: ageBandSchema,
  interests: interestListSchema,
  needs: needListSchema,
});
export type Child = z.infer<typeof childSchema>;

export const homeAreaSchema = coordinatesSchema.extend({
  /** Null when the area came from the device's position. */
  name: z.string().max(MAX_HOME_NAME_LENGTH).nullable(),
});
export type HomeArea = z.infer<typeof homeAreaSchema>;

/** The document `users/{userId}/profiles/family`. Only its owner reads and writes it. */
export const familyProfileSchema = z.object({
  home: homeAreaSchema.nullable(),
  /** Empty only during Family setup. */
  children: z.array(childSchema).max(MAX_CHILD_COUNT),
  savedFilters: placeFiltersSchema.nullable(),
});
export type FamilyProfile = z.infer<typeof familyProfileSchema>;

export const EMPTY_FAMILY_PROFILE: FamilyProfile = { home: null, children: [], savedFilters: null };

/** Rounds to 0.01 degrees, which is 1.1 km of latitude. */
export function roundCoordinates({ lat, lng }: Coordinates): Coordinates {
  return { lat: Number(lat.toFixed(2)), lng: Number(lng.toFixed(2)) };
}

/** Rounds `position` on the device, so that the exact location of a home is never stored. */
export function createHomeArea(position: Coordinates, name: string | null): HomeArea {
  return { ...roundCoordinates(position), name: name?.slice(0, MAX_HOME_NAME_LENGTH) ?? null };
}

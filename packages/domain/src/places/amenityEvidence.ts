import { z } from 'zod';
import { timestampSchema } from '../time';
import { getCategoryDefaults } from './categoryDefaults';
import type { Place } from './place';
import { AMENITIES, amenitySchema, type Amenity } from './vocabulary';

export const amenityEvidenceSchema = z.object({
  amenity: amenitySchema,
  state: z.enum(['yes', 'no', 'disputed', 'unknown']),
  source: z.enum(['parents', 'map_data', 'category', 'none']),
  yesCount: z.int(),
  noCount: z.int(),
  lastVotedAt: timestampSchema.nullable(),
});
export type AmenityEvidence = z.infer<typeof amenityEvidenceSchema>;

type AmenitySources = Pick<Place, 'sourceAmenities' | 'amenityVotes'> & Partial<Pick<Place, 'category'>>;

/** The parents' majority outranks map data, and a tie is disputed. */
function getAmenityState(place: AmenitySources, amenity: Amenity): AmenityEvidence['state'] {
  const { yesCount = 0, noCount = 0 } = place.amenityVotes[amenity] ?? {};
  if (yesCount !== noCount) return yesCount > noCount ? 'yes' : 'no';
  if (yesCount > 0) return 'disputed';
  const sourceValue = place.sourceAmenities[amenity];
  if (sourceValue === undefined) return 'unknown';
  return sourceValue ? 'yes' : 'no';
}

/** A listing stores its category's defaults with the stated values, so an equal value may be only a default. */
function getListingSource(
  { category, sourceAmenities }: AmenitySources,
  amenity: Amenity,
): AmenityEvidence['source'] {
  const value = sourceAmenities[amenity];
  if (value === undefined) return 'none';
  const isDefault =
    category !== undefined && getCategoryDefaults(category).sourceAmenities[amenity] === value;
  return isDefault ? 'category' : 'map_data';
}

export function getAmenityEvidence(place: AmenitySources, amenity: Amenity): AmenityEvidence {
  const state = getAmenityState(place, amenity);
  const { yesCount = 0, noCount = 0, lastVotedAt = null } = place.amenityVotes[amenity] ?? {};
  if (yesCount + noCount > 0) return { amenity, state, source: 'parents', yesCount, noCount, lastVotedAt };
  const source = getListingSource(place, amenity);
  return { amenity, state, source, yesCount: 0, noCount: 0, lastVotedAt: null };
}

export function listAmenities(place: AmenitySources, state: AmenityEvidence['state']): Amenity[] {
  return AMENITIES.filter((amenity) => getAmenityState(place, amenity) === state);
}

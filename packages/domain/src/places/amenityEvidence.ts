import { z } from 'zod';
import { timestampSchema } from '../time';
import type { Place } from './place';
import { AMENITIES, amenitySchema, type Amenity } from './vocabulary';

export const amenityEvidenceSchema = z.object({
  amenity: amenitySchema,
  state: z.enum(['yes', 'no', 'disputed', 'unknown']),
  source: z.enum(['parents', 'map_data', 'none']),
  yesCount: z.int(),
  noCount: z.int(),
  lastVotedAt: timestampSchema.nullable(),
});
export type AmenityEvidence = z.infer<typeof amenityEvidenceSchema>;

type AmenitySources = Pick<Place, 'sourceAmenities' | 'amenityVotes'>;

/** The parents' majority outranks map data, and a tie is disputed. */
function getAmenityState(place: AmenitySources, amenity: Amenity): AmenityEvidence['state'] {
  const { yesCount = 0, noCount = 0 } = place.amenityVotes[amenity] ?? {};
  if (yesCount !== noCount) return yesCount > noCount ? 'yes' : 'no';
  if (yesCount > 0) return 'disputed';
  const sourceValue = place.sourceAmenities[amenity];
  if (sourceValue === undefined) return 'unknown';
  return sourceValue ? 'yes' : 'no';
}

export function getAmenityEvidence(place: AmenitySources, amenity: Amenity): AmenityEvidence {
  const state = getAmenityState(place, amenity);
  const { yesCount = 0, noCount = 0, lastVotedAt = null } = place.amenityVotes[amenity] ?? {};
  if (yesCount + noCount > 0) return { amenity, state, source: 'parents', yesCount, noCount, lastVotedAt };
  const source = state === 'unknown' ? 'none' : 'map_data';
  return { amenity, state, source, yesCount: 0, noCount: 0, lastVotedAt: null };
}

export function listAmenities(place: AmenitySources, state: AmenityEvidence['state']): Amenity[] {
  return AMENITIES.filter((amenity) => getAmenityState(place, amenity) === state);
}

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
export function getAmenityEvidence(place: AmenitySources, amenity: Amenity): AmenityEvidence {
  const { yesCount = 0, noCount = 0, lastVotedAt = null } = place.amenityVotes[amenity] ?? {};
  if (yesCount + noCount > 0) {
    const majority = yesCount > noCount ? 'yes' : 'no';
    const state = yesCount === noCount ? 'disputed' : majority;
    return { amenity, state, source: 'parents', yesCount, noCount, lastVotedAt };
  }

  const noVotes = { amenity, yesCount: 0, noCount: 0, lastVotedAt: null };
  const sourceValue = place.sourceAmenities[amenity];
  if (sourceValue === undefined) return { ...noVotes, state: 'unknown', source: 'none' };
  return { ...noVotes, state: sourceValue ? 'yes' : 'no', source: 'map_data' };
}

export function listAmenities(place: AmenitySources, state: AmenityEvidence['state']): Amenity[] {
  return AMENITIES.filter((amenity) => getAmenityEvidence(place, amenity).state === state);
}

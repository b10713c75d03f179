import { z } from 'zod';
import { documentIdSchema } from '../callable';
import { coordinatesSchema } from '../geo';
import { localDateSchema } from '../time';
import { amenityEvidenceSchema } from './amenityEvidence';
import { openingScheduleSchema, openStateSchema } from './openingSchedule';
import { MAX_PLACE_NAME_LENGTH } from './place';
import { ageBandListSchema, amenityListSchema, categorySchema, interestListSchema } from './vocabulary';

/** What a marker needs. */
export const placePinSchema = coordinatesSchema.extend({
  id: documentIdSchema,
  name: z.string().max(MAX_PLACE_NAME_LENGTH),
  category: categorySchema,
  /** Null is shown as "New". */
  score: z.number().min(1).max(5).nullable(),
});
export type PlacePin = z.infer<typeof placePinSchema>;

export const placeCoverSchema = z.discriminatedUnion('source', [
  z.object({ source: z.literal('member'), photoId: documentIdSchema }),
  z.object({ source: z.literal('directory'), url: z.url().max(500) }),
]);
export type PlaceCover = z.infer<typeof placeCoverSchema>;

/** What a card needs, independent of the time. Saved places and trip stops store it to read offline. */
export const placeSnapshotSchema = placePinSchema.extend({
  isNameGenerated: z.boolean(),
  locality: z.string().max(MAX_PLACE_NAME_LENGTH),
  reviewCount: z.int().nonnegative(),
  ageBands: ageBandListSchema,
  interests: interestListSchema,
  amenities: amenityListSchema,
  /** Known to be absent. An amenity in neither list is unknown or disputed. */
  absentAmenities: amenityListSchema,
  cover: placeCoverSchema.nullable(),
});
export type PlaceSnapshot = z.infer<typeof placeSnapshotSchema>;

export const placeSummarySchema = placeSnapshotSchema.extend({ openState: openStateSchema });
export type PlaceSummary = z.infer<typeof placeSummarySchema>;

export const placeDetailSchema = placeSummarySchema.extend({
  address: z.string(),
  countryCode: z.string(),
  description: z.string(),
  photoUrls: z.array(z.string()),
  subScores: z.object({ safety: z.number(), cleanliness: z.number(), kidFun: z.number() }).nullable(),
  amenityEvidence: z.array(amenityEvidenceSchema),
  /** Today's date at the place. `schedule` covers seven days from it. */
  localDate: localDateSchema,
  schedule: openingScheduleSchema.nullable(),
  credit: z.enum(['openstreetmap', 'wikidata', 'directory', 'member']),
  /** A proposed place, which only its creator can load. */
  isAwaitingApproval: z.boolean(),
  isCreatedByCaller: z.boolean(),
});
export type PlaceDetail = z.infer<typeof placeDetailSchema>;

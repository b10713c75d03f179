import { z } from 'zod';
import { documentIdSchema } from '../callable';
import { photoIdListSchema, type PhotoAttachments } from '../photos';
import { AGE_BANDS, ageBandListSchema } from '../places';
import { contentStatusSchema, type ContentStatus, type HoldReason } from '../safety';
import { timestampSchema } from '../time';
import type { AmenityAnswers } from './amenityVotes';

export const MIN_REVIEW_TEXT_LENGTH = 20;
export const MAX_REVIEW_TEXT_LENGTH = 2_000;
export const REVIEW_SCORES = [1, 2, 3, 4, 5] as const;
export const SUB_SCORE_NAMES = ['safety', 'cleanliness', 'kidFun'] as const;

const scoreSchema = z.int().min(1).max(REVIEW_SCORES.length);

/** What the author enters, apart from photos and amenity answers. */
export const reviewContentSchema = z.object({
  score: scoreSchema,
  safety: scoreSchema,
  cleanliness: scoreSchema,
  kidFun: scoreSchema,
  text: z.string().trim().min(MIN_REVIEW_TEXT_LENGTH).max(MAX_REVIEW_TEXT_LENGTH),
  childAgeBands: ageBandListSchema.transform((bands) => AGE_BANDS.filter((band) => bands.includes(band))),
});
type ReviewContent = z.infer<typeof reviewContentSchema>;

/** The document `reviews/{id}`. */
export interface Review extends ReviewContent, PhotoAttachments {
  id: string;
  placeId: string;
  /** Null once the author has deleted their account. */
  authorId: string | null;
  /** A copy of the author's votes on the place, so that a change of `status` can recount them without a read. */
  amenityAnswers: AmenityAnswers;
  status: ContentStatus;
  /** Why screening set `pending_review`. */
  holdReason: HoldReason | null;
  createdAt: number;
  editedAt: number | null;
}

const reviewAuthorSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('member'), id: documentIdSchema, displayName: z.string() }),
  z.object({ type: z.literal('former_member') }),
  /** What a guest sees of any current member. */
  z.object({ type: z.literal('withheld') }),
]);
export type ReviewAuthor = z.infer<typeof reviewAuthorSchema>;

/** A review as one reader may see it. */
export const reviewViewSchema = reviewContentSchema.extend({
  id: documentIdSchema,
  placeId: documentIdSchema,
  author: reviewAuthorSchema,
  photoIds: photoIdListSchema,
  status: contentStatusSchema,
  createdAt: timestampSchema,
  editedAt: timestampSchema.nullable(),
});
export type ReviewView = z.infer<typeof reviewViewSchema>;

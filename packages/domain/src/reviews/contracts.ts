import { z } from 'zod';
import { defineContract, documentIdSchema, emptyPayloadSchema } from '../callable';
import { photoIdListSchema } from '../photos';
import { ageBandListSchema, placeSnapshotSchema } from '../places';
import { contentStatusSchema } from '../safety';
import { timestampSchema } from '../time';
import { amenityAnswersSchema } from './amenityVotes';
import { reviewContentSchema, reviewViewSchema } from './review';

export const REVIEW_PREVIEW_COUNT = 3;
export const REVIEW_PAGE_SIZE = 10;
export const PLACE_PHOTO_PAGE_SIZE = 8;

/** The last item of the previous page, in a list that is ordered newest first. */
const pageCursorSchema = z.object({ createdAt: timestampSchema, id: documentIdSchema });
export type PageCursor = z.infer<typeof pageCursorSchema>;

const reviewPageSchema = z.object({
  reviews: z.array(reviewViewSchema),
  nextCursor: pageCursorSchema.nullable(),
});
export type ReviewPage = z.infer<typeof reviewPageSchema>;

const placePhotoSchema = z.object({
  id: documentIdSchema,
  /** Null for a guest. */
  ownerId: documentIdSchema.nullable(),
});
export type PlacePhoto = z.infer<typeof placePhotoSchema>;

const placePhotoPageSchema = z.object({
  photos: z.array(placePhotoSchema),
  nextCursor: pageCursorSchema.nullable(),
});
export type PlacePhotoPage = z.infer<typeof placePhotoPageSchema>;

/** Everything that Place detail shows beside the place itself, in one round trip. */
export const getReviewOverviewContract = defineContract({
  name: 'getReviewOverview',
  access: 'public',
  request: z.object({ placeId: documentIdSchema }),
  response: z.object({
    latestReviews: z.array(reviewViewSchema),
    photoPage: placePhotoPageSchema,
    /** In any status. */
    ownReview: reviewViewSchema.nullable(),
    ownAmenityAnswers: amenityAnswersSchema,
  }),
});
export type ReviewOverview = z.infer<typeof getReviewOverviewContract.response>;

export const listReviewsContract = defineContract({
  name: 'listReviews',
  access: 'public',
  request: z.object({
    placeId: documentIdSchema,
    /** Keeps the visits with a child in any of these bands. Empty keeps all. Members only. */
    ageBands: ageBandListSchema,
    cursor: pageCursorSchema.nullable(),
  }),
  response: reviewPageSchema,
});

export const listPlacePhotosContract = defineContract({
  name: 'listPlacePhotos',
  access: 'public',
  request: z.object({ placeId: documentIdSchema, cursor: pageCursorSchema.nullable() }),
  response: placePhotoPageSchema,
});

const ownReviewSchema = z.object({ review: reviewViewSchema, place: placeSnapshotSchema });
export type OwnReview = z.infer<typeof ownReviewSchema>;

export const listOwnReviewsContract = defineContract({
  name: 'listOwnReviews',
  access: 'reader',
  request: z.object({ cursor: pageCursorSchema.nullable() }),
  response: z.object({ entries: z.array(ownReviewSchema), nextCursor: pageCursorSchema.nullable() }),
});

/** Creates the caller's review of a place, or replaces it when `reviewId` exists. */
export const saveReviewContract = defineContract({
  name: 'saveReview',
  access: 'poster',
  request: z.object({
    reviewId: documentIdSchema,
    placeId: documentIdSchema,
    content: reviewContentSchema,
    photoIds: photoIdListSchema,
    amenityAnswers: amenityAnswersSchema,
  }),
  response: z.object({ status: contentStatusSchema }),
});

export const deleteReviewContract = defineContract({
  name: 'deleteReview',
  access: 'writer',
  request: z.object({ reviewId: documentIdSchema }),
  response: emptyPayloadSchema,
});

export const voteOnAmenitiesContract = defineContract({
  name: 'voteOnAmenities',
  access: 'poster',
  request: z.object({ placeId: documentIdSchema, amenityAnswers: amenityAnswersSchema }),
  response: emptyPayloadSchema,
});

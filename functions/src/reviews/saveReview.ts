import { OperationError, type RequestOf } from '@kinroam/domain/callable';
import { listVisiblePhotoIds } from '@kinroam/domain/photos';
import { reviewContentSchema, saveReviewContract, type Review } from '@kinroam/domain/reviews';
import { getScreenedStatus } from '@kinroam/domain/safety';
import { DAY_MS } from '@kinroam/domain/time';
import type { Transaction } from 'firebase-admin/firestore';
import { isDeepStrictEqual } from 'node:util';
import { defineMemberOperation, type MemberContext } from '../core/operation';
import { checkRateLimit, type RateLimit } from '../core/rateLimits';
import { NO_ATTACHMENTS, prepareAttachmentChange } from '../photos/attachments';
import { requireVisiblePlace } from '../places/requireVisiblePlace';
import { getScreeningId, screenContent } from '../safety/screenContent';
import { prepareAmenityVotes } from './amenityVotes';
import { writeReview } from './reviewChanges';
import { getReviewedPlacesCollection, getReviewsCollection } from './reviewDocuments';

type SaveRequest = RequestOf<typeof saveReviewContract>;

/** Counts new reviews and edits alike. */
const REVIEW_SAVE_LIMIT: RateLimit = { name: 'reviewSaves', maxCount: 60, windowMs: DAY_MS };

/** The review that `request` replaces, or null when it creates one. */
async function readCurrentReview(
  { firestore, user }: MemberContext,
  transaction: Transaction,
  { reviewId, placeId }: SaveRequest,
): Promise<Review | null> {
  const reviewedPlace = await transaction.get(getReviewedPlacesCollection(firestore, user.id).doc(placeId));
  const review = (await transaction.get(getReviewsCollection(firestore).doc(reviewId))).data() ?? null;

  if (review !== null && review.authorId !== user.id) {
    throw new OperationError('not_owner', `Review ${reviewId} belongs to another user.`);
  }
  if (review !== null && review.placeId !== placeId) {
    throw new OperationError('invalid_request', `Review ${reviewId} is not of place ${placeId}.`);
  }
  if (review === null && reviewedPlace.exists) {
    throw new OperationError('review_exists', `User ${user.id} has another review of place ${placeId}.`);
  }
  return review;
}

function isUnchanged(review: Review, { content, photoIds }: SaveRequest): boolean {
  return (
    isDeepStrictEqual(reviewContentSchema.parse(review), content) &&
    isDeepStrictEqual(listVisiblePhotoIds(review), photoIds)
  );
}

async function replaceReview(
  context: MemberContext,
  transaction: Transaction,
  current: Review | null,
  { reviewId, placeId, content, photoIds }: SaveRequest,
): Promise<Review> {
  const { firestore, clock, user } = context;
  const createdAt = current?.createdAt ?? clock.now();
  const id = getScreeningId(getReviewsCollection(firestore).doc(reviewId).path, createdAt);
  const screening = await screenContent(context, transaction, { id, text: content.text, photoIds, placeId });
  const photoChange = await prepareAttachmentChange(firestore, transaction, {
    ownerId: user.id,
    parent: { collection: 'reviews', id: reviewId },
    placeId,
    current: current ?? NO_ATTACHMENTS,
    photoIds,
  });

  const review: Review = {
    id: reviewId,
    placeId,
    authorId: user.id,
    ...content,
    ...photoChange.attachments,
    amenityAnswers: current?.amenityAnswers ?? {},
    ...getScreenedStatus(current?.status, screening.holdReason),
    createdAt,
    editedAt: current === null ? null : clock.now(),
  };
  writeReview(context, transaction, current, review);
  transaction.set(getReviewedPlacesCollection(firestore, user.id).doc(placeId), {
    reviewId,
    reviewedAt: clock.now(),
  });
  photoChange.writePhotos(review.status === 'visible');
  screening.recordText();
  return review;
}

export const saveReview = defineMemberOperation(saveReviewContract, async (context, request) => {
  const { firestore, user } = context;
  const place = await requireVisiblePlace(firestore, request.placeId);
  if (place.createdBy === user.id) {
    throw new OperationError('review_of_own_place', `User ${user.id} created place ${place.id}.`);
  }

  return firestore.runTransaction(async (transaction) => {
    const current = await readCurrentReview(context, transaction, request);
    const recordSave = await checkRateLimit(context, transaction, REVIEW_SAVE_LIMIT, user.id);
    const writeVotes = await prepareAmenityVotes(context, transaction, place.id, request.amenityAnswers);

    // A retry is not an edit: it must neither set editedAt nor hold again what a moderator released.
    const review =
      current !== null && isUnchanged(current, request)
        ? current
        : await replaceReview(context, transaction, current, request);
    recordSave();
    writeVotes(current, review);
    return { status: review.status };
  });
});

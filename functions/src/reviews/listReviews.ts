import { OperationError, type RequestOf } from '@kinroam/domain/callable';
import { listReviewsContract, REVIEW_PAGE_SIZE, type ReviewPage } from '@kinroam/domain/reviews';
import type { Firestore } from 'firebase-admin/firestore';
import { definePublicOperation } from '../core/operation';
import { requireVisiblePlace } from '../places/requireVisiblePlace';
import { readPage } from './pages';
import { findMemberReader, isHiddenFromReader, type MemberReader } from './readers';
import { getReviewsCollection } from './reviewDocuments';
import { readMemberView, toGuestView } from './reviewViews';

export async function readReviewPage(
  firestore: Firestore,
  reader: MemberReader | null,
  { placeId, ageBands, cursor }: RequestOf<typeof listReviewsContract>,
  pageSize: number,
): Promise<ReviewPage> {
  const visibleReviews = getReviewsCollection(firestore)
    .where('placeId', '==', placeId)
    .where('status', '==', 'visible');
  const query =
    ageBands.length === 0
      ? visibleReviews
      : visibleReviews.where('childAgeBands', 'array-contains-any', ageBands);
  const { items, nextCursor } = await readPage(query, cursor, pageSize);
  if (reader === null) return { reviews: items.map(toGuestView), nextCursor };

  const shownReviews = items.filter(({ authorId }) => !isHiddenFromReader(reader, authorId));
  return {
    reviews: await Promise.all(shownReviews.map((review) => readMemberView(firestore, review))),
    nextCursor,
  };
}

export const listReviews = definePublicOperation(listReviewsContract, async (context, request) => {
  const [reader] = await Promise.all([
    findMemberReader(context),
    requireVisiblePlace(context.firestore, request.placeId),
  ]);
  // Filtering would tell a guest the children's ages.
  if (reader === null && request.ageBands.length > 0) {
    throw new OperationError('sign_in_required', 'ageBands must be empty for a guest.');
  }
  return readReviewPage(context.firestore, reader, request, REVIEW_PAGE_SIZE);
});

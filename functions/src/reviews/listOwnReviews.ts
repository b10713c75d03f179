import { toPlaceSnapshot } from '@kinroam/domain/places';
import { listOwnReviewsContract, REVIEW_PAGE_SIZE } from '@kinroam/domain/reviews';
import { defineMemberOperation } from '../core/operation';
import { getPlaceReference } from '../places/placeDocuments';
import { readPage } from './pages';
import { getReviewsCollection } from './reviewDocuments';
import { toMemberView } from './reviewViews';

/** Includes held and hidden reviews, and those of hidden places, so that their author can still delete them. */
export const listOwnReviews = defineMemberOperation(
  listOwnReviewsContract,
  async ({ firestore, user }, { cursor }) => {
    const query = getReviewsCollection(firestore).where('authorId', '==', user.id);
    const { items, nextCursor } = await readPage(query, cursor, REVIEW_PAGE_SIZE);
    const entries = await Promise.all(
      items.map(async (review) => {
        const place = (await getPlaceReference(firestore, review.placeId).get()).data();
        return place === undefined
          ? []
          : [{ review: toMemberView(review, user), place: toPlaceSnapshot(place) }];
      }),
    );
    return { entries: entries.flat(), nextCursor };
  },
);

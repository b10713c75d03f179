import { RECENT_REVIEW_DAYS } from '@kinroam/domain/suggestions';
import { DAY_MS } from '@kinroam/domain/time';
import type { Firestore } from 'firebase-admin/firestore';
import { getReviewedPlacesCollection } from '../reviews/reviewDocuments';

/** The places that `userId` reviewed in the `RECENT_REVIEW_DAYS` before `timestamp`. */
export async function readRecentlyReviewedPlaceIds(
  firestore: Firestore,
  userId: string,
  timestamp: number,
): Promise<string[]> {
  const { docs } = await getReviewedPlacesCollection(firestore, userId)
    .where('reviewedAt', '>=', timestamp - RECENT_REVIEW_DAYS * DAY_MS)
    .select()
    .get();
  return docs.map(({ id }) => id);
}

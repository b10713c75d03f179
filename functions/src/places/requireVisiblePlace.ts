import { OperationError } from '@kinroam/domain/callable';
import type { Place } from '@kinroam/domain/places';
import type { Firestore } from 'firebase-admin/firestore';
import { getPlaceReference } from './placeDocuments';

/** Call it outside a transaction: a read lock on the place would serialise all of its reviewers. */
export async function requireVisiblePlace(firestore: Firestore, placeId: string): Promise<Place> {
  const place = (await getPlaceReference(firestore, placeId).get()).data();
  if (place?.status !== 'visible') throw new OperationError('not_found', `Place ${placeId} is not visible.`);
  return place;
}

import type { Place } from '@kinroam/domain/places';
import type { CollectionReference, DocumentReference, Firestore } from 'firebase-admin/firestore';
import { getCollection } from '../core/collections';

export function getPlacesCollection(firestore: Firestore): CollectionReference<Place, Place> {
  return getCollection<Place>(firestore, 'places');
}

export function getPlaceReference(firestore: Firestore, placeId: string): DocumentReference<Place, Place> {
  return getPlacesCollection(firestore).doc(placeId);
}

import type { EditReceipt, TripPlace, TripRecord } from '@kinroam/domain/trips';
import type { CollectionReference, DocumentReference, Firestore } from 'firebase-admin/firestore';
import { getCollection } from '../core/collections';
import { getUserReference } from '../core/users';

/** `users/{userId}/trips/{tripId}` */
export interface TripDocument {
  revision: number;
  /** The greatest revision in the `tripPlaces` subcollection. */
  placesRevision: number;
  /** Null is the tombstone of a deleted trip. */
  record: TripRecord | null;
}

/** `users/{userId}/trips/{tripId}/tripPlaces/{placeId}`. With these inside it, a trip could exceed 1 MiB. */
interface TripPlaceDocument extends TripPlace {
  revision: number;
}

/** `users/{userId}/tripSync/state` */
export interface TripSyncState {
  revision: number;
  tripCount: number;
  /** Oldest first. */
  receipts: EditReceipt[];
}

export function getTripsCollection(
  firestore: Firestore,
  userId: string,
): CollectionReference<TripDocument, TripDocument> {
  return getCollection<TripDocument>(getUserReference(firestore, userId), 'trips');
}

export function getTripPlacesCollection(
  tripReference: DocumentReference,
): CollectionReference<TripPlaceDocument, TripPlaceDocument> {
  return getCollection<TripPlaceDocument>(tripReference, 'tripPlaces');
}

export function getTripSyncReference(
  firestore: Firestore,
  userId: string,
): DocumentReference<TripSyncState, TripSyncState> {
  return getCollection<TripSyncState>(getUserReference(firestore, userId), 'tripSync').doc('state');
}

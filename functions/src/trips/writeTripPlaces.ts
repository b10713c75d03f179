import { toPlaceSnapshot, type Place } from '@kinroam/domain/places';
import {
  countTripDays,
  getTripPlaceIds,
  type TripPlace,
  type TripPlaces,
  type TripRecord,
} from '@kinroam/domain/trips';
import type { DocumentReference, Firestore, Transaction } from 'firebase-admin/firestore';
import { getOpeningSchedule } from '../places/openingHours/openingSchedule';
import { getPlaceReference } from '../places/placeDocuments';
import { getTripPlacesCollection } from './tripDocuments';

interface TripWrite {
  tripReference: DocumentReference;
  revision: number;
  record: TripRecord | null;
  previousRecord: TripRecord | null;
}

/** The places that are new to the trip, or all of them when its dates changed. */
function listOutdatedPlaceIds(record: TripRecord, previousRecord: TripRecord | null): string[] {
  const hasSameDates =
    record.startDate === previousRecord?.startDate && record.endDate === previousRecord.endDate;
  const currentPlaceIds = getTripPlaceIds(hasSameDates ? previousRecord : null);
  return [...getTripPlaceIds(record)].filter((placeId) => !currentPlaceIds.has(placeId));
}

function toTripPlace(place: Place | undefined, record: TripRecord): TripPlace | null {
  if (place?.status !== 'visible') return null;
  const schedule = getOpeningSchedule(place, record.startDate, countTripDays(record));
  return { snapshot: toPlaceSnapshot(place), schedule };
}

/**
 * Makes the `tripPlaces` subcollection match `record`, and returns whether it wrote a place. A place that has
 * left the directory keeps the snapshot from `addedPlaces` or its stored one, and has no schedule.
 */
export async function writeTripPlaces(
  firestore: Firestore,
  transaction: Transaction,
  { tripReference, revision, record, previousRecord }: TripWrite,
  addedPlaces: TripPlaces,
): Promise<boolean> {
  const tripPlaces = getTripPlacesCollection(tripReference);
  const placeIds = getTripPlaceIds(record);
  for (const placeId of getTripPlaceIds(previousRecord)) {
    if (!placeIds.has(placeId)) transaction.delete(tripPlaces.doc(placeId));
  }

  const outdatedPlaceIds = record === null ? [] : listOutdatedPlaceIds(record, previousRecord);
  if (record === null || outdatedPlaceIds.length === 0) return false;

  // Read outside the transaction, whose locks would delay the reviews of these places.
  const placeSnapshots = await firestore.getAll(
    ...outdatedPlaceIds.map((id) => getPlaceReference(firestore, id)),
  );
  for (const placeSnapshot of placeSnapshots) {
    const reference = tripPlaces.doc(placeSnapshot.id);
    const tripPlace =
      toTripPlace(placeSnapshot.data() as Place | undefined, record) ?? addedPlaces[placeSnapshot.id];
    if (tripPlace) transaction.set(reference, { ...tripPlace, revision });
    else transaction.update(reference, { schedule: null, revision });
  }
  return true;
}

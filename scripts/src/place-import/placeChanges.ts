import { createPlace } from '@kinroam/domain/places';
import { getPlaceSearchFields } from '@kinroam/domain/search';
import { isDeepStrictEqual } from 'node:util';
import { mergePlaces } from './duplicates';
import type { ImportedListing } from './placeCandidate';
import { getProvenance, type StoredPlace } from './storedPlaces';

export function createStoredPlace(listing: ImportedListing, now: number): StoredPlace {
  return { ...createPlace(listing, now), ...getPlaceSearchFields(listing) };
}

/** What a record that is absent from this import contributed is kept, and so is the id. */
function combineListings(stored: StoredPlace, listing: ImportedListing): ImportedListing {
  const storedListing = { ...stored, ...getProvenance(stored) };
  const identity = { id: stored.id, sourceId: stored.sourceId };
  if (storedListing.sourceIds.every((sourceId) => listing.sourceIds.includes(sourceId))) {
    return { ...listing, ...identity };
  }
  if (listing.sourceIds.includes(stored.sourceId))
    return { ...mergePlaces(listing, storedListing), ...identity };
  return mergePlaces(storedListing, listing);
}

/** The fields of `stored` that `listing` changes. It includes no contribution of a member or moderator. */
export function getListingChanges(stored: StoredPlace, listing: ImportedListing): Partial<StoredPlace> {
  const combined = combineListings(stored, listing);
  const fields = {
    ...combined,
    ...getPlaceSearchFields({ ...combined, ...stored.corrections }),
    ...(stored.isWithdrawn &&
      listing.sourceIds.includes(stored.sourceId) && { status: 'visible', isWithdrawn: false }),
  };
  const storedValues = new Map(Object.entries(stored));
  return Object.fromEntries(
    Object.entries(fields).filter(([field, value]) => !isDeepStrictEqual(value, storedValues.get(field))),
  );
}

/** Leaves alone a place that a moderator has hidden, or has restored after an earlier withdrawal. */
export function getWithdrawalChanges(stored: StoredPlace): Partial<StoredPlace> {
  return stored.status === 'visible' && !stored.isWithdrawn ? { status: 'hidden', isWithdrawn: true } : {};
}

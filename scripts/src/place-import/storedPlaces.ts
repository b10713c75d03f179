import { getDistanceMeters } from '@kinroam/domain/geo';
import type { Place } from '@kinroam/domain/places';
import { getPlacesCollection } from '@kinroam/functions/places/placeDocuments';
import type { Firestore } from 'firebase-admin/firestore';
import { DuplicateFinder, hasSameName, type ComparablePlace } from './duplicates';
import { isOsmSourceId, type ImportedListing, type PlaceProvenance } from './placeCandidate';

const PAGE_SIZE = 10_000;
/** Two CSV rows with one id and different names are one renamed place only within this distance. */
const MAX_RELOCATION_METERS = 1_000;

/** The document `places/{id}`. A member's place has no provenance. */
export interface StoredPlace extends Place, Partial<PlaceProvenance> {
  /** True while the source marks the place as closed, private or unsuitable. */
  isWithdrawn?: boolean;
}

export type StoredPlaceKey = ComparablePlace & Pick<Place, 'id' | 'sourceId'>;

export function getProvenance({
  sourceId,
  sourceIds = [sourceId],
  wikidataId = null,
}: StoredPlace): PlaceProvenance {
  return { sourceIds, wikidataId };
}

function toStoredPlaceKey(place: StoredPlace): StoredPlaceKey {
  const { id, sourceId, name, isNameGenerated, alternateNames, category, lat, lng } = place;
  return { id, sourceId, name, isNameGenerated, alternateNames, category, lat, lng, ...getProvenance(place) };
}

/** Leaves out members' proposals that are pending or were rejected, which must not absorb a listing. */
export async function loadStoredPlaceKeys(firestore: Firestore): Promise<StoredPlaceKey[]> {
  const keys = [];
  const firstPage = getPlacesCollection(firestore).limit(PAGE_SIZE);
  for (let query = firstPage; ;) {
    const { docs } = await query.get();
    for (const place of docs.map((snapshot) => snapshot.data())) {
      if (place.source === 'directory' || place.status === 'visible') keys.push(toStoredPlaceKey(place));
    }
    if (docs.length < PAGE_SIZE) return keys;
    query = firstPage.startAfter(docs.at(-1));
  }
}

/** Returns a function that finds the stored place that a listing describes. */
export function createStoredPlaceMatcher(
  keys: StoredPlaceKey[],
): (listing: ImportedListing) => StoredPlaceKey | undefined {
  const keysBySourceId = new Map(keys.flatMap((key) => key.sourceIds.map((sourceId) => [sourceId, key])));
  const duplicateFinder = new DuplicateFinder(keys);
  return (listing) => {
    const [keyWithSameSource] = listing.sourceIds.flatMap((sourceId) => keysBySourceId.get(sourceId) ?? []);
    return keyWithSameSource ?? duplicateFinder.listDuplicates(listing)[0];
  };
}

/** Detects that an earlier CSV used the same id, such as "1", for a different place. */
export function isIdConflict(listing: ImportedListing, stored: StoredPlaceKey): boolean {
  const hasGlobalId = isOsmSourceId(listing.sourceId) || listing.wikidataId !== null;
  if (hasGlobalId || !stored.sourceIds.includes(listing.sourceId)) return false;
  return !hasSameName(listing, stored) && getDistanceMeters(listing, stored) > MAX_RELOCATION_METERS;
}

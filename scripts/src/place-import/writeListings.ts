import type { Dependencies } from '@kinroam/functions/core/dependencies';
import { getPlaceReference } from '@kinroam/functions/places/placeDocuments';
import { rebuildPlaceIndex } from '@kinroam/functions/places/placeIndex/rebuildPlaceIndex';
import { formatCount } from '../support/progress';
import { mergePlaces } from './duplicates';
import type { ImportContext } from './importContext';
import type { ImportedListing } from './placeCandidate';
import { createStoredPlace, getListingChanges, getWithdrawalChanges } from './placeChanges';
import {
  createStoredPlaceMatcher,
  isIdConflict,
  loadStoredPlaceKeys,
  type StoredPlace,
  type StoredPlaceKey,
} from './storedPlaces';

/** Keeps a commit of the largest places below 4 MiB, above which the emulator never responds. */
const BATCH_SIZE = 250;

type Database = Pick<Dependencies, 'firestore' | 'clock'>;
type ChangeFunction = (stored: StoredPlace) => Partial<StoredPlace>;

export interface WriteCounts {
  createdCount: number;
  updatedCount: number;
  withdrawnCount: number;
}

function* splitIntoBatches<Item>(items: Iterable<Item>): Generator<Item[]> {
  let batch: Item[] = [];
  for (const item of items) {
    if (batch.push(item) < BATCH_SIZE) continue;
    yield batch;
    batch = [];
  }
  if (batch.length > 0) yield batch;
}

async function createPlaces(
  { firestore, clock }: Database,
  listings: Iterable<ImportedListing>,
): Promise<number> {
  let createdCount = 0;
  for (const listingBatch of splitIntoBatches(listings)) {
    const batch = firestore.batch();
    for (const listing of listingBatch) {
      batch.create(getPlaceReference(firestore, listing.id), createStoredPlace(listing, clock.now()));
    }
    await batch.commit();
    createdCount += listingBatch.length;
  }
  return createdCount;
}

/** Writes only changed fields, so a review that arrives between the read and the write is kept. */
async function updatePlaces(
  { firestore, clock }: Database,
  changeFunctionsById: Map<string, ChangeFunction>,
): Promise<number> {
  let updatedCount = 0;
  for (const placeIds of splitIntoBatches(changeFunctionsById.keys())) {
    const snapshots = await firestore.getAll(...placeIds.map((id) => getPlaceReference(firestore, id)));
    const batch = firestore.batch();
    for (const snapshot of snapshots.filter(({ exists }) => exists)) {
      const changes = changeFunctionsById.get(snapshot.id)?.(snapshot.data() as StoredPlace) ?? {};
      if (Object.keys(changes).length === 0) continue;
      batch.update(snapshot.ref, { ...changes, updatedAt: clock.now() });
      updatedCount++;
    }
    await batch.commit();
  }
  return updatedCount;
}

/** Yields the listings that are new, and puts the others in `matchedListings` under the stored place's id. */
function* separateNewListings(
  listings: Iterable<ImportedListing>,
  storedKeys: StoredPlaceKey[],
  matchedListings: Map<string, ImportedListing>,
  { log, summary }: ImportContext,
): Generator<ImportedListing> {
  const findStoredPlace = createStoredPlaceMatcher(storedKeys);
  for (const listing of listings) {
    const stored = findStoredPlace(listing);
    if (stored === undefined) {
      yield listing;
    } else if (isIdConflict(listing, stored)) {
      log(`Skipped "${listing.name}": id "${listing.sourceId}" already belongs to "${stored.name}".`);
      summary.recordSkip('id_conflict');
    } else {
      const earlier = matchedListings.get(stored.id);
      const isPrimary = listing.sourceIds.includes(stored.sourceId);
      const [primary, secondary] = earlier && !isPrimary ? [earlier, listing] : [listing, earlier];
      matchedListings.set(stored.id, secondary ? mergePlaces(primary, secondary) : primary);
    }
  }
}

/** Adds `listings` to the directory and rebuilds the map index. Running it again completes an interrupted run. */
export async function writeListings(
  database: Database,
  listings: Iterable<ImportedListing>,
  context: ImportContext,
): Promise<WriteCounts> {
  context.log('Reading the stored places');
  const storedKeys = await loadStoredPlaceKeys(database.firestore);
  const matchedListings = new Map<string, ImportedListing>();
  const createdCount = await createPlaces(
    database,
    separateNewListings(listings, storedKeys, matchedListings, context),
  );

  const listingChanges = new Map<string, ChangeFunction>();
  for (const [id, listing] of matchedListings)
    listingChanges.set(id, (stored) => getListingChanges(stored, listing));
  context.log(`Comparing ${formatCount(listingChanges.size)} places that were already stored`);
  const updatedCount = await updatePlaces(database, listingChanges);

  const withdrawnKeys = storedKeys.filter(
    ({ id, sourceId }) => context.summary.withdrawnSourceIds.has(sourceId) && !matchedListings.has(id),
  );
  const withdrawnCount = await updatePlaces(
    database,
    new Map(withdrawnKeys.map(({ id }) => [id, getWithdrawalChanges])),
  );

  context.log('Building the map index');
  await rebuildPlaceIndex(database.firestore);
  return { createdCount, updatedCount, withdrawnCount };
}

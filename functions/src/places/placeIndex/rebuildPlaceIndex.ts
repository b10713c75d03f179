import type { Firestore } from 'firebase-admin/firestore';
import { randomUUID } from 'node:crypto';
import { getPlacesCollection } from '../placeDocuments';
import { applyPlaceIndexUpdates } from './applyPlaceIndexUpdates';
import {
  createManifest,
  getLeavesCollection,
  getManifestReference,
  getReplaysCollection,
  listManifestLeaves,
  type LeafEntry,
} from './indexDocuments';
import { toPlaceRow, type PlaceRow } from './placeRow';
import { buildLeaves } from './quadtree';
import { queuePlaceIndexUpdate } from './queuePlaceIndexUpdate';

const PLACE_PAGE_SIZE = 10_000;

export interface PlaceIndexSize {
  placeCount: number;
  leafCount: number;
}

async function readVisibleRows(firestore: Firestore): Promise<PlaceRow[]> {
  const rows: PlaceRow[] = [];
  const firstPage = getPlacesCollection(firestore).limit(PLACE_PAGE_SIZE);
  for (let query = firstPage; ;) {
    const { docs } = await query.get();
    for (const snapshot of docs) {
      const place = snapshot.data();
      if (place.status === 'visible') rows.push(toPlaceRow(place));
    }
    if (docs.length < PLACE_PAGE_SIZE) return rows;
    query = firstPage.startAfter(docs.at(-1));
  }
}

/** From here on, row updates are also recorded for replay, and an earlier rebuild can no longer publish. */
async function beginRebuild(firestore: Firestore): Promise<string> {
  const rebuildId = randomUUID();
  const reference = getManifestReference(firestore);
  await firestore.runTransaction(async (transaction) => {
    const leaves = listManifestLeaves((await transaction.get(reference)).data());
    transaction.set(reference, createManifest(leaves, rebuildId));
  });
  return rebuildId;
}

async function writeLeaves(firestore: Firestore, rows: PlaceRow[]): Promise<LeafEntry[]> {
  const entries: LeafEntry[] = [];
  for (const { entry, document } of buildLeaves(rows, '')) {
    await getLeavesCollection(firestore).doc(entry.id).set(document);
    entries.push(entry);
  }
  return entries;
}

async function publishLeaves(firestore: Firestore, rebuildId: string, leaves: LeafEntry[]): Promise<void> {
  const reference = getManifestReference(firestore);
  await firestore.runTransaction(async (transaction) => {
    if ((await transaction.get(reference)).data()?.rebuildId !== rebuildId) {
      throw new Error(`Place index rebuild ${rebuildId} was superseded by a rebuild that started later.`);
    }
    transaction.set(reference, createManifest(leaves, null));
  });
}

async function replayUpdates(firestore: Firestore): Promise<void> {
  for (const replay of (await getReplaysCollection(firestore).get()).docs) {
    const batch = firestore.batch().delete(replay.ref);
    queuePlaceIndexUpdate(batch, firestore, replay.id);
    await batch.commit();
  }
  await applyPlaceIndexUpdates(firestore);
}

async function deleteUnlistedLeaves(firestore: Firestore): Promise<void> {
  // Leaves are listed before the manifest is read, so one that a row update adds meanwhile is kept.
  const { docs } = await getLeavesCollection(firestore).select().get();
  const manifest = (await getManifestReference(firestore).get()).data();
  // A later rebuild has unpublished leaves, and cleans up when it ends.
  if (manifest?.rebuildId) return;
  const listedIds = new Set(listManifestLeaves(manifest).map(({ id }) => id));
  await Promise.all(docs.filter(({ id }) => !listedIds.has(id)).map(({ ref }) => ref.delete()));
}

/** Replaces the index by the rows of `loadRows`. Readers see the old index until one write publishes the new one. */
export async function replacePlaceIndex(
  firestore: Firestore,
  loadRows: () => Promise<PlaceRow[]>,
): Promise<PlaceIndexSize> {
  const rebuildId = await beginRebuild(firestore);
  const rows = await loadRows();
  const leaves = await writeLeaves(firestore, rows);
  await publishLeaves(firestore, rebuildId, leaves);
  await replayUpdates(firestore);
  await deleteUnlistedLeaves(firestore);
  return { placeCount: rows.length, leafCount: leaves.length };
}

/** Rebuilds the index from the visible documents of `places`. */
export function rebuildPlaceIndex(firestore: Firestore): Promise<PlaceIndexSize> {
  return replacePlaceIndex(firestore, () => readVisibleRows(firestore));
}

import type { Place } from '@kinroam/domain/places';
import {
  FieldValue,
  GrpcStatus,
  type Firestore,
  type QueryDocumentSnapshot,
  type Timestamp,
} from 'firebase-admin/firestore';
import { getPlaceReference } from '../placeDocuments';
import {
  createManifest,
  getLeavesCollection,
  getManifestReference,
  getReplaysCollection,
  getUpdatesCollection,
  listManifestLeaves,
  readLeafDocuments,
  type LeafEntry,
} from './indexDocuments';
import { decodeLeaf } from './leafCodec';
import { toPlaceRow } from './placeRow';
import { buildLeaves, findCellQuadkey } from './quadtree';

const UPDATE_PAGE_SIZE = 400;

const CONFLICT_CODES: unknown[] = [
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.NOT_FOUND,
  GrpcStatus.ABORTED,
];

interface ManifestState {
  leaves: LeafEntry[];
  rebuildId: string | null;
  /** Undefined while the manifest does not exist. */
  updateTime: Timestamp | undefined;
  readTime: Timestamp;
}

/** A conflict means that another writer came first. The update stays queued, and the next page repeats it. */
function ignoreConflict(error: unknown): void {
  if (!(error instanceof Error && 'code' in error && CONFLICT_CODES.includes(error.code))) throw error;
}

async function readManifestState(firestore: Firestore): Promise<ManifestState> {
  const snapshot = await getManifestReference(firestore).get();
  const manifest = snapshot.data();
  const { updateTime, readTime } = snapshot;
  return {
    leaves: listManifestLeaves(manifest),
    rebuildId: manifest?.rebuildId ?? null,
    updateTime,
    readTime,
  };
}

function groupPlacesByCell(leaves: LeafEntry[], places: Place[]): Map<string, Place[]> {
  const placesByQuadkey = new Map<string, Place[]>();
  for (const place of places) {
    const quadkey = findCellQuadkey(leaves, place);
    placesByQuadkey.set(quadkey, [...(placesByQuadkey.get(quadkey) ?? []), place]);
  }
  return placesByQuadkey;
}

/** Replaces the leaves of one cell and the manifest in one commit, which fails if the manifest has changed. */
async function rewriteCell(
  firestore: Firestore,
  state: ManifestState,
  quadkey: string,
  places: Place[],
): Promise<ManifestState> {
  const oldLeaves = state.leaves.filter((leaf) => leaf.quadkey === quadkey);
  const oldDocuments =
    oldLeaves.length > 0 ? await readLeafDocuments(firestore, oldLeaves, state.readTime) : [];
  const placeIds = new Set(places.map(({ id }) => id));
  const unchangedRows = oldDocuments.flatMap(decodeLeaf).filter(({ id }) => !placeIds.has(id));
  const changedRows = places.filter(({ status }) => status === 'visible').map(toPlaceRow);
  const newLeaves = [...buildLeaves([...unchangedRows, ...changedRows], quadkey)];
  const leaves = [
    ...state.leaves.filter((leaf) => leaf.quadkey !== quadkey),
    ...newLeaves.map(({ entry }) => entry),
  ];

  const batch = firestore.batch();
  const manifest = createManifest(leaves, state.rebuildId);
  if (state.updateTime === undefined) batch.create(getManifestReference(firestore), manifest);
  else batch.update(getManifestReference(firestore), { ...manifest }, { lastUpdateTime: state.updateTime });
  for (const { id } of oldLeaves) batch.delete(getLeavesCollection(firestore).doc(id));
  for (const { entry, document } of newLeaves)
    batch.set(getLeavesCollection(firestore).doc(entry.id), document);
  for (const placeId of state.rebuildId === null ? [] : placeIds) {
    batch.set(getReplaysCollection(firestore).doc(placeId), { queuedAt: FieldValue.serverTimestamp() });
  }
  const [manifestResult] = await batch.commit();
  return { ...state, leaves, updateTime: manifestResult?.writeTime };
}

/** Keeps an update that was queued again after it was read. */
async function dequeueUpdates(updates: QueryDocumentSnapshot[]): Promise<void> {
  await Promise.all(
    updates.map(({ ref, updateTime }) => ref.delete({ lastUpdateTime: updateTime }).catch(ignoreConflict)),
  );
}

async function applyUpdatePage(firestore: Firestore, updates: QueryDocumentSnapshot[]): Promise<void> {
  // The manifest is read before the places, so a successful commit never replaces a row by an older one.
  let state = await readManifestState(firestore);
  const snapshots = await firestore.getAll(...updates.map(({ id }) => getPlaceReference(firestore, id)));
  const places = snapshots.flatMap((snapshot) => snapshot.data() ?? []);
  for (const [quadkey, cellPlaces] of groupPlacesByCell(state.leaves, places)) {
    state = await rewriteCell(firestore, state, quadkey, cellPlaces);
  }
  await dequeueUpdates(updates);
}

/** Applies queued updates until none is left. It is idempotent, and safe beside other runs and a rebuild. */
export async function applyPlaceIndexUpdates(firestore: Firestore): Promise<void> {
  const nextPage = getUpdatesCollection(firestore).limit(UPDATE_PAGE_SIZE);
  for (let page = await nextPage.get(); !page.empty; page = await nextPage.get()) {
    await applyUpdatePage(firestore, page.docs).catch(ignoreConflict);
  }
}

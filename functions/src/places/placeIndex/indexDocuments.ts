import type { Bounds } from '@kinroam/domain/geo';
import type {
  CollectionReference,
  DocumentReference,
  DocumentSnapshot,
  Firestore,
  Timestamp,
} from 'firebase-admin/firestore';
import { randomUUID } from 'node:crypto';
import { getCollection } from '../../core/collections';
import type { LeafDocument } from './leafCodec';

export interface LeafEntry {
  /** The document id. Every version of a leaf has a new one. */
  id: string;
  /** The quadtree cell: one digit per level, and empty for the root. */
  quadkey: string;
  rowCount: number;
  /** The smallest bounds around the rows. */
  extent: Bounds;
}

/** The document `placeIndex/manifest`. */
export interface ManifestDocument {
  /** JSON, which the SDK decodes far faster than an array of maps: one `EncodedLeafEntry` per leaf. */
  leaves: string;
  /** The rebuild in progress. */
  rebuildId: string | null;
  /** Changes with every write, so that the update time does too. */
  revision: string;
}

/** The document `placeIndexUpdates/{placeId}` or `placeIndexReplays/{placeId}`. */
export interface QueueDocument {
  queuedAt: Timestamp;
}

type EncodedLeafEntry = [
  id: string,
  quadkey: string,
  rowCount: number,
  west: number,
  south: number,
  east: number,
  north: number,
];

export const UPDATES_COLLECTION = 'placeIndexUpdates';

export function getManifestReference(
  firestore: Firestore,
): DocumentReference<ManifestDocument, ManifestDocument> {
  return getCollection<ManifestDocument>(firestore, 'placeIndex').doc('manifest');
}

export function getLeavesCollection(firestore: Firestore): CollectionReference<LeafDocument, LeafDocument> {
  return getCollection<LeafDocument>(firestore, 'placeIndexLeaves');
}

export function getUpdatesCollection(
  firestore: Firestore,
): CollectionReference<QueueDocument, QueueDocument> {
  return getCollection<QueueDocument>(firestore, UPDATES_COLLECTION);
}

/** The places that were updated during a rebuild, which may have read them before the change. */
export function getReplaysCollection(
  firestore: Firestore,
): CollectionReference<QueueDocument, QueueDocument> {
  return getCollection<QueueDocument>(firestore, 'placeIndexReplays');
}

export function createManifest(leaves: LeafEntry[], rebuildId: string | null): ManifestDocument {
  const entries = leaves.map(
    ({ id, quadkey, rowCount, extent: { west, south, east, north } }): EncodedLeafEntry => [
      id,
      quadkey,
      rowCount,
      west,
      south,
      east,
      north,
    ],
  );
  return { leaves: JSON.stringify(entries), rebuildId, revision: randomUUID() };
}

/** A missing manifest is an empty index. */
export function listManifestLeaves(manifest: ManifestDocument | undefined): LeafEntry[] {
  const entries: EncodedLeafEntry[] = JSON.parse(manifest?.leaves ?? '[]');
  return entries.map(([id, quadkey, rowCount, west, south, east, north]) => ({
    id,
    quadkey,
    rowCount,
    extent: { west, south, east, north },
  }));
}

/** Reads at the manifest's `readTime`, which still sees leaves that a later write has deleted. */
export function readLeafDocuments(
  firestore: Firestore,
  leaves: LeafEntry[],
  readTime: Timestamp,
  fieldMask?: string[],
): Promise<LeafDocument[]> {
  const references = leaves.map(({ id }) => getLeavesCollection(firestore).doc(id));
  return firestore.runTransaction(
    async (transaction) => (await transaction.getAll(...references, { fieldMask })).map(requireLeafDocument),
    { readOnly: true, readTime },
  );
}

function requireLeafDocument(snapshot: DocumentSnapshot<LeafDocument>): LeafDocument {
  const leaf = snapshot.data();
  if (leaf === undefined) throw new Error(`The manifest lists ${snapshot.ref.path}, which does not exist.`);
  return leaf;
}

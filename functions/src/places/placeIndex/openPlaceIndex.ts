import type { Firestore, Timestamp } from 'firebase-admin/firestore';
import { LRUCache } from 'lru-cache';
import type { RuntimeOptions } from '../../core/operation';
import {
  getManifestReference,
  listManifestLeaves,
  readLeafDocuments,
  type LeafEntry,
} from './indexDocuments';
import { decodeLeaf, POINT_FIELDS, PointCursor, type LeafDocument } from './leafCodec';
import type { PlaceRow } from './placeRow';

/** For every function that opens the index: its caches do not fit in the default memory. */
export const PLACE_INDEX_RUNTIME_OPTIONS = { memory: '512MiB' } satisfies RuntimeOptions;

const MAX_CACHED_POINT_COUNT = 2_000_000;
const MAX_CACHED_ROW_COUNT = 150_000;
/** A request for at most this many leaves reads their names too, which saves a second read for the pins. */
const MAX_UNMASKED_LEAF_COUNT = 16;
/** Bounds the size of one response from Firestore. */
const LEAVES_PER_READ = 32;

export interface LoadedLeaf<Content> {
  entry: LeafEntry;
  content: Content;
}

/** One consistent version of the index, for one request. Loaded content is shared: do not modify it. */
export interface PlaceIndex {
  leaves: LeafEntry[];
  /** The `content` array of a leaf keeps its identity while cached, so it can key a WeakMap. */
  loadRows(leaves: LeafEntry[]): Promise<LoadedLeaf<PlaceRow[]>[]>;
  /** Without ids and names, for scans of any size. */
  loadPoints(leaves: LeafEntry[]): Promise<LoadedLeaf<PointCursor>[]>;
}

/** Holds promises, so that concurrent requests share one read. */
type LeafCache<Content> = LRUCache<string, Promise<Content>>;

interface IndexCache {
  manifest: { revision: string | undefined; leaves: LeafEntry[] };
  points: LeafCache<PointCursor>;
  rows: LeafCache<PlaceRow[]>;
}

const indexCaches = new WeakMap<Firestore, IndexCache>();

function getIndexCache(firestore: Firestore): IndexCache {
  const cache = indexCaches.get(firestore) ?? {
    manifest: { revision: undefined, leaves: [] },
    points: new LRUCache({ maxSize: MAX_CACHED_POINT_COUNT }),
    rows: new LRUCache({ maxSize: MAX_CACHED_ROW_COUNT }),
  };
  indexCaches.set(firestore, cache);
  return cache;
}

function cacheContent<Content>(
  cache: LeafCache<Content>,
  entry: LeafEntry,
  content: Promise<Content>,
): Promise<Content> {
  cache.set(entry.id, content, { size: entry.rowCount });
  content.catch(() => cache.delete(entry.id));
  return content;
}

/** Returns a function that reads one leaf. The leaves that are requested in one tick share a round trip. */
function createLeafReader(
  firestore: Firestore,
  readTime: Timestamp,
  fieldMask?: string[],
): (entry: LeafEntry) => Promise<LeafDocument> {
  let batch: { entries: LeafEntry[]; documents: Promise<LeafDocument[]> } | undefined;
  return async (entry) => {
    if (batch === undefined || batch.entries.length === LEAVES_PER_READ) {
      const entries: LeafEntry[] = [];
      const previousRead = Promise.resolve(batch?.documents);
      batch = {
        entries,
        documents: previousRead.then(() => readLeafDocuments(firestore, entries, readTime, fieldMask)),
      };
    }
    const entryIndex = batch.entries.push(entry) - 1;
    const document = (await batch.documents)[entryIndex];
    if (document === undefined) throw new Error(`Firestore returned no document for leaf ${entry.id}.`);
    return document;
  };
}

function loadContents<Content>(
  leaves: LeafEntry[],
  cache: LeafCache<Content>,
  readContent: (entry: LeafEntry) => Promise<Content>,
): Promise<LoadedLeaf<Content>[]> {
  return Promise.all(
    leaves.map(async (entry) => ({
      entry,
      content: await (cache.get(entry.id) ?? cacheContent(cache, entry, readContent(entry))),
    })),
  );
}

/** Reads the manifest: one document read. Each leaf that this instance has not cached costs one more. */
export async function openPlaceIndex(firestore: Firestore): Promise<PlaceIndex> {
  const cache = getIndexCache(firestore);
  const snapshot = await getManifestReference(firestore).get();
  const manifest = snapshot.data();
  if (cache.manifest.revision !== manifest?.revision) {
    cache.manifest = { revision: manifest?.revision, leaves: listManifestLeaves(manifest) };
  }

  function loadRows(leaves: LeafEntry[]): Promise<LoadedLeaf<PlaceRow[]>[]> {
    const readLeaf = createLeafReader(firestore, snapshot.readTime);
    return loadContents(leaves, cache.rows, (entry) => readLeaf(entry).then(decodeLeaf));
  }

  function loadPoints(leaves: LeafEntry[]): Promise<LoadedLeaf<PointCursor>[]> {
    const isMasked = leaves.length > MAX_UNMASKED_LEAF_COUNT;
    const readLeaf = createLeafReader(firestore, snapshot.readTime, isMasked ? [...POINT_FIELDS] : undefined);
    return loadContents(leaves, cache.points, async (entry) => {
      const document = readLeaf(entry);
      if (!isMasked && !cache.rows.has(entry.id))
        void cacheContent(cache.rows, entry, document.then(decodeLeaf));
      return new PointCursor(await document);
    });
  }

  return { leaves: cache.manifest.leaves, loadRows, loadPoints };
}

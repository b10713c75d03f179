import type { Coordinates } from '@kinroam/domain/geo';
import { createEmptyExtent, growExtent } from '@kinroam/domain/spatial';
import { randomBytes } from 'node:crypto';
import type { LeafEntry } from './indexDocuments';
import { encodeLeaf, getLeafByteLength, type LeafDocument } from './leafCodec';
import type { PlaceRow } from './placeRow';

export const MAX_LEAF_ROW_COUNT = 4_000;
/** Below Firestore's limit of 1 MiB per document. */
export const MAX_LEAF_BYTES = 900_000;
/** A cell at this depth is about 2 m wide. It holds several leaves if its rows do not fit in one. */
const MAX_DEPTH = 24;

export interface Leaf {
  entry: LeafEntry;
  document: LeafDocument;
}

function getHalf(fraction: number, depth: number): number {
  return fraction >= 1 ? 1 : Math.floor(fraction * 2 ** (depth + 1)) % 2;
}

/** Which child (0 to 3) of its cell at `depth` holds the coordinates. */
function getQuadrant({ lat, lng }: Coordinates, depth: number): number {
  return getHalf((lng + 180) / 360, depth) + 2 * getHalf((lat + 90) / 180, depth);
}

function createLeafEntry(rows: PlaceRow[], quadkey: string): LeafEntry {
  const extent = createEmptyExtent();
  for (const { lat, lng } of rows) growExtent(extent, lat, lng);
  return { id: randomBytes(8).toString('hex'), quadkey, rowCount: rows.length, extent };
}

/** Splits the rows of the cell `quadkey` until each part fits in a leaf. An empty cell has no leaf. */
export function* buildLeaves(rows: PlaceRow[], quadkey: string): Generator<Leaf> {
  if (rows.length === 0) return;
  const document = rows.length <= MAX_LEAF_ROW_COUNT ? encodeLeaf(rows) : null;
  if (document !== null && (getLeafByteLength(document) <= MAX_LEAF_BYTES || rows.length === 1)) {
    yield { entry: createLeafEntry(rows, quadkey), document };
  } else if (quadkey.length < MAX_DEPTH) {
    for (const quadrant of [0, 1, 2, 3]) {
      const quadrantRows = rows.filter((row) => getQuadrant(row, quadkey.length) === quadrant);
      yield* buildLeaves(quadrantRows, `${quadkey}${quadrant}`);
    }
  } else {
    const middleIndex = Math.floor(rows.length / 2);
    yield* buildLeaves(rows.slice(0, middleIndex), quadkey);
    yield* buildLeaves(rows.slice(middleIndex), quadkey);
  }
}

/** The quadkey of the undivided cell that holds `coordinates`. That cell may have no leaf yet. */
export function findCellQuadkey(leaves: LeafEntry[], coordinates: Coordinates): string {
  let quadkey = '';
  const isDescendant = (leaf: LeafEntry): boolean =>
    leaf.quadkey.length > quadkey.length && leaf.quadkey.startsWith(quadkey);
  while (leaves.some(isDescendant)) quadkey += getQuadrant(coordinates, quadkey.length);
  return quadkey;
}

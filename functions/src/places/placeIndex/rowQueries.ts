import { getDistanceMeters, isWithinBounds, type Bounds, type Coordinates } from '@kinroam/domain/geo';
import { getDistanceToExtent, intersectsExtent, WORLD_BOUNDS } from '@kinroam/domain/spatial';
import type { LeafEntry } from './indexDocuments';
import type { PlaceIndex } from './openPlaceIndex';
import type { PlacePoint, PlaceRow } from './placeRow';

export type PointPredicate = (point: PlacePoint) => boolean;

export interface RowReference {
  leaf: LeafEntry;
  rowIndex: number;
}

export interface NearbyRow {
  row: PlaceRow;
  distanceMeters: number;
}

export interface NearestRowsQuery {
  origin: Coordinates;
  limit: number;
  isMatch: PointPredicate;
  bounds?: Bounds;
  radiusMeters?: number;
}

interface NearbyLeaf {
  leaf: LeafEntry;
  distanceMeters: number;
}

function compareDistances(first: NearbyLeaf, second: NearbyLeaf): number {
  return first.distanceMeters - second.distanceMeters;
}

export function listLeavesInBounds(index: PlaceIndex, bounds: Bounds): LeafEntry[] {
  return index.leaves.filter(({ extent }) => intersectsExtent(bounds, extent));
}

/** Nearest first. No row of a leaf is closer to `origin` than its `distanceMeters`. */
export function listLeavesInRadius(
  leaves: LeafEntry[],
  origin: Coordinates,
  radiusMeters: number,
): NearbyLeaf[] {
  return leaves
    .map((leaf) => ({ leaf, distanceMeters: getDistanceToExtent(origin, leaf.extent) }))
    .filter(({ distanceMeters }) => distanceMeters <= radiusMeters)
    .sort(compareDistances);
}

/** Adds its row to each reference. */
export async function resolveRows<Reference extends RowReference>(
  index: PlaceIndex,
  references: Reference[],
): Promise<(Reference & { row: PlaceRow })[]> {
  const loadedLeaves = await index.loadRows([...new Set(references.map(({ leaf }) => leaf))]);
  const rowsByLeafId = new Map(loadedLeaves.map(({ entry, content }) => [entry.id, content]));
  return references.map((reference) => {
    const row = rowsByLeafId.get(reference.leaf.id)?.[reference.rowIndex];
    if (row === undefined)
      throw new RangeError(`Leaf ${reference.leaf.id} has no row ${reference.rowIndex}.`);
    return { ...reference, row };
  });
}

/** The `limit` nearest matching rows, nearest first. It reads leaves outwards until no nearer row can exist. */
export async function findNearestRows(index: PlaceIndex, query: NearestRowsQuery): Promise<NearbyRow[]> {
  const { origin, limit, isMatch, bounds = WORLD_BOUNDS } = query;
  let radiusMeters = query.radiusMeters ?? Infinity;
  let remainingLeaves = listLeavesInRadius(listLeavesInBounds(index, bounds), origin, radiusMeters);
  let nearest: (RowReference & NearbyLeaf)[] = [];

  for (let batchSize = 1; remainingLeaves.length > 0; batchSize *= 2) {
    const batch = remainingLeaves.splice(0, batchSize).map(({ leaf }) => leaf);
    for (const { entry: leaf, content: cursor } of await index.loadPoints(batch)) {
      for (let rowIndex = 0; rowIndex < cursor.rowCount; rowIndex++) {
        const point = cursor.readPoint(rowIndex);
        if (!isWithinBounds(point, bounds) || !isMatch(point)) continue;
        const distanceMeters = getDistanceMeters(origin, point);
        if (distanceMeters <= radiusMeters) nearest.push({ leaf, rowIndex, distanceMeters });
      }
      nearest = nearest.sort(compareDistances).slice(0, limit);
      radiusMeters = nearest[limit - 1]?.distanceMeters ?? radiusMeters;
    }
    remainingLeaves = remainingLeaves.filter(({ distanceMeters }) => distanceMeters <= radiusMeters);
  }
  return resolveRows(index, nearest);
}

import { isWithinBounds, type Bounds } from '@kinroam/domain/geo';
import type { PlaceFilters } from '@kinroam/domain/places';
import { containsExtent, Grid, type GridCell } from '@kinroam/domain/spatial';
import { MINUTE_MS } from '@kinroam/domain/time';
import { LRUCache } from 'lru-cache';
import { createFilterPredicate } from './filterPredicate';
import type { PointCursor } from './leafCodec';
import type { LoadedLeaf } from './openPlaceIndex';
import type { PointPredicate, RowReference } from './rowQueries';

const MAX_CACHED_CELL_COUNT = 50_000;

type RowCell = GridCell<RowReference>;

interface GridQuery {
  bounds: Bounds;
  gridZoom: number;
  filters: PlaceFilters;
  timestamp: number;
}

/** The cells of leaves that were wholly in view. They spare a wide viewport the scan of most of its rows. */
const cachedLeafCells = new LRUCache<string, RowCell[]>({
  maxSize: MAX_CACHED_CELL_COUNT,
  sizeCalculation: (cells) => cells.length + 1,
});

function scanLeaf(
  { entry, content: cursor }: LoadedLeaf<PointCursor>,
  { bounds, gridZoom }: GridQuery,
  isMatch: PointPredicate,
): RowCell[] {
  const grid = new Grid<RowReference>(gridZoom);
  for (let rowIndex = 0; rowIndex < cursor.rowCount; rowIndex++) {
    const point = cursor.readPoint(rowIndex);
    if (isWithinBounds(point, bounds) && isMatch(point)) grid.addPoint(point, { leaf: entry, rowIndex });
  }
  return grid.listCells();
}

/** Counts the rows of `leaves` that lie within the bounds and match the filters, per grid cell. */
export function collectGridCells(leaves: LoadedLeaf<PointCursor>[], query: GridQuery): RowCell[] {
  const { bounds, gridZoom, filters, timestamp } = query;
  const isMatch = createFilterPredicate(filters, timestamp);
  const queryKey = JSON.stringify([
    gridZoom,
    filters,
    filters.isOpenNow && Math.floor(timestamp / MINUTE_MS),
  ]);

  function getLeafCells(leaf: LoadedLeaf<PointCursor>): RowCell[] {
    if (!containsExtent(bounds, leaf.entry.extent)) return scanLeaf(leaf, query, isMatch);
    const cacheKey = leaf.entry.id + queryKey;
    const cells = cachedLeafCells.get(cacheKey) ?? scanLeaf(leaf, query, isMatch);
    cachedLeafCells.set(cacheKey, cells);
    return cells;
  }

  const grid = new Grid<RowReference>(gridZoom);
  for (const cell of leaves.flatMap(getLeafCells)) grid.addCell(cell);
  return grid.listCells();
}

import { isWithinBounds, type Bounds } from '@kinroam/domain/geo';
import type { PlaceFilters } from '@kinroam/domain/places';
import { MINUTE_MS } from '@kinroam/domain/time';
import { LRUCache } from 'lru-cache';
import { containsExtent, createEmptyExtent, growExtent } from '../placeIndex/boundsGeometry';
import { createFilterPredicate } from '../placeIndex/filterPredicate';
import type { PointCursor } from '../placeIndex/leafCodec';
import type { LoadedLeaf } from '../placeIndex/openPlaceIndex';
import type { PointPredicate, RowReference } from '../placeIndex/rowQueries';
import { getWorldSize, toMercatorX, toMercatorY } from './mercator';

/** In screen points. */
const CELL_SIZE = 32;
/** The longest side of a viewport, in screen points. Larger bounds are clustered at a lower zoom. */
const MAX_VIEWPORT_SIZE = 2_560;
const MAX_CACHED_CELL_COUNT = 50_000;

/** The matching places in one square of a grid that is fixed to the world, so that panning does not move it. */
export interface GridCell {
  key: number;
  count: number;
  latSum: number;
  lngSum: number;
  extent: Bounds;
  firstRow: RowReference;
}

export interface GridQuery {
  bounds: Bounds;
  gridZoom: number;
  filters: PlaceFilters;
  timestamp: number;
}

/** The cells of leaves that were wholly in view. They spare a wide viewport the scan of most of its rows. */
const cachedLeafCells = new LRUCache<string, GridCell[]>({
  maxSize: MAX_CACHED_CELL_COUNT,
  sizeCalculation: (cells) => cells.length + 1,
});

/** A whole zoom level, so that clusters change once per level and the number of cells is bounded. */
export function getGridZoom({ west, south, east, north }: Bounds, zoom: number): number {
  const width = toMercatorX(east) - toMercatorX(west) + (west > east ? 1 : 0);
  const longestSide = Math.max(width, toMercatorY(south) - toMercatorY(north));
  return Math.floor(Math.min(zoom, Math.log2(MAX_VIEWPORT_SIZE / getWorldSize(0) / longestSide)));
}

function createCell(key: number, firstRow: RowReference): GridCell {
  return { key, count: 0, latSum: 0, lngSum: 0, extent: createEmptyExtent(), firstRow };
}

function scanLeaf(
  { entry, content: cursor }: LoadedLeaf<PointCursor>,
  { bounds, gridZoom }: GridQuery,
  isMatch: PointPredicate,
): GridCell[] {
  const columnCount = getWorldSize(gridZoom) / CELL_SIZE;
  const cells = new Map<number, GridCell>();
  for (let rowIndex = 0; rowIndex < cursor.rowCount; rowIndex++) {
    const point = cursor.readPoint(rowIndex);
    if (!isWithinBounds(point, bounds) || !isMatch(point)) continue;
    const { lat, lng } = point;
    const column = Math.min(Math.floor(toMercatorX(lng) * columnCount), columnCount - 1);
    const key = Math.floor(toMercatorY(lat) * columnCount) * columnCount + column;
    let cell = cells.get(key);
    if (cell === undefined) {
      cell = createCell(key, { leaf: entry, rowIndex });
      cells.set(key, cell);
    }
    cell.count++;
    cell.latSum += lat;
    cell.lngSum += lng;
    growExtent(cell.extent, lat, lng);
  }
  return [...cells.values()];
}

function addCell(total: GridCell, { count, latSum, lngSum, extent }: GridCell): void {
  total.count += count;
  total.latSum += latSum;
  total.lngSum += lngSum;
  growExtent(total.extent, extent.south, extent.west);
  growExtent(total.extent, extent.north, extent.east);
}

export function collectGridCells(leaves: LoadedLeaf<PointCursor>[], query: GridQuery): GridCell[] {
  const { bounds, gridZoom, filters, timestamp } = query;
  const isMatch = createFilterPredicate(filters, timestamp);
  const queryKey = JSON.stringify([
    gridZoom,
    filters,
    filters.isOpenNow && Math.floor(timestamp / MINUTE_MS),
  ]);

  function getLeafCells(leaf: LoadedLeaf<PointCursor>): GridCell[] {
    if (!containsExtent(bounds, leaf.entry.extent)) return scanLeaf(leaf, query, isMatch);
    const cacheKey = leaf.entry.id + queryKey;
    const cells = cachedLeafCells.get(cacheKey) ?? scanLeaf(leaf, query, isMatch);
    cachedLeafCells.set(cacheKey, cells);
    return cells;
  }

  const totals = new Map<number, GridCell>();
  for (const cell of leaves.flatMap(getLeafCells)) {
    const total = totals.get(cell.key) ?? createCell(cell.key, cell.firstRow);
    totals.set(cell.key, total);
    addCell(total, cell);
  }
  return [...totals.values()];
}

export function countCellPlaces(cells: GridCell[]): number {
  return cells.reduce((placeCount, { count }) => placeCount + count, 0);
}

import type { Bounds, Coordinates } from '../geo';
import type { Category } from '../places';
import { selectClusterCategory } from './clusterCategory';
import { createEmptyExtent, growExtent } from './extents';
import { getWorldSize, toMercatorX, toMercatorY } from './mercator';

/** In screen points. */
const CELL_SIZE = 32;
/** The longest side of a viewport, in screen points. Larger bounds are clustered at a lower zoom. */
const MAX_VIEWPORT_SIZE = 2_560;

export interface GridPoint extends Coordinates {
  category: Category;
}

/** The places in one square of the grid. */
export interface GridCell<Member> {
  key: number;
  count: number;
  latSum: number;
  lngSum: number;
  extent: Bounds;
  category: Category;
  firstMember: Member;
}

/** A whole zoom level, so that clusters change once per level and the number of cells is bounded. */
export function getGridZoom({ west, south, east, north }: Bounds, zoom: number): number {
  const width = toMercatorX(east) - toMercatorX(west) + (west > east ? 1 : 0);
  const longestSide = Math.max(width, toMercatorY(south) - toMercatorY(north));
  return Math.floor(Math.min(zoom, Math.log2(MAX_VIEWPORT_SIZE / getWorldSize(0) / longestSide)));
}

export function countCellPlaces(cells: GridCell<unknown>[]): number {
  return cells.reduce((placeCount, { count }) => placeCount + count, 0);
}

/** Counts places in squares that are fixed to the world, so that panning does not move them. */
export class Grid<Member> {
  private readonly columnCount: number;
  private readonly cells = new Map<number, GridCell<Member>>();

  constructor(gridZoom: number) {
    this.columnCount = getWorldSize(gridZoom) / CELL_SIZE;
  }

  addPoint({ lat, lng, category }: GridPoint, member: Member): void {
    const { columnCount } = this;
    const column = Math.min(Math.floor(toMercatorX(lng) * columnCount), columnCount - 1);
    const key = Math.floor(toMercatorY(lat) * columnCount) * columnCount + column;
    const cell = this.getCell(key, category, member);
    cell.category = selectClusterCategory(cell.category, category);
    cell.count++;
    cell.latSum += lat;
    cell.lngSum += lng;
    growExtent(cell.extent, lat, lng);
  }

  /** Adds a cell of another grid with the same zoom, and leaves that cell unchanged. */
  addCell({ key, count, latSum, lngSum, extent, category, firstMember }: GridCell<Member>): void {
    const cell = this.getCell(key, category, firstMember);
    cell.category = selectClusterCategory(cell.category, category);
    cell.count += count;
    cell.latSum += latSum;
    cell.lngSum += lngSum;
    growExtent(cell.extent, extent.south, extent.west);
    growExtent(cell.extent, extent.north, extent.east);
  }

  listCells(): GridCell<Member>[] {
    return [...this.cells.values()];
  }

  private getCell(key: number, category: Category, firstMember: Member): GridCell<Member> {
    let cell = this.cells.get(key);
    if (cell === undefined) {
      cell = { key, count: 0, latSum: 0, lngSum: 0, extent: createEmptyExtent(), category, firstMember };
      this.cells.set(key, cell);
    }
    return cell;
  }
}

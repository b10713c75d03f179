import {
  findMostRestrictiveFilter,
  queryMapContract,
  type PlaceFilters,
  type PlacePin,
} from '@kinroam/domain/places';
import {
  countCellPlaces,
  createMarkers,
  getGridZoom,
  MIN_MARKER_SPACING,
  type GridCell,
  type Markers,
} from '@kinroam/domain/spatial';
import { definePublicOperation } from '../core/operation';
import { collectGridCells } from './placeIndex/collectGridCells';
import { openPlaceIndex, PLACE_INDEX_RUNTIME_OPTIONS, type PlaceIndex } from './placeIndex/openPlaceIndex';
import type { PlaceRow } from './placeIndex/placeRow';
import { listLeavesInBounds, resolveRows, type RowReference } from './placeIndex/rowQueries';

/** Leaves room for the other fields and the callable envelope within 20 kB. */
const MAX_MARKER_BYTES = 19_800;
/** More markers than this rarely fit in `MAX_MARKER_BYTES`, so their names are not read. */
const MAX_MARKER_COUNT = 140;
const SPACING_GROWTH_FACTOR = 1.2;

function toPlacePin({ id, name, category, score, lat, lng }: PlaceRow): PlacePin {
  return { id, name, category, score, lat, lng };
}

/** Widens the spacing until the markers fit in a response. */
async function createMapMarkers(
  index: PlaceIndex,
  cells: GridCell<RowReference>[],
  gridZoom: number,
): Promise<Markers<PlacePin>> {
  for (let spacing = MIN_MARKER_SPACING; ; spacing *= SPACING_GROWTH_FACTOR) {
    const { clusters, pins: pinReferences } = createMarkers(cells, gridZoom, spacing);
    if (clusters.length + pinReferences.length > MAX_MARKER_COUNT) continue;
    const pins = (await resolveRows(index, pinReferences)).map(({ row }) => toPlacePin(row));
    if (Buffer.byteLength(JSON.stringify({ clusters, pins })) <= MAX_MARKER_BYTES) return { clusters, pins };
  }
}

export const queryMap = definePublicOperation(
  queryMapContract,
  async ({ firestore, clock }, { bounds, zoom, filters }) => {
    const index = await openPlaceIndex(firestore);
    const leaves = await index.loadPoints(listLeavesInBounds(index, bounds));
    const query = { bounds, filters, gridZoom: getGridZoom(bounds, zoom), timestamp: clock.now() };
    const cells = collectGridCells(leaves, query);
    const countPlaces = (otherFilters: PlaceFilters): number =>
      countCellPlaces(collectGridCells(leaves, { ...query, gridZoom: 0, filters: otherFilters }));
    return {
      placeCount: countCellPlaces(cells),
      ...(await createMapMarkers(index, cells, query.gridZoom)),
      mostRestrictiveFilter: cells.length === 0 ? findMostRestrictiveFilter(filters, countPlaces) : null,
    };
  },
  PLACE_INDEX_RUNTIME_OPTIONS,
);

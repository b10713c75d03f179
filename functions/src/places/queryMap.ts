import type { ResponseOf } from '@kinroam/domain/callable';
import {
  findMostRestrictiveFilter,
  queryMapContract,
  type PlaceFilters,
  type PlacePin,
} from '@kinroam/domain/places';
import { definePublicOperation } from '../core/operation';
import { collectGridCells, countCellPlaces, getGridZoom, type GridCell } from './clustering/gridCells';
import { isSinglePlace, mergeCells, toPlaceCluster } from './clustering/markers';
import { getWorldSize } from './clustering/mercator';
import { openPlaceIndex, PLACE_INDEX_RUNTIME_OPTIONS, type PlaceIndex } from './placeIndex/openPlaceIndex';
import type { PlaceRow } from './placeIndex/placeRow';
import { listLeavesInBounds, resolveRows } from './placeIndex/rowQueries';

/** Between the centres of two markers, in screen points. */
export const MIN_MARKER_SPACING = 60;
/** Leaves room for the other fields and the callable envelope within 20 kB. */
const MAX_MARKER_BYTES = 19_800;
const MAX_MARKER_COUNT = 140;
const SPACING_GROWTH_FACTOR = 1.2;

type MapMarkers = Pick<ResponseOf<typeof queryMapContract>, 'clusters' | 'pins'>;

function toPlacePin({ id, name, category, score, lat, lng }: PlaceRow): PlacePin {
  return { id, name, category, score, lat, lng };
}

/** Widens the spacing until the markers fit in a response. */
async function createMapMarkers(index: PlaceIndex, cells: GridCell[], gridZoom: number): Promise<MapMarkers> {
  for (let spacing = MIN_MARKER_SPACING; ; spacing *= SPACING_GROWTH_FACTOR) {
    const markers = mergeCells(cells, spacing / getWorldSize(gridZoom));
    if (markers.length > MAX_MARKER_COUNT) continue;
    const pinReferences = markers.filter(isSinglePlace).map(({ anchor }) => anchor.firstRow);
    const mapMarkers = {
      clusters: markers.filter((marker) => !isSinglePlace(marker)).map(toPlaceCluster),
      pins: (await resolveRows(index, pinReferences)).map(({ row }) => toPlacePin(row)),
    };
    if (Buffer.byteLength(JSON.stringify(mapMarkers)) <= MAX_MARKER_BYTES) return mapMarkers;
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

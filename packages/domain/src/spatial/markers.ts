import type { Bounds, Coordinates } from '../geo';
import type { PlaceCluster } from '../places';
import { selectClusterCategory } from './clusterCategory';
import { countCellPlaces, getGridZoom, Grid, type GridCell, type GridPoint } from './grid';
import { getWorldSize, toMercatorX, toMercatorY } from './mercator';

/** Between the centres of two markers, in screen points. It exceeds the widest marker and the touch target. */
export const MIN_MARKER_SPACING = 48;

/** Cells that are drawn as one pin or cluster, at the centroid of the fullest. */
interface Marker<Member> {
  anchor: GridCell<Member>;
  cells: GridCell<Member>[];
  x: number;
  y: number;
}

export interface Markers<Member> {
  clusters: PlaceCluster[];
  pins: Member[];
}

/** The mean, clamped so that rounding errors cannot move it out of the extent. */
function getCentroid({ latSum, lngSum, count, extent }: GridCell<unknown>): Coordinates {
  const roundAndClamp = (mean: number, min: number, max: number): number =>
    Math.min(Math.max(Math.round(mean * 1e7) / 1e7, min), max);
  return {
    lat: roundAndClamp(latSum / count, extent.south, extent.north),
    lng: roundAndClamp(lngSum / count, extent.west, extent.east),
  };
}

function findNearestMarker<Member>(
  markers: Marker<Member>[],
  x: number,
  y: number,
  radius: number,
): Marker<Member> | undefined {
  let nearestMarker: Marker<Member> | undefined;
  let nearestSquaredDistance = radius ** 2;
  for (const marker of markers) {
    const xDifference = Math.abs(marker.x - x);
    const squaredDistance = Math.min(xDifference, 1 - xDifference) ** 2 + (marker.y - y) ** 2;
    if (squaredDistance < nearestSquaredDistance) {
      nearestMarker = marker;
      nearestSquaredDistance = squaredDistance;
    }
  }
  return nearestMarker;
}

/** The fullest cells become markers first, so the result hardly depends on the edges of the viewport. */
function mergeCells<Member>(cells: GridCell<Member>[], radius: number): Marker<Member>[] {
  const markers: Marker<Member>[] = [];
  for (const cell of [...cells].sort(
    (first, second) => second.count - first.count || first.key - second.key,
  )) {
    const { lat, lng } = getCentroid(cell);
    const x = toMercatorX(lng);
    const y = toMercatorY(lat);
    const marker = findNearestMarker(markers, x, y, radius);
    if (marker) marker.cells.push(cell);
    else markers.push({ anchor: cell, cells: [cell], x, y });
  }
  return markers;
}

function getMarkerBounds({ cells }: Marker<unknown>): Bounds {
  const longitudes = cells.flatMap(({ extent }) => [extent.west, extent.east]);
  const crossesAntimeridian = Math.max(...longitudes) - Math.min(...longitudes) > 180;
  return {
    west: Math.min(...longitudes.filter((lng) => !crossesAntimeridian || lng >= 0)),
    south: Math.min(...cells.map(({ extent }) => extent.south)),
    east: Math.max(...longitudes.filter((lng) => !crossesAntimeridian || lng < 0)),
    north: Math.max(...cells.map(({ extent }) => extent.north)),
  };
}

function toCluster(marker: Marker<unknown>, count: number): PlaceCluster {
  const category = marker.cells.map((cell) => cell.category).reduce(selectClusterCategory);
  return { ...getCentroid(marker.anchor), count, category, bounds: getMarkerBounds(marker) };
}

/** Merges the cells of a grid into markers that are at least `spacing` screen points apart at `gridZoom`. */
export function createMarkers<Member>(
  cells: GridCell<Member>[],
  gridZoom: number,
  spacing: number,
): Markers<Member> {
  const markers: Markers<Member> = { clusters: [], pins: [] };
  for (const marker of mergeCells(cells, spacing / getWorldSize(gridZoom))) {
    const count = countCellPlaces(marker.cells);
    if (count === 1) markers.pins.push(marker.anchor.firstMember);
    else markers.clusters.push(toCluster(marker, count));
  }
  return markers;
}

/** Clusters `places`, which lie within `bounds`, as `queryMap` does. */
export function clusterPlaces<Member extends GridPoint>(
  places: Member[],
  bounds: Bounds,
  zoom: number,
): Markers<Member> {
  const gridZoom = getGridZoom(bounds, zoom);
  const grid = new Grid<Member>(gridZoom);
  for (const place of places) grid.addPoint(place, place);
  return createMarkers(grid.listCells(), gridZoom, MIN_MARKER_SPACING);
}

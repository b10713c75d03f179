import type { Bounds, Coordinates } from '@kinroam/domain/geo';
import type { PlaceCluster } from '@kinroam/domain/places';
import { countCellPlaces, type GridCell } from './gridCells';
import { toMercatorX, toMercatorY } from './mercator';

/** Cells that are drawn as one pin or cluster, at the centroid of the fullest. */
export interface Marker {
  anchor: GridCell;
  cells: GridCell[];
  x: number;
  y: number;
}

/** The mean, clamped so that rounding errors cannot move it out of the extent. */
function getCentroid({ latSum, lngSum, count, extent }: GridCell): Coordinates {
  const roundAndClamp = (mean: number, min: number, max: number): number =>
    Math.min(Math.max(Math.round(mean * 1e7) / 1e7, min), max);
  return {
    lat: roundAndClamp(latSum / count, extent.south, extent.north),
    lng: roundAndClamp(lngSum / count, extent.west, extent.east),
  };
}

function findNearestMarker(markers: Marker[], x: number, y: number, radius: number): Marker | undefined {
  let nearestMarker: Marker | undefined;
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

/**
 * Merges cells into markers that are at least `spacing` apart, as a fraction of the world's width.
 * The fullest cells become markers first, so the result hardly depends on the edges of the viewport.
 */
export function mergeCells(cells: GridCell[], spacing: number): Marker[] {
  const markers: Marker[] = [];
  for (const cell of cells.toSorted(
    (first, second) => second.count - first.count || first.key - second.key,
  )) {
    const { lat, lng } = getCentroid(cell);
    const x = toMercatorX(lng);
    const y = toMercatorY(lat);
    const marker = findNearestMarker(markers, x, y, spacing);
    if (marker) marker.cells.push(cell);
    else markers.push({ anchor: cell, cells: [cell], x, y });
  }
  return markers;
}

function getMarkerBounds({ cells }: Marker): Bounds {
  const longitudes = cells.flatMap(({ extent }) => [extent.west, extent.east]);
  const crossesAntimeridian = Math.max(...longitudes) - Math.min(...longitudes) > 180;
  return {
    west: Math.min(...longitudes.filter((lng) => !crossesAntimeridian || lng >= 0)),
    south: Math.min(...cells.map(({ extent }) => extent.south)),
    east: Math.max(...longitudes.filter((lng) => !crossesAntimeridian || lng < 0)),
    north: Math.max(...cells.map(({ extent }) => extent.north)),
  };
}

export function isSinglePlace({ cells }: Marker): boolean {
  return countCellPlaces(cells) === 1;
}

export function toPlaceCluster(marker: Marker): PlaceCluster {
  return {
    ...getCentroid(marker.anchor),
    count: countCellPlaces(marker.cells),
    bounds: getMarkerBounds(marker),
  };
}

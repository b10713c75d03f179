import type { Coordinates } from '@kinroam/domain/geo';
import type { PlaceCluster, PlaceFilters, PlacePin } from '@kinroam/domain/places';
import type { SearchResult } from '@kinroam/domain/search';
import { useState } from 'react';
import { playHaptic } from '../../components/haptics';
import { useIsNarrowScreen } from '../../components/useIsNarrowScreen';
import { usePlaceFilters, type PlaceFiltersState } from './filters/usePlaceFilters';
import { getClusterId } from './mapMarkers';
import type { MapCamera } from './MapView';
import type { AreaQuery } from './results/cachedPlaces';
import { useAreaResults, type AreaResults } from './results/useAreaResults';
import { getSearchResultCamera, useMapCamera } from './useMapCamera';
import {
  getCameraAt,
  getClusterCamera,
  getVisibleBounds,
  isInsidePadding,
  roundCamera,
  WALKING_ZOOM,
  type Size,
} from './viewport';

/** The part of the map that the header, the buttons and the preview card leave free. */
const MARKER_PADDING = { top: 190, bottom: 250, horizontal: 24 };
const CLUSTER_PADDING = { top: 200, bottom: 130, horizontal: 56 };
const ZOOM_OUT_STEP = 2;

/** What covers the map: nothing, a preview card, the list of the area, or the list of one cluster. */
export type MapSelection =
  | { kind: 'none' }
  | { kind: 'place'; pin: PlacePin }
  | { kind: 'list' }
  | { kind: 'cluster'; cluster: PlaceCluster };

export interface MapExplorer {
  camera: MapCamera | null;
  area: AreaQuery | null;
  needsDestination: boolean;
  filtersState: PlaceFiltersState;
  results: AreaResults;
  selection: MapSelection;
  isListOpen: boolean;
  moveCamera(camera: MapCamera): void;
  selectMarker(markerId: string): void;
  clearSelection(): void;
  showList(): void;
  showPosition(position: Coordinates): void;
  showSearchResult(result: SearchResult): void;
  zoomOut(): void;
}

function createAreaQuery(camera: MapCamera, size: Size, filters: PlaceFilters): AreaQuery {
  const roundedCamera = roundCamera(camera);
  return { ...roundedCamera, bounds: getVisibleBounds(roundedCamera, size), filters };
}

/** The state of the Map tab. Without a working map, the list stays open. */
export function useMapExplorer(size: Size | null, isMapAvailable: boolean): MapExplorer {
  const { camera, needsDestination, moveCamera } = useMapCamera();
  const filtersState = usePlaceFilters();
  const isNarrowScreen = useIsNarrowScreen();
  const [selection, setSelection] = useState<MapSelection>({ kind: 'none' });

  const area =
    camera && size && filtersState.isLoaded ? createAreaQuery(camera, size, filtersState.filters) : null;
  const isListOpen = !isMapAvailable || selection.kind === 'list' || selection.kind === 'cluster';
  const listBounds = selection.kind === 'cluster' ? selection.cluster.bounds : (area?.bounds ?? null);
  const results = useAreaResults(area, isListOpen ? listBounds : null);

  function selectMarker(markerId: string): void {
    if (!camera || !size) return;
    playHaptic('selection');
    const pin = results.map.response?.pins.find(({ id }) => id === markerId);
    const cluster = results.map.response?.clusters.find((other) => getClusterId(other) === markerId);
    if (pin) {
      setSelection({ kind: 'place', pin });
      // On a narrow screen the card's text wraps, and the controls cover most of the lower half.
      const padding = isNarrowScreen ? { ...MARKER_PADDING, bottom: size.height / 2 } : MARKER_PADDING;
      if (!isInsidePadding(pin, camera, size, padding)) moveCamera(getCameraAt(pin, camera.zoom));
    } else if (cluster) {
      const clusterCamera = getClusterCamera(cluster, camera.zoom, size, CLUSTER_PADDING);
      setSelection(clusterCamera ? { kind: 'none' } : { kind: 'cluster', cluster });
      if (clusterCamera) moveCamera(clusterCamera);
    }
  }

  /** For a change of area or filters, to which the selected pin or cluster may not belong. */
  function deselectMarker(): void {
    setSelection({ kind: isListOpen ? 'list' : 'none' });
  }

  function setFilters(filters: PlaceFilters): void {
    deselectMarker();
    filtersState.setFilters(filters);
  }

  function showPosition(position: Coordinates): void {
    deselectMarker();
    moveCamera(getCameraAt(position, Math.max(camera?.zoom ?? 0, WALKING_ZOOM)));
  }

  function showSearchResult(result: SearchResult): void {
    if (result.type === 'place') setSelection({ kind: 'place', pin: result.place });
    else deselectMarker();
    moveCamera(getSearchResultCamera(result));
  }

  function zoomOut(): void {
    deselectMarker();
    if (camera) moveCamera(getCameraAt(camera.center, camera.zoom - ZOOM_OUT_STEP));
  }

  return {
    camera,
    area,
    needsDestination,
    filtersState: { ...filtersState, setFilters },
    results,
    selection,
    isListOpen,
    moveCamera,
    selectMarker,
    clearSelection: () => setSelection({ kind: 'none' }),
    showList: () => setSelection({ kind: 'list' }),
    showPosition,
    showSearchResult,
    zoomOut,
  };
}

import type { Map as MapboxMap, Marker } from 'mapbox-gl';
import { hideOverlappingCaptions } from './captions';
import { createMarkerElement } from './markerElement';
import type { MapMarker, MapScene } from './messages';

const PIN_RADIUS = 18;

/** Selection is left out, so that a selected pin keeps its element and the screen reader's focus. */
function getMarkerKey(marker: MapMarker): string {
  return JSON.stringify({ ...marker, isSelected: null });
}

/** Returns the function that sets the markers. An unchanged marker keeps its element, so it does not flicker. */
export function createMarkerLayer(map: MapboxMap): (scene: MapScene) => void {
  const drawnMarkers = new Map<string, Marker>();
  let insets = { topInset: 0, controlsInset: 0 };
  map.on('move', hideCoveredMarkers);
  map.on('moveend', hideOverlappingCaptions);

  /** A marker under the app's header or controls would show between them, and could not be pressed. */
  function hideCoveredMarkers(): void {
    const minY = insets.topInset + PIN_RADIUS;
    const maxY = window.innerHeight - insets.controlsInset - PIN_RADIUS;
    for (const drawnMarker of drawnMarkers.values()) {
      const element = drawnMarker.getElement();
      const { y } = map.project(drawnMarker.getLngLat());
      const isCovered =
        (y < minY || y > maxY) && element.matches('.cluster, .position, [aria-pressed=false]');
      element.classList.toggle('covered', isCovered);
    }
  }

  function drawMarker(key: string, marker: MapMarker): void {
    const drawnMarker =
      drawnMarkers.get(key) ??
      new mapboxgl.Marker({ element: createMarkerElement(marker) })
        .setLngLat([marker.lng, marker.lat])
        .addTo(map);
    drawnMarkers.set(key, drawnMarker);
    if (marker.kind === 'place') {
      drawnMarker.getElement().setAttribute('aria-pressed', String(marker.isSelected));
    }
  }

  return ({ markers, topInset, controlsInset }) => {
    insets = { topInset, controlsInset };
    const markersByKey = new Map(markers.map((marker) => [getMarkerKey(marker), marker]));
    for (const [key, drawnMarker] of drawnMarkers) {
      if (markersByKey.has(key)) continue;
      drawnMarker.remove();
      drawnMarkers.delete(key);
    }
    for (const [key, marker] of markersByKey) drawMarker(key, marker);
    hideCoveredMarkers();
    // Mapbox GL 3 positions a new marker in the next frame.
    requestAnimationFrame(hideOverlappingCaptions);
  };
}

import type { Map as MapboxMap, Marker } from 'mapbox-gl';
import { hideOverlappingCaptions } from './captions';
import { createMarkerElement } from './markerElement';
import type { MapMarker } from './messages';

/** Selection is left out, so that a selected pin keeps its element and the screen reader's focus. */
function getMarkerKey(marker: MapMarker): string {
  return JSON.stringify({ ...marker, isSelected: null });
}

/** Returns the function that sets the markers. An unchanged marker keeps its element, so it does not flicker. */
export function createMarkerLayer(map: MapboxMap): (markers: MapMarker[]) => void {
  const drawnMarkers = new Map<string, Marker>();
  map.on('moveend', hideOverlappingCaptions);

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

  return (markers) => {
    const markersByKey = new Map(markers.map((marker) => [getMarkerKey(marker), marker]));
    for (const [key, drawnMarker] of drawnMarkers) {
      if (markersByKey.has(key)) continue;
      drawnMarker.remove();
      drawnMarkers.delete(key);
    }
    for (const [key, marker] of markersByKey) drawMarker(key, marker);
    // Mapbox GL 3 positions a new marker in the next frame.
    requestAnimationFrame(hideOverlappingCaptions);
  };
}

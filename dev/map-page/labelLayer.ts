import { hideOverlappingCaptions } from '@kinroam/app/map-page/captions';
import { createTextElement } from '@kinroam/app/map-page/markerElement';
import type { Map as MapboxMap, Marker } from 'mapbox-gl';
import type { BasemapLabel } from './basemapData';

const MAX_LABEL_COUNT = 24;

function createLabelMarker({ name, lat, lng }: BasemapLabel): Marker {
  const element = createTextElement('caption', name);
  element.setAttribute('aria-hidden', 'true');
  element.style.cssText = 'color: var(--secondaryForeground); font-weight: 500; letter-spacing: 0.03em';
  return new mapboxgl.Marker({ element }).setLngLat([lng, lat]);
}

/** Draws place names as HTML, because a symbol layer needs a glyph server. */
export function addLabelLayer(map: MapboxMap, labels: BasemapLabel[]): void {
  let markers: Marker[] = [];

  function drawLabels(): void {
    const bounds = map.getBounds();
    for (const marker of markers) marker.remove();
    markers = labels
      .filter((label) => map.getZoom() >= label.minZoom && bounds?.contains(label))
      .slice(0, MAX_LABEL_COUNT)
      .map((label) => createLabelMarker(label).addTo(map));
    hideOverlappingCaptions();
  }

  map.on('moveend', drawLabels);
  drawLabels();
}

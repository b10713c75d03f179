import type { MapPalette } from '@kinroam/app/map-page/messages';
import type { LayerSpecification, StyleSpecification } from 'mapbox-gl';
import type { BasemapData } from './basemapData';

const STREET_MIN_ZOOM = 9;
const ATTRIBUTION =
  '<a href="https://www.openstreetmap.org/copyright" target="_blank">© OpenStreetMap contributors</a>, GeoNames, Natural Earth';

function createAreaLayer(id: string, color: string): LayerSpecification {
  return {
    id,
    type: 'fill',
    source: 'streets',
    minzoom: STREET_MIN_ZOOM,
    filter: ['==', ['get', 'layer'], id],
    paint: { 'fill-color': color, 'fill-antialias': false },
  };
}

/** `width` is in points at zoom 14. */
function createRoadLayer(id: string, color: string, minZoom: number, width: number): LayerSpecification {
  return {
    id,
    type: 'line',
    source: 'streets',
    minzoom: minZoom,
    filter: ['==', ['get', 'layer'], id],
    paint: {
      'line-color': color,
      'line-width': ['interpolate', ['exponential', 1.6], ['zoom'], 10, width / 5, 14, width, 18, width * 6],
    },
  };
}

export function createLocalStyle(
  { countries, streets }: BasemapData,
  palette: MapPalette,
): StyleSpecification {
  return {
    version: 8,
    transition: { duration: 0 },
    sources: {
      countries: {
        type: 'geojson',
        data: { type: 'FeatureCollection', features: countries },
        attribution: ATTRIBUTION,
      },
      streets: { type: 'geojson', data: { type: 'FeatureCollection', features: streets }, maxzoom: 15 },
    },
    layers: [
      { id: 'ocean', type: 'background', paint: { 'background-color': palette.water } },
      { id: 'countries', type: 'fill', source: 'countries', paint: { 'fill-color': palette.land } },
      {
        id: 'borders',
        type: 'line',
        source: 'countries',
        maxzoom: STREET_MIN_ZOOM,
        paint: { 'line-color': palette.secondaryForeground, 'line-opacity': 0.15 },
      },
      createAreaLayer('land', palette.land),
      createAreaLayer('park', palette.park),
      createAreaLayer('beach', palette.road),
      createAreaLayer('water', palette.water),
      createRoadLayer('minor_road', palette.road, 11.5, 2.2),
      createRoadLayer('major_road', palette.road, STREET_MIN_ZOOM, 5),
    ],
  };
}

import { startMapPage } from '@kinroam/app/map-page/startMapPage';
import type { BasemapData } from './basemapData';
import { addLabelLayer } from './labelLayer';
import { createLocalStyle } from './localStyle';

/** Replaced at build time. */
declare const BASEMAP_JSON: string;

const basemapData: BasemapData = JSON.parse(BASEMAP_JSON);

startMapPage({
  getStyle: (palette) => createLocalStyle(basemapData, palette),
  onMapCreated: (map) => addLabelLayer(map, basemapData.labels),
});

import { startMapPage } from './startMapPage';

/** Replaced at build time. */
declare const MAPBOX_ACCESS_TOKEN: string;

mapboxgl.accessToken = MAPBOX_ACCESS_TOKEN;

startMapPage({
  getStyle: ({ isDark }) => ({
    version: 8,
    sources: {},
    layers: [],
    imports: [
      {
        id: 'basemap',
        url: 'mapbox://styles/mapbox/standard',
        config: {
          theme: 'faded',
          lightPreset: isDark ? 'night' : 'day',
          // Mapbox's own points of interest would compete with the pins and cannot be opened.
          showPointOfInterestLabels: false,
          show3dObjects: false,
        },
      },
    ],
  }),
});

import type mapboxLibrary from 'mapbox-gl';

declare global {
  /** The page inlines the library as a classic script, so that one page script runs on versions 1 and 3. */
  const mapboxgl: typeof mapboxLibrary;
}

import type { Feature } from 'geojson';

export interface BasemapLabel {
  name: string;
  lat: number;
  lng: number;
  minZoom: number;
}

export interface BasemapData {
  countries: Feature[];
  /** The property `layer` of each feature names the style layer that draws it. */
  streets: Feature[];
  /** Most prominent first. */
  labels: BasemapLabel[];
}

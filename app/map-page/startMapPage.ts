import { MAX_MAP_ZOOM } from '@kinroam/domain/places';
import type { Map as MapboxMap, StyleSpecification } from 'mapbox-gl';
import { addCommandListener, postEvent } from './bridge';
import { connectCamera, reportPresses, reportTileStatus } from './mapEvents';
import { createMarkerLayer } from './markerLayer';
import { MIN_CAMERA_ZOOM, type MapCamera, type MapPalette, type MapScene } from './messages';
import { createRouteLayer } from './routeLayer';

/** What is drawn under the markers. */
export interface Basemap {
  getStyle(palette: MapPalette): StyleSpecification;
  onMapCreated?(map: MapboxMap): void;
}

interface MapController {
  setScene(scene: MapScene): void;
  setCamera(camera: MapCamera): void;
}

/** The map stays flat and north-up, because the app derives the visible bounds from centre and zoom alone. */
function createMap(style: StyleSpecification, { center, zoom }: MapCamera): MapboxMap {
  const map = new mapboxgl.Map({
    container: 'map',
    style,
    center,
    zoom,
    minZoom: MIN_CAMERA_ZOOM,
    maxZoom: MAX_MAP_ZOOM,
    maxPitch: 0,
    projection: 'mercator',
    dragRotate: false,
    touchPitch: false,
  });
  map.touchZoomRotate.disableRotation();
  map.keyboard.disableRotation();
  return map;
}

function applyCssVariables({ palette, topInset, bottomInset, controlsInset }: MapScene): void {
  const { isDark, categories, ...colors } = palette;
  const variables = {
    ...colors,
    ...categories,
    topInset: `${topInset}px`,
    bottomInset: `${bottomInset}px`,
    controlsInset: `${controlsInset}px`,
  };
  for (const [name, value] of Object.entries(variables)) document.body.style.setProperty(`--${name}`, value);
  document.body.classList.toggle('dark', isDark);
}

function createMapController(basemap: Basemap, initialScene: MapScene, camera: MapCamera): MapController {
  const map = createMap(basemap.getStyle(initialScene.palette), camera);
  const setRoute = createRouteLayer(map);
  const setMarkers = createMarkerLayer(map);
  reportPresses(map);
  reportTileStatus(map);
  basemap.onMapCreated?.(map);
  let { isDark } = initialScene.palette;

  function setScene(scene: MapScene): void {
    applyCssVariables(scene);
    if (scene.palette.isDark !== isDark) map.setStyle(basemap.getStyle(scene.palette));
    isDark = scene.palette.isDark;
    map.getCanvas().setAttribute('aria-label', scene.label);
    setRoute(scene.markers.filter(({ kind }) => kind === 'stop'));
    setMarkers(scene);
  }

  setScene(initialScene);
  return { setScene, setCamera: connectCamera(map) };
}

/** Creates the map when the first camera arrives, so that it never loads tiles of another area. */
export function startMapPage(basemap: Basemap): void {
  let controller: MapController | null = null;
  let scene: MapScene | null = null;

  addCommandListener((command) => {
    if (command.type === 'setScene') {
      scene = command.scene;
      controller?.setScene(scene);
    } else if (controller !== null) {
      controller.setCamera(command.camera);
    } else if (scene !== null) {
      try {
        controller = createMapController(basemap, scene, command.camera);
      } catch (error) {
        // The constructor throws when WebGL is unavailable.
        console.warn(error);
        postEvent({ type: 'statusChange', status: 'failed' });
      }
    }
  });
  postEvent({ type: 'ready' });
}

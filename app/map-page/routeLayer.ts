import type { Coordinates } from '@kinroam/domain/geo';
import type { Map as MapboxMap } from 'mapbox-gl';

const SVG_NAMESPACE = 'http://www.w3.org/2000/svg';

/** Returns the function that sets the line. It is SVG, not a style layer, so it is drawn without tiles too. */
export function createRouteLayer(map: MapboxMap): (stops: Coordinates[]) => void {
  const overlay = document.createElementNS(SVG_NAMESPACE, 'svg');
  const line = overlay.appendChild(document.createElementNS(SVG_NAMESPACE, 'polyline'));
  overlay.classList.add('route');
  map.getCanvasContainer().append(overlay);
  let currentStops: Coordinates[] = [];

  function projectStop({ lat, lng }: Coordinates): string {
    const worldOffset = 360 * Math.round((map.getCenter().lng - lng) / 360);
    const { x, y } = map.project([lng + worldOffset, lat]);
    return `${x},${y}`;
  }

  function drawLine(): void {
    line.setAttribute('points', currentStops.map(projectStop).join(' '));
  }

  map.on('move', drawLine);
  return (stops) => {
    currentStops = stops;
    drawLine();
  };
}

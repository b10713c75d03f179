import { postEvent } from './bridge';
import { CATEGORY_ICON_MARKUP } from './categoryIcons';
import type { MapMarker } from './messages';

const countFormat = new Intl.NumberFormat('en', { notation: 'compact' });

export function createTextElement(className: string, text: string): HTMLElement {
  const element = document.createElement('span');
  element.className = className;
  element.textContent = text;
  return element;
}

function createDisc(marker: MapMarker): HTMLElement {
  const disc = createTextElement('disc', '');
  if (marker.kind === 'place') {
    disc.innerHTML = CATEGORY_ICON_MARKUP[marker.category];
    disc.style.setProperty('--disc-color', `var(--${marker.category})`);
  } else if (marker.kind === 'cluster') {
    disc.textContent = countFormat.format(marker.count);
    disc.style.setProperty('--magnitude', String(Math.min(Math.log10(marker.count), 3)));
  } else if (marker.kind === 'stop') {
    disc.textContent = String(marker.stopNumber);
  }
  return disc;
}

export function createMarkerElement(marker: MapMarker): HTMLElement {
  const isPressable = marker.kind !== 'position';
  const element = document.createElement(isPressable ? 'button' : 'div');
  // Mapbox GL 3 assigns the role `img` to a marker that has no role attribute.
  element.setAttribute('role', isPressable ? 'button' : 'img');
  element.setAttribute('aria-label', marker.label);
  element.className = `marker ${marker.kind}`;
  element.append(createDisc(marker));
  if ('caption' in marker) element.append(createTextElement('caption', marker.caption));

  element.addEventListener('click', (event) => {
    event.stopPropagation();
    postEvent({ type: 'markerPress', markerId: marker.id });
  });
  return element;
}

import type { Category } from '@kinroam/domain/places';
import { postEvent } from './bridge';
import { CATEGORY_ICON_MARKUP } from './categoryIcons';
import type { MapMarker } from './messages';

/** A cluster up to this size is drawn as a category pin with a count badge. */
const MAX_BADGE_COUNT = 4;

const countFormat = new Intl.NumberFormat('en', { notation: 'compact' });

export function createTextElement(className: string, text: string): HTMLElement {
  const element = document.createElement('span');
  element.className = className;
  element.textContent = text;
  return element;
}

function createCategoryDisc(category: Category): HTMLElement {
  const disc = createTextElement('disc', '');
  disc.innerHTML = CATEGORY_ICON_MARKUP[category];
  disc.style.setProperty('--disc-color', `var(--${category})`);
  return disc;
}

function createClusterDisc(count: number, category: Category): HTMLElement {
  if (count <= MAX_BADGE_COUNT) {
    const disc = createCategoryDisc(category);
    disc.append(createTextElement('badge', String(count)));
    return disc;
  }
  const disc = createTextElement('disc count', countFormat.format(count));
  disc.style.setProperty('--magnitude', String(Math.min(Math.log10(count), 3)));
  return disc;
}

function createDisc(marker: MapMarker): HTMLElement {
  if (marker.kind === 'place') return createCategoryDisc(marker.category);
  if (marker.kind === 'cluster') return createClusterDisc(marker.count, marker.category);
  return createTextElement('disc', marker.kind === 'stop' ? String(marker.stopNumber) : '');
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

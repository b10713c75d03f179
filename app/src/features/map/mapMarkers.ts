import type { Coordinates } from '@kinroam/domain/geo';
import type { PlaceCluster, PlacePin } from '@kinroam/domain/places';
import { t } from 'i18next';
import { formatPlaceCount } from './formatPlaceCount';
import type { MapMarker } from './MapView';
import type { MapResponse } from './results/cachedPlaces';

export function getClusterId({ lat, lng }: PlaceCluster): string {
  return `cluster:${lat},${lng}`;
}

function toClusterMarker(cluster: PlaceCluster): MapMarker {
  const { lat, lng, count, category } = cluster;
  const label = t('map.markers.cluster', { places: formatPlaceCount(count) });
  return { kind: 'cluster', id: getClusterId(cluster), lat, lng, count, category, label };
}

function toPlaceMarker({ id, name, category, lat, lng }: PlacePin, isSelected: boolean): MapMarker {
  const label = t('map.markers.place', { name, category: t(`vocabulary.categories.${category}`) });
  return { kind: 'place', id, lat, lng, category, label, caption: name, isSelected };
}

/** `selectedPin` is drawn even when the response clusters it or the filters exclude it. */
export function createMapMarkers(
  response: MapResponse | undefined,
  selectedPin: PlacePin | null,
  position: Coordinates | null,
): MapMarker[] {
  const { clusters = [], pins = [] } = response ?? {};
  const markers = [
    ...clusters.map(toClusterMarker),
    ...pins.filter(({ id }) => id !== selectedPin?.id).map((pin) => toPlaceMarker(pin, false)),
  ];
  if (selectedPin) markers.push(toPlaceMarker(selectedPin, true));
  if (position)
    markers.push({ kind: 'position', id: 'position', ...position, label: t('map.markers.position') });
  return markers;
}

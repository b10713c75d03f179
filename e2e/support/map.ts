import { getPlaceReference } from '@kinroam/functions/places/placeDocuments';
import { applyPlaceIndexUpdates } from '@kinroam/functions/places/placeIndex/applyPlaceIndexUpdates';
import { queuePlaceIndexUpdate } from '@kinroam/functions/places/placeIndex/queuePlaceIndexUpdate';
import { backend } from './test';

export function getMapFrame(page) {
  return page.frameLocator('iframe[title="Map of family places"]');
}

export function getMarker(page, name) {
  return getMapFrame(page).getByRole('button', { name });
}

/** The sorted labels of the pins and clusters on the map. */
export function listMarkerLabels(page) {
  return getMapFrame(page)
    .locator('button.marker')
    .evaluateAll((markers) => markers.map((marker) => marker.getAttribute('aria-label')).sort());
}

export async function grantPosition(page, position) {
  await page.context().grantPermissions(['geolocation']);
  await page.context().setGeolocation(position);
}

/** Writes `places` and waits until the index holds them. Fixed ids make it repeatable. */
export async function indexPlaces(places) {
  const batch = backend.firestore.batch();
  for (const place of places) {
    batch.set(getPlaceReference(backend.firestore, place.id), place);
    queuePlaceIndexUpdate(batch, backend.firestore, place.id);
  }
  await batch.commit();
  await applyPlaceIndexUpdates(backend.firestore);
}

import { getPlaceReference } from '@kinroam/functions/places/placeDocuments';
import { randomUUID } from 'node:crypto';
import { createTestPlace } from '../../packages/domain/test/placeFixtures';
import { backend } from './test';

/** Stores a place that opens by its path. It is not indexed, so it changes no count on the map. */
export async function storePlace(overrides = {}) {
  const place = createTestPlace({ id: randomUUID(), ...overrides });
  await getPlaceReference(backend.firestore, place.id).set(place);
  return `/places/${place.id}`;
}

/** Makes `getPlace` fail as a dropped connection does. Resolves to the function that restores it. */
export async function failGetPlace(page) {
  await page.route('**/getPlace', (route) => route.abort());
  return () => page.unroute('**/getPlace');
}

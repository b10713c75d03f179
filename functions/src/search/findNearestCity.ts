import type { Coordinates } from '@kinroam/domain/geo';
import { selectNearestCity, type Region } from '@kinroam/domain/search';
import type { Firestore } from 'firebase-admin/firestore';
import { getCellDocumentId, getCityCellCollection, readRegionRows, toRegion } from './regionStore';

/** Costs one read. Null when no city lies in or beside the cell of `coordinates`. */
export async function findNearestCity(
  firestore: Firestore,
  coordinates: Coordinates,
): Promise<Region | null> {
  const cities = await readRegionRows(getCityCellCollection(firestore), getCellDocumentId(coordinates));
  const nearestCity = selectNearestCity(cities, coordinates);
  return nearestCity && toRegion(nearestCity);
}

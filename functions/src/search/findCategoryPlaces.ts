import type { Coordinates } from '@kinroam/domain/geo';
import { CATEGORIES, type Category } from '@kinroam/domain/places';
import { MAX_SEARCH_RESULTS, normalizeSearchText, type SearchResult } from '@kinroam/domain/search';
import type { Firestore } from 'firebase-admin/firestore';
import { openPlaceIndex } from '../places/placeIndex/openPlaceIndex';
import { toRowSnapshot } from '../places/placeIndex/placeRow';
import { findNearestRows, listLeavesInRadius } from '../places/placeIndex/rowQueries';

const MAX_LEAF_COUNT = 16;

function toSingular(text: string): string {
  return normalizeSearchText(text)
    .replace(/ near me$/, '')
    .replace(/ies$/, 'y')
    .replace(/(?<=ch)es$|s$/, '');
}

/** The category that `query` consists of, as in "zoo", "libraries" or "theme parks near me". */
export function parseCategoryQuery(query: string): Category | null {
  return CATEGORIES.find((category) => toSingular(category) === toSingular(query)) ?? null;
}

/** Nearest first. Reads the manifest and at most `MAX_LEAF_COUNT` leaves. */
export async function findCategoryPlaces(
  firestore: Firestore,
  category: Category,
  origin: Coordinates,
): Promise<SearchResult[]> {
  const index = await openPlaceIndex(firestore);
  const leaves = listLeavesInRadius(index.leaves, origin, Infinity)
    .slice(0, MAX_LEAF_COUNT)
    .map(({ leaf }) => leaf);
  const nearestRows = await findNearestRows(
    { ...index, leaves },
    { origin, limit: MAX_SEARCH_RESULTS, isMatch: (point) => point.category === category },
  );
  return nearestRows.map(({ row }) => ({ type: 'place', place: toRowSnapshot(row), countryName: null }));
}

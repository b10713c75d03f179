import { applyCorrections, toPlaceSnapshot, type Place } from '@kinroam/domain/places';
import {
  getPlaceProminence,
  getQuerySearchKey,
  getResortWords,
  getSearchWords,
  type SearchRequest,
  type SearchResult,
} from '@kinroam/domain/search';
import { FieldPath, type Firestore } from 'firebase-admin/firestore';
import { getPlacesCollection } from '../places/placeDocuments';
import { getCountryName, listEnglishCountryNames } from './countryNames';
import { scorePlace, type PlaceCandidate } from './placeMatching';
import type { Scored } from './ranking';

const MAX_DOCUMENT_COUNT = 15;

async function queryPlaces(firestore: Firestore, queryWords: string[]): Promise<Place[]> {
  const { docs } = await getPlacesCollection(firestore)
    .orderBy(new FieldPath('searchRanks', getQuerySearchKey(queryWords)), 'desc')
    .limit(MAX_DOCUMENT_COUNT)
    .get();
  return docs.map((snapshot) => snapshot.data());
}

/** The last word may be unfinished or name a country, and neither is part of a key. */
async function readMatchingPlaces(firestore: Firestore, queryWords: string[]): Promise<Place[]> {
  const places = await queryPlaces(firestore, queryWords);
  if (places.length > 0 || queryWords.length === 1) return places;
  return queryPlaces(firestore, queryWords.slice(0, -1));
}

function toCandidate(place: Place): PlaceCandidate {
  const correctedPlace = applyCorrections(place);
  const { lat, lng, name, alternateNames, category, locality, countryCode } = correctedPlace;
  return {
    lat,
    lng,
    category,
    reviewCount: place.reviewTotals.reviewCount,
    prominence: getPlaceProminence(correctedPlace),
    wordsByName: [name, ...alternateNames].map(getSearchWords),
    resortWords: getResortWords(correctedPlace),
    locationWords: getSearchWords([locality, ...listEnglishCountryNames(countryCode)].join(' ')),
  };
}

/** Reads at most `MAX_DOCUMENT_COUNT` documents, and is billed one more read for an empty first query. */
export async function findDistantPlaces(
  firestore: Firestore,
  { query, origin }: SearchRequest,
): Promise<Scored<SearchResult>[]> {
  const queryWords = getSearchWords(query);
  const places = await readMatchingPlaces(firestore, queryWords);
  return places.flatMap((place): Scored<SearchResult>[] => {
    // A filter on `status` in the query would need one composite index per key.
    if (place.status !== 'visible') return [];
    const score = scorePlace(toCandidate(place), queryWords, origin);
    if (score === null) return [];
    const countryName = getCountryName(place.countryCode);
    return [{ value: { type: 'place', place: toPlaceSnapshot(place), countryName }, score }];
  });
}

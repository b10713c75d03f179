import { getDistanceMeters } from '@kinroam/domain/geo';
import {
  CATEGORY_PROMINENCE,
  getSearchWords,
  MAX_SEARCH_RESULTS,
  type SearchRequest,
  type SearchResult,
} from '@kinroam/domain/search';
import type { Firestore } from 'firebase-admin/firestore';
import { openPlaceIndex } from '../places/placeIndex/openPlaceIndex';
import { toRowSnapshot, type PlaceRow } from '../places/placeIndex/placeRow';
import { listLeavesInRadius } from '../places/placeIndex/rowQueries';
import { scorePlace, type PlaceCandidate } from './placeMatching';
import { selectBest, type Scored } from './ranking';

const MAX_LEAF_COUNT = 6;
const RADIUS_METERS = 100_000;

interface RowCandidate extends PlaceCandidate {
  row: PlaceRow;
}

/** Names are normalized once per cached leaf. */
const candidatesByLeaf = new WeakMap<PlaceRow[], RowCandidate[]>();

function toCandidate(row: PlaceRow): RowCandidate {
  const { lat, lng, category, reviewCount } = row;
  return {
    row,
    lat,
    lng,
    category,
    reviewCount,
    prominence: CATEGORY_PROMINENCE[category],
    wordsByName: [getSearchWords(row.name)],
    resortWords: [],
    locationWords: getSearchWords(row.locality),
  };
}

function getLeafCandidates(rows: PlaceRow[]): RowCandidate[] {
  const candidates = candidatesByLeaf.get(rows) ?? rows.map(toCandidate);
  candidatesByLeaf.set(rows, candidates);
  return candidates;
}

/** Reads the manifest and at most `MAX_LEAF_COUNT` leaves. */
export async function findNearbyPlaces(
  firestore: Firestore,
  { query, origin }: SearchRequest,
): Promise<Scored<SearchResult>[]> {
  if (origin === null) return [];
  const queryWords = getSearchWords(query);
  const index = await openPlaceIndex(firestore);
  const nearestLeaves = listLeavesInRadius(index.leaves, origin, RADIUS_METERS).slice(0, MAX_LEAF_COUNT);
  const loadedLeaves = await index.loadRows(nearestLeaves.map(({ leaf }) => leaf));
  const matches = loadedLeaves
    .flatMap(({ content }) => getLeafCandidates(content))
    .flatMap((candidate) => {
      const score = scorePlace(candidate, queryWords, origin);
      // A sparse leaf reaches far beyond the radius.
      if (score === null || getDistanceMeters(origin, candidate) > RADIUS_METERS) return [];
      return { value: candidate.row, score };
    });
  return selectBest(matches, MAX_SEARCH_RESULTS).map(({ value, score }) => ({
    value: { type: 'place', place: toRowSnapshot(value), countryName: null },
    score,
  }));
}

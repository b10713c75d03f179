import {
  isRegionInScope,
  MAX_SEARCH_RESULTS,
  normalizeSearchText,
  type SearchRequest,
  type SearchResult,
} from '@kinroam/domain/search';
import type { Firestore } from 'firebase-admin/firestore';
import { selectBest, type Scored } from './ranking';
import { omitObscureMatches, scoreRegion } from './regionMatching';
import {
  getPrefixDocumentId,
  getRegionPrefix,
  getRegionPrefixCollection,
  readRegionRows,
  toRegion,
} from './regionStore';

export async function findRegions(
  firestore: Firestore,
  { query, origin, scope }: SearchRequest,
): Promise<Scored<SearchResult>[]> {
  const normalizedQuery = normalizeSearchText(query);
  const documentId = getPrefixDocumentId(getRegionPrefix(normalizedQuery));
  const rows = await readRegionRows(getRegionPrefixCollection(firestore), documentId);
  const matches = rows.flatMap((row) => {
    const score = isRegionInScope(row.kind, scope) ? scoreRegion(row, normalizedQuery, origin) : null;
    return score === null ? [] : [{ value: row, score }];
  });
  return selectBest(omitObscureMatches(matches, normalizedQuery), MAX_SEARCH_RESULTS).map(
    ({ value, score }) => ({
      value: { type: 'region', region: toRegion(value) },
      score,
    }),
  );
}

import { getPrefix, MIN_SEARCH_QUERY_LENGTH, normalizeSearchText } from '@kinroam/domain/search';
import { listAbbreviationVariants } from '@kinroam/functions/search/abbreviations';
import {
  getCellDocumentId,
  getPrefixDocumentId,
  getRegionPrefix,
  type RegionRow,
} from '@kinroam/functions/search/regionStore';
import type { GazetteerEntry } from './gazetteer';

/** A smaller region appears from the third character of a query, a larger one from the second. */
const SHORT_PREFIX_POPULATION = 200_000;
/** A cell also holds the cities this far outside it, so that a lookup reads one document. */
const CELL_MARGIN_DEGREES = 1;

export type RowsByDocumentId = Map<string, RegionRow[]>;

function appendValue<Value>(valuesByKey: Map<string, Value[]>, key: string, value: Value): void {
  const values = valuesByKey.get(key);
  if (values) values.push(value);
  else valuesByKey.set(key, [value]);
}

/** Pairs of a prefix and a normalized name that a query with this prefix can match. */
function listPrefixedNames({ row, alternateNames }: GazetteerEntry): [string, string][] {
  const primaryName = normalizeSearchText(row.name);
  const names = new Set([
    primaryName,
    ...listAbbreviationVariants(primaryName),
    ...alternateNames.map(normalizeSearchText).filter((name) => name !== ''),
  ]);
  const prefixedNames = [...names].map((name): [string, string] => [getRegionPrefix(name), name]);
  if (row.population >= SHORT_PREFIX_POPULATION) {
    prefixedNames.push([getPrefix(primaryName, MIN_SEARCH_QUERY_LENGTH), primaryName]);
  }
  return prefixedNames;
}

export function groupByPrefixDocument(entries: GazetteerEntry[]): RowsByDocumentId {
  const rowsByDocumentId: RowsByDocumentId = new Map();
  const documentIdsByPrefix = new Map<string, string>();
  for (const entry of entries) {
    const namesByDocumentId = new Map<string, string[]>();
    for (const [prefix, name] of listPrefixedNames(entry)) {
      const documentId = documentIdsByPrefix.get(prefix) ?? getPrefixDocumentId(prefix);
      documentIdsByPrefix.set(prefix, documentId);
      appendValue(namesByDocumentId, documentId, name);
    }
    for (const [documentId, searchNames] of namesByDocumentId) {
      appendValue(rowsByDocumentId, documentId, { ...entry.row, searchNames });
    }
  }
  return rowsByDocumentId;
}

export function groupByCellDocument(entries: GazetteerEntry[]): RowsByDocumentId {
  const rowsByDocumentId: RowsByDocumentId = new Map();
  const offsets = [-CELL_MARGIN_DEGREES, CELL_MARGIN_DEGREES];
  for (const { row } of entries.filter((entry) => entry.isLocality)) {
    const corners = offsets.flatMap((latitudeOffset) =>
      offsets.map((longitudeOffset) => ({ lat: row.lat + latitudeOffset, lng: row.lng + longitudeOffset })),
    );
    for (const documentId of new Set(corners.map(getCellDocumentId))) {
      appendValue(rowsByDocumentId, documentId, { ...row, searchNames: [] });
    }
  }
  return rowsByDocumentId;
}

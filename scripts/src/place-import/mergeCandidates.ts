import { DuplicateFinder, hasOwnName, hasSameName, mergePlaces } from './duplicates';
import type { ImportContext } from './importContext';
import { getExtent } from './outline';
import { isOsmSourceId, type PlaceCandidate } from './placeCandidate';

/** Files overlap at their edges, where one may hold the whole outline and the other a part. */
function mergeBySourceId(candidates: PlaceCandidate[], { log, summary }: ImportContext): PlaceCandidate[] {
  const candidatesBySourceId = new Map<string, PlaceCandidate>();
  for (const candidate of candidates) {
    const earlier = candidatesBySourceId.get(candidate.sourceId);
    if (earlier === undefined) {
      candidatesBySourceId.set(candidate.sourceId, candidate);
    } else if (isOsmSourceId(candidate.sourceId) || hasSameName(earlier, candidate)) {
      const merged = candidate.outline ? mergePlaces(candidate, earlier) : mergePlaces(earlier, candidate);
      candidatesBySourceId.set(candidate.sourceId, merged);
      summary.recordSkip('duplicate');
    } else {
      log(`Skipped "${candidate.name}": id "${candidate.sourceId}" already belongs to "${earlier.name}".`);
      summary.recordSkip('id_conflict');
    }
  }
  return [...candidatesBySourceId.values()];
}

/** The record that gives a merged place its id sorts first, whatever the order of the files. */
function comparePriority(first: PlaceCandidate, second: PlaceCandidate): number {
  return (
    Number(isOsmSourceId(second.sourceId)) - Number(isOsmSourceId(first.sourceId)) ||
    Number(hasOwnName(second)) - Number(hasOwnName(first)) ||
    getExtent(second.outline) - getExtent(first.outline) ||
    (first.sourceId < second.sourceId ? -1 : 1)
  );
}

/**
 * Each candidate joins its best duplicate that has not itself joined another. Merging is thus not
 * transitive, and a row of unnamed beaches does not collapse into one.
 */
export function mergeCandidates(candidates: PlaceCandidate[], context: ImportContext): PlaceCandidate[] {
  const distinctCandidates = mergeBySourceId(candidates, context);
  const duplicateFinder = new DuplicateFinder(distinctCandidates);
  const mergedByPrimary = new Map<PlaceCandidate, PlaceCandidate>();

  for (const candidate of distinctCandidates.toSorted(comparePriority)) {
    const [primary = candidate] = duplicateFinder
      .listDuplicates(candidate)
      .filter((duplicate) => mergedByPrimary.has(duplicate))
      .sort(comparePriority);
    const merged = mergedByPrimary.get(primary);
    mergedByPrimary.set(primary, merged ? mergePlaces(merged, candidate) : candidate);
    if (merged) context.summary.recordSkip('duplicate');
  }
  return distinctCandidates.flatMap((candidate) => mergedByPrimary.get(candidate) ?? []);
}

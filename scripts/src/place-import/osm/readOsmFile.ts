import { isNameableCategory } from '../generatedNames';
import type { ImportContext } from '../importContext';
import type { ImportSummary } from '../importSummary';
import type { SourceData } from '../placeCandidate';
import { createOsmCandidate, getOsmName } from './osmCandidate';
import { getOsmCategory } from './osmCategory';
import type { OsmTags } from './osmElements';
import { getOsmSkipReason, hasRestrictedAccess } from './osmSkipRules';
import { matchesAnyTag, type TagMatcher } from './osmTags';
import { readOsmFeatures, type OsmFeature } from './readOsmFeatures';

const NEIGHBORHOOD_TAGS: TagMatcher = {
  place: ['neighbourhood', 'quarter', 'suburb', 'hamlet', 'village', 'town', 'island', 'islet'],
};
const SCHOOL_TAGS: TagMatcher = { amenity: ['school', 'kindergarten', 'childcare'] };

function isRelevant(tags: OsmTags): boolean {
  return (
    getOsmCategory(tags) !== null ||
    matchesAnyTag(tags, NEIGHBORHOOD_TAGS) ||
    matchesAnyTag(tags, SCHOOL_TAGS)
  );
}

/** A closed nature reserve can surround public places, so it restricts nothing but itself. */
function isRestrictedArea(tags: OsmTags): boolean {
  const isPrivatePark =
    matchesAnyTag(tags, { leisure: ['park', 'garden', 'playground'] }) && hasRestrictedAccess(tags);
  const isPrivateIsland = /private island/i.test(tags.name ?? '');
  return isPrivatePark || isPrivateIsland || matchesAnyTag(tags, SCHOOL_TAGS);
}

export function convertOsmFeatures(features: OsmFeature[], summary: ImportSummary): SourceData {
  const data: SourceData = { candidates: [], neighborhoods: [], restrictedAreas: [], privatePlaces: [] };
  for (const { sourceId, tags, geometry } of features) {
    if (geometry?.outline && isRestrictedArea(tags)) data.restrictedAreas.push(geometry.outline);
    if (geometry && matchesAnyTag(tags, NEIGHBORHOOD_TAGS) && getOsmName(tags) !== '') {
      data.neighborhoods.push({ ...geometry.position, name: getOsmName(tags) });
    }

    const category = getOsmCategory(tags);
    if (category === null) continue;
    const skipReason = getOsmSkipReason(tags, category);
    if (skipReason === 'private' && geometry && getOsmName(tags) !== '') {
      data.privatePlaces.push(createOsmCandidate(sourceId, tags, category, geometry));
    }
    if (skipReason !== null) summary.recordSkip(skipReason, sourceId);
    else if (geometry === null) summary.recordSkip('missing_geometry');
    else if (getOsmName(tags) === '' && !isNameableCategory(category)) summary.recordSkip('unnamed');
    else data.candidates.push(createOsmCandidate(sourceId, tags, category, geometry));
  }
  return data;
}

export async function readOsmFile(filePath: string, { log, summary }: ImportContext): Promise<SourceData> {
  return convertOsmFeatures(await readOsmFeatures(filePath, isRelevant, log), summary);
}

import type { Coordinates } from '@kinroam/domain/geo';
import type { PlaceListing } from '@kinroam/domain/places';
import type { Outline } from './outline';

/** The source records that a place was merged from. Stored with it, so that a later import finds it. */
export interface PlaceProvenance {
  sourceIds: string[];
  wikidataId: string | null;
}

export type ImportedListing = PlaceListing & PlaceProvenance;

/** A place as its file states it. `name` and `countryCode` are empty when the file has none. */
export interface PlaceCandidate extends Omit<ImportedListing, 'id' | 'source' | 'locality' | 'timeZone'> {
  outline: Outline | null;
  /** True for a restaurant whose own tags carry no family signal. */
  requiresNearbyPlayground: boolean;
}

export interface Neighborhood extends Coordinates {
  name: string;
}

export interface SourceData {
  candidates: PlaceCandidate[];
  neighborhoods: Neighborhood[];
  /** School grounds and private areas, whose playgrounds and toilets are not public. */
  restrictedAreas: Outline[];
  /** Named features that are tagged private, which a CSV may list without knowing. */
  privatePlaces: PlaceCandidate[];
}

export function isOsmSourceId(sourceId: string): boolean {
  return /^(node|way|relation)\/\d+$/.test(sourceId);
}

export function parseWikidataId(value: string | undefined): string | null {
  return value !== undefined && /^Q\d+$/.test(value) ? value : null;
}

import { z } from 'zod';
import { defineContract, type RequestOf } from '../callable';
import { coordinatesSchema } from '../geo';
import { placeSnapshotSchema } from '../places';

export const MIN_SEARCH_QUERY_LENGTH = 2;
export const MAX_SEARCH_QUERY_LENGTH = 120;
export const MAX_SEARCH_RESULTS = 10;
const MAX_REGION_TEXT_LENGTH = 200;

const regionTextSchema = z.string().max(MAX_REGION_TEXT_LENGTH);

/** A city, an administrative division (a state, province or county) or a country. */
export const regionSchema = coordinatesSchema.extend({
  id: regionTextSchema,
  kind: z.enum(['city', 'division', 'country']),
  name: regionTextSchema,
  /** The division that contains the region, such as "California". */
  divisionName: regionTextSchema.nullable(),
  countryCode: z.string().length(2),
  countryName: regionTextSchema,
  /** The Mapbox GL zoom at which the region fits a phone screen. */
  zoom: z.number(),
});
export type Region = z.infer<typeof regionSchema>;

export const searchResultSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('region'), region: regionSchema }),
  z.object({
    type: z.literal('place'),
    place: placeSnapshotSchema,
    /** Null for a place that was found near the origin. */
    countryName: regionTextSchema.nullable(),
  }),
]);
export type SearchResult = z.infer<typeof searchResultSchema>;

/** `regions` are cities, divisions and countries. `all` is regions and places. */
export const searchScopeSchema = z.enum(['all', 'regions', 'cities', 'places']);
export type SearchScope = z.infer<typeof searchScopeSchema>;

export const searchPlacesContract = defineContract({
  name: 'searchPlaces',
  access: 'public',
  request: z.object({
    query: z.string().trim().min(MIN_SEARCH_QUERY_LENGTH).max(MAX_SEARCH_QUERY_LENGTH),
    /** Results near it rank higher. */
    origin: coordinatesSchema.nullable(),
    scope: searchScopeSchema,
  }),
  /** The best match is first. */
  response: z.object({ results: z.array(searchResultSchema).max(MAX_SEARCH_RESULTS) }),
});

export type SearchRequest = RequestOf<typeof searchPlacesContract>;

export const getNearestCityContract = defineContract({
  name: 'getNearestCity',
  access: 'public',
  request: coordinatesSchema,
  /** `city` is null far from any settlement. */
  response: z.object({ city: regionSchema.nullable() }),
});

export function isRegionInScope(kind: Region['kind'], scope: SearchScope): boolean {
  return scope === 'cities' ? kind === 'city' : scope !== 'places';
}

export function includesPlaces(scope: SearchScope): boolean {
  return scope === 'all' || scope === 'places';
}

export function isResultInScope(result: SearchResult, scope: SearchScope): boolean {
  return result.type === 'place' ? includesPlaces(scope) : isRegionInScope(result.region.kind, scope);
}

/** The id, name and coordinates of either type of result. */
export function getResultLocation(result: SearchResult): Pick<Region, 'id' | 'name' | 'lat' | 'lng'> {
  const { id, name, lat, lng } = result.type === 'place' ? result.place : result.region;
  return { id, name, lat, lng };
}

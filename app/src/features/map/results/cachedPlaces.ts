import type { ResponseOf } from '@kinroam/domain/callable';
import { getDistanceMeters, isWithinBounds, type Bounds, type Coordinates } from '@kinroam/domain/geo';
import {
  findMostRestrictiveFilter,
  listRequiredAmenities,
  matchesPlaceFilters,
  placeSummarySchema,
  UNKNOWN_OPEN_STATE,
  type PlaceFilters,
  type PlacePin,
  type PlaceSummary,
  type queryMapContract,
} from '@kinroam/domain/places';
import { clusterPlaces } from '@kinroam/domain/spatial';
import { MINUTE_MS, timestampSchema } from '@kinroam/domain/time';
import { z } from 'zod';

/** About a quarter of the offline cache's budget. */
const MAX_CACHED_PLACE_COUNT = 500;
const OPEN_STATE_LIFETIME_MS = 30 * MINUTE_MS;

/** Most recently seen first. `fetchedAt` is the time of `place.openState`. */
export const cachedPlacesSchema = z.array(
  z.object({ place: placeSummarySchema, fetchedAt: timestampSchema }),
);
export type CachedPlace = z.infer<typeof cachedPlacesSchema>[number];

export type MapResponse = ResponseOf<typeof queryMapContract>;

/** What the map and the list show. */
export interface AreaQuery {
  bounds: Bounds;
  center: Coordinates;
  zoom: number;
  filters: PlaceFilters;
}

const UNKNOWN_DETAILS: Omit<PlaceSummary, keyof PlacePin> = {
  isNameGenerated: false,
  locality: '',
  reviewCount: 0,
  ageBands: [],
  interests: [],
  amenities: [],
  absentAmenities: [],
  cover: null,
  openState: UNKNOWN_OPEN_STATE,
};

function getUnion<Value>(first: Value[], second: Value[]): Value[] {
  return [...new Set([...first, ...second])];
}

/** A pin has no details, but it has whatever the `filters` that it matched require. */
export function createPinEntry(pin: PlacePin, filters: PlaceFilters, entries: CachedPlace[]): CachedPlace {
  const entry = entries.find(({ place }) => place.id === pin.id);
  const details = entry?.place ?? UNKNOWN_DETAILS;
  return {
    fetchedAt: entry?.fetchedAt ?? 0,
    place: {
      ...details,
      ...pin,
      ageBands: getUnion(details.ageBands, filters.ageBands),
      amenities: getUnion(details.amenities, listRequiredAmenities(filters)),
      interests: getUnion(details.interests, filters.interests.length === 1 ? filters.interests : []),
    },
  };
}

export function addCachedPlaces(entries: CachedPlace[], newEntries: CachedPlace[]): CachedPlace[] {
  const newIds = new Set(newEntries.map(({ place }) => place.id));
  const otherEntries = entries.filter(({ place }) => !newIds.has(place.id));
  return [...newEntries, ...otherEntries].slice(0, MAX_CACHED_PLACE_COUNT);
}

export function toCurrentSummary({ place, fetchedAt }: CachedPlace, timestamp: number): PlaceSummary {
  return timestamp - fetchedAt < OPEN_STATE_LIFETIME_MS ? place : { ...place, openState: UNKNOWN_OPEN_STATE };
}

/** The device's answer to `listPlaces`. */
export function listMatchingPlaces(
  places: PlaceSummary[],
  { bounds, center, filters }: AreaQuery,
): PlaceSummary[] {
  return places
    .filter((place) => isWithinBounds(place, bounds) && matchesPlaceFilters(place, filters))
    .sort((first, second) => getDistanceMeters(center, first) - getDistanceMeters(center, second));
}

/** The device's answer to `queryMap`. */
export function createMapResponse(places: PlaceSummary[], query: AreaQuery): MapResponse {
  const matchingPlaces = listMatchingPlaces(places, query);
  const countPlaces = (filters: PlaceFilters): number =>
    listMatchingPlaces(places, { ...query, filters }).length;
  return {
    ...clusterPlaces(matchingPlaces, query.bounds, query.zoom),
    placeCount: matchingPlaces.length,
    mostRestrictiveFilter:
      matchingPlaces.length === 0 ? findMostRestrictiveFilter(query.filters, countPlaces) : null,
  };
}

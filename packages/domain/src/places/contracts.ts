import { z } from 'zod';
import { defineContract, documentIdSchema } from '../callable';
import { boundsSchema, coordinatesSchema } from '../geo';
import { filterGroupSchema, placeFiltersSchema } from './filters';
import { placeDetailSchema, placePinSchema, placeSummarySchema } from './placeViews';
import { categorySchema } from './vocabulary';

export const MAX_MAP_ZOOM = 20;
export const PLACE_LIST_PAGE_SIZE = 30;
export const MAX_PLACE_LIST_OFFSET = 990;

export const placeClusterSchema = coordinatesSchema.extend({
  count: z.int(),
  /** Of its most prominent place. */
  category: categorySchema,
  /** The extent of its places. Zooming cannot separate a cluster whose extent is a point. */
  bounds: boundsSchema,
});
export type PlaceCluster = z.infer<typeof placeClusterSchema>;

export const queryMapContract = defineContract({
  name: 'queryMap',
  access: 'public',
  request: z.object({
    bounds: boundsSchema,
    /** Mapbox GL zoom, at which the world is 512 * 2^zoom points wide. */
    zoom: z.number().min(0).max(MAX_MAP_ZOOM),
    filters: placeFiltersSchema,
  }),
  response: z.object({
    placeCount: z.int(),
    clusters: z.array(placeClusterSchema),
    pins: z.array(placePinSchema),
    /** When `placeCount` is 0, the filter group that removed the most places in `bounds`. */
    mostRestrictiveFilter: filterGroupSchema.nullable(),
  }),
});

/** The places that `queryMap` counts for the same bounds and filters, nearest to `origin` first. */
export const listPlacesContract = defineContract({
  name: 'listPlaces',
  access: 'public',
  request: z.object({
    bounds: boundsSchema,
    filters: placeFiltersSchema,
    origin: coordinatesSchema,
    offset: z.int().min(0).max(MAX_PLACE_LIST_OFFSET),
  }),
  response: z.object({ places: z.array(placeSummarySchema), nextOffset: z.int().nullable() }),
});

export const getPlaceContract = defineContract({
  name: 'getPlace',
  access: 'public',
  request: z.object({ placeId: documentIdSchema }),
  response: placeDetailSchema,
});

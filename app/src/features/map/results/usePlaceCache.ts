import {
  UNKNOWN_OPEN_STATE,
  type PlaceFilters,
  type PlacePin,
  type PlaceSummary,
} from '@kinroam/domain/places';
import { queryOptions, useQuery, useQueryClient } from '@tanstack/react-query';
import { useUserId } from '../../../services/currentUser';
import { readCacheEntry, writeCacheEntry } from '../../../services/offlineCache';
import { useSavedPlaces } from '../../saved-places/useSavedPlaces';
import {
  addCachedPlaces,
  cachedPlacesSchema,
  createPinEntry,
  toCurrentSummary,
  type CachedPlace,
} from './cachedPlaces';

const CACHE_NAME = 'mapPlaces';

interface PlaceCache {
  isLoaded: boolean;
  /** The places seen on the map and in the list, and the member's saved places, as they are at `timestamp`. */
  getPlaces(timestamp: number): PlaceSummary[];
  addPins(pins: PlacePin[], filters: PlaceFilters): void;
  addSummaries(places: PlaceSummary[]): void;
}

/** Places by id, not responses by viewport, so that any later viewport and filter can use them. */
export function usePlaceCache(): PlaceCache {
  const userId = useUserId();
  const queryClient = useQueryClient();
  const { savedPlaces } = useSavedPlaces();
  const cacheQuery = queryOptions({
    queryKey: ['placeCache', userId],
    queryFn: async () => (await readCacheEntry(userId, CACHE_NAME, cachedPlacesSchema)) ?? [],
    staleTime: Infinity,
    structuralSharing: false,
  });
  const { data: entries = [], isPending } = useQuery(cacheQuery);

  async function addEntries(createEntries: (current: CachedPlace[]) => CachedPlace[]): Promise<void> {
    await queryClient.ensureQueryData(cacheQuery);
    const nextEntries = queryClient.setQueryData(cacheQuery.queryKey, (current = []) =>
      addCachedPlaces(current, createEntries(current)),
    );
    await writeCacheEntry(userId, CACHE_NAME, nextEntries);
  }

  function getPlaces(timestamp: number): PlaceSummary[] {
    const places = entries.map((entry) => toCurrentSummary(entry, timestamp));
    const placeIds = new Set(places.map(({ id }) => id));
    const otherSavedPlaces = savedPlaces.filter(({ place }) => !placeIds.has(place.id));
    return [...places, ...otherSavedPlaces.map(({ place }) => ({ ...place, openState: UNKNOWN_OPEN_STATE }))];
  }

  return {
    isLoaded: !isPending,
    getPlaces,
    addPins: (pins, filters) =>
      void addEntries((current) => pins.map((pin) => createPinEntry(pin, filters, current))).catch(
        console.warn,
      ),
    addSummaries: (places) =>
      void addEntries(() => places.map((place) => ({ place, fetchedAt: Date.now() }))).catch(console.warn),
  };
}

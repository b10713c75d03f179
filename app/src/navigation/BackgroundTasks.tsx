import { useSavedPlaceSync } from '../features/saved-places/useSavedPlaceSync';
import { useTripSync } from '../features/trips/useTripSync';

/** Work that continues on every screen. */
export function BackgroundTasks(): null {
  useSavedPlaceSync();
  useTripSync();
  return null;
}

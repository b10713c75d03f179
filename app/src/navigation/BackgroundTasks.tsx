import { useFamilySync } from '../features/family/useFamily';
import { useSavedPlaceSync } from '../features/saved-places/useSavedPlaceSync';
import { useTripSync } from '../features/trips/useTripSync';

/** Work that continues on every screen. */
export function BackgroundTasks(): null {
  useFamilySync();
  useSavedPlaceSync();
  useTripSync();
  return null;
}

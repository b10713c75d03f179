import { useOutboxSender } from '../features/chat/useOutboxSender';
import { useFamilySync } from '../features/family/useFamily';
import { useInboxMarkerSync } from '../features/notifications/useInbox';
import { useDraftPhotoCleanup } from '../features/photos/useDraftPhotoCleanup';
import { useHiddenUsersSync } from '../features/safety/useHiddenUserIds';
import { useSavedPlaceSync } from '../features/saved-places/useSavedPlaceSync';
import { useFacilityCacheSync } from '../features/suggestions/useFacilityCacheSync';
import { useTripSync } from '../features/trips/useTripSync';

/** Work that continues on every screen. */
export function BackgroundTasks(): null {
  useFamilySync();
  useSavedPlaceSync();
  useTripSync();
  useFacilityCacheSync();
  useHiddenUsersSync();
  useInboxMarkerSync();
  useDraftPhotoCleanup();
  useOutboxSender();
  return null;
}

import { useUserDataCleanup } from '../features/auth/useUserDataCleanup';
import { useOutboxSender } from '../features/chat/useOutboxSender';
import { useFamilySync } from '../features/family/useFamily';
import { useInboxMarkerSync } from '../features/notifications/useInbox';
import { useMemoryCacheExpiry } from '../features/photos/useMemoryCacheExpiry';
import { useHiddenUsersSync } from '../features/safety/useHiddenUserIds';
import { useSavedPlaceSync } from '../features/saved-places/useSavedPlaceSync';
import { useFacilityCacheSync } from '../features/suggestions/useFacilityCacheSync';
import { useTripSync } from '../features/trips/useTripSync';
import { useServices } from '../services/services';
import { useCorruptStateNotice } from './useCorruptStateNotice';

/** Work that continues on every screen. */
export function BackgroundTasks(): null {
  const { photos, sharing } = useServices().platform;
  useFamilySync();
  useSavedPlaceSync();
  useTripSync();
  useFacilityCacheSync();
  useHiddenUsersSync();
  useInboxMarkerSync();
  useUserDataCleanup(photos.deleteAllDraftFiles);
  useUserDataCleanup(sharing.deleteSharedFiles);
  useMemoryCacheExpiry();
  useOutboxSender();
  useCorruptStateNotice();
  return null;
}

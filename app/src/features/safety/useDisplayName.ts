import { publicProfileSchema } from '@kinroam/domain/accounts';
import { HOUR_MS } from '@kinroam/domain/time';
import { useQuery } from '@tanstack/react-query';
import { doc, getDoc } from 'firebase/firestore';
import { useTranslation } from 'react-i18next';
import { useUserId } from '../../services/currentUser';
import { writeCacheEntry } from '../../services/offlineCache';
import { useServices } from '../../services/services';
import { useCacheEntry } from '../../services/useCacheEntry';
import { runFirebaseRequest } from '../auth/runFirebaseRequest';
import { useSession } from '../auth/useSession';

/** A member's current display name, at one read an hour and offline too. Undefined while it loads. */
export function useDisplayName(memberId: string | null): string | undefined {
  const { t } = useTranslation();
  const { firestore } = useServices();
  const userId = useUserId();
  const { user } = useSession();
  const cacheName = `publicProfile:${memberId}`;

  async function fetchDisplayName(profileId: string): Promise<string> {
    const snapshot = await runFirebaseRequest(getDoc(doc(firestore, 'publicProfiles', profileId)));
    const profile = snapshot.exists()
      ? publicProfileSchema.parse(snapshot.data())
      : { displayName: t('safety.formerMember') };
    void writeCacheEntry(userId, cacheName, profile);
    return profile.displayName;
  }

  const isOtherMember = memberId !== null && memberId !== userId;
  const serverQuery = useQuery({
    queryKey: ['displayName', memberId],
    enabled: isOtherMember,
    staleTime: HOUR_MS,
    gcTime: Infinity,
    queryFn: () => (memberId === null ? null : fetchDisplayName(memberId)),
  });
  const needsStoredCopy = isOtherMember && serverQuery.data === undefined;
  const storedQuery = useCacheEntry(cacheName, publicProfileSchema, needsStoredCopy);

  if (memberId === null) return undefined;
  if (memberId === userId) return user?.displayName ?? undefined;
  const fallbackName = serverQuery.errorUpdateCount > 0 ? t('safety.unknownMember') : undefined;
  return serverQuery.data ?? storedQuery.data?.displayName ?? fallbackName;
}

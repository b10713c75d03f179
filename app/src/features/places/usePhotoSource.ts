import { getPhotoUrl, type PhotoVariant } from '@kinroam/domain/photos';
import { useQuery } from '@tanstack/react-query';
import type { ImageSource } from 'expo-image';
import { useMemo } from 'react';
import { useUserId } from '../../services/currentUser';
import { useServices } from '../../services/services';

interface PhotoSource {
  /** Null until the ID token is known. */
  source: ImageSource | null;
  hasTokenFailed: boolean;
  refreshToken(): void;
}

/** The image source of a member's photo, with the ID token as a Bearer header if `requiresToken`. */
export function usePhotoSource(photoId: string, variant: PhotoVariant, requiresToken: boolean): PhotoSource {
  const { auth, config } = useServices();
  const {
    data: idToken,
    isError,
    refetch,
  } = useQuery({
    queryKey: ['idToken', useUserId()],
    queryFn: async () => {
      await auth.authStateReady();
      return (await auth.currentUser?.getIdToken()) ?? null;
    },
    enabled: requiresToken,
    staleTime: 0,
  });
  const source = useMemo(() => {
    const uri = getPhotoUrl(config.functionsBaseUrl, photoId, variant);
    if (!requiresToken) return { uri };
    return idToken ? { uri, headers: { Authorization: `Bearer ${idToken}` } } : null;
  }, [config, photoId, variant, requiresToken, idToken]);
  return {
    source,
    hasTokenFailed: source === null && isError,
    refreshToken: () => void (requiresToken && refetch()),
  };
}

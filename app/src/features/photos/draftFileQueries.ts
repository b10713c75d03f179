import { OperationError } from '@kinroam/domain/callable';
import { isJpegWithoutLocation } from '@kinroam/domain/photos';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { PhotoService } from '../../services/platform/photos';
import { useServices } from '../../services/services';

export function readDraftFile(photoService: PhotoService, fileId: string): Promise<string> {
  return photoService.readDraftFileBase64(fileId).catch((error: unknown) => {
    throw new OperationError('photo_unavailable', `Could not read draft file ${fileId}: ${String(error)}`);
  });
}

export function useDraftFileUri(fileId: string): string | undefined {
  const { photos } = useServices().platform;
  return useQuery({
    queryKey: ['draftFile', fileId, 'uri'],
    queryFn: () => photos.getDraftFileUri(fileId),
    staleTime: Infinity,
  }).data;
}

/** Inspects the very bytes that would be uploaded. `data` is true when they hold no location. */
export function useLocationCheck(fileId: string): UseQueryResult<boolean> {
  const { photos } = useServices().platform;
  return useQuery({
    queryKey: ['draftFile', fileId, 'locationCheck'],
    queryFn: async () => {
      const binary = atob(await readDraftFile(photos, fileId));
      return isJpegWithoutLocation(new Uint8Array(binary.length).map((_, index) => binary.charCodeAt(index)));
    },
    staleTime: Infinity,
  });
}

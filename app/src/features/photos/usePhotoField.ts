import { OperationError } from '@kinroam/domain/callable';
import { useState } from 'react';
import { useUserId } from '../../services/currentUser';
import { useServices } from '../../services/services';
import { readDraftFile } from './draftFileQueries';
import { listKeptPhotoIds, type LocalPhoto } from './photoDraft';
import { uploadPhoto } from './uploadPhoto';
import { usePhotoDraft, type StoredPhotoDraft } from './usePhotoDraft';

export type UploadState = { status: 'uploading'; fraction: number } | { status: 'uploaded' | 'failed' };

export interface PhotoFieldState extends StoredPhotoDraft {
  draftName: string;
  keptPhotoIds: string[];
  /** By `confirmedPhotoId`. */
  uploadStates: Record<string, UploadState>;
  hasChanges: boolean;
  /** Posting must stay disabled while this is above 0. */
  unconfirmedCount: number;
  /** Uploads what is not uploaded yet, and resolves to the `photoIds` to post. After a failure, call it again. */
  uploadPhotos(): Promise<string[]>;
}

/**
 * The state of a `PhotoField`. Nothing leaves the phone before `uploadPhotos`. Call `discardDraft` after posting.
 *
 * @param draftName Identifies the stored draft, such as `review:<placeId>`.
 * @param publishedPhotoIds The photos that the content already has, when it is being edited.
 */
export function usePhotoField(draftName: string, publishedPhotoIds: string[]): PhotoFieldState {
  const services = useServices();
  const userId = useUserId();
  const storedDraft = usePhotoDraft(draftName);
  const [uploadStates, setUploadStates] = useState<Record<string, UploadState>>({});
  const { localPhotos } = storedDraft.draft;
  const keptPhotoIds = listKeptPhotoIds(storedDraft.draft, publishedPhotoIds);

  async function uploadLocalPhoto({
    fileId,
    blurBoxes,
    confirmedPhotoId: photoId,
  }: LocalPhoto): Promise<string> {
    if (photoId === null)
      throw new OperationError('photo_unconfirmed', `Draft file ${fileId} is not confirmed.`);
    if (uploadStates[photoId]?.status === 'uploaded') return photoId;

    const setUploadState = (state: UploadState): void =>
      setUploadStates((states) => ({ ...states, [photoId]: state }));
    try {
      setUploadState({ status: 'uploading', fraction: 0 });
      const jpegBase64 = await readDraftFile(services.platform.photos, fileId);
      const request = { photoId, jpegBase64, blurBoxes, confirmedNoIdentifiableChild: true };
      await uploadPhoto(services, userId, request, (fraction) =>
        setUploadState({ status: 'uploading', fraction }),
      );
      setUploadState({ status: 'uploaded' });
      return photoId;
    } catch (error) {
      setUploadState({ status: 'failed' });
      throw error;
    }
  }

  async function uploadPhotos(): Promise<string[]> {
    const photoIds = [...keptPhotoIds];
    for (const photo of localPhotos) photoIds.push(await uploadLocalPhoto(photo));
    return photoIds;
  }

  return {
    ...storedDraft,
    draftName,
    keptPhotoIds,
    uploadStates,
    hasChanges: localPhotos.length > 0 || keptPhotoIds.length < publishedPhotoIds.length,
    unconfirmedCount: localPhotos.filter((photo) => photo.confirmedPhotoId === null).length,
    uploadPhotos,
  };
}

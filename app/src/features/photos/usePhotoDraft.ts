import { showErrorNotice } from '../../components/Notice';
import { useServices } from '../../services/services';
import { useStoredState } from '../../services/storedState';
import { importPhoto } from './importPhoto';
import {
  EMPTY_PHOTO_DRAFT,
  photoDraftSchema,
  removeLocalPhoto,
  type LocalPhoto,
  type PhotoDraft,
} from './photoDraft';

export interface StoredPhotoDraft {
  draft: PhotoDraft;
  isLoaded: boolean;
  updateDraft(getNextDraft: (draft: PhotoDraft) => PhotoDraft): void;
  /** Imports temporary files, and resolves to those that could be read. Each failure shows a notice. */
  addPhotos(temporaryUris: string[]): Promise<LocalPhoto[]>;
  deleteLocalPhoto(fileId: string): void;
  discardDraft(): Promise<void>;
}

/** The draft called `draftName`. It survives a restart, and the field, camera and Privacy editor share it. */
export function usePhotoDraft(draftName: string): StoredPhotoDraft {
  const { photos } = useServices().platform;
  const {
    value: draft,
    isLoaded,
    updateValue,
    resetValue,
  } = useStoredState({
    name: `photoDraft:${draftName}`,
    schema: photoDraftSchema,
    defaultValue: EMPTY_PHOTO_DRAFT,
    scope: 'user',
  });

  function updateDraft(getNextDraft: (draft: PhotoDraft) => PhotoDraft): void {
    updateValue(getNextDraft).catch(showErrorNotice);
  }

  async function addPhotos(temporaryUris: string[]): Promise<LocalPhoto[]> {
    const addedPhotos: LocalPhoto[] = [];
    // One at a time: a decoded camera image takes tens of megabytes.
    for (const uri of temporaryUris) {
      try {
        const photo = await importPhoto(photos, uri);
        updateDraft((current) => ({ ...current, localPhotos: [...current.localPhotos, photo] }));
        addedPhotos.push(photo);
      } catch (error) {
        showErrorNotice(error);
      }
    }
    return addedPhotos;
  }

  function deleteLocalPhoto(fileId: string): void {
    updateDraft((current) => removeLocalPhoto(current, fileId));
    photos.deleteDraftFile(fileId).catch(console.warn);
  }

  async function discardDraft(): Promise<void> {
    await resetValue();
    await Promise.all(
      draft.localPhotos.map(({ fileId }) => photos.deleteDraftFile(fileId).catch(console.warn)),
    );
  }

  return { draft, isLoaded, updateDraft, addPhotos, deleteLocalPhoto, discardDraft };
}

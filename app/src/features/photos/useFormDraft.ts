import { useEffect } from 'react';
import type { FieldValues, UseFormSubscribe } from 'react-hook-form';
import { confirmAction } from '../../components/ConfirmDialog';
import { showErrorNotice } from '../../components/Notice';
import { useAppNavigation } from '../../navigation/routes';
import type { StoredState } from '../../services/storedState';
import type { PhotoFieldState } from './usePhotoField';

interface FormDraftOptions<Values extends FieldValues> {
  subscribe: UseFormSubscribe<Values>;
  storedDraft: StoredState<Values | null>;
  photos: PhotoFieldState;
  discardConfirmation: { title: string; message: string; confirmLabel: string };
}

interface FormDraft {
  hasDraft: boolean;
  /** Leaves the screen, and deletes the draft with its photos. */
  closeForm(): Promise<void>;
  confirmDiscard(): void;
}

/** Stores each change of a form that has photos, until the form is posted or discarded. */
export function useFormDraft<Values extends FieldValues>(options: FormDraftOptions<Values>): FormDraft {
  const { subscribe, storedDraft, photos, discardConfirmation } = options;
  const { setValue: storeDraft } = storedDraft;
  const navigation = useAppNavigation();

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback({ type, values }) {
          if (type === 'change') storeDraft(values).catch(showErrorNotice);
        },
      }),
    [subscribe, storeDraft],
  );

  async function closeForm(): Promise<void> {
    // The member may have left while the request was under way.
    if (navigation.isFocused()) navigation.goBack();
    await Promise.all([storedDraft.resetValue(), photos.discardDraft()]);
  }

  async function confirmDiscard(): Promise<void> {
    if (await confirmAction({ ...discardConfirmation, isDestructive: true })) await closeForm();
  }

  return {
    hasDraft: storedDraft.value !== null || photos.hasChanges,
    closeForm,
    confirmDiscard: () => void confirmDiscard().catch(showErrorNotice),
  };
}

import { zodResolver } from '@hookform/resolvers/zod';
import { savePostContract, type Post, type TopicGroupId } from '@kinroam/domain/community';
import { listVisiblePhotoIds } from '@kinroam/domain/photos';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { showNotice } from '../../../components/Notice';
import { useServices } from '../../../services/services';
import { useFormDraft } from '../../photos/useFormDraft';
import { usePhotoField, type PhotoFieldState } from '../../photos/usePhotoField';
import { confirmPersonalDetails } from '../../safety/confirmPersonalDetails';
import { useFeedFilter } from '../feed/useFeedFilter';
import {
  createFormValues,
  getDraftName,
  postFormSchema,
  usePostDraft,
  type PostFormControl,
  type PostFormValues,
} from './usePostDraft';

export interface PostForm {
  control: PostFormControl;
  photos: PhotoFieldState;
  hasDraft: boolean;
  isSaving: boolean;
  error: Error | null;
  submitPost(): void;
  confirmDiscard(): void;
}

/** Edits `post`, or writes a new post in `initialGroupId`. Mount it once the draft has loaded. */
export function usePostForm(post: Post | null, initialGroupId: TopicGroupId | null): PostForm {
  const { t } = useTranslation();
  const { callFunction } = useServices();
  const feedFilter = useFeedFilter();
  const storedDraft = usePostDraft(post);
  const photos = usePhotoField(getDraftName(post), post ? listVisiblePhotoIds(post) : []);
  const { control, handleSubmit, subscribe } = useForm<PostFormValues>({
    resolver: zodResolver(postFormSchema),
    defaultValues: storedDraft.value ?? createFormValues(post, initialGroupId),
  });
  const { hasDraft, closeForm, confirmDiscard } = useFormDraft({
    subscribe,
    storedDraft,
    photos,
    discardConfirmation: {
      title: t('community.composer.discardTitle'),
      message: t('community.composer.discardMessage'),
      confirmLabel: t('community.composer.discard'),
    },
  });

  const save = useMutation({
    mutationFn: async ({ place, ...fields }: PostFormValues) =>
      callFunction(savePostContract, {
        ...fields,
        placeId: place?.id ?? null,
        photoIds: await photos.uploadPhotos(),
      }),
    async onSuccess({ status }, { groupId }) {
      const isInFeed = feedFilter.groupIds.some((id) => id === groupId);
      if (post === null && !isInFeed) feedFilter.setFilter('all');
      if (status === 'visible')
        showNotice({ message: t(post ? 'community.composer.saved' : 'community.composer.posted') });
      else showNotice({ type: 'info', message: t(`safety.contentStatus.${status}`) });
      await closeForm();
    },
  });

  const submitForm = handleSubmit(async (values) => {
    if (await confirmPersonalDetails(values.text)) save.mutate(values);
  });

  return {
    control,
    photos,
    hasDraft,
    isSaving: save.isPending,
    error: save.error,
    submitPost: () => void submitForm(),
    confirmDiscard,
  };
}

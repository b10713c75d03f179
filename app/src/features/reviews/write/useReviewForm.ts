import { zodResolver } from '@hookform/resolvers/zod';
import { saveReviewContract, type ReviewView } from '@kinroam/domain/reviews';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { confirmAction } from '../../../components/ConfirmDialog';
import { playHaptic } from '../../../components/haptics';
import { showErrorNotice, showNotice } from '../../../components/Notice';
import { useAppNavigation } from '../../../navigation/routes';
import { useServices } from '../../../services/services';
import { usePhotoField, type PhotoFieldState } from '../../photos/usePhotoField';
import { confirmPersonalDetails } from '../../safety/confirmPersonalDetails';
import { useRefreshReviews } from '../reviewQueries';
import { useFamilyAgeBands } from '../useFamilyAgeBands';
import {
  createFormValues,
  reviewFormSchema,
  useReviewDraft,
  type ReviewFormControl,
  type ReviewFormValues,
} from './useReviewDraft';

export interface ReviewForm {
  control: ReviewFormControl;
  photos: PhotoFieldState;
  hasDraft: boolean;
  hasFieldErrors: boolean;
  isPosting: boolean;
  postError: Error | null;
  postReview(): void;
  confirmDiscard(): void;
}

/** Mount it once the draft has loaded. */
export function useReviewForm(placeId: string, ownReview: ReviewView | null): ReviewForm {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { callFunction } = useServices();
  const refreshReviews = useRefreshReviews(placeId);
  const familyAgeBands = useFamilyAgeBands();
  const { value: draft, setValue: storeDraft, resetValue: resetDraft } = useReviewDraft(placeId);
  const photos = usePhotoField(`review:${placeId}`, ownReview?.photoIds ?? []);
  const { control, handleSubmit, subscribe, formState } = useForm<ReviewFormValues>({
    resolver: zodResolver(reviewFormSchema),
    defaultValues: draft ?? createFormValues(ownReview, familyAgeBands),
  });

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
    // The member may have left while the post was under way.
    if (navigation.isFocused()) navigation.goBack();
    await Promise.all([resetDraft(), photos.discardDraft()]);
  }

  const post = useMutation({
    mutationFn: async ({ newReviewId, amenityAnswers, ...content }: ReviewFormValues) => {
      const photoIds = await photos.uploadPhotos();
      const reviewId = ownReview?.id ?? newReviewId;
      return callFunction(saveReviewContract, { reviewId, placeId, content, photoIds, amenityAnswers });
    },
    async onSuccess({ status }) {
      await refreshReviews();
      playHaptic('success');
      if (status === 'visible') showNotice({ type: 'success', message: t('reviews.form.posted') });
      else showNotice({ type: 'info', message: t(`safety.contentStatus.${status}`) });
      await closeForm();
    },
    // The review may exist after all, from a lost reply or another phone. The next attempt then edits it.
    onError: () => void refreshReviews(),
  });

  const submitForm = handleSubmit(async (values) => {
    if (await confirmPersonalDetails(values.text)) post.mutate(values);
  });

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('reviews.form.discardTitle'),
      message: t('reviews.form.discardMessage'),
      confirmLabel: t('reviews.form.discard'),
      isDestructive: true,
    });
    if (isConfirmed) await closeForm();
  }

  return {
    control,
    photos,
    hasDraft: draft !== null || photos.hasChanges,
    hasFieldErrors: Object.keys(formState.errors).length > 0,
    isPosting: post.isPending,
    postError: post.error,
    postReview: () => void submitForm(),
    confirmDiscard: () => void confirmDiscard().catch(showErrorNotice),
  };
}

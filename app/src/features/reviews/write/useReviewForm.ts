import { zodResolver } from '@hookform/resolvers/zod';
import { saveReviewContract, type ReviewView } from '@kinroam/domain/reviews';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { playHaptic } from '../../../components/haptics';
import { showNotice } from '../../../components/Notice';
import { useServices } from '../../../services/services';
import { useFormDraft } from '../../photos/useFormDraft';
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
  const { callFunction } = useServices();
  const refreshReviews = useRefreshReviews(placeId);
  const familyAgeBands = useFamilyAgeBands();
  const storedDraft = useReviewDraft(placeId);
  const photos = usePhotoField(`review:${placeId}`, ownReview?.photoIds ?? []);
  const { control, handleSubmit, subscribe, reset, formState } = useForm<ReviewFormValues>({
    resolver: zodResolver(reviewFormSchema),
    defaultValues: storedDraft.value ?? createFormValues(ownReview, familyAgeBands),
  });
  const { hasDraft, closeForm, confirmDiscard } = useFormDraft({
    subscribe,
    storedDraft,
    photos,
    discardConfirmation: {
      title: t('reviews.form.discardTitle'),
      message: t('reviews.form.discardMessage'),
      confirmLabel: t('reviews.form.discard'),
    },
  });

  // The review can arrive after the form opens, and posting an empty or outdated form would replace it.
  const showReview = useEffectEvent((review: ReviewView) => {
    if (storedDraft.value === null) reset(createFormValues(review, familyAgeBands));
  });
  useEffect(() => {
    if (ownReview !== null) showReview(ownReview);
  }, [ownReview]);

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

  return {
    control,
    photos,
    hasDraft,
    hasFieldErrors: Object.keys(formState.errors).length > 0,
    isPosting: post.isPending,
    postError: post.error,
    postReview: () => void submitForm(),
    confirmDiscard,
  };
}

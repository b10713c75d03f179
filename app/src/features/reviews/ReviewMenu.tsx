import { deleteReviewContract, type ReviewView } from '@kinroam/domain/reviews';
import { useMutation } from '@tanstack/react-query';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { confirmAction } from '../../components/ConfirmDialog';
import { MenuButton } from '../../components/MenuButton';
import { showErrorNotice, showNotice } from '../../components/Notice';
import { useServices } from '../../services/services';
import { useSafetyActions } from '../safety/useSafetyActions';
import { useRefreshReviews } from './reviewQueries';
import { useWriteReviewAction } from './useWriteReviewAction';

export function OwnReviewMenu({ review }: { review: ReviewView }): ReactElement {
  const { t } = useTranslation();
  const { callFunction } = useServices();
  const refreshReviews = useRefreshReviews(review.placeId);
  const editReview = useWriteReviewAction(review.placeId);
  const deletion = useMutation({
    mutationFn: () => callFunction(deleteReviewContract, { reviewId: review.id }),
    onSuccess() {
      showNotice({ type: 'success', message: t('reviews.card.deleted') });
      return refreshReviews();
    },
    onError: showErrorNotice,
  });

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('reviews.card.deleteTitle'),
      message: t('reviews.card.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate();
  }

  const actions = [
    { label: t('reviews.edit'), icon: Pencil, onPress: editReview },
    {
      label: t('reviews.card.delete'),
      icon: Trash,
      isDestructive: true,
      onPress: () => void confirmDeletion(),
    },
  ];
  return <MenuButton label={t('reviews.card.options')} actions={actions} isLoading={deletion.isPending} />;
}

export function OtherReviewMenu({ review: { id, author } }: { review: ReviewView }): ReactElement {
  const { t } = useTranslation();
  const actions = useSafetyActions(
    { type: 'review', id, parentId: null },
    author.type === 'member' ? author : null,
  );
  return <MenuButton label={t('reviews.card.options')} actions={actions} />;
}

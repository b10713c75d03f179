import type { Amenity, PlaceDetail } from '@kinroam/domain/places';
import { AMENITY_ANSWERS, voteOnAmenitiesContract, type AmenityAnswer } from '@kinroam/domain/reviews';
import { useMutation } from '@tanstack/react-query';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import CircleX from 'lucide-react-native/icons/circle-x';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet } from '../../components/ActionSheet';
import { Button } from '../../components/Button';
import { showErrorNotice, showNotice } from '../../components/Notice';
import { useServices } from '../../services/services';
import { useGatedAction } from '../auth/useGatedAction';
import { useRefreshReviews, useReviewOverview } from './reviewQueries';

const ANSWER_ICONS = { yes: CircleCheck, no: CircleX, unsure: CircleQuestionMark };

function VoteButton({ placeId, amenity }: { placeId: string; amenity: Amenity }): ReactElement {
  const { t } = useTranslation();
  const { callFunction } = useServices();
  const refreshReviews = useRefreshReviews(placeId);
  const ownAnswer = useReviewOverview(placeId).data?.ownAmenityAnswers[amenity];
  const [isOpen, setIsOpen] = useState(false);
  const openSheet = useGatedAction(
    'poster',
    t('reviews.vote.signIn'),
    () => setIsOpen(true),
    `${placeId}:${amenity}`,
  );

  const vote = useMutation({
    mutationFn: (answer: AmenityAnswer) =>
      callFunction(voteOnAmenitiesContract, { placeId, amenityAnswers: { [amenity]: answer } }),
    onSuccess() {
      showNotice({ type: 'success', message: t('reviews.vote.thanks') });
      return refreshReviews();
    },
    onError: showErrorNotice,
  });

  const label = t(ownAnswer === 'yes' || ownAnswer === 'no' ? 'reviews.vote.change' : 'reviews.vote.tellUs');
  const actions = AMENITY_ANSWERS.map((answer) => ({
    label: t(`reviews.vote.answers.${answer}`),
    description: answer === ownAnswer ? t('reviews.vote.currentAnswer') : undefined,
    icon: ANSWER_ICONS[answer],
    onPress: () => vote.mutate(answer),
  }));

  return (
    <>
      <Button
        variant="quiet"
        label={label}
        aria-label={t('reviews.vote.label', { action: label, amenity: t(`vocabulary.amenities.${amenity}`) })}
        isLoading={vote.isPending}
        onPress={openSheet}
      />
      <ActionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t(`reviews.vote.questions.${amenity}`)}
        actions={actions}
      />
    </>
  );
}

export function AmenityVoteButton({ place, amenity }: { place: PlaceDetail; amenity: Amenity }): ReactNode {
  return place.isAwaitingApproval ? null : <VoteButton placeId={place.id} amenity={amenity} />;
}

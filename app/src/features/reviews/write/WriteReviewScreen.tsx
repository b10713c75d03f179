import { AGE_BANDS } from '@kinroam/domain/places';
import { MAX_REVIEW_TEXT_LENGTH, MIN_REVIEW_TEXT_LENGTH, type ReviewOverview } from '@kinroam/domain/reviews';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { ChipGroup } from '../../../components/ChipGroup';
import { ErrorBanner } from '../../../components/ErrorBanner';
import { FormTextField } from '../../../components/FormTextField';
import { IconButton } from '../../../components/IconButton';
import { Screen } from '../../../components/Screen';
import { Section } from '../../../components/SectionHeader';
import { Skeleton, SkeletonGroup } from '../../../components/Skeleton';
import { Text } from '../../../components/Text';
import { formatNumber } from '../../../format/numbers';
import { useRouteParams } from '../../../navigation/routes';
import { useIsOnline } from '../../../services/connectivity';
import { RADII } from '../../../theme/tokens';
import { PhotoField } from '../../photos/PhotoField';
import { usePlaceDetail } from '../../places/usePlaceDetail';
import { useReviewOverview } from '../reviewQueries';
import { AmenityFields } from './AmenityFields';
import { ScoreFields } from './ScoreFields';
import { useReviewDraft, type ReviewFormControl } from './useReviewDraft';
import { useReviewForm, type ReviewForm } from './useReviewForm';

function AgeField({ control }: { control: ReviewFormControl }): ReactElement {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'childAgeBands' });
  return (
    <View>
      <ChipGroup
        label={t('reviews.form.ages')}
        options={AGE_BANDS}
        selectedValues={field.value}
        onChange={field.onChange}
        getLabel={(band) => t(`vocabulary.ageBands.${band}`)}
      />
      <Text variant="caption" tone="secondary">
        {t('reviews.form.agesHint')}
      </Text>
    </View>
  );
}

/** The most pressing reason why the review is not posted. */
function PostObstacle({ form, isOnline }: { form: ReviewForm; isOnline: boolean }): ReactNode {
  const { t } = useTranslation();
  const count = form.photos.unconfirmedCount;
  if (!isOnline) return <Banner icon={CloudOff} message={t('reviews.form.offline')} />;
  if (count > 0) return <Banner message={t('photos.confirmBeforePosting', { count })} />;
  if (form.hasFieldErrors) return <Banner tone="danger" message={t('reviews.form.incomplete')} />;
  return <ErrorBanner error={form.postError} />;
}

function ReviewEditor({
  placeId,
  overview,
}: {
  placeId: string;
  overview: ReviewOverview | undefined;
}): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const place = usePlaceDetail(placeId).data;
  const form = useReviewForm(placeId, overview?.ownReview ?? null);
  const { control, photos, isPosting } = form;
  const textLimits = { minimum: MIN_REVIEW_TEXT_LENGTH, maximum: formatNumber(MAX_REVIEW_TEXT_LENGTH) };

  const discardButton = form.hasDraft && (
    <IconButton
      icon={Trash}
      label={t('reviews.form.discard')}
      isDisabled={isPosting}
      onPress={form.confirmDiscard}
    />
  );
  const footer = (
    <>
      <PostObstacle form={form} isOnline={isOnline} />
      <Button
        label={t('reviews.form.post')}
        isLoading={isPosting}
        isDisabled={!isOnline || !photos.isLoaded || photos.unconfirmedCount > 0}
        onPress={form.postReview}
      />
    </>
  );

  return (
    <Screen title={place?.name ?? t('reviews.write')} actions={discardButton} footer={footer}>
      <ScoreFields control={control} />
      <FormTextField
        control={control}
        name="text"
        label={t('reviews.form.text')}
        placeholder={t('reviews.form.textPlaceholder')}
        hint={t('reviews.form.textHint', textLimits)}
        invalidMessage={t('reviews.form.textInvalid', textLimits)}
        characterLimit={MAX_REVIEW_TEXT_LENGTH}
        editable={!isPosting}
        multiline
      />
      <AgeField control={control} />
      <Section title={t('reviews.gallery.title')}>
        <PhotoField field={photos} isDisabled={isPosting} />
      </Section>
      <AmenityFields control={control} earlierAnswers={overview?.ownAmenityAnswers ?? {}} />
    </Screen>
  );
}

export function WriteReviewScreen(): ReactElement {
  const { t } = useTranslation();
  const { placeId } = useRouteParams<'WriteReview'>();
  const overview = useReviewOverview(placeId);
  const isDraftLoaded = useReviewDraft(placeId).isLoaded;

  // The form also opens after a failed request, as when offline, and then stays open through every retry.
  const [isOpen, setIsOpen] = useState(false);
  if (!isOpen && isDraftLoaded && !overview.isLoading) setIsOpen(true);

  if (isOpen) return <ReviewEditor placeId={placeId} overview={overview.data} />;
  return (
    <Screen title={t('reviews.write')}>
      <SkeletonGroup>
        <Skeleton height={300} radius={RADII.card} />
        <Skeleton height={140} radius={RADII.control} />
      </SkeletonGroup>
    </Screen>
  );
}

import { zodResolver } from '@hookform/resolvers/zod';
import {
  correctPlaceContract,
  placeCorrectionSchema,
  type PlaceCorrection,
} from '@kinroam/domain/moderation';
import { CATEGORIES, type Category } from '@kinroam/domain/places';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { ErrorBanner } from '../../../components/ErrorBanner';
import { FormTextField } from '../../../components/FormTextField';
import { showNotice } from '../../../components/Notice';
import { RadioChips } from '../../../components/RadioChips';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { useDiscardConfirmation } from '../../../components/useDiscardConfirmation';
import { CATEGORY_ICONS } from '../../../components/vocabularyIcons';
import { useAppNavigation, useRouteParams } from '../../../navigation/routes';
import { useServices } from '../../../services/services';
import { PlaceNameField } from '../../reviews/add-place/PlaceNameField';

export function CorrectPlaceScreen(): ReactElement {
  const { t } = useTranslation();
  const { callFunction } = useServices();
  const navigation = useAppNavigation();
  const queryClient = useQueryClient();
  const { placeId, revision, ...defaultValues } = useRouteParams<'CorrectPlace'>();
  const [decisionId] = useState(() => randomUUID());
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(placeCorrectionSchema),
    defaultValues,
  });
  const { field: categoryField } = useController({ control, name: 'category' });

  const submission = useMutation({
    mutationFn: (correction: PlaceCorrection) =>
      callFunction(correctPlaceContract, { decisionId, revision, placeId, correction }),
    // Awaited, so that the case behind this screen has its new revision before it is decided.
    onSettled: () => queryClient.invalidateQueries(),
  });
  useDiscardConfirmation(formState.isDirty && !submission.isPending && !submission.isSuccess, {
    title: t('moderation.correction.discardTitle'),
    confirmLabel: t('moderation.correction.discard'),
    cancelLabel: t('moderation.correction.keepEditing'),
  });

  function leaveScreen(): void {
    showNotice({ message: t('moderation.correction.done') });
    navigation.goBack();
  }

  const footer = (
    <>
      <ErrorBanner error={submission.error} />
      <Button
        label={t('common.save')}
        isLoading={submission.isPending}
        isDisabled={!formState.isDirty}
        onPress={() => void handleSubmit((values) => submission.mutate(values, { onSuccess: leaveScreen }))()}
      />
    </>
  );

  return (
    <Screen title={t('moderation.correction.title')} footer={footer}>
      <PlaceNameField control={control} name="name" />
      <FormTextField
        control={control}
        name="address"
        label={t('moderation.correction.address')}
        invalidMessage={t('moderation.correction.addressInvalid')}
        autoCapitalize="words"
        autoComplete="off"
        returnKeyType="done"
      />
      <RadioChips<Category>
        label={t('reviews.addPlace.category')}
        options={CATEGORIES}
        value={categoryField.value}
        onChange={categoryField.onChange}
        getLabel={(category) => t(`vocabulary.categories.${category}`)}
        icons={CATEGORY_ICONS}
      />
      <Text variant="label" tone="secondary">
        {t('moderation.correction.note')}
      </Text>
    </Screen>
  );
}

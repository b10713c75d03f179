import { zodResolver } from '@hookform/resolvers/zod';
import {
  fitTripTitle,
  MAX_TRIP_TITLE_LENGTH,
  tripDraftSchema,
  type TripDraft,
  type TripLocation,
  type ValidTripDraft,
} from '@kinroam/domain/trips';
import { t } from 'i18next';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { Button } from '../../../components/Button';
import { FormTextField } from '../../../components/FormTextField';
import { playHaptic } from '../../../components/haptics';
import { showErrorNotice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { useDiscardConfirmation } from '../../../components/useDiscardConfirmation';
import { DestinationField } from './DestinationField';
import { TripDatesField } from './TripDatesField';

export function getDefaultTitle(destination: TripLocation | null): string {
  return destination === null
    ? ''
    : fitTripTitle(t('trips.form.defaultTitle', { destination: destination.name }));
}

interface TripFormProps {
  title: string;
  submitLabel: string;
  initialDraft: TripDraft;
  /** Resolves to the id of the saved trip. A rejection is shown, and the draft stays. */
  onSubmit(draft: ValidTripDraft): Promise<string>;
  /** Leaves the screen. */
  onSaved(tripId: string): void;
}

export function TripForm({
  title,
  submitLabel,
  initialDraft,
  onSubmit,
  onSaved,
}: TripFormProps): ReactElement {
  const { control, handleSubmit, getValues, setValue, formState } = useForm({
    resolver: zodResolver(tripDraftSchema),
    defaultValues: initialDraft,
  });
  const destination = useController({ control, name: 'destination' });
  const dates = useController({ control, name: 'dates' });
  const [savedTripId, setSavedTripId] = useState<string | null>(null);
  useDiscardConfirmation(formState.isDirty && savedTripId === null, {
    title: t('trips.form.discardTitle'),
    confirmLabel: t('trips.form.discard'),
    cancelLabel: t('trips.form.keepEditing'),
  });

  // An effect, so that the discard confirmation is off before the screen is left.
  const leaveScreen = useEffectEvent(onSaved);
  useEffect(() => {
    if (savedTripId !== null) leaveScreen(savedTripId);
  }, [savedTripId]);

  function changeDestination(newDestination: TripLocation): void {
    const hasOwnTitle = !['', getDefaultTitle(destination.field.value)].includes(getValues('title'));
    if (!hasOwnTitle) setValue('title', getDefaultTitle(newDestination), { shouldValidate: true });
    destination.field.onChange(newDestination);
  }

  const submitForm = handleSubmit(
    (draft) => onSubmit(draft).then(setSavedTripId, showErrorNotice),
    () => playHaptic('error'),
  );
  const isSaving = formState.isSubmitting || savedTripId !== null;
  return (
    <Screen title={title} footer={<Button label={submitLabel} isLoading={isSaving} onPress={submitForm} />}>
      <DestinationField
        value={destination.field.value}
        isInvalid={destination.fieldState.invalid}
        onChange={changeDestination}
      />
      <FormTextField
        control={control}
        name="title"
        label={t('trips.form.title')}
        placeholder={t('trips.form.titlePlaceholder')}
        invalidMessage={t('trips.form.titleInvalid')}
        maxLength={MAX_TRIP_TITLE_LENGTH}
        autoComplete="off"
        enterKeyHint="done"
      />
      <TripDatesField
        value={dates.field.value}
        isInvalid={dates.fieldState.invalid}
        onChange={dates.field.onChange}
      />
    </Screen>
  );
}

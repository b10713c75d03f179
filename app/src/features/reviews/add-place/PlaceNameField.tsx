import { MAX_PLACE_NAME_LENGTH } from '@kinroam/domain/places';
import { MIN_PLACE_NAME_LENGTH } from '@kinroam/domain/reviews';
import type { ReactElement } from 'react';
import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../../components/FormTextField';

interface PlaceNameFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
}

export function PlaceNameField<Values extends FieldValues, Output>(
  props: PlaceNameFieldProps<Values, Output>,
): ReactElement {
  const { t } = useTranslation();
  return (
    <FormTextField
      {...props}
      label={t('reviews.addPlace.name')}
      invalidMessage={t('reviews.addPlace.nameInvalid', {
        minimum: MIN_PLACE_NAME_LENGTH,
        maximum: MAX_PLACE_NAME_LENGTH,
      })}
      autoCapitalize="words"
      autoComplete="off"
      returnKeyType="done"
    />
  );
}

import { zodResolver } from '@hookform/resolvers/zod';
import {
  MAX_DISPLAY_NAME_LENGTH,
  MIN_DISPLAY_NAME_LENGTH,
  setDisplayNameContract,
} from '@kinroam/domain/accounts';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ErrorBanner } from '../../components/ErrorBanner';
import { FormTextField } from '../../components/FormTextField';
import { useServices } from '../../services/services';
import { storeUser } from '../auth/sessionStore';
import { useSession } from '../auth/useSession';

const LENGTH_LIMITS = { minLength: MIN_DISPLAY_NAME_LENGTH, maxLength: MAX_DISPLAY_NAME_LENGTH };

export function DisplayNameForm({
  submitLabel,
  onSaved,
}: {
  submitLabel: string;
  onSaved(): void;
}): ReactElement {
  const { t } = useTranslation();
  const { callFunction } = useServices();
  const { user } = useSession();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(setDisplayNameContract.request),
    defaultValues: { displayName: user?.displayName ?? '' },
  });
  const nameChange = useMutation({
    mutationFn: (displayName: string) =>
      callFunction(setDisplayNameContract, { displayName }).then(storeUser),
  });
  const submitForm = handleSubmit(({ displayName }) =>
    nameChange.mutate(displayName, { onSuccess: () => onSaved() }),
  );
  const isContentRefused = formState.errors.displayName?.type === 'custom';

  return (
    <>
      <FormTextField
        control={control}
        name="displayName"
        label={t('family.name.label')}
        hint={t('family.name.hint')}
        invalidMessage={
          isContentRefused ? t('family.name.invalidContent') : t('family.name.invalidLength', LENGTH_LIMITS)
        }
        characterLimit={MAX_DISPLAY_NAME_LENGTH}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={() => void submitForm()}
      />
      <ErrorBanner error={nameChange.error} />
      <Button label={submitLabel} isLoading={nameChange.isPending} onPress={() => void submitForm()} />
    </>
  );
}

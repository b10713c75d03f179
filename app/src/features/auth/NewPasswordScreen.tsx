import { zodResolver } from '@hookform/resolvers/zod';
import { newPasswordSchema } from '@kinroam/domain/accounts';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '../../components/Button';
import { ErrorBanner } from '../../components/ErrorBanner';
import { FormTextField } from '../../components/FormTextField';
import { showNotice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { useServices } from '../../services/services';
import { changePassword } from './changePassword';
import { getNewPasswordFieldProps } from './credentialFields';
import { FormIntroduction } from './FormIntroduction';
import { ReauthenticationSheet } from './ReauthenticationSheet';
import { useSignInNavigation } from './useSignInNavigation';

const formSchema = z.object({ password: newPasswordSchema });

export function NewPasswordScreen(): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const { leaveSignIn } = useSignInNavigation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { password: '' },
  });
  const passwordChange = useMutation({
    mutationFn: (password: string) => changePassword(services, password),
    onSuccess: () => {
      showNotice({ message: t('auth.newPassword.saved') });
      leaveSignIn();
    },
  });
  const submitForm = handleSubmit(({ password }) => passwordChange.mutate(password));

  return (
    <Screen onBack={() => leaveSignIn()}>
      <FormIntroduction title={t('auth.newPassword.title')} message={t('auth.newPassword.introduction')} />
      <FormTextField
        {...getNewPasswordFieldProps()}
        label={t('auth.fields.newPassword')}
        control={control}
        name="password"
        onSubmitEditing={() => void submitForm()}
      />
      <ErrorBanner error={passwordChange.error} />
      <Button
        label={t('auth.newPassword.submit')}
        isLoading={passwordChange.isPending}
        onPress={() => void submitForm()}
      />
      <ReauthenticationSheet
        error={passwordChange.error}
        onClose={passwordChange.reset}
        onConfirmed={() => void submitForm()}
      />
    </Screen>
  );
}

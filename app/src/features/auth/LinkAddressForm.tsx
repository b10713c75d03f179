import { zodResolver } from '@hookform/resolvers/zod';
import { emailSchema } from '@kinroam/domain/accounts';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '../../components/Button';
import { ErrorBanner } from '../../components/ErrorBanner';
import { FormTextField } from '../../components/FormTextField';
import { getEmailFieldProps } from './credentialFields';
import { FormIntroduction } from './FormIntroduction';

const formSchema = z.object({ email: emailSchema });

interface LinkAddressFormProps {
  error: Error | null;
  isLoading: boolean;
  onSubmit(email: string): void;
}

/** For a link that was requested on another device. */
export function LinkAddressForm({ error, isLoading, onSubmit }: LinkAddressFormProps): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { email: '' },
  });
  const submitForm = handleSubmit(({ email }) => {
    if (!isLoading) onSubmit(email);
  });
  return (
    <>
      <FormIntroduction title={t('auth.link.addressTitle')} message={t('auth.link.addressIntroduction')} />
      <FormTextField
        {...getEmailFieldProps()}
        control={control}
        name="email"
        returnKeyType="go"
        onSubmitEditing={() => void submitForm()}
      />
      <ErrorBanner error={error} />
      <Button label={t('auth.continue')} isLoading={isLoading} onPress={() => void submitForm()} />
    </>
  );
}

import { zodResolver } from '@hookform/resolvers/zod';
import { currentPasswordSchema } from '@kinroam/domain/accounts';
import { getErrorReason } from '@kinroam/domain/callable';
import { useMutation } from '@tanstack/react-query';
import { EmailAuthProvider, reauthenticateWithCredential } from 'firebase/auth';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement, ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '../../components/Button';
import { ErrorBanner } from '../../components/ErrorBanner';
import { FormTextField } from '../../components/FormTextField';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useServices } from '../../services/services';
import { getCurrentPasswordFieldProps } from './credentialFields';
import { getSignedInAccount } from './getSignedInAccount';
import { runFirebaseRequest } from './runFirebaseRequest';
import { showLinkNotice, useRequestLink } from './useRequestLink';
import { useSession } from './useSession';

const formSchema = z.object({ password: currentPasswordSchema });

interface ReauthenticationHandlers {
  /** Must clear the error. After an e-mail link, the user repeats the request. */
  onClose(): void;
  /** The password was right: repeat the request. */
  onConfirmed(): void;
}

function ReauthenticationForm(props: ReauthenticationHandlers & { email: string }): ReactElement {
  const { email, onClose, onConfirmed } = props;
  const { t } = useTranslation();
  const { auth } = useServices();
  const linkRequest = useRequestLink();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { password: '' },
  });
  const passwordCheck = useMutation({
    mutationFn: async (password: string) => {
      const credential = EmailAuthProvider.credential(email, password);
      await runFirebaseRequest(reauthenticateWithCredential(await getSignedInAccount(auth), credential));
    },
  });
  const submitForm = handleSubmit(({ password }) =>
    passwordCheck.mutate(password, { onSuccess: () => onConfirmed() }),
  );

  function sendLink(): void {
    showLinkNotice(linkRequest.mutateAsync({ email, purpose: 'reauthenticate' }).then(onClose), email);
  }

  return (
    <>
      <Text tone="secondary">{t('auth.reauthentication.message')}</Text>
      <FormTextField
        {...getCurrentPasswordFieldProps()}
        control={control}
        name="password"
        onSubmitEditing={() => void submitForm()}
      />
      <ErrorBanner error={passwordCheck.error} />
      <Button
        label={t('auth.reauthentication.submit')}
        isLoading={passwordCheck.isPending}
        onPress={() => void submitForm()}
      />
      <Button
        variant="secondary"
        icon={Mail}
        label={t('auth.form.sendLink')}
        isLoading={linkRequest.isPending}
        onPress={sendLink}
      />
    </>
  );
}

/** Opens while `error`, the failure of a sensitive request, asks for a recent sign-in. */
export function ReauthenticationSheet({
  error,
  ...handlers
}: ReauthenticationHandlers & { error: Error | null }): ReactNode {
  const { t } = useTranslation();
  const { user } = useSession();
  if (user === null) return null;
  return (
    <Sheet
      isOpen={getErrorReason(error) === 'recent_sign_in_required'}
      onClose={handlers.onClose}
      title={t('auth.reauthentication.title')}
    >
      <ReauthenticationForm email={user.email} {...handlers} />
    </Sheet>
  );
}

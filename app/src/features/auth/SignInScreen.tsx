import { zodResolver } from '@hookform/resolvers/zod';
import {
  currentPasswordSchema,
  emailSchema,
  newPasswordSchema,
  type SignInLinkPurpose,
} from '@kinroam/domain/accounts';
import Mail from 'lucide-react-native/icons/mail';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';
import { z } from 'zod';
import { Button } from '../../components/Button';
import { ErrorBanner } from '../../components/ErrorBanner';
import { FormTextField } from '../../components/FormTextField';
import { PublicPageLinks } from '../../components/PublicPageLinks';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useAppNavigation, useRouteParams } from '../../navigation/routes';
import { useUserId } from '../../services/currentUser';
import {
  getCurrentPasswordFieldProps,
  getEmailFieldProps,
  getNewPasswordFieldProps,
} from './credentialFields';
import { FormIntroduction } from './FormIntroduction';
import { usePasswordSignIn } from './usePasswordSignIn';
import { useRequestLink } from './useRequestLink';
import { useSignInNavigation } from './useSignInNavigation';

const FORM_SCHEMAS = {
  signIn: z.object({ email: emailSchema, password: currentPasswordSchema }),
  signUp: z.object({ email: emailSchema, password: newPasswordSchema }),
};

/** Follows the session and not the request, because a sign-in that timed out can still succeed. */
function useLeaveWhenSignedIn(isSignedIn: boolean): void {
  const navigation = useAppNavigation();
  const { completeSignIn } = useSignInNavigation();
  const handleSignedIn = useEffectEvent(() => {
    if (navigation.isFocused()) void completeSignIn();
  });
  useEffect(() => {
    if (isSignedIn) handleSignedIn();
  }, [isSignedIn]);
}

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { mode } = useRouteParams<'SignIn'>();
  const isSignedIn = useUserId() !== null;
  const passwordSignIn = usePasswordSignIn(mode);
  const linkRequest = useRequestLink();
  const { control, handleSubmit, trigger, getValues, setFocus, clearErrors } = useForm({
    resolver: zodResolver(FORM_SCHEMAS[mode]),
    defaultValues: { email: '', password: '' },
  });
  const isBusy = passwordSignIn.isPending || linkRequest.isPending || isSignedIn;
  useLeaveWhenSignedIn(isSignedIn);

  function resetErrors(): void {
    clearErrors();
    passwordSignIn.reset();
    linkRequest.reset();
  }

  const submitPassword = handleSubmit((credentials) => {
    if (isBusy) return;
    resetErrors();
    passwordSignIn.mutate(credentials);
  });

  async function sendLink(purpose: SignInLinkPurpose): Promise<void> {
    if (isBusy) return;
    resetErrors();
    if (!(await trigger('email', { shouldFocus: true }))) return;
    const request = { email: emailSchema.parse(getValues('email')), purpose };
    linkRequest.mutate(request, { onSuccess: () => navigation.navigate('CheckMail', request) });
  }

  function switchMode(): void {
    resetErrors();
    navigation.setParams({ mode: mode === 'signIn' ? 'signUp' : 'signIn' });
  }

  return (
    <Screen>
      <FormIntroduction title={t(`auth.form.${mode}.title`)} message={t(`auth.form.${mode}.introduction`)} />
      <FormTextField
        {...getEmailFieldProps()}
        control={control}
        name="email"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <FormTextField
        {...(mode === 'signUp' ? getNewPasswordFieldProps() : getCurrentPasswordFieldProps())}
        control={control}
        name="password"
        onSubmitEditing={() => void submitPassword()}
      />
      {mode === 'signIn' && (
        <Button
          variant="quiet"
          label={t('auth.form.forgotPassword')}
          onPress={() => void sendLink('reset_password')}
          style={styles.forgotPassword}
        />
      )}
      <ErrorBanner error={passwordSignIn.error ?? linkRequest.error} />
      <Button
        label={t(`auth.form.${mode}.submit`)}
        isLoading={passwordSignIn.isPending || isSignedIn}
        onPress={() => void submitPassword()}
      />
      <Text variant="label" tone="secondary" isCentered>
        {t('auth.form.or')}
      </Text>
      <Button
        variant="secondary"
        icon={Mail}
        label={t('auth.form.sendLink')}
        isLoading={linkRequest.isPending}
        onPress={() => void sendLink('sign_in')}
      />
      <Button
        variant="quiet"
        label={t(`auth.form.${mode}.switchMode`)}
        onPress={switchMode}
        style={styles.switchMode}
      />
      {mode === 'signUp' && <PublicPageLinks isCompact pageNames={['privacy', 'rules']} />}
    </Screen>
  );
}

const styles = StyleSheet.create(({ spacing }) => ({
  forgotPassword: { alignSelf: 'flex-end', marginVertical: -spacing.md },
  switchMode: { marginTop: 'auto' },
}));

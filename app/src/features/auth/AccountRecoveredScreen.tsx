import { resetProfileContract } from '@kinroam/domain/accounts';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { confirmAction } from '../../components/ConfirmDialog';
import { EmptyState } from '../../components/EmptyState';
import { ErrorBanner } from '../../components/ErrorBanner';
import { Screen } from '../../components/Screen';
import { useServices } from '../../services/services';
import { ReauthenticationSheet } from './ReauthenticationSheet';
import { storeUser } from './sessionStore';
import { useSignInNavigation } from './useSignInNavigation';

/** Follows a link that ended the password and sessions of an unverified account. */
export function AccountRecoveredScreen(): ReactElement {
  const { t } = useTranslation();
  const { callFunction } = useServices();
  const { leaveSignIn } = useSignInNavigation();
  const profileReset = useMutation({
    mutationFn: () => callFunction(resetProfileContract, {}).then(storeUser),
    onSuccess: () => leaveSignIn(),
  });

  async function confirmReset(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('auth.recovered.confirmTitle'),
      message: t('auth.recovered.confirmMessage'),
      confirmLabel: t('auth.recovered.confirmLabel'),
      isDestructive: true,
    });
    if (isConfirmed) profileReset.mutate();
  }

  return (
    <Screen hasBackButton={false}>
      <EmptyState title={t('auth.recovered.title')} message={t('auth.recovered.message')} />
      <ErrorBanner error={profileReset.error} />
      <Button label={t('auth.recovered.newPassword')} onPress={() => leaveSignIn('NewPassword')} />
      <Button
        variant="secondary"
        label={t('auth.recovered.freshProfile')}
        isLoading={profileReset.isPending}
        onPress={() => void confirmReset()}
      />
      <Button variant="quiet" label={t('auth.recovered.skip')} onPress={() => leaveSignIn()} />
      <ReauthenticationSheet
        error={profileReset.error}
        onClose={profileReset.reset}
        onConfirmed={() => profileReset.mutate()}
      />
    </Screen>
  );
}

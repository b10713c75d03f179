import { deleteAccountContract } from '@kinroam/domain/account-data';
import { getErrorReason } from '@kinroam/domain/callable';
import { useMutation } from '@tanstack/react-query';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { CheckboxRow } from '../../components/CheckboxRow';
import { confirmAction } from '../../components/ConfirmDialog';
import { ErrorBanner } from '../../components/ErrorBanner';
import { ListGroup } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import { useIsOnline } from '../../services/connectivity';
import { useServices } from '../../services/services';
import { getSignedInAccount } from '../auth/getSignedInAccount';
import { ReauthenticationSheet } from '../auth/ReauthenticationSheet';
import { signOutDeletedUser } from '../auth/signOutDeletedUser';
import { DeletionSummary } from './DeletionSummary';
import { DownloadDataRow } from './DownloadDataRow';

export function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation();
  const { auth, callFunction } = useServices();
  const isOnline = useIsOnline();
  const [shouldDeleteReviews, setShouldDeleteReviews] = useState(false);
  const deletion = useMutation({
    mutationFn: async () => {
      const { uid } = await getSignedInAccount(auth);
      await callFunction(deleteAccountContract, { shouldDeleteReviews });
      await signOutDeletedUser(auth, uid);
    },
  });
  const needsSignIn = getErrorReason(deletion.error) === 'recent_sign_in_required';

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('account.deletion.confirmTitle'),
      message: t(
        `account.deletion.${shouldDeleteReviews ? 'confirmDeletingReviews' : 'confirmKeepingReviews'}`,
      ),
      confirmLabel: t('account.deletion.confirmLabel'),
      cancelLabel: t('account.deletion.cancelLabel'),
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate();
  }

  const footer = (
    <>
      {!isOnline && <Banner icon={CloudOff} message={t('account.deletion.offline')} />}
      {isOnline && !needsSignIn && <ErrorBanner error={deletion.error} />}
      <Button
        variant="danger"
        label={t('account.deletion.submit')}
        isDisabled={!isOnline}
        isLoading={deletion.isPending}
        onPress={() => void confirmDeletion()}
      />
    </>
  );

  return (
    <Screen title={t('account.deletion.title')} footer={footer}>
      <Text tone="secondary">{t('account.deletion.introduction')}</Text>
      <Section title={t('account.deletion.choicesTitle')}>
        <ListGroup>
          <DownloadDataRow />
          <CheckboxRow
            title={t('account.deletion.deleteReviews')}
            subtitle={t('account.deletion.deleteReviewsDescription')}
            value={shouldDeleteReviews}
            isDisabled={deletion.isPending}
            onChange={setShouldDeleteReviews}
          />
        </ListGroup>
      </Section>
      <DeletionSummary />
      <ReauthenticationSheet
        error={deletion.error}
        onClose={deletion.reset}
        onConfirmed={() => deletion.mutate()}
      />
    </Screen>
  );
}

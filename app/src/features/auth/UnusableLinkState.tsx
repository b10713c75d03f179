import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ErrorBanner } from '../../components/ErrorBanner';
import { getErrorMessage } from '../../i18n/getErrorMessage';
import { useAppNavigation } from '../../navigation/routes';
import { useRequestLink, type LinkRequest } from './useRequestLink';

/** Explains an expired or used link, and offers to send `request` again. */
export function UnusableLinkState({ error, request }: { error: Error; request: LinkRequest }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const linkRequest = useRequestLink();
  return (
    <>
      <EmptyState scene="rain" title={t('auth.link.failedTitle')} message={getErrorMessage(error)} />
      <ErrorBanner error={linkRequest.error} />
      <Button
        label={t('auth.link.sendNew')}
        isLoading={linkRequest.isPending}
        onPress={() =>
          linkRequest.mutate(request, { onSuccess: () => navigation.replace('CheckMail', request) })
        }
      />
    </>
  );
}

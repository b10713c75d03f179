import { SIGN_IN_LINK_LIFETIME_MINUTES } from '@kinroam/domain/accounts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useRouteParams } from '../../navigation/routes';
import { showLinkNotice, useRequestLink } from './useRequestLink';

export function CheckMailScreen(): ReactElement {
  const { t } = useTranslation();
  const { email, purpose } = useRouteParams<'CheckMail'>();
  const linkRequest = useRequestLink();
  return (
    <Screen>
      <EmptyState
        scene="library"
        title={t('auth.checkMail.title')}
        message={t('auth.checkMail.message', { email, minutes: SIGN_IN_LINK_LIFETIME_MINUTES })}
      />
      <Text variant="label" tone="secondary" isCentered>
        {t('auth.checkMail.hint')}
      </Text>
      <Button
        variant="secondary"
        label={t('auth.checkMail.resend')}
        isLoading={linkRequest.isPending}
        onPress={() => showLinkNotice(linkRequest.mutateAsync({ email, purpose }), email)}
      />
    </Screen>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import { GuestInvitation } from '../auth/GuestInvitation';

/** What a link to chat shows until the user has joined. */
export function ChatInvitationScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('chat.title')}>
      <GuestInvitation title={t('chat.guestTitle')} message={t('chat.guestMessage')} />
    </Screen>
  );
}

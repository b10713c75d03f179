import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GuestInvitation } from '../auth/GuestInvitation';

export function CommunityInvitation(): ReactElement {
  const { t } = useTranslation();
  return (
    <GuestInvitation
      scene="playground"
      title={t('community.guestTitle')}
      message={t('community.guestMessage')}
    />
  );
}

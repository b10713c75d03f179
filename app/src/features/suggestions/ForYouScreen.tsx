import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import { GuestInvitation } from '../auth/GuestInvitation';
import { useAccess } from '../auth/useAccess';
import { MemberSuggestions } from './for-you/MemberSuggestions';

export function ForYouScreen(): ReactElement {
  const { t } = useTranslation();
  const { needsOnboarding } = useAccess('reader');
  if (!needsOnboarding) return <MemberSuggestions />;
  return (
    <Screen isTab title={t('common.tabs.ForYou')}>
      <GuestInvitation
        scene="zoo"
        title={t('suggestions.guestTitle')}
        message={t('suggestions.guestMessage')}
      />
    </Screen>
  );
}

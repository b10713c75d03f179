import { useTranslation } from 'react-i18next';
import { useAccess } from '../auth/useAccess';

/** Why the user's membership status does not allow messaging, or null when it does. */
export function useAccessNotice(): string | null {
  const { t } = useTranslation();
  const { reason } = useAccess('poster');
  if (reason === null) return null;
  return reason === 'awaiting_approval' ? t('chat.awaitingApproval') : t(`errors.${reason}`);
}

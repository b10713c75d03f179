import { useTranslation } from 'react-i18next';
import { showNotice } from '../../../components/Notice';
import type { SharedFile } from '../../../services/platform/sharing';
import { useServices } from '../../../services/services';

/** The system's share sheet, with a notice when it fails. */
export function useSharing(): { shareText(text: string): void; shareFile(file: SharedFile): void } {
  const { t } = useTranslation();
  const { sharing } = useServices().platform;
  const showFailure = (): void => showNotice({ type: 'error', message: t('trips.share.failed') });
  return {
    shareText: (text) => void sharing.shareText(text).catch(showFailure),
    shareFile: (file) => void sharing.shareFile(file).catch(showFailure),
  };
}

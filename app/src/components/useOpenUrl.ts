import { useTranslation } from 'react-i18next';
import { useServices } from '../services/services';
import { showNotice } from './Notice';

/** Opens a URL in its app or the browser, and shows a notice when nothing can open it. */
export function useOpenUrl(): (url: string) => void {
  const { t } = useTranslation();
  const { links } = useServices().platform;
  return (url) => {
    links.openUrl(url).catch(() => showNotice({ type: 'error', message: t('common.openUrlFailed') }));
  };
}

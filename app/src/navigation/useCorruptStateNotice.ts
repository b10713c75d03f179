import { t } from 'i18next';
import { useEffect } from 'react';
import { showNotice } from '../components/Notice';
import { useCorruptValueCount } from '../services/storedState';

/** Tells the member whenever stored state, such as a draft or a queued edit, could not be read in full. */
export function useCorruptStateNotice(): void {
  const corruptValueCount = useCorruptValueCount();
  useEffect(() => {
    if (corruptValueCount > 0) showNotice({ type: 'info', message: t('common.corruptState') });
  }, [corruptValueCount]);
}

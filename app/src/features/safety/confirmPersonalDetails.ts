import { findPersonalDetails } from '@kinroam/domain/safety';
import { t } from 'i18next';
import { confirmAction } from '../../components/ConfirmDialog';
import { formatList } from '../../format/lists';

/** Warns about a phone number or an address in `text`. Resolves to whether the member wants to share it. */
export async function confirmPersonalDetails(text: string): Promise<boolean> {
  const details = findPersonalDetails(text);
  if (details.length === 0) return true;
  return confirmAction({
    title: t('safety.personalDetails.title'),
    message: t('safety.personalDetails.message', {
      details: formatList(details.map((detail) => t(`safety.personalDetails.kinds.${detail}`))),
    }),
    confirmLabel: t('safety.personalDetails.confirm'),
    cancelLabel: t('safety.personalDetails.cancel'),
  });
}

import { setBlockContract } from '@kinroam/domain/safety';
import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { confirmAction } from '../../components/ConfirmDialog';
import { showErrorNotice, showNotice } from '../../components/Notice';
import { useServices } from '../../services/services';

export interface MemberIdentity {
  id: string;
  displayName: string;
}

/** Returns a function that confirms, blocks or unblocks, and reports the outcome. It resolves to whether it did. */
export function useSetBlock(): (member: MemberIdentity, isBlocked: boolean) => Promise<boolean> {
  const { t } = useTranslation();
  const { callFunction } = useServices();
  const queryClient = useQueryClient();

  return async ({ id, displayName }, isBlocked) => {
    const action = isBlocked ? 'block' : 'unblock';
    const isConfirmed = await confirmAction({
      title: t(`safety.${action}.title`, { displayName }),
      message: t(`safety.${action}.message`),
      confirmLabel: t(`safety.${action}.confirm`),
      isDestructive: isBlocked,
    });
    if (!isConfirmed) return false;

    try {
      await callFunction(setBlockContract, { userId: id, isBlocked });
    } catch (error) {
      showErrorNotice(error);
      return false;
    }
    // The server filters reviews and photos by blocks.
    void queryClient.invalidateQueries();
    showNotice({ message: t(`safety.${action}.done`, { displayName }), type: 'success' });
    return true;
  };
}

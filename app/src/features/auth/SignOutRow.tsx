import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { confirmAction } from '../../components/ConfirmDialog';
import { ListRow } from '../../components/ListRow';
import { showErrorNotice } from '../../components/Notice';
import { useServices } from '../../services/services';
import { signOutUser } from './sessionStore';
import { countUnsyncedEdits } from './unsyncedEdits';
import { useSession } from './useSession';

export function SignOutRow(): ReactElement {
  const { t } = useTranslation();
  const { auth } = useServices();
  const { user } = useSession();

  function confirmSignOut(): Promise<boolean> {
    const count = countUnsyncedEdits();
    if (count === 0) {
      return confirmAction({
        title: t('auth.signOut.title'),
        message: t('auth.signOut.message'),
        confirmLabel: t('auth.signOut.label'),
      });
    }
    return confirmAction({
      title: t('auth.signOut.unsyncedTitle'),
      message: t('auth.signOut.unsyncedMessage', { count }),
      confirmLabel: t('auth.signOut.unsyncedLabel'),
      isDestructive: true,
    });
  }

  async function handlePress(): Promise<void> {
    if (await confirmSignOut()) await signOutUser(auth);
  }

  return (
    <ListRow
      icon={LogOut}
      title={t('auth.signOut.label')}
      subtitle={user?.email}
      trailing={null}
      onPress={() => void handlePress().catch(showErrorNotice)}
    />
  );
}

import type { Auth } from 'firebase/auth';
import { t } from 'i18next';
import { showNotice } from '../../components/Notice';
import { signOutUser } from './sessionStore';

/** The reply to the request and the listener on the user document both report a deletion; the first one acts. */
export async function signOutDeletedUser(auth: Auth, userId: string): Promise<void> {
  if (auth.currentUser?.uid !== userId) return;
  await signOutUser(auth);
  showNotice({ type: 'info', message: t('account.deletion.done') });
}

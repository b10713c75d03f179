import { useQueryClient } from '@tanstack/react-query';
import { onAuthStateChanged } from 'firebase/auth';
import { t } from 'i18next';
import { useEffect, useState, type ReactNode } from 'react';
import { showNotice } from '../../components/Notice';
import { useCurrentUserStore } from '../../services/currentUser';
import { useServices } from '../../services/services';
import { changeSessionUser, restoreSession, useSessionStore } from './sessionStore';
import { useUserDocumentSync } from './useUserDocumentSync';

/** Renders `children` as soon as the stored session is read, then follows Firebase Auth. */
export function SessionProvider({ children }: { children: ReactNode }): ReactNode {
  const { auth } = useServices();
  const queryClient = useQueryClient();
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    void restoreSession()
      .catch(console.warn)
      .then(() => setIsRestored(true));
  }, []);

  useEffect(() => {
    if (!isRestored) return;
    return onAuthStateChanged(auth, (account) => {
      const userId = account?.uid ?? null;
      if (userId === useCurrentUserStore.getState().userId) return;
      if (userId === null && !useSessionStore.getState().isSignOutRequested) {
        showNotice({ type: 'info', message: t('errors.session_expired') });
      }
      changeSessionUser(userId).catch(console.warn);
      void queryClient.resetQueries({ predicate: ({ queryKey }) => queryKey[0] !== 'device' });
    });
  }, [auth, isRestored, queryClient]);

  useUserDocumentSync();
  return isRestored ? children : null;
}

import { redeemSignInLinkContract } from '@kinroam/domain/accounts';
import type { ResponseOf } from '@kinroam/domain/callable';
import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { signInWithCustomToken, type Auth } from 'firebase/auth';
import { t } from 'i18next';
import { useRef } from 'react';
import { showNotice } from '../../components/Notice';
import { useServices } from '../../services/services';
import { useStoredState } from '../../services/storedState';
import { runFirebaseRequest } from './runFirebaseRequest';
import { EMAIL_VERIFICATION_QUERY_KEY } from './useIsEmailUnverified';
import { LAST_LINK_REQUEST_STATE } from './useRequestLink';
import { useSignInNavigation } from './useSignInNavigation';

type Redemption = ResponseOf<typeof redeemSignInLinkContract>;

/** A request without the session's ID token would look like another device, and would end the password. */
async function refreshIdToken(auth: Auth): Promise<void> {
  await auth.authStateReady();
  await auth.currentUser?.getIdToken();
}

/** The mutation takes the address that the link was sent to, signs in and leaves the screen. */
export function useRedeemLink(token: string): UseMutationResult<void, Error, string> {
  const { auth, callFunction } = useServices();
  const queryClient = useQueryClient();
  const { completeSignIn } = useSignInNavigation();
  const { resetValue: resetLastRequest } = useStoredState(LAST_LINK_REQUEST_STATE);
  // The link works once, so a retry after a failed sign-in reuses its custom token.
  const redemption = useRef<Redemption>(null);

  async function openFollowUp({ purpose, wasPasswordRevoked }: Redemption): Promise<void> {
    if (wasPasswordRevoked) return completeSignIn('AccountRecovered');
    if (purpose === 'reset_password') return completeSignIn('NewPassword');
    if (purpose === 'verify_email') showNotice({ message: t('auth.link.confirmed') });
    if (purpose === 'reauthenticate') showNotice({ message: t('auth.link.reauthenticated') });
    return completeSignIn();
  }

  return useMutation({
    mutationFn: async (email) => {
      await runFirebaseRequest(refreshIdToken(auth));
      redemption.current ??= await callFunction(redeemSignInLinkContract, { token, email });
      await runFirebaseRequest(signInWithCustomToken(auth, redemption.current.customToken));
      await resetLastRequest();
      void queryClient.resetQueries({ queryKey: EMAIL_VERIFICATION_QUERY_KEY });
      await openFollowUp(redemption.current);
    },
  });
}

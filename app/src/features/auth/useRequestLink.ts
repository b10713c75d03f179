import { requestSignInLinkContract } from '@kinroam/domain/accounts';
import type { RequestOf } from '@kinroam/domain/callable';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { t } from 'i18next';
import { showErrorNotice, showNotice } from '../../components/Notice';
import { useServices } from '../../services/services';
import { useStoredState, type StoredStateDefinition } from '../../services/storedState';

export type LinkRequest = RequestOf<typeof requestSignInLinkContract>;

/** A link is redeemed together with its address, which this saves the user from typing again. */
export const LAST_LINK_REQUEST_STATE: StoredStateDefinition<LinkRequest | null> = {
  name: 'signInLinkRequest',
  schema: requestSignInLinkContract.request,
  defaultValue: null,
  scope: 'user',
};

export function useRequestLink(): UseMutationResult<void, Error, LinkRequest> {
  const { callFunction } = useServices();
  const { setValue: setLastRequest } = useStoredState(LAST_LINK_REQUEST_STATE);
  return useMutation({
    mutationFn: async (request) => {
      await callFunction(requestSignInLinkContract, request);
      await setLastRequest(request);
    },
  });
}

/** Reports the outcome of a link request, for a screen that has no room for it. */
export function showLinkNotice(delivery: Promise<unknown>, email: string): void {
  delivery.then(() => showNotice({ message: t('auth.checkMail.sent', { email }) }), showErrorNotice);
}

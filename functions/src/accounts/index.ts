import { onRequest } from 'firebase-functions/https';
import { DEFAULT_RUNTIME_OPTIONS } from '../core/callable';
import type { FunctionGroup } from '../core/functionGroup';
import { acceptRules } from './acceptRules';
import { approveMember } from './approveMember';
import { ensureUser } from './ensureUser';
import { redeemSignInLink } from './redeemSignInLink';
import { requestSignInLink } from './requestSignInLink';
import { resetProfile } from './resetProfile';
import { revokeOlderSessions } from './revokeOlderSessions';
import { setDisplayName } from './setDisplayName';
import { serveSignInLinkPage, SIGN_IN_LINK_PAGE_NAME } from './signInLinkPage';

export const accountFunctions: FunctionGroup = {
  operations: [
    requestSignInLink,
    redeemSignInLink,
    ensureUser,
    revokeOlderSessions,
    setDisplayName,
    acceptRules,
    resetProfile,
    approveMember,
  ],
  createEventFunctions: () => ({
    [SIGN_IN_LINK_PAGE_NAME]: onRequest(DEFAULT_RUNTIME_OPTIONS, serveSignInLinkPage),
  }),
};

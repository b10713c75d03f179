import { revokeOlderSessionsContract } from '@kinroam/domain/accounts';
import { defineMemberOperation } from '../core/operation';
import { requireRecentSignIn } from './recentSignIn';
import { advanceSessionCutoff } from './sessionCutoff';

export const revokeOlderSessions = defineMemberOperation(revokeOlderSessionsContract, async (context) => {
  requireRecentSignIn(context);
  await advanceSessionCutoff(context.firestore, context.user.id, context.identity.signedInAt);
  return {};
});

import { redeemSignInLinkContract } from '@kinroam/domain/accounts';
import { SECOND_MS } from '@kinroam/domain/time';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Dependencies } from '../core/dependencies';
import { definePublicOperation } from '../core/operation';
import { findAuthAccount, isVerifiedBySignInLink, markVerifiedBySignInLink } from './authAccounts';
import { createUserIfMissing } from './ensureUser';
import { advanceSessionCutoff } from './sessionCutoff';
import { consumeSignInLink, generateSecret } from './signInLinks';

/** Locks out whoever registered an address without proving that it is theirs. */
async function revokePasswordAndSessions(
  { auth, firestore, clock }: Dependencies,
  userId: string,
): Promise<void> {
  await auth.updateUser(userId, { password: generateSecret() });

  // auth_time counts whole seconds. The cut-off is the next second, so that it also covers a password
  // sign-in during this one, and the caller's new session must not start before it.
  const sessionsValidAfter = (Math.floor(clock.now() / SECOND_MS) + 1) * SECOND_MS;
  await advanceSessionCutoff(firestore, userId, sessionsValidAfter);
  await sleep(Math.max(0, sessionsValidAfter - clock.now()));
  await auth.revokeRefreshTokens(userId);
}

export const redeemSignInLink = definePublicOperation(
  redeemSignInLinkContract,
  async (context, { token, email }) => {
    const { auth, identity } = context;
    const purpose = await consumeSignInLink(context, token, email);
    const existingAccount = await findAuthAccount(auth, { email });
    const account = existingAccount ?? (await auth.createUser({ email }));
    await createUserIfMissing(context, account.uid, email);

    const isVerified = isVerifiedBySignInLink(account);
    const wasPasswordRevoked = existingAccount !== null && !isVerified && identity?.userId !== account.uid;
    if (wasPasswordRevoked) await revokePasswordAndSessions(context, account.uid);
    // Last, so that the next link repeats a revocation that was interrupted.
    if (!isVerified) await markVerifiedBySignInLink(auth, account.uid, email);

    return { customToken: await auth.createCustomToken(account.uid), purpose, wasPasswordRevoked };
  },
);

import type { Auth, UserRecord } from 'firebase-admin/auth';

type AccountIdentifier = { uid: string } | { email: string };

export async function findAuthAccount(auth: Auth, identifier: AccountIdentifier): Promise<UserRecord | null> {
  return (await auth.getUsers([identifier])).users[0] ?? null;
}

/**
 * `emailVerified` alone is no proof of who holds the password: whoever registers an address can have Firebase mail its
 * owner a link that sets it. So a redeemed sign-in link is also recorded in a claim, which only the server can write.
 */
export function isVerifiedBySignInLink({ email, emailVerified, customClaims }: UserRecord): boolean {
  return emailVerified && customClaims?.linkVerifiedEmail === email;
}

export async function markVerifiedBySignInLink(auth: Auth, uid: string, email: string): Promise<void> {
  await auth.updateUser(uid, { emailVerified: true });
  await auth.setCustomUserClaims(uid, { linkVerifiedEmail: email });
}

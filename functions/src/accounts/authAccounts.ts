import type { Auth, UserRecord } from 'firebase-admin/auth';

type AccountIdentifier = { uid: string } | { email: string };

export async function findAuthAccount(auth: Auth, identifier: AccountIdentifier): Promise<UserRecord | null> {
  return (await auth.getUsers([identifier])).users[0] ?? null;
}

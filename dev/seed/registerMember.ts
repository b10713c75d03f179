import { familyProfileSchema, type Child, type HomeArea } from '@kinroam/domain/family';
import { DAY_MS } from '@kinroam/domain/time';
import { acceptRules } from '@kinroam/functions/accounts/acceptRules';
import { findAuthAccount, markVerifiedBySignInLink } from '@kinroam/functions/accounts/authAccounts';
import { ensureUser } from '@kinroam/functions/accounts/ensureUser';
import { getFamilyProfileReference } from '@kinroam/functions/accounts/profiles';
import { setDisplayName } from '@kinroam/functions/accounts/setDisplayName';
import type { Dependencies } from '@kinroam/functions/core/dependencies';
import { executeAs } from '@kinroam/functions/core/executeAs';
import { backdateClock } from './backdateClock';

export const TEST_PASSWORD = 'playground';

export interface MemberDescription {
  id: string;
  email: string;
  displayName: string;
  accountAgeDays: number;
  home: HomeArea | null;
  children: Child[];
}

/** Takes a verified account through Family setup to `pending`. Repeating it changes nothing. */
export async function registerMember(dependencies: Dependencies, member: MemberDescription): Promise<void> {
  const { auth, firestore } = dependencies;
  const { id, email, displayName, accountAgeDays, home, children } = member;
  const backdatedDependencies = backdateClock(dependencies, accountAgeDays * DAY_MS);

  if ((await findAuthAccount(auth, { uid: id })) === null) {
    await auth.createUser({ uid: id, email, password: TEST_PASSWORD });
  }
  await markVerifiedBySignInLink(auth, id, email);
  await executeAs(backdatedDependencies, id, ensureUser, {});
  await executeAs(backdatedDependencies, id, setDisplayName, { displayName });
  const family = familyProfileSchema.parse({ home, children, savedFilters: null });
  await getFamilyProfileReference(firestore, id).set(family);
  await executeAs(backdatedDependencies, id, acceptRules, {});
}

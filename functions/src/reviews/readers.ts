import { OperationError } from '@kinroam/domain/callable';
import type { User } from '@kinroam/domain/membership';
import { authorizeUser } from '../core/guard';
import type { PublicContext } from '../core/operation';
import { getHiddenUserIds } from '../safety/blocks';

export interface MemberReader {
  user: User;
  hiddenUserIds: string[];
}

/** The member behind a public request. Null for a guest, and for an account that has not joined. */
export async function findMemberReader({ firestore, identity }: PublicContext): Promise<MemberReader | null> {
  if (identity === null) return null;
  try {
    const [user, hiddenUserIds] = await Promise.all([
      authorizeUser(firestore, identity, 'reader'),
      getHiddenUserIds(firestore, identity.userId),
    ]);
    return { user, hiddenUserIds };
  } catch (error) {
    if (error instanceof OperationError) return null;
    throw error;
  }
}

export function isHiddenFromReader(reader: MemberReader | null, userId: string | null): boolean {
  return reader !== null && userId !== null && reader.hiddenUserIds.includes(userId);
}

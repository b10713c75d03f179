import type { Firestore } from 'firebase-admin/firestore';
import { updateUser } from './updateUser';

/** Raises `sessionsValidAfter` to `cutoff`. It never lowers it, so that a requested deletion's cut-off stays. */
export async function advanceSessionCutoff(
  firestore: Firestore,
  userId: string,
  cutoff: number,
): Promise<void> {
  await updateUser(firestore, userId, async (user) => ({
    sessionsValidAfter: Math.max(user.sessionsValidAfter, cutoff),
  }));
}

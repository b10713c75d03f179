import type { PublicProfile } from '@kinroam/domain/accounts';
import type { FamilyProfile } from '@kinroam/domain/family';
import type { DocumentReference, Firestore } from 'firebase-admin/firestore';
import { getCollection } from '../core/collections';
import { getUserReference } from '../core/users';

export function getFamilyProfileReference(
  firestore: Firestore,
  userId: string,
): DocumentReference<FamilyProfile, FamilyProfile> {
  return getCollection<FamilyProfile>(getUserReference(firestore, userId), 'profiles').doc('family');
}

export async function readFamilyProfile(firestore: Firestore, userId: string): Promise<FamilyProfile | null> {
  return (await getFamilyProfileReference(firestore, userId).get()).data() ?? null;
}

export function getPublicProfileReference(
  firestore: Firestore,
  userId: string,
): DocumentReference<PublicProfile, PublicProfile> {
  return getCollection<PublicProfile>(firestore, 'publicProfiles').doc(userId);
}

/** The current display names by user id, in one round trip. A deleted account has no entry. */
export async function readDisplayNames(
  firestore: Firestore,
  userIds: string[],
): Promise<Map<string, string>> {
  if (userIds.length === 0) return new Map();
  const references = [...new Set(userIds)].map((userId) => getPublicProfileReference(firestore, userId));
  const snapshots = await firestore.getAll(...references);
  return new Map(
    snapshots.filter(({ exists }) => exists).map((snapshot) => [snapshot.id, snapshot.get('displayName')]),
  );
}

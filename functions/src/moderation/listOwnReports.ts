import type { Firestore } from 'firebase-admin/firestore';
import { getReportsCollection, type Report } from './caseDocuments';

type OwnReport = Pick<Report, 'targetType' | 'reason' | 'detail' | 'state' | 'createdAt'>;

/** What `userId` has reported, without the other members' text. */
export async function listOwnReports(firestore: Firestore, userId: string): Promise<OwnReport[]> {
  const { docs } = await getReportsCollection(firestore).where('reporterId', '==', userId).get();
  return docs.map((document) => {
    const { targetType, reason, detail, state, createdAt } = document.data();
    return { targetType, reason, detail, state, createdAt };
  });
}

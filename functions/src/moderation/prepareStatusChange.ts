import type { ReportTargetType } from '@kinroam/domain/safety';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { readPhotos } from '../photos/readPhotos';
import { setFingerprintsHidden } from '../safety/fingerprints';
import type { DecidedStatus, LoadedTarget } from './targets/loadedTarget';

const SCREENED_TYPES: ReportTargetType[] = ['post', 'comment', 'review'];

/** Only reads. Returns a function that sets the status of `content` and keeps its fingerprints in step. */
export async function prepareStatusChange(
  firestore: Firestore,
  transaction: Transaction,
  type: ReportTargetType,
  content: LoadedTarget,
  status: DecidedStatus,
): Promise<() => void> {
  const { authorId, placeId, snapshot } = content;
  if (authorId === null || !SCREENED_TYPES.includes(type)) return () => content.setStatus?.(status);

  // The fingerprint of a hidden photo follows that photo's own status.
  const photos = (await readPhotos(firestore, transaction, snapshot.photoIds)).filter(
    ({ isHidden }) => !isHidden,
  );
  const sources = { text: snapshot.text, placeId, photos };
  return () => {
    content.setStatus?.(status);
    setFingerprintsHidden(firestore, transaction, authorId, sources, status === 'hidden');
  };
}

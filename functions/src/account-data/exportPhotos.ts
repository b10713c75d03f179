import { exportPhotosContract, PHOTO_ARCHIVE_PART_SIZE } from '@kinroam/domain/account-data';
import { DAY_MS } from '@kinroam/domain/time';
import { zipSync, type Zippable } from 'fflate';
import type { Firestore } from 'firebase-admin/firestore';
import { defineMemberOperation } from '../core/operation';
import type { RateLimit } from '../core/rateLimits';
import type { Photo } from '../photos/photoDocuments';
import { createPhotoStore } from '../photos/photoStore';
import { countExportRequest } from './countExportRequest';
import { createMemberQueries } from './memberQueries';

const EXPORT_PART_LIMIT: RateLimit = { name: 'exportPhotoParts', maxCount: 100, windowMs: DAY_MS };

/** Oldest first, so that a new photo changes only the last part. A hidden photo is served to moderators only. */
async function listExportedPhotos(firestore: Firestore, userId: string): Promise<Photo[]> {
  const { docs } = await createMemberQueries(firestore, userId).photos.get();
  return docs
    .map((document) => document.data())
    .filter(({ status, isHidden }) => status === 'published' && !isHidden)
    .sort((first, second) => first.createdAt - second.createdAt);
}

async function createArchive(firestore: Firestore, photos: Photo[]): Promise<Buffer> {
  const store = createPhotoStore(firestore);
  const files: Zippable = {};
  for (const { id, createdAt } of photos) {
    const bytes = await store.readBytes(id, 'full');
    if (bytes !== null) files[`${id}.jpg`] = [bytes, { mtime: createdAt }];
  }
  // JPEG does not compress further.
  return Buffer.from(zipSync(files, { level: 0 }));
}

export const exportPhotos = defineMemberOperation(
  exportPhotosContract,
  async (context, { partIndex }) => {
    const { firestore, user } = context;
    await countExportRequest(context, EXPORT_PART_LIMIT);

    const photos = await listExportedPhotos(firestore, user.id);
    const partCount = Math.ceil(photos.length / PHOTO_ARCHIVE_PART_SIZE);
    if (partIndex >= partCount) return { partCount, zipBase64: null };

    const firstIndex = partIndex * PHOTO_ARCHIVE_PART_SIZE;
    const archive = await createArchive(
      firestore,
      photos.slice(firstIndex, firstIndex + PHOTO_ARCHIVE_PART_SIZE),
    );
    return { partCount, zipBase64: archive.toString('base64') };
  },
  { memory: '512MiB', concurrency: 1 },
);

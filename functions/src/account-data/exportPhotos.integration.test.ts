import { PHOTO_ARCHIVE_PART_SIZE } from '@kinroam/domain/account-data';
import { unzipSync } from 'fflate';
import { createModerationFixtures } from '../../test/moderationFixtures';
import { setUpTestBackend } from '../../test/testBackend';
import { createPhotoStore } from '../photos/photoStore';
import { exportPhotos } from './exportPhotos';

const backend = setUpTestBackend();
const { firestore, clock, createUser, callOperation } = backend;
const { uploadDraft, writePost, fileReport } = createModerationFixtures(backend);

let owner;
beforeEach(async () => {
  owner = await createUser();
});

async function publishPhoto(user = owner) {
  const photo = await uploadDraft(user, { blurBoxes: [{ x: 0, y: 0, w: 0.5, h: 0.5 }] });
  await writePost(user, { photoIds: [photo.id] });
  return photo;
}

async function exportFiles(partIndex = 0) {
  const { zipBase64 } = await callOperation(owner, exportPhotos, { partIndex });
  return zipBase64 === null ? {} : unzipSync(Buffer.from(zipBase64, 'base64'));
}

test('the archive holds the redacted bytes of a published photo', async () => {
  const { id } = await publishPhoto();
  const expectedBytes = await createPhotoStore(firestore).readBytes(id, 'full');
  expect(Buffer.from((await exportFiles())[`${id}.jpg`])).toEqual(expectedBytes);
});

test('drafts, hidden photos and the photos of other members are left out', async () => {
  await uploadDraft(owner);
  await fileReport(await publishPhoto(), 'child_privacy');
  await publishPhoto(await createUser());
  expect(await callOperation(owner, exportPhotos, { partIndex: 0 })).toEqual({
    partCount: 0,
    zipBase64: null,
  });
});

test('more photos than fit in a part are exported oldest first, each once', async () => {
  const ids = Array.from({ length: PHOTO_ARCHIVE_PART_SIZE + 1 }, (_, index) => `photo-${index}`);
  await firestore.runTransaction(async (transaction) => {
    for (const [index, id] of ids.entries()) {
      const photo = {
        id,
        ownerId: owner.id,
        status: 'published',
        isHidden: false,
        createdAt: clock.now() + index,
      };
      transaction.set(firestore.doc(`photos/${id}`), photo);
      createPhotoStore(firestore).writeBytes(transaction, id, 'full', Buffer.from(id));
    }
  });

  const fileNames = ids.map((id) => `${id}.jpg`);
  const parts = [await exportFiles(0), await exportFiles(1), await exportFiles(2)];
  expect(parts.map(Object.keys)).toEqual([fileNames.slice(0, -1), fileNames.slice(-1), []]);
});

import { ORIGINAL_RETENTION_MS } from '@kinroam/domain/photos';
import { randomUUID } from 'node:crypto';
import { storePlace } from '../../test/reviewFixtures';
import { setUpTestBackend } from '../../test/testBackend';
import { createUploadRequest, drawChequerboard } from '../../test/testImages';
import { setBlock } from '../safety/setBlock';
import { NO_ATTACHMENTS, prepareAttachmentChange, setPhotoHidden } from './attachments';
import { getPhotosCollection } from './photoDocuments';
import { purgePhotos } from './purgePhotos';
import { readServedPhoto } from './servePhoto';
import { uploadPhoto } from './uploadPhoto';

const { dependencies, firestore, clock, createUser, callOperation } = setUpTestBackend();

async function uploadDraft(owner) {
  const request = await createUploadRequest();
  await callOperation(owner, uploadPhoto, request);
  return request.photoId;
}

function attachPhoto(owner, photoId, collection, isParentVisible = true) {
  const parent = { collection, id: randomUUID() };
  return firestore.runTransaction(async (transaction) => {
    const request = {
      ownerId: owner.id,
      parent,
      placeId: null,
      current: NO_ATTACHMENTS,
      photoIds: [photoId],
    };
    const change = await prepareAttachmentChange(firestore, transaction, request);
    change.writePhotos(isParentVisible);
    transaction.set(firestore.collection(collection).doc(parent.id), change.attachments);
  });
}

async function publishPhoto(owner, collection, isParentVisible = true) {
  const photoId = await uploadDraft(owner);
  await attachPhoto(owner, photoId, collection, isParentVisible);
  return photoId;
}

async function readPhoto(photoId) {
  return (await getPhotosCollection(firestore).doc(photoId).get()).data();
}

async function changeHiddenState(photoId, isHidden) {
  const photo = await readPhoto(photoId);
  await firestore.runTransaction(async (transaction) =>
    setPhotoHidden(firestore, transaction, photo, isHidden),
  );
}

async function listStoredVariants(photoId) {
  const references = await firestore.collection('photoBytes').listDocuments();
  return references.filter(({ id }) => id.startsWith(photoId)).map(({ id }) => id.split('.')[1]);
}

describe('uploadPhoto', () => {
  test('stores the original and both redacted copies as a draft', async () => {
    const photoId = await uploadDraft(await createUser());

    expect(await readPhoto(photoId)).toMatchObject({ status: 'draft', exifStripped: true });
    expect(await listStoredVariants(photoId)).toEqual(['full', 'original', 'thumbnail']);
  });

  test('refuses an unconfirmed photo and stores nothing', async () => {
    const request = await createUploadRequest({ confirmedNoIdentifiableChild: false });

    await expect(callOperation(await createUser(), uploadPhoto, request)).rejects.toMatchObject({
      reason: 'photo_unconfirmed',
    });
    expect(await listStoredVariants(request.photoId)).toEqual([]);
  });

  test('marks a truncated JPEG as failed, and it cannot be attached', async () => {
    const owner = await createUser();
    const jpeg = await drawChequerboard(400, 400).jpeg().toBuffer();
    const request = await createUploadRequest({
      jpegBase64: jpeg.subarray(0, jpeg.length / 2).toString('base64'),
    });

    await expect(callOperation(owner, uploadPhoto, request)).rejects.toMatchObject({
      reason: 'photo_unreadable',
    });

    expect((await readPhoto(request.photoId)).status).toBe('failed');
    await expect(attachPhoto(owner, request.photoId, 'reviews')).rejects.toMatchObject({
      reason: 'photo_unavailable',
    });
  });

  test('a retry after publishing leaves the photo published', async () => {
    const owner = await createUser();
    const photoId = await publishPhoto(owner, 'reviews');

    await callOperation(owner, uploadPhoto, await createUploadRequest({ photoId }));

    expect((await readPhoto(photoId)).status).toBe('published');
  });

  test('refuses other boxes under a used id', async () => {
    const owner = await createUser();
    const blurBoxes = [{ x: 0, y: 0, w: 0.5, h: 0.5 }];
    const request = await createUploadRequest({ photoId: await uploadDraft(owner), blurBoxes });

    await expect(callOperation(owner, uploadPhoto, request)).rejects.toMatchObject({
      reason: 'invalid_request',
    });
  });

  test("refuses the id of another member's photo", async () => {
    const request = await createUploadRequest({ photoId: await uploadDraft(await createUser()) });

    await expect(callOperation(await createUser(), uploadPhoto, request)).rejects.toMatchObject({
      reason: 'not_owner',
    });
  });
});

describe('attaching', () => {
  test("refuses another member's draft", async () => {
    const photoId = await uploadDraft(await createUser());

    await expect(attachPhoto(await createUser(), photoId, 'reviews')).rejects.toMatchObject({
      reason: 'photo_unavailable',
    });
  });

  test("refuses a post's photo for a public review", async () => {
    const owner = await createUser();
    const photoId = await publishPhoto(owner, 'posts');

    await expect(attachPhoto(owner, photoId, 'reviews')).rejects.toMatchObject({
      reason: 'photo_unavailable',
    });
  });
});

describe('serving', () => {
  let readers;

  beforeAll(async () => {
    readers = {
      guest: null,
      member: await createUser(),
      blockedMember: await createUser(),
      owner: await createUser(),
      moderator: await createUser({ role: 'moderator' }),
    };
    await callOperation(readers.owner, setBlock, { userId: readers.blockedMember.id, isBlocked: true });
  });

  async function listAllowedReaders(photoId) {
    const names = [];
    for (const [name, user] of Object.entries(readers)) {
      const identity = user && { userId: user.id, signedInAt: clock.now() };
      if (await readServedPhoto(dependencies, identity, photoId, 'full')) names.push(name);
    }
    return names;
  }

  test('nobody gets a draft', async () => {
    expect(await listAllowedReaders(await uploadDraft(readers.owner))).toEqual([]);
  });

  test("everybody but a blocked member gets a review's photo", async () => {
    expect(await listAllowedReaders(await publishPhoto(readers.owner, 'reviews'))).toEqual([
      'guest',
      'member',
      'owner',
      'moderator',
    ]);
  });

  test("a post's photo needs a member who is not blocked", async () => {
    expect(await listAllowedReaders(await publishPhoto(readers.owner, 'posts'))).toEqual([
      'member',
      'owner',
      'moderator',
    ]);
  });

  test("only the owner and moderators get a held review's photo", async () => {
    expect(await listAllowedReaders(await publishPhoto(readers.owner, 'reviews', false))).toEqual([
      'owner',
      'moderator',
    ]);
  });

  test('only the owner and moderators get the photo of a hidden place', async () => {
    const photoId = await publishPhoto(readers.owner, 'reviews');
    const place = await storePlace(firestore, { status: 'hidden' });

    await getPhotosCollection(firestore).doc(photoId).update({ placeId: place.id });

    expect(await listAllowedReaders(photoId)).toEqual(['owner', 'moderator']);
  });

  test('only moderators get a hidden photo', async () => {
    const photoId = await publishPhoto(readers.owner, 'reviews');

    await changeHiddenState(photoId, true);

    expect(await listAllowedReaders(photoId)).toEqual(['moderator']);
  });

  test('a restored photo is served again', async () => {
    const photoId = await publishPhoto(readers.owner, 'reviews');
    await changeHiddenState(photoId, true);

    await changeHiddenState(photoId, false);

    expect(await listAllowedReaders(photoId)).toContain('guest');
  });
});

describe('purgePhotos', () => {
  test('keeps everything for seven days', async () => {
    const photoId = await uploadDraft(await createUser());
    clock.advanceBy(ORIGINAL_RETENTION_MS - 1);

    await purgePhotos(dependencies);

    expect(await listStoredVariants(photoId)).toHaveLength(3);
  });

  test('then deletes only the original of a published photo', async () => {
    const photoId = await publishPhoto(await createUser(), 'reviews');
    clock.advanceBy(ORIGINAL_RETENTION_MS);

    await purgePhotos(dependencies);

    expect(await listStoredVariants(photoId)).toEqual(['full', 'thumbnail']);
    expect(await readPhoto(photoId)).toMatchObject({ status: 'published', originalPath: null });
  });

  test('then deletes an abandoned draft entirely', async () => {
    const photoId = await uploadDraft(await createUser());
    clock.advanceBy(ORIGINAL_RETENTION_MS);

    await purgePhotos(dependencies);

    expect(await listStoredVariants(photoId)).toEqual([]);
    expect(await readPhoto(photoId)).toBeUndefined();
  });
});

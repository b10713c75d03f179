import { createAccountExportFile, EXPORT_SECTION_NAMES } from '@kinroam/domain/account-data';
import { createMemberHistory, FRIEND_MESSAGE } from '../../test/memberHistory';
import { setUpTestBackend } from '../../test/testBackend';
import { exportAccountData } from './exportAccountData';
import { SECTION_PAGE_SIZE } from './sectionReader';

const backend = setUpTestBackend();
const { firestore, callOperation, createUser } = backend;

async function exportText(user) {
  const pages = [await callOperation(user, exportAccountData, { cursor: null })];
  while (pages.at(-1).nextCursor !== null) {
    pages.push(await callOperation(user, exportAccountData, { cursor: pages.at(-1).nextCursor }));
  }
  return createAccountExportFile(pages, 0).content;
}

describe('the export of a member who has used every feature', () => {
  let history, text;

  beforeAll(async () => {
    history = await createMemberHistory(backend);
    text = await exportText(history.member);
  });

  test('has records in every section', () => {
    expect(EXPORT_SECTION_NAMES.filter((name) => JSON.parse(text)[name].length === 0)).toEqual([]);
  });

  test('names the places of a trip', () => {
    expect(
      JSON.parse(text)
        .trips[0].stops.map(({ place }) => place.name)
        .sort(),
    ).toEqual(['Place 1', 'Place 2']);
  });

  test('links only the photo that opens without a session', () => {
    const linkedPhotos = JSON.parse(text).photos.filter(({ url }) => url !== null);
    expect(linkedPhotos.map(({ id }) => id)).toEqual([history.reviewPhotoId]);
  });

  test('holds no message of another member', () => {
    expect(text).not.toContain(FRIEND_MESSAGE);
  });

  test('does not reveal who has blocked the member', () => {
    expect(text).not.toContain(history.blocker.id);
  });
});

test('sections longer than a page are exported completely, each record once', async () => {
  const user = await createUser();
  const ids = Array.from({ length: SECTION_PAGE_SIZE + 1 }, (_, index) => `id-${1_000 + index}`);
  const writer = firestore.bulkWriter({ throttling: false });
  for (const id of ids) {
    void writer.set(firestore.doc(`users/${user.id}/savedPlaces/${id}`), { id });
    void writer.set(firestore.doc(`conversations/long/messages/${id}`), { id, senderId: user.id });
  }
  await writer.close();

  const { savedPlaces, messages } = JSON.parse(await exportText(user));
  expect([savedPlaces, messages].map((records) => records.map(({ id }) => id))).toEqual([ids, ids]);
});

test('a cursor in the data of another member is refused', async () => {
  const cursor = { sectionName: 'savedPlaces', documentPath: 'users/other/savedPlaces/a' };
  await expect(callOperation(await createUser(), exportAccountData, { cursor })).rejects.toMatchObject({
    reason: 'invalid_request',
  });
});

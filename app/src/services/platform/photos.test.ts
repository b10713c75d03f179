import { File, Paths } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { photoService } from './photos';

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));

async function storeTestDraft(fileId) {
  const file = new File(Paths.cache, `${fileId}.jpg`);
  file.write('jpeg bytes');
  const temporaryUri = file.uri;
  await photoService.storeDraftFile(fileId, temporaryUri);
  return temporaryUri;
}

test('a draft file is read back', async () => {
  await storeTestDraft('read');
  expect(atob(await photoService.readDraftFileBase64('read'))).toBe('jpeg bytes');
});

test('a draft file leaves the cache directory, which the system can empty', async () => {
  const temporaryUri = await storeTestDraft('moved');
  expect(new File(temporaryUri).exists).toBe(false);
  expect(await photoService.getDraftFileUri('moved')).toContain(Paths.document.uri);
});

test('deleteAllDraftFiles leaves no draft file', async () => {
  await storeTestDraft('deleted');
  await photoService.deleteAllDraftFiles();
  expect(new File(await photoService.getDraftFileUri('deleted')).exists).toBe(false);
});

test('deleting an absent draft file succeeds', async () => {
  await expect(photoService.deleteDraftFile('absent')).resolves.toBeUndefined();
});

test('a cancelled picker gives no photos', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await photoService.pickFromLibrary(6)).toEqual([]);
});

import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { OFFLINE_CACHE_BUDGET, readCacheEntry, writeCacheEntry } from './offlineCache';
import { getUserStorageKey, readStoredValue, writeStoredValue } from './storage';

const DRAFT_KEY = getUserStorageKey(null, 'draft');

function failNextWrite() {
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('database or disk is full'));
}

test('a corrupt entry reads as absent', async () => {
  await AsyncStorage.setItem(DRAFT_KEY, '{"text":');
  expect(await readStoredValue(DRAFT_KEY, z.string())).toBeNull();
});

test('a full disk evicts cached copies to make room for a draft', async () => {
  await writeCacheEntry(null, 'place', 'cached');
  failNextWrite();
  await writeStoredValue(DRAFT_KEY, 'draft');

  expect(await readStoredValue(DRAFT_KEY, z.string())).toBe('draft');
  expect(await readCacheEntry(null, 'place', z.string())).toBeNull();
});

test('a disk that stays full is reported', async () => {
  failNextWrite();
  failNextWrite();
  await expect(writeStoredValue(DRAFT_KEY, 'draft')).rejects.toMatchObject({ reason: 'storage_full' });
});

test('the cache evicts its oldest entry past the budget', async () => {
  const largeText = 'x'.repeat(OFFLINE_CACHE_BUDGET * 0.4);
  const names = ['first', 'second', 'third'];
  for (const name of names) await writeCacheEntry(null, name, largeText);

  const entries = await Promise.all(names.map((name) => readCacheEntry(null, name, z.string())));
  expect(entries.map((entry) => entry !== null)).toEqual([false, true, true]);
});

test.each(['[{"key":', '{"key":1}'])(
  'with the index %s, older entries stay until the budget evicts them',
  async (json) => {
    const largeText = 'x'.repeat(OFFLINE_CACHE_BUDGET * 0.6);
    await writeCacheEntry(null, 'first', largeText);
    await AsyncStorage.setItem(getUserStorageKey(null, 'cache:index'), json);

    await writeCacheEntry(null, 'small', 'text');
    expect(await readCacheEntry(null, 'first', z.string())).not.toBeNull();
    await writeCacheEntry(null, 'second', largeText);
    expect(await readCacheEntry(null, 'first', z.string())).toBeNull();
  },
);

test('a response that arrives after sign-out is not stored', async () => {
  await writeCacheEntry('signed-out-user', 'place', 'cached');
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

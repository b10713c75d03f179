import { z } from 'zod';
import { useCurrentUserStore } from './currentUser';
import {
  CACHE_NAME_PREFIX,
  getUserStorageKey,
  listStorageKeys,
  readStoredJson,
  readStoredValue,
  removeStoredValues,
  writeStoredValue,
} from './storage';

/** Per user, in characters of JSON. */
export const OFFLINE_CACHE_BUDGET = 1_000_000;

/** Most recently written first. */
const cacheIndexSchema = z.array(z.object({ key: z.string(), size: z.int() }));
type CacheIndex = z.infer<typeof cacheIndexSchema>;

/** Writes run one at a time, because each one reads and replaces the index. */
let lastWrite: Promise<void> = Promise.resolve();

function getEntryKey(userId: string | null, name: string): string {
  return getUserStorageKey(userId, `${CACHE_NAME_PREFIX}entry:${name}`);
}

/** Without it, the entries of a corrupt index would never be evicted. Their order is lost. */
async function rebuildIndex(userId: string | null): Promise<CacheIndex> {
  const keys = await listStorageKeys(getEntryKey(userId, ''));
  return Promise.all(
    keys.map(async (key) => ({ key, size: key.length + ((await readStoredJson(key))?.length ?? 0) })),
  );
}

async function writeEntry(userId: string | null, name: string, value: unknown): Promise<void> {
  // A response that arrives after sign-out must not be stored.
  if (useCurrentUserStore.getState().userId !== userId) return;

  const key = getEntryKey(userId, name);
  const indexKey = getUserStorageKey(userId, `${CACHE_NAME_PREFIX}index`);
  const storedEntries = (await readStoredValue(indexKey, cacheIndexSchema)) ?? (await rebuildIndex(userId));
  const entries = [
    { key, size: key.length + JSON.stringify(value).length },
    ...storedEntries.filter((entry) => entry.key !== key),
  ];

  let totalSize = entries.reduce((sum, { size }) => sum + size, 0);
  const evictedKeys: string[] = [];
  while (totalSize > OFFLINE_CACHE_BUDGET) {
    const oldestEntry = entries.pop();
    if (oldestEntry === undefined) break;
    totalSize -= oldestEntry.size;
    evictedKeys.push(oldestEntry.key);
  }

  await writeStoredValue(indexKey, entries);
  await writeStoredValue(key, value);
  await removeStoredValues(evictedKeys);
}

/** Stores a copy of server data, evicting the oldest copies past the budget. A failed write loses only the copy. */
export function writeCacheEntry(userId: string | null, name: string, value: unknown): Promise<void> {
  lastWrite = lastWrite.then(() => writeEntry(userId, name, value)).catch(console.warn);
  return lastWrite;
}

export function readCacheEntry<Value>(
  userId: string | null,
  name: string,
  schema: z.ZodType<Value>,
): Promise<Value | null> {
  return readStoredValue(getEntryKey(userId, name), schema);
}

export function removeCacheEntry(userId: string | null, name: string): Promise<void> {
  return removeStoredValues([getEntryKey(userId, name)]);
}

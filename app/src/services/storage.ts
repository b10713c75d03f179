import { OperationError } from '@kinroam/domain/callable';
import AsyncStorage from '@react-native-async-storage/async-storage';
import type { z } from 'zod';

const FORMAT_VERSION = 1;
const DEVICE_OWNER = 'device';

/** Names with this prefix hold copies of server data, which can be deleted to make room. */
export const CACHE_NAME_PREFIX = 'cache:';

/** The key of a user's value, or of a guest's when `userId` is null. */
export function getUserStorageKey(userId: string | null, name: string): string {
  return `kinroam:v${FORMAT_VERSION}:${userId ?? 'guest'}:${name}`;
}

/** The key of a value that outlasts sign-out. */
export function getDeviceStorageKey(name: string): string {
  return getUserStorageKey(DEVICE_OWNER, name);
}

export async function listStorageKeys(prefix: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

export function readStoredJson(key: string): Promise<string | null> {
  return AsyncStorage.getItem(key);
}

/** Returns null when the entry is absent or does not match `schema`. */
export async function readStoredValue<Value>(key: string, schema: z.ZodType<Value>): Promise<Value | null> {
  const json = await readStoredJson(key);
  if (json === null) return null;
  try {
    return schema.parse(JSON.parse(json));
  } catch {
    return null;
  }
}

async function clearCaches(): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.includes(`:${CACHE_NAME_PREFIX}`)));
}

/** When storage is full, deletes the caches and tries once more, then throws `storage_full`. */
export async function writeStoredValue(key: string, value: unknown): Promise<void> {
  const json = JSON.stringify(value);
  try {
    await AsyncStorage.setItem(key, json).catch(async () => {
      await clearCaches();
      await AsyncStorage.setItem(key, json);
    });
  } catch (error) {
    throw new OperationError('storage_full', `Could not write ${json.length} characters to ${key}: ${error}`);
  }
}

export async function removeStoredValues(keys: string[]): Promise<void> {
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}

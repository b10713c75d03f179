import { useCallback, useEffect } from 'react';
import type { z } from 'zod';
import { create } from 'zustand';
import { useUserId } from './currentUser';
import { repairJson } from './repairJson';
import {
  getDeviceStorageKey,
  getUserStorageKey,
  listStorageKeys,
  readStoredJson,
  removeStoredValues,
  writeStoredValue,
} from './storage';

/** Declare it once, at module level. */
export interface StoredStateDefinition<Value> {
  name: string;
  schema: z.ZodType<Value>;
  defaultValue: Value;
  /** A `user` value is separate for each user and the guest, and is deleted at sign-out. */
  scope: 'user' | 'device';
}

export interface StoredState<Value> {
  value: Value;
  isLoaded: boolean;
  /** Shows the value at once. Rejects with `storage_full` when it cannot be persisted. */
  setValue(value: Value): Promise<void>;
  /** Like `setValue`, from the value at the time of the call rather than of the render. */
  updateValue(getNextValue: (currentValue: Value) => Value): Promise<void>;
  resetValue(): Promise<void>;
}

/** The loaded values by storage key. Null stands for the default value. */
const useLoadedValues = create<Record<string, unknown>>(() => ({}));

/** How many values have been found corrupt since launch. */
export const useCorruptValueCount = create<number>(() => 0);

/** A failed read rejects and leaves the value unloaded, so that no update starts from the default. */
async function loadValue(key: string, schema: z.ZodType): Promise<void> {
  const json = await readStoredJson(key);
  // A value that was set or loaded during the read is newer.
  if (key in useLoadedValues.getState()) return;

  const { value, wasCorrupt } = repairJson(json ?? 'null', schema);
  useLoadedValues.setState({ [key]: value });
  if (!wasCorrupt) return;
  useCorruptValueCount.setState((count) => count + 1);
  // Storing the repaired value reports it only once.
  await writeStoredValue(key, value).catch(console.warn);
}

/** State that survives a restart and is shared by every component that uses `definition`. */
export function useStoredState<Value>(definition: StoredStateDefinition<Value>): StoredState<Value> {
  const { name, schema, defaultValue, scope } = definition;
  const userId = useUserId();
  const key = scope === 'device' ? getDeviceStorageKey(name) : getUserStorageKey(userId, name);
  const loadedValue = useLoadedValues((values) => values[key]) as Value | null | undefined;
  const isLoaded = loadedValue !== undefined;

  useEffect(() => {
    if (!isLoaded) loadValue(key, schema).catch(console.warn);
  }, [isLoaded, key, schema]);

  const setValue = useCallback(
    (value: Value) => {
      useLoadedValues.setState({ [key]: value });
      return writeStoredValue(key, value);
    },
    [key],
  );
  const updateValue = useCallback(
    async (getNextValue: (currentValue: Value) => Value) => {
      if (!(key in useLoadedValues.getState())) await loadValue(key, schema);
      const currentValue = useLoadedValues.getState()[key] as Value | null;
      await setValue(getNextValue(currentValue ?? defaultValue));
    },
    [key, schema, defaultValue, setValue],
  );
  const resetValue = useCallback(() => {
    useLoadedValues.setState({ [key]: null });
    return removeStoredValues([key]);
  }, [key]);

  return { value: loadedValue ?? defaultValue, isLoaded, setValue, updateValue, resetValue };
}

/** Deletes everything that is stored for `userId`, or for the guest when it is null, on disk and in memory. */
export async function clearUserStorage(userId: string | null): Promise<void> {
  const prefix = getUserStorageKey(userId, '');
  await removeStoredValues(await listStorageKeys(prefix));
  const otherEntries = Object.entries(useLoadedValues.getState()).filter(([key]) => !key.startsWith(prefix));
  useLoadedValues.setState(Object.fromEntries(otherEntries), true);
}

/** Forgets the loaded values, so that the next use reads them from storage as a restart would. */
export function unloadStoredState(): void {
  useLoadedValues.setState({}, true);
}

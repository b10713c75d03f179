import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { z } from 'zod';
import { getUserStorageKey } from './storage';
import { unloadStoredState, useCorruptValueCount, useStoredState } from './storedState';

const KEY = getUserStorageKey(null, 'queue');
const listSchema = z.array(z.object({ text: z.string(), boxes: z.array(z.number()) }));
const FIRST = { text: 'first', boxes: [1] };
const SECOND = { text: 'second', boxes: [] };

function renderState(schema = listSchema) {
  return renderHook(() => useStoredState({ name: 'queue', schema, defaultValue: [], scope: 'user' }));
}

async function loadState(schema) {
  const { result, unmount } = renderState(schema);
  await waitFor(() => expect(result.current.isLoaded).toBe(true));
  unmount();
  return result.current;
}

beforeEach(() => useCorruptValueCount.setState(0));

test.each(['[{"text":', '', '{"text":1}', '7'])(
  'the value %j is reported and gives the default',
  async (json) => {
    AsyncStorage.getItem.mockResolvedValueOnce(json);
    expect((await loadState()).value).toEqual([]);
    expect(useCorruptValueCount.getState()).toBe(1);
  },
);

test('an absent value is not reported', async () => {
  await loadState();
  expect(useCorruptValueCount.getState()).toBe(0);
});

test('the intact items of a list outlast a corrupt one and the next write', async () => {
  await AsyncStorage.setItem(KEY, JSON.stringify([FIRST, { text: 7 }, null]));
  const { updateValue } = await loadState();
  await act(() => updateValue((items) => [...items, SECOND]));
  expect(JSON.parse(await AsyncStorage.getItem(KEY))).toEqual([FIRST, SECOND]);
});

test('an item with a corrupt part is removed whole, also from a list in a field', async () => {
  await AsyncStorage.setItem(KEY, JSON.stringify({ photos: [{ text: 'blurred', boxes: [1, 'x'] }, SECOND] }));
  expect((await loadState(z.object({ photos: listSchema }))).value).toEqual({ photos: [SECOND] });
});

test('a corrupt value is not reported again after a restart', async () => {
  await AsyncStorage.setItem(KEY, '[{"text":');
  await loadState();
  unloadStoredState();
  await loadState();
  expect(useCorruptValueCount.getState()).toBe(1);
});

describe('after a failed read', () => {
  const READ_ERROR = new Error('database is locked');

  async function renderAfterFailedRead() {
    const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
    await AsyncStorage.setItem(KEY, JSON.stringify([FIRST]));
    AsyncStorage.getItem.mockRejectedValueOnce(READ_ERROR);
    const { result } = renderState();
    await waitFor(() => expect(warn).toHaveBeenCalledWith(READ_ERROR));
    warn.mockRestore();
    return () => result.current.updateValue((items) => [...items, SECOND]);
  }

  test('an update reads the entry again', async () => {
    await act(await renderAfterFailedRead());
    expect(JSON.parse(await AsyncStorage.getItem(KEY))).toEqual([FIRST, SECOND]);
  });

  test('an update that cannot read the entry either rejects and leaves it', async () => {
    const appendItem = await renderAfterFailedRead();
    AsyncStorage.getItem.mockRejectedValueOnce(READ_ERROR);
    await expect(appendItem()).rejects.toBe(READ_ERROR);
    expect(JSON.parse(await AsyncStorage.getItem(KEY))).toEqual([FIRST]);
  });
});

import { OperationError } from '@kinroam/domain/callable';
import { act, waitFor } from '@testing-library/react-native';
import { z } from 'zod';
import { renderHookWithServices } from '../../test/renderWithServices';
import { useCurrentUserStore } from './currentUser';
import { writeCacheEntry } from './offlineCache';
import { RECOVERY_INTERVAL_MS } from './queryClient';
import { useCachedQuery } from './useCachedQuery';

async function runQuery(fetchData) {
  const { result, unmount } = renderHookWithServices(() =>
    useCachedQuery({ queryKey: ['greeting'], schema: z.string(), fetchData }),
  );
  await waitFor(() => expect(result.current.isLoading).toBe(false));
  // Cache writes run in order, so this one ends after the query's.
  await writeCacheEntry(null, 'barrier', '');
  unmount();
  return result.current;
}

function failWith(reason) {
  return () => Promise.reject(new OperationError(reason, reason));
}

test('a timeout falls back to the stored result', async () => {
  await runQuery(async () => 'hello');
  expect(await runQuery(failWith('timeout'))).toMatchObject({ data: 'hello', isShowingSavedData: true });
});

test('a result that the server no longer has is not shown offline', async () => {
  await runQuery(async () => 'hello');
  await runQuery(failWith('not_found'));
  expect((await runQuery(failWith('unreachable'))).data).toBeUndefined();
});

test('one user does not receive the stored result of another', async () => {
  useCurrentUserStore.setState({ userId: 'first' });
  await runQuery(async () => 'hello');
  useCurrentUserStore.setState({ userId: 'second' });
  expect((await runQuery(failWith('unreachable'))).data).toBeUndefined();
});

describe('a mounted query that failed', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  test.each([
    ['unreachable', 2],
    ['timeout', 2],
    ['not_found', 1],
    ['unexpected', 1],
  ])('with %s makes %i requests in all', async (reason, expectedCount) => {
    const fetchData = jest.fn(async () => 'hello').mockImplementationOnce(failWith(reason));
    renderHookWithServices(() => useCachedQuery({ queryKey: ['greeting'], schema: z.string(), fetchData }));
    await act(() => jest.advanceTimersByTimeAsync(3 * RECOVERY_INTERVAL_MS));
    expect(fetchData).toHaveBeenCalledTimes(expectedCount);
  });
});

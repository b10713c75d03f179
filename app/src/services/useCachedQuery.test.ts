import { OperationError } from '@kinroam/domain/callable';
import { waitFor } from '@testing-library/react-native';
import { z } from 'zod';
import { renderHookWithServices } from '../../test/renderWithServices';
import { useCurrentUserStore } from './currentUser';
import { writeCacheEntry } from './offlineCache';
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

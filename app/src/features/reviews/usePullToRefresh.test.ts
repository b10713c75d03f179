import { useQuery } from '@tanstack/react-query';
import { act, waitFor } from '@testing-library/react-native';
import { renderHookWithServices } from '../../../test/renderWithServices';
import { usePullToRefresh } from './usePullToRefresh';

test('a pull reloads a fresh query under the key', async () => {
  const queryFn = jest.fn().mockResolvedValueOnce('first').mockResolvedValueOnce('second');
  const { result } = renderHookWithServices(() => ({
    data: useQuery({ queryKey: ['place', 'reviews'], queryFn }).data,
    ...usePullToRefresh(['place']),
  }));
  await waitFor(() => expect(result.current.data).toBe('first'));
  act(() => result.current.onRefresh());
  await waitFor(() => expect(result.current).toMatchObject({ data: 'second', refreshing: false }));
});

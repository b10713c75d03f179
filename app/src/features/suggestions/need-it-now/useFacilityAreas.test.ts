import { OperationError } from '@kinroam/domain/callable';
import { act, waitFor } from '@testing-library/react-native';
import { renderHookWithServices } from '../../../../test/renderWithServices';
import { useFacilityAreas } from './useFacilityAreas';

const ORIGIN = { lat: 37.77, lng: -122.45 };

test('with nothing stored, a retry after a timeout is loading and not empty', async () => {
  const findNearestFacilities = jest
    .fn(() => new Promise(() => {}))
    .mockRejectedValueOnce(new OperationError('timeout', 'No response.'));
  const { result } = renderHookWithServices(() => useFacilityAreas(ORIGIN), {
    functions: { findNearestFacilities },
  });
  await waitFor(() => expect(result.current).toMatchObject({ areas: [], error: { reason: 'timeout' } }));

  act(() => result.current.retry());
  await waitFor(() => expect(result.current.error).toBeNull());
  expect(result.current.areas).toBeUndefined();
});

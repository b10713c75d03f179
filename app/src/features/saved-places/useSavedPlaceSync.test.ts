import { OperationError } from '@kinroam/domain/callable';
import { act, waitFor } from '@testing-library/react-native';
import { deleteDoc } from 'firebase/firestore';
import { renderHookWithServices } from '../../../test/renderWithServices';
import { signInTestUser } from '../../../test/signInTestUser';
import { useStoredState } from '../../services/storedState';
import { QUEUED_EDITS_STATE } from './savedPlaceState';
import { useSavedPlaceSync } from './useSavedPlaceSync';

jest.mock('firebase/auth', () => ({}));
jest.mock('firebase/firestore', () => ({
  collection: jest.fn(),
  deleteDoc: jest.fn(),
  doc: jest.fn(),
  onSnapshot: jest.fn(),
}));

const EDIT = { placeId: 'park', savedPlace: null };

/** Queues `EDIT`, which the rules refuse, and returns the queue afterwards. */
async function sendRefusedEdit(ensureUser) {
  deleteDoc.mockRejectedValue(new Error('permission-denied'));
  const { result, services } = renderHookWithServices(
    () => {
      useSavedPlaceSync();
      return useStoredState(QUEUED_EDITS_STATE);
    },
    { functions: { ensureUser } },
  );
  await act(() => result.current.setValue([EDIT]));
  await waitFor(() => expect(services.callFunction).toHaveBeenCalled());
  await act(() => Promise.allSettled(services.callFunction.mock.results.map(({ value }) => value)));
  return result.current.value;
}

afterEach(() => jest.restoreAllMocks());

test('an edit that a valid session may not make leaves the queue', async () => {
  const user = await signInTestUser();
  expect(await sendRefusedEdit(() => user)).toEqual([]);
});

test('an edit stays queued when the session has been revoked', async () => {
  await signInTestUser();
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  const ensureUser = () => Promise.reject(new OperationError('session_expired', 'Revoked.'));
  expect(await sendRefusedEdit(ensureUser)).toEqual([EDIT]);
});

import { createTripSynchronizer } from '@kinroam/app/src/features/trips/sync/tripSynchronizer';
import { OperationError } from '@kinroam/domain/callable';

const EMPTY_PAGE = { updates: [], hasMore: false };

function setUpSynchronizer(transport, initialEdits = []) {
  let edits = initialEdits;
  const settledReceipts = [];
  const replica = {
    revision: null,
    getCursor: () => ({ revision: 0, storedTrips: [] }),
    listPendingEdits: () => edits,
    async acceptUpdates(_updates, receipts) {
      settledReceipts.push(...receipts);
      edits = edits.filter(({ id }) => !receipts.some(({ editId }) => editId === id));
    },
  };
  const dependencies = { replica, transport, canConnect: () => true, onAttempt: jest.fn() };
  return { synchronizer: createTripSynchronizer(dependencies), settledReceipts };
}

const createFailingCall = (reason) =>
  jest.fn().mockRejectedValue(new OperationError(reason, 'Test failure.'));

beforeEach(() => {
  jest.useFakeTimers({ now: 0 });
  jest.spyOn(Math, 'random').mockReturnValue(1);
});
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test('the retry delay doubles up to a minute', async () => {
  const attemptSeconds = [];
  const failingCall = createFailingCall('unreachable');
  const listUpdates = () => attemptSeconds.push(Date.now() / 1_000) && failingCall();
  void setUpSynchronizer({ listUpdates }).synchronizer.syncTrips();
  await jest.advanceTimersByTimeAsync(200_000);
  expect(attemptSeconds).toEqual([0, 1, 3, 7, 15, 31, 63, 123, 183]);
});

test('a reconnection retries at once and ends the earlier retries', async () => {
  const listUpdates = createFailingCall('timeout');
  const { synchronizer } = setUpSynchronizer({ listUpdates });
  void synchronizer.syncTrips();
  await jest.advanceTimersByTimeAsync(40_000);
  listUpdates.mockClear().mockResolvedValue(EMPTY_PAGE);
  await synchronizer.syncTrips();
  await jest.advanceTimersByTimeAsync(200_000);
  expect(listUpdates).toHaveBeenCalledTimes(1);
});

test('an invalid edit is refused without the rest of its batch', async () => {
  const failingCall = createFailingCall('invalid_request');
  const sendEdits = async (edits) =>
    edits.some(({ id }) => id === 'invalid')
      ? failingCall()
      : { ...EMPTY_PAGE, receipts: edits.map(({ id }) => ({ editId: id, refusalReason: null })) };
  const edits = ['invalid', 'valid'].map((id) => ({ id, tripId: 'trip', changes: [] }));
  const { synchronizer, settledReceipts } = setUpSynchronizer({ sendEdits }, edits);
  await synchronizer.syncTrips();
  expect(settledReceipts.map(({ refusalReason }) => refusalReason)).toEqual(['invalid_request', null]);
});

import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';
import { onSnapshot } from 'firebase/firestore';
import {
  applyTestChanges,
  buildTestTripChanges,
  createTestTrip,
  SPECIAL_TEXT,
  toTestId,
} from '../../../../packages/domain/test/tripFixtures';
import { renderWithServices } from '../../../test/renderWithServices';
import { signInTestUser } from '../../../test/signInTestUser';
import { ConfirmDialogHost } from '../../components/ConfirmDialog';
import { showErrorNotice } from '../../components/Notice';
import { useCurrentUserStore } from '../../services/currentUser';
import { useSessionStore } from '../auth/sessionStore';
import { SignOutRow } from '../auth/SignOutRow';
import { PlaceCover } from '../places/PlaceCover';
import { TripEditor } from './editor/TripEditor';
import { createTripKmlFile, formatTripText } from './sharing/tripExports';
import { createTrip, editTrip } from './tripActions';
import { TripsScreen } from './TripsScreen';
import { useTripStore } from './tripStore';
import { useUpcomingTrips } from './useTrips';
import { useTripSync } from './useTripSync';

jest.mock('firebase/firestore', () =>
  Object.fromEntries(
    ['collection', 'limit', 'onSnapshot', 'orderBy', 'query'].map((name) => [name, jest.fn()]),
  ),
);
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => {}),
}));
jest.mock('../../components/Notice', () => ({ showNotice: jest.fn(), showErrorNotice: jest.fn() }));
jest.mock('../places/PlaceCover', () => ({ PlaceCover: jest.fn(() => null) }));

function FirstTripEditor() {
  const [trip] = useUpcomingTrips();
  return trip && <TripEditor trip={trip} slots={{}} />;
}

function SyncedScreen({ Content }) {
  useTripSync();
  return <Content />;
}

async function renderWithTrips(Content, functions = {}) {
  await signInTestUser();
  const services = renderWithServices(<SyncedScreen Content={Content} />, { functions });
  await waitFor(() => expect(useTripStore.getState().engine).not.toBeNull());
  return services;
}

async function renderOfflineTrip(Content, stopCount) {
  onlineManager.setOnline(false);
  const services = await renderWithTrips(Content);
  return { ...services, tripId: await act(() => createTrip(buildTestTripChanges([stopCount]))) };
}

async function openOfflineDay(stopCount) {
  const { tripId } = await renderOfflineTrip(FirstTripEditor, stopCount);
  fireEvent.press(screen.getByRole('tab', { name: /^Day 1 / }));
  return tripId;
}

const getStop = (stopNumber) => screen.getByRole('button', { name: new RegExp(`^Stop ${stopNumber}:`) });
const moveUp = (stopNumber) =>
  act(async () =>
    fireEvent(getStop(stopNumber), 'accessibilityAction', { nativeEvent: { actionName: 'moveUp' } }),
  );

beforeEach(() => {
  jest.clearAllMocks();
  // Under Jest a scroll view has no native tag, about which Reanimated warns.
  jest.spyOn(console, 'warn').mockImplementation();
  onSnapshot.mockReturnValue(() => {});
});

test('a note renders only its own row again', async () => {
  const tripId = await openOfflineDay(15);
  PlaceCover.mockClear();
  await act(() => editTrip(tripId, () => [{ type: 'setStopNote', stopId: toTestId(8), note: 'Bring hats' }]));
  expect(PlaceCover.mock.calls.map(([{ place }]) => place.name)).toEqual(['Place 8']);
});

test('a screen reader moves a stop up', async () => {
  await openOfflineDay(2);
  await moveUp(2);
  expect(getStop(1)).toHaveAccessibleName(/Place 2/);
});

test('the start of a drag gives haptic feedback', async () => {
  await openOfflineDay(2);
  screen.UNSAFE_getByProps({ overDrag: 'vertical' }).props.onDragStart();
  expect(impactAsync).toHaveBeenCalledTimes(1);
});

test('Navigate opens directions to one stop', async () => {
  const { platform } = await renderOfflineTrip(FirstTripEditor, 1);
  fireEvent.press(screen.getByRole('tab', { name: /^Day 1 / }));
  fireEvent.press(getStop(1));
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Navigate' })));
  expect(platform.links.openUrl).toHaveBeenCalledWith(
    'https://www.google.com/maps/dir/?api=1&destination=37.752%2C-122.475',
  );
});

test('a queued move carries its stop, so that it can outrank an earlier removal', async () => {
  await openOfflineDay(2);
  await moveUp(2);
  const { changes } = useTripStore.getState().engine.replica.listPendingEdits().at(-1);
  expect(changes).toMatchObject([{ type: 'moveStop', baseStop: { place: { name: 'Place 2' } } }]);
});

test('signing out warns of an unsynced edit', async () => {
  await renderOfflineTrip(() => [<SignOutRow key="row" />, <ConfirmDialogHost key="dialog" />], 1);
  fireEvent.press(screen.getByRole('button', { name: /^Sign out/ }));
  expect(await screen.findByText(/^1 change is only on this phone/)).toBeOnTheScreen();
});

test('a full disk is reported and the order stays', async () => {
  await openOfflineDay(2);
  AsyncStorage.setItem
    .mockRejectedValueOnce(new Error('SQLITE_FULL'))
    .mockRejectedValueOnce(new Error('SQLITE_FULL'));
  await moveUp(2);
  expect(showErrorNotice).toHaveBeenCalledWith(expect.objectContaining({ reason: 'storage_full' }));
  expect(getStop(1)).toHaveAccessibleName(/Place 1/);
});

test('an empty result from the Firestore cache leaves the trips', async () => {
  await openOfflineDay(1);
  await act(async () => onSnapshot.mock.calls[0][1]({ docs: [], metadata: { fromCache: true } }));
  expect(getStop(1)).toBeOnTheScreen();
});

test('a suspended member reads a trip and cannot add to it', async () => {
  await openOfflineDay(1);
  act(() => useSessionStore.setState(({ user }) => ({ user: { ...user, memberStatus: 'suspended' } })));
  expect(getStop(1)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Add stop' })).toBeNull();
});

test('a response that arrives after sign-out is not stored', async () => {
  const { record } = createTestTrip();
  let resolveCall;
  await renderWithTrips(TripsScreen, {
    listTripUpdates: () => new Promise((resolve) => (resolveCall = resolve)),
  });
  await screen.findByRole('progressbar');
  act(() => useCurrentUserStore.setState({ userId: null }));
  await act(async () =>
    resolveCall({ updates: [{ tripId: 'trip', revision: 1, record, places: [] }], hasMore: false }),
  );
  expect((await AsyncStorage.getAllKeys()).filter((key) => key.includes('trips:'))).toEqual([]);
});

test('a failed first download offers Retry and does not claim that there are no trips', async () => {
  const functions = {};
  jest.useFakeTimers();
  await renderWithTrips(TripsScreen, functions);
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  expect(screen.queryByText('No trips yet – create one')).toBeNull();
  functions.listTripUpdates = () => ({ updates: [], hasMore: false });
  fireEvent.press(retryButton);
  expect(await screen.findByText('No trips yet – create one')).toBeOnTheScreen();
  jest.useRealTimers();
});

describe('exports', () => {
  const { trip } = applyTestChanges(createTestTrip([1], { title: SPECIAL_TEXT }), [
    { type: 'setStopNote', stopId: toTestId(1), note: SPECIAL_TEXT },
    { type: 'moveStop', stopId: toTestId(1), dayIndex: null, position: 'a0' },
  ]);

  test('the text holds the title and the note unchanged', () => {
    expect(formatTripText(trip).split(SPECIAL_TEXT)).toHaveLength(3);
  });

  test('the KML file includes an unscheduled stop', () => {
    expect(createTripKmlFile(trip).content).toContain('<value>Unscheduled</value>');
  });
});

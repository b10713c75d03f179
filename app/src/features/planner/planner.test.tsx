import { OperationError } from '@kinroam/domain/callable';
import { listDayStops } from '@kinroam/domain/trips';
import { NavigationRouteContext } from '@react-navigation/native';
import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildTestTripChanges, createTestSnapshot } from '../../../../packages/domain/test/tripFixtures';
import { renderWithServices } from '../../../test/renderWithServices';
import { signInTestUser } from '../../../test/signInTestUser';
import { useFamily } from '../family/useFamily';
import { createTrip } from '../trips/tripActions';
import { useTripStore } from '../trips/tripStore';
import { useUpcomingTrips } from '../trips/useTrips';
import { useTripSync } from '../trips/useTripSync';
import { PlanScreen } from './plan/PlanScreen';

jest.mock('firebase/firestore', () => ({
  ...Object.fromEntries(['collection', 'limit', 'orderBy', 'query'].map((name) => [name, jest.fn()])),
  onSnapshot: () => () => {},
}));
jest.mock('../../components/Notice', () => ({ showNotice: jest.fn(), showErrorNotice: jest.fn() }));
jest.mock('../../navigation/routes', () => ({
  ...jest.requireActual('../../navigation/routes'),
  useAppNavigation: () => ({ goBack() {} }),
}));

const DATE = '2030-06-10';
const onTripRender = jest.fn();

function createPlan(...placeNumbers) {
  const stops = placeNumbers.map((placeNumber, index) => ({
    place: createTestSnapshot(placeNumber),
    schedule: null,
    plannedTime: `1${index}:00`,
  }));
  return { days: [{ date: DATE, stops }] };
}

function FirstTripPlan() {
  // In the app, both are loaded before a screen opens.
  useFamily();
  useTripSync();
  const [trip] = useUpcomingTrips();
  if (!trip) return null;
  onTripRender(trip);
  return (
    <NavigationRouteContext value={{ params: { tripId: trip.id, dates: [DATE] } }}>
      <PlanScreen />
    </NavigationRouteContext>
  );
}

async function renderPlan(functions) {
  // The trip stays on the phone, so that no sync retry outlives the test.
  onlineManager.setOnline(false);
  await signInTestUser();
  renderWithServices(<FirstTripPlan />, { functions });
  await waitFor(() => expect(useTripStore.getState().engine).not.toBeNull());
  await act(() => createTrip(buildTestTripChanges()));
}

const pressButton = async (name) => fireEvent.press(await screen.findByRole('button', { name }));
const listTripStops = () =>
  listDayStops(onTripRender.mock.lastCall[0], 0).map(
    ({ plannedTime, place }) => `${plannedTime} ${place.name}`,
  );

test('a plan reaches the trip only when it is accepted', async () => {
  await renderPlan({ generateItinerary: () => createPlan(1, 2) });
  await screen.findByText('Place 1');
  expect(listTripStops()).toEqual([]);

  await pressButton('Add 2 stops to my trip');

  await waitFor(() => expect(listTripStops()).toEqual(['10:00 Place 1', '11:00 Place 2']));
});

test('a swapped stop replaces the planned one', async () => {
  await renderPlan({
    generateItinerary: () => createPlan(1, 2),
    findStopAlternatives: () => createPlan(1, 3),
  });
  await pressButton('Swap Place 2');
  await pressButton(/Place 3/);
  await screen.findByRole('button', { name: 'Swap Place 3' });

  await pressButton('Add 2 stops to my trip');

  await waitFor(() => expect(listTripStops()).toEqual(['10:00 Place 1', '11:00 Place 3']));
});

test('a plan without stops says that there is nothing nearby', async () => {
  await renderPlan({ generateItinerary: () => createPlan() });
  expect(await screen.findByText('Nothing to plan nearby')).toBeOnTheScreen();
});

test('a failed plan can be requested again', async () => {
  const generateItinerary = jest
    .fn(() => createPlan(1))
    .mockRejectedValueOnce(new OperationError('timeout', 'No response.'));
  await renderPlan({ generateItinerary });

  await pressButton('Retry');

  expect(await screen.findByText('Place 1')).toBeOnTheScreen();
});

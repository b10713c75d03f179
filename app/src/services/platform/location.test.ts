import * as Location from 'expo-location';
import { locationService } from './location';

jest.mock('expo-location');

const POSITION = { coords: { latitude: 37.76, longitude: -122.43 } };
const WITHOUT_DIALOG = expect.objectContaining({ mayShowUserSettingsDialog: false });

beforeEach(() => jest.resetAllMocks());

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('the system response %j is %s', async (response, expected) => {
  Location.getForegroundPermissionsAsync.mockResolvedValue(response);
  expect(await locationService.getPermission()).toBe(expected);
});

test('a recent position is used without waiting for a fix', async () => {
  Location.getLastKnownPositionAsync.mockResolvedValue(POSITION);
  expect(await locationService.getPosition()).toEqual({ lat: 37.76, lng: -122.43 });
  expect(Location.getCurrentPositionAsync).not.toHaveBeenCalled();
});

test('reading the position opens no system dialog', async () => {
  Location.getCurrentPositionAsync.mockResolvedValue(POSITION);
  await locationService.getPosition();
  expect(Location.getCurrentPositionAsync).toHaveBeenCalledWith(WITHOUT_DIALOG);
});

test('watching the position opens no system dialog', async () => {
  await locationService.watchPosition(jest.fn());
  expect(Location.watchPositionAsync).toHaveBeenCalledWith(WITHOUT_DIALOG, expect.any(Function));
});

test('a request offers to turn location services on, and stays granted when the user declines', async () => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  Location.enableNetworkProviderAsync.mockRejectedValue(new Error('Unsatisfied device settings.'));
  expect(await locationService.requestPermission()).toBe('granted');
  expect(Location.enableNetworkProviderAsync).toHaveBeenCalled();
});

test('a refused request makes no further offer', async () => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: false });
  await locationService.requestPermission();
  expect(Location.enableNetworkProviderAsync).not.toHaveBeenCalled();
});

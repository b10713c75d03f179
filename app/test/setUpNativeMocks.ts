import 'react-native-gesture-handler/jestSetup';
import 'react-native-unistyles/mocks';
import '../src/theme/configureTheme';
import '../src/i18n';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { notifyManager, onlineManager } from '@tanstack/react-query';
import { act, configure } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { setUpTests } from 'react-native-reanimated';
import { useCurrentUserStore } from '../src/services/currentUser';
import { unloadStoredState } from '../src/services/storedState';

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@gorhom/bottom-sheet', () => ({ __esModule: true, ...require('@gorhom/bottom-sheet/mock') }));
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));

// FlashList's own jestSetup mocks an export that no longer exists; only the measurements need a stand-in.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 100 }),
}));

setUpTests();
// The default of one second is shorter than a first render on a busy machine.
configure({ asyncUtilTimeout: 10_000 });
// TanStack Query and FlashList update state from timers, which can fire between a test's `act` calls.
notifyManager.setNotifyFunction((notify) => void act(notify));
const scheduleFrame = global.requestAnimationFrame;
global.requestAnimationFrame = (callback) => scheduleFrame((time) => act(() => void callback(time)));

beforeEach(async () => {
  // The preset's window has a font scale of 2.
  Dimensions.set({ window: { width: 390, height: 844, scale: 2, fontScale: 1 } });
  await AsyncStorage.clear();
  unloadStoredState();
  useCurrentUserStore.setState({ userId: null });
  onlineManager.setOnline(true);
});

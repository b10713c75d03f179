import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { getAuth, signOut } from 'firebase/auth';
import { disableNetwork, enableNetwork } from 'firebase/firestore';
import { AppState, DeviceEventEmitter, Linking, Platform } from 'react-native';
import { createTestUser } from './test/signInTestUser';
import './index';

// The production entry, navigation, platform services, Firebase Auth and the callable client are real.
// The native modules, Firestore's connection and `fetch` are not.
jest.mock('./generated/map.html', () => 1, { virtual: true });
jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('expo-constants', () => ({
  expoConfig: {
    extra: {
      firebase: { apiKey: 'test-key', projectId: 'demo-kinroam' },
      functionsBaseUrl: 'https://functions.test',
    },
  },
}));
jest.mock('expo-asset', () => ({
  Asset: {
    fromModule: () => ({
      async downloadAsync() {
        const { File, Paths } = require('expo-file-system');
        const file = new File(Paths.cache, 'map.html');
        file.write('<html>Map page</html>');
        return { localUri: file.uri };
      },
    }),
  },
}));
jest.mock('expo-font', () => ({ useFonts: () => [true, null] }));
jest.mock('expo-location', () => ({
  Accuracy: {},
  getForegroundPermissionsAsync: async () => ({ granted: false, canAskAgain: true }),
}));
jest.mock('expo-splash-screen', () => ({ hide: jest.fn(), preventAutoHideAsync: jest.fn() }));
jest.mock('react-native-webview', () => ({
  WebView: ({ source }) => require('react').createElement('WebView', { testID: 'webView', source }),
}));
jest.mock('firebase/firestore', () => ({
  ...jest.requireActual('firebase/firestore'),
  disableNetwork: jest.fn(),
  enableNetwork: jest.fn(),
  onSnapshot: () => () => {},
}));

const [[Root]] = registerRootComponent.mock.calls;
const USER = createTestUser();
const RESPONSES = {
  'accounts:signInWithPassword': {
    localId: USER.id,
    idToken: 'id-token',
    refreshToken: 'refresh-token',
    expiresIn: '3600',
  },
  'accounts:lookup': { users: [{ localId: USER.id, email: USER.email, emailVerified: true }] },
  ensureUser: { result: USER },
};

const testOnAndroid = Platform.OS === 'android' ? test : () => {};

async function respondToRequest(url) {
  const body = RESPONSES[new URL(url).pathname.split('/').at(-1)];
  if (body === undefined) throw new TypeError(`No test response for ${url}.`);
  return { ok: true, status: 200, json: async () => body };
}

async function pressButton(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
  await act(async () => {});
}

async function launchAsGuest() {
  render(<Root />);
  await pressButton('Look around as a guest');
}

async function launchAndSignIn() {
  render(<Root />);
  await pressButton('Sign in');
  fireEvent.changeText(screen.getByLabelText('E-mail'), USER.email);
  fireEvent.changeText(screen.getByLabelText('Password'), 'playground');
  await pressButton('Sign in');
  await screen.findByRole('tab', { name: 'Map' });
}

const emitEvent = (addEventListener, event) =>
  act(async () => addEventListener.mock.calls.forEach((args) => args.at(-1)(event)));
const pressAndroidBack = () => act(async () => DeviceEventEmitter.emit('hardwareBackPress'));

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  global.fetch = respondToRequest;
});

afterEach(async () => {
  await signOut(getAuth());
  jest.useRealTimers();
});

test('a first launch replaces the splash screen with Welcome, and loads no map', async () => {
  render(<Root />);
  expect(await screen.findByText('Places your children will love')).toBeOnTheScreen();
  expect(hideSplashScreen).toHaveBeenCalled();
  expect(screen.queryByTestId('webView', { includeHiddenElements: true })).toBeNull();
});

test('a guest gets the bundled map page in a WebView', async () => {
  await launchAsGuest();
  expect((await screen.findByTestId('webView')).props.source.html).toBe('<html>Map page</html>');
});

test('Firebase Auth keeps the session in AsyncStorage', async () => {
  await launchAndSignIn();
  const storedAccount = await AsyncStorage.getItem('firebase:authUser:test-key:[DEFAULT]');
  expect(JSON.parse(storedAccount).uid).toBe(USER.id);
});

test.each(['For you', 'Trips', 'Community', 'Profile'])('a member opens the tab %s', async (name) => {
  await launchAndSignIn();
  await pressButton(name, 'tab');
  expect(await screen.findByRole('heading', { name })).toBeOnTheScreen();
});

describe('a link', () => {
  test('opens its screen at launch, also when the system takes a second to report it', async () => {
    Linking.getInitialURL.mockImplementationOnce(
      () => new Promise((resolve) => setTimeout(resolve, 1_000, 'kinroam://sign-in-link?token=short')),
    );
    render(<Root />);
    expect(await screen.findByText(/Part of this link is missing/)).toBeOnTheScreen();
  });

  test('on a first launch leaves a working map beneath its screen', async () => {
    Linking.getInitialURL.mockResolvedValueOnce('kinroam://rules');
    render(<Root />);
    await pressButton('Back');
    expect(await screen.findByTestId('webView')).toBeOnTheScreen();
  });

  test('opens its screen while the app runs', async () => {
    await launchAsGuest();
    await emitEvent(Linking.addEventListener, { url: 'kinroam://trips' });
    expect(await screen.findByText('Plan days out and holidays')).toBeOnTheScreen();
  });

  test('with an unknown path changes nothing', async () => {
    await launchAsGuest();
    await emitEvent(Linking.addEventListener, { url: 'kinroam://nowhere' });
    expect(screen.getByRole('tab', { name: 'Map' })).toBeSelected();
  });
});

describe('Android’s Back button', () => {
  testOnAndroid('leads from Welcome to a working map', async () => {
    render(<Root />);
    await screen.findByText('Places your children will love');
    await pressAndroidBack();
    expect(await screen.findByTestId('webView')).toBeOnTheScreen();
  });

  testOnAndroid('leads from another tab to the map', async () => {
    await launchAsGuest();
    await pressButton('Trips', 'tab');
    await pressAndroidBack();
    expect(screen.getByRole('tab', { name: 'Map' })).toBeSelected();
  });

  testOnAndroid('closes a sheet', async () => {
    await launchAsGuest();
    await pressButton('Filters');
    expect(screen.getByText('Kind of place', { includeHiddenElements: true })).toBeOnTheScreen();
    await pressAndroidBack();
    expect(screen.queryByText('Kind of place', { includeHiddenElements: true })).toBeNull();
  });
});

test('Firestore follows the connection without waiting for its backoff', async () => {
  await launchAsGuest();
  await emitEvent(NetInfo.addEventListener, { isConnected: false });
  expect([disableNetwork.mock.calls.length, enableNetwork.mock.calls.length]).toEqual([1, 0]);
  await emitEvent(NetInfo.addEventListener, { isConnected: true });
  expect(enableNetwork).toHaveBeenCalledTimes(1);
});

test('a resume reads the connection state again', async () => {
  await launchAsGuest();
  await emitEvent(AppState.addEventListener, 'active');
  await waitFor(() => expect(NetInfo.refresh).toHaveBeenCalledTimes(1));
});

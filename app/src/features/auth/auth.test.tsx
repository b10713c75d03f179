import { OperationError } from '@kinroam/domain/callable';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { signInWithCustomToken, signInWithEmailAndPassword, signOut } from 'firebase/auth';
import { onSnapshot } from 'firebase/firestore';
import { Linking, Text } from 'react-native';
import { z } from 'zod';
import {
  createTestServices,
  renderHookWithServices,
  renderWithServices,
} from '../../../test/renderWithServices';
import { signInTestUser } from '../../../test/signInTestUser';
import { Button } from '../../components/Button';
import { ServicesContext } from '../../services/services';
import { getUserStorageKey, readStoredValue, writeStoredValue } from '../../services/storage';
import { AccessSheet } from './AccessSheet';
import { useAccessPromptStore } from './accessPromptStore';
import { FIREBASE_REQUEST_TIMEOUT_MS } from './runFirebaseRequest';
import { authScreens } from './screens';
import { changeSessionUser, signOutUser, storeUser, useSessionStore } from './sessionStore';
import { SignInScreen } from './SignInScreen';
import { useGatedAction } from './useGatedAction';
import { useUserDocumentSync } from './useUserDocumentSync';

jest.mock('firebase/auth', () => ({
  signInWithCustomToken: jest.fn(async () => {}),
  signInWithEmailAndPassword: jest.fn(),
  signOut: jest.fn(),
}));
jest.mock('firebase/firestore', () => ({ doc: jest.fn(), onSnapshot: jest.fn(() => jest.fn()) }));

afterEach(() => jest.useRealTimers());

test('a slow sign-in shows the cause and keeps the form', async () => {
  jest.useFakeTimers();
  signInWithEmailAndPassword.mockReturnValue(new Promise(() => {}));
  renderWithServices(<SignInScreen />, { routeParams: { mode: 'signIn' } });
  fireEvent.changeText(screen.getByLabelText('E-mail'), 'ana@kinroam.test');
  fireEvent.changeText(screen.getByLabelText('Password'), 'playground');
  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
  await waitFor(() => expect(signInWithEmailAndPassword).toHaveBeenCalled());
  await act(() => jest.advanceTimersByTimeAsync(FIREBASE_REQUEST_TIMEOUT_MS));

  expect(await screen.findByText(/taking too long/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Password')).toHaveDisplayValue('playground');
});

describe('a link that arrives while the app is open', () => {
  const Stack = createNativeStackNavigator();
  const TOKEN = 'a'.repeat(43);

  async function openLink(url, redeemSignInLink) {
    const user = await signInTestUser();
    const addEventListener = jest.spyOn(Linking, 'addEventListener');
    const auth = { authStateReady: async () => {} };
    const services = createTestServices({ auth, functions: { redeemSignInLink, ensureUser: () => user } });
    const timerlessOptions = { gcTime: Infinity };
    const queryClient = new QueryClient({
      defaultOptions: { queries: timerlessOptions, mutations: timerlessOptions },
    });
    const screens = Object.fromEntries(
      authScreens.filter(({ path }) => path).map(({ name, path }) => [name, path]),
    );
    render(
      <ServicesContext value={services}>
        <QueryClientProvider client={queryClient}>
          <NavigationContainer
            linking={{ prefixes: ['kinroam://'], config: { initialRouteName: 'Tabs', screens } }}
          >
            <Stack.Navigator>
              <Stack.Screen name="Tabs">{() => <Text>Map</Text>}</Stack.Screen>
              {authScreens.map(({ name, component }) => (
                <Stack.Screen key={name} name={name} component={component} />
              ))}
            </Stack.Navigator>
          </NavigationContainer>
        </QueryClientProvider>
      </ServicesContext>,
    );
    await screen.findByText('Map');
    const [, handleUrl] = addEventListener.mock.calls.at(-1);
    await act(async () => handleUrl({ url }));
  }

  test('signs in and opens the screen for its purpose', async () => {
    const redemption = { customToken: 'custom', purpose: 'reset_password', wasPasswordRevoked: false };
    await openLink(`kinroam://sign-in-link?token=${TOKEN}`, () => redemption);
    expect(await screen.findByLabelText('New password')).toBeOnTheScreen();
    expect(signInWithCustomToken).toHaveBeenCalledWith(expect.anything(), 'custom');
  });

  test.each([
    ['sign_in_link_expired', 'Send a new link'],
    ['sign_in_link_address_mismatch', /sign out first/],
    ['unreachable', 'Retry'],
  ])('offers a way on after %s', async (reason, expectedText) => {
    await openLink(`kinroam://sign-in-link?token=${TOKEN}`, () =>
      Promise.reject(new OperationError(reason, 'Refused.')),
    );
    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test('says when its token is cut short', async () => {
    await openLink('kinroam://sign-in-link?token=abc');
    expect(await screen.findByText(/Part of this link is missing/)).toBeOnTheScreen();
  });
});

describe('useGatedAction', () => {
  function PostButton({ action }) {
    return (
      <>
        <Button label="Post" onPress={useGatedAction('poster', 'Sign in to post', action)} />
        <AccessSheet />
      </>
    );
  }

  beforeEach(() => useAccessPromptStore.setState({ prompt: null }));

  test.each([
    ['pending', 'Awaiting approval'],
    ['warned', 'A message from the moderators'],
    ['suspended', 'Account suspended'],
    [null, 'Finish setting up'],
  ])('explains status %s and does not run the action', async (memberStatus, expectedText) => {
    const action = jest.fn();
    await signInTestUser({ memberStatus });
    renderWithServices(<PostButton action={action} />);
    fireEvent.press(screen.getByRole('button', { name: 'Post' }));
    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    expect(action).not.toHaveBeenCalled();
  });
});

describe('a snapshot without the user document', () => {
  function subscribeToUser(user) {
    signOut.mockClear();
    renderHookWithServices(useUserDocumentSync, {
      auth: { currentUser: { uid: user.id } },
      functions: { ensureUser: () => user },
    });
    const [, , handleSnapshot] = onSnapshot.mock.calls.at(-1);
    return () => act(async () => handleSnapshot({ metadata: { fromCache: false }, exists: () => false }));
  }

  test('ends the session of a deleted account', async () => {
    const deliverSnapshot = subscribeToUser(await signInTestUser());
    await deliverSnapshot();
    expect(signOut).toHaveBeenCalled();
  });

  test('keeps the session when it arrives after the reply to a sign-up', async () => {
    const user = await signInTestUser();
    useSessionStore.setState({ user: null });
    const deliverSnapshot = subscribeToUser(user);
    storeUser(user);
    await deliverSnapshot();
    expect(signOut).not.toHaveBeenCalled();
  });
});

describe('after a session has expired', () => {
  const QUEUE_KEY = getUserStorageKey('ana', 'queue');

  test.each([
    ['the same user finds their unsynced edits', 'ana', 'edit'],
    ['another user’s sign-in deletes them', 'ben', null],
  ])('%s', async (_description, nextUserId, expectedValue) => {
    await changeSessionUser('ana');
    await writeStoredValue(QUEUE_KEY, 'edit');
    await changeSessionUser(null);
    await changeSessionUser(nextUserId);
    expect(await readStoredValue(QUEUE_KEY, z.string())).toBe(expectedValue);
  });
});

test('sign-out deletes what the user stored as a guest before signing in', async () => {
  const searchesKey = getUserStorageKey(null, 'searches');
  await changeSessionUser('ana');
  await writeStoredValue(searchesKey, 'Home street');
  await signOutUser({});
  await changeSessionUser(null);
  expect(await readStoredValue(searchesKey, z.string())).toBeNull();
});

import { OperationError } from '@kinroam/domain/callable';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClientProvider } from '@tanstack/react-query';
import { render, renderHook } from '@testing-library/react-native';
import { createQueryClient } from '../src/services/queryClient';
import { ServicesContext } from '../src/services/services';

const Stack = createNativeStackNavigator();

/** `functions` maps callable names to handlers; any other callable is unreachable. */
export function createTestServices({ functions = {}, platform = {}, ...overrides } = {}) {
  return {
    config: { functionsBaseUrl: 'https://functions.test' },
    callFunction: jest.fn(async (contract, request) => {
      const handleRequest = functions[contract.name];
      if (!handleRequest) throw new OperationError('unreachable', `No test handler for ${contract.name}.`);
      return contract.response.parse(await handleRequest(contract.request.parse(request)));
    }),
    platform: {
      links: {
        openUrl: jest.fn(async () => {}),
        openSettings: jest.fn(),
        isGoogleMapsInstalled: async () => true,
      },
      location: {
        getPermission: async () => 'denied',
        requestPermission: async () => 'denied',
        getPosition: () => Promise.reject(new Error('The location permission is denied.')),
      },
      sharing: { shareText: jest.fn(async () => {}), shareFile: jest.fn(async () => {}) },
      ...platform,
    },
    ...overrides,
  };
}

function createWrapper(services) {
  const queryClient = createQueryClient();
  // A finite gcTime leaves timers that keep Jest from exiting.
  const { mutations, queries } = queryClient.getDefaultOptions();
  queryClient.setDefaultOptions({
    queries: { ...queries, gcTime: Infinity },
    mutations: { ...mutations, gcTime: Infinity },
  });
  return function Wrapper({ children }) {
    return (
      <ServicesContext value={services}>
        <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
      </ServicesContext>
    );
  };
}

/** Renders `element` as the only screen of a stack, with `routeParams`. */
export function renderWithServices(element, { routeParams, ...serviceOptions } = {}) {
  const services = createTestServices(serviceOptions);
  render(
    <NavigationContainer>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Test" initialParams={routeParams}>
          {() => element}
        </Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>,
    { wrapper: createWrapper(services) },
  );
  return services;
}

export function renderHookWithServices(useHook, serviceOptions) {
  const services = createTestServices(serviceOptions);
  return { services, ...renderHook(useHook, { wrapper: createWrapper(services) }) };
}

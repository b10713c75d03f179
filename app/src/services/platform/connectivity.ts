import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

export interface ConnectivityService {
  /** Calls `listener` with the current state and on every change. Returns the function that unsubscribes. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

export function createConnectivityService(): ConnectivityService {
  // The default reachability check polls a third-party host.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    subscribe(listener) {
      const unsubscribe = NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
      // iOS sends no network event to an app in the background.
      const appStateSubscription = AppState.addEventListener('change', (state) => {
        if (state === 'active') NetInfo.refresh().catch(console.warn);
      });
      return () => {
        unsubscribe();
        appStateSubscription.remove();
      };
    },
  };
}

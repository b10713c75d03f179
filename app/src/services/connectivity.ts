import { focusManager, onlineManager } from '@tanstack/react-query';
import { disableNetwork, enableNetwork, type Firestore } from 'firebase/firestore';
import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import type { ConnectivityService } from './platform/connectivity';

/** Feeds connectivity and app resume to TanStack Query, whose `onlineManager` holds the online state. */
export function useConnectivitySync(connectivity: ConnectivityService, firestore: Firestore): void {
  // On React Native, Firestore gets no connectivity events and would reconnect only after a backoff of up to 90 s.
  useEffect(
    () =>
      onlineManager.subscribe(
        (isOnline) => void (isOnline ? enableNetwork(firestore) : disableNetwork(firestore)),
      ),
    [firestore],
  );

  useEffect(() => connectivity.subscribe((isOnline) => onlineManager.setOnline(isOnline)), [connectivity]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      focusManager.setFocused(state === 'active');
    });
    return () => subscription.remove();
  }, []);
}

export function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}

import type { ConnectivityService } from '@kinroam/app/src/services/platform/connectivity';

export const browserConnectivityService: ConnectivityService = {
  subscribe(listener) {
    const controller = new AbortController();
    for (const eventName of ['online', 'offline']) {
      window.addEventListener(eventName, () => listener(navigator.onLine), { signal: controller.signal });
    }
    listener(navigator.onLine);
    return () => controller.abort();
  },
};

import './i18n';
import { QueryClientProvider } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { AppFrame } from './components/AppFrame';
import { SessionProvider } from './features/auth/SessionProvider';
import { BackgroundTasks } from './navigation/BackgroundTasks';
import { RootNavigator } from './navigation/RootNavigator';
import { useConnectivitySync } from './services/connectivity';
import { createQueryClient } from './services/queryClient';
import { ServicesContext, type Services } from './services/services';

export function App({ services }: { services: Services }): ReactElement {
  const [queryClient] = useState(createQueryClient);
  useConnectivitySync(services.platform.connectivity, services.firestore);

  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>
        <AppFrame>
          <SessionProvider>
            <BackgroundTasks />
            <RootNavigator />
          </SessionProvider>
        </AppFrame>
      </QueryClientProvider>
    </ServicesContext>
  );
}

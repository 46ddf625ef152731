import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { createQueryClient, RepositoriesContext } from '@/data/queryClient';
import { type Services, ServicesContext } from '@/services/services';
import { AppShell } from '@/shell/AppShell';
import { LaunchGate } from '@/shell/LaunchGate';
import { createRepositories } from '@/storage/repositories';

export const App = ({ services }: { services: Services }): ReactNode => {
  const [queryClient] = useState(createQueryClient);
  const [repositories] = useState(() => createRepositories(services));

  return (
    <ServicesContext value={services}>
      <RepositoriesContext value={repositories}>
        <QueryClientProvider client={queryClient}>
          <GestureHandlerRootView>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
              <KeyboardProvider>
                <LaunchGate>
                  <AppShell />
                </LaunchGate>
              </KeyboardProvider>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </QueryClientProvider>
      </RepositoriesContext>
    </ServicesContext>
  );
};

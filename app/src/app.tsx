import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { StatusBar } from 'expo-status-bar';
import { Provider as StoreProvider } from 'jotai';
import { useState, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { createPersistOptions } from './api/offline-cache';
import { useConnectivityMonitor } from './api/use-connectivity-monitor';
import { useForegroundRefresh } from './api/use-foreground-refresh';
import { useDraftImageCleanup } from './features/media/use-draft-image-cleanup';
import { usePushRegistration } from './features/notifications/use-push-registration';
import { RootNavigator } from './navigation/root-navigator';
import { ServicesContext, type Services } from './services-context';

function BackgroundTasks(): null {
  useConnectivityMonitor();
  useDraftImageCleanup();
  useForegroundRefresh();
  usePushRegistration();
  return null;
}

export function App({ services }: { services: Services }): ReactNode {
  const [persistOptions] = useState(() => createPersistOptions(services.storage, services.store));
  const markRestoredDataStale = (): void => void services.queryClient.invalidateQueries({ refetchType: 'none' });

  return (
    <ServicesContext value={services}>
      <StoreProvider store={services.store}>
        <I18nextProvider i18n={services.i18n}>
          <PersistQueryClientProvider
            client={services.queryClient}
            persistOptions={persistOptions}
            onSuccess={markRestoredDataStale}
          >
            <GestureHandlerRootView>
              <SafeAreaProvider initialMetrics={initialWindowMetrics}>
                <KeyboardProvider>
                  <StatusBar style="light" />
                  <BackgroundTasks />
                  <RootNavigator />
                </KeyboardProvider>
              </SafeAreaProvider>
            </GestureHandlerRootView>
          </PersistQueryClientProvider>
        </I18nextProvider>
      </StoreProvider>
    </ServicesContext>
  );
}

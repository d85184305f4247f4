import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { AppearanceProvider } from './components/AppearanceProvider';
import { ErrorBoundary } from './components/ErrorBoundary';
import { StartupGate } from './components/StartupGate';
import { AdaptersContext } from './hooks/useAdapters';
import { ServicesContext } from './hooks/useServices';
import { RootNavigator } from './navigation/RootNavigator';
import type { PlatformAdapters } from './platform/platformAdapters';
import { createServices } from './services/createServices';

export function App({ adapters }: { adapters: PlatformAdapters }): ReactElement {
  const [services] = useState(() => createServices(adapters));
  useEffect(() => () => void services.auth.closeUserServices(), [services]);

  return (
    <AdaptersContext value={adapters}>
      <ServicesContext value={services}>
        <I18nextProvider i18n={services.i18n}>
          <GestureHandlerRootView>
            <SafeAreaProvider>
              <KeyboardProvider>
                <AppearanceProvider>
                  <StatusBar style="light" />
                  <ErrorBoundary>
                    <StartupGate>
                      <RootNavigator />
                    </StartupGate>
                  </ErrorBoundary>
                </AppearanceProvider>
              </KeyboardProvider>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </I18nextProvider>
      </ServicesContext>
    </AdaptersContext>
  );
}

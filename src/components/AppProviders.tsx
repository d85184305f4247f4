import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { AdaptersContext } from '../hooks/useAdapters';
import { ServicesContext } from '../hooks/useServices';
import type { PlatformAdapters } from '../platform/platformAdapters';
import type { Services } from '../services/createServices';
import { requestScannerFocus } from '../stores/scannerStore';
import { AppearanceProvider } from './AppearanceProvider';
import { ErrorBoundary } from './ErrorBoundary';
import { StartupGate } from './StartupGate';

interface AppProvidersProps {
  adapters: PlatformAdapters;
  services: Services;
  children: ReactNode;
}

export function AppProviders({ adapters, services, children }: AppProvidersProps): ReactElement {
  return (
    <AdaptersContext value={adapters}>
      <ServicesContext value={services}>
        <I18nextProvider i18n={services.i18n}>
          <GestureHandlerRootView
            // A tap or a scroll can blur the hardware scanner's input.
            onTouchEnd={requestScannerFocus}
            onTouchCancel={requestScannerFocus}
          >
            <SafeAreaProvider>
              <KeyboardProvider>
                <AppearanceProvider>
                  <StatusBar style="light" />
                  <ErrorBoundary>
                    <StartupGate>{children}</StartupGate>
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

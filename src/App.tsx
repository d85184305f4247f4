import { Poppins_400Regular } from '@expo-google-fonts/poppins/400Regular';
import { Poppins_500Medium } from '@expo-google-fonts/poppins/500Medium';
import { Poppins_600SemiBold } from '@expo-google-fonts/poppins/600SemiBold';
import { Poppins_700Bold } from '@expo-google-fonts/poppins/700Bold';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { Mark } from './components/Mark';
import { OverlayProvider } from './components/overlays/OverlayProvider';
import { AdaptersContext } from './hooks/useAdapters';
import { createI18n } from './i18n/createI18n';
import type { PlatformAdapters } from './platform/platformAdapters';

const FONT_ASSETS = { Poppins_400Regular, Poppins_500Medium, Poppins_600SemiBold, Poppins_700Bold };

export function App({ adapters }: { adapters: PlatformAdapters }): ReactElement | null {
  const [i18n] = useState(createI18n);
  const [areFontsLoaded] = useFonts(FONT_ASSETS);
  if (!areFontsLoaded) return null;
  return (
    <SafeAreaProvider>
      <KeyboardProvider>
        <I18nextProvider i18n={i18n}>
          <AdaptersContext value={adapters}>
            <StatusBar style="light" />
            <OverlayProvider>
              <Mark size={96} />
            </OverlayProvider>
          </AdaptersContext>
        </I18nextProvider>
      </KeyboardProvider>
    </SafeAreaProvider>
  );
}

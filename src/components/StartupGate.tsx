import { Poppins_400Regular } from '@expo-google-fonts/poppins/400Regular';
import { Poppins_500Medium } from '@expo-google-fonts/poppins/500Medium';
import { Poppins_600SemiBold } from '@expo-google-fonts/poppins/600SemiBold';
import { Poppins_700Bold } from '@expo-google-fonts/poppins/700Bold';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { fonts } from '../constants/theme';
import { useServices } from '../hooks/useServices';
import { useTheme } from '../hooks/useTheme';
import { Column } from './layout/Flex';

const FONT_ASSETS = {
  [fonts.regular]: Poppins_400Regular,
  [fonts.medium]: Poppins_500Medium,
  [fonts.semibold]: Poppins_600SemiBold,
  [fonts.bold]: Poppins_700Bold,
};

void SplashScreen.preventAutoHideAsync();

/** Keeps the splash screen up until the fonts are loaded and the last session is restored. */
export function StartupGate({ children }: { children: ReactNode }): ReactElement | null {
  const { auth } = useServices();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const [restoreError, setRestoreError] = useState<unknown>(null);
  const isRestored = useStore(auth.store, (state) => state.isRestored);
  const isReady = isRestored && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isRestored) return;
    auth.restoreSession().catch(setRestoreError);
  }, [auth, isRestored]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (restoreError) throw restoreError;
  if (!isReady) return null;
  return (
    <Column
      gap="none"
      isFlexible
      style={{
        paddingLeft: insets.left,
        paddingRight: insets.right,
        backgroundColor: colors.header,
      }}
    >
      {children}
    </Column>
  );
}

import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { useStore } from 'zustand';

import { darkTheme, lightTheme } from '../constants/theme';
import { useAdapters } from '../hooks/useAdapters';
import { useServices } from '../hooks/useServices';
import { ThemeContext } from '../hooks/useTheme';

/** Provides the theme that the Appearance setting selects, and applies it to native controls. */
export function AppearanceProvider({ children }: { children: ReactNode }): ReactElement {
  const { setColorScheme } = useAdapters();
  const systemScheme = useColorScheme();
  const appearance = useStore(useServices().settings.store, (settings) => settings.appearance);
  useEffect(() => setColorScheme(appearance), [setColorScheme, appearance]);

  const scheme = appearance === 'system' ? systemScheme : appearance;
  return <ThemeContext value={scheme === 'dark' ? darkTheme : lightTheme}>{children}</ThemeContext>;
}

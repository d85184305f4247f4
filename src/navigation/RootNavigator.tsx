import { DefaultTheme, NavigationContainer, type InitialState } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { OverlayProvider } from '../components/overlays/OverlayProvider';
import { UserServicesContext, useServices } from '../hooks/useServices';
import { useTheme } from '../hooks/useTheme';
import { ChoosePasswordScreen } from '../screens/auth/ChoosePasswordScreen';
import { ServerSetupScreen } from '../screens/auth/ServerSetupScreen';
import { SessionExpiredSheet } from '../screens/auth/SessionExpiredSheet';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { SignedInNavigator } from './SignedInNavigator';

function SignedOutScreen(): ReactElement {
  const { auth, settings } = useServices();
  const serverUrl = useStore(settings.store, (state) => state.serverUrl);
  const temporarySignIn = useStore(auth.store, (state) => state.temporarySignIn);
  if (temporarySignIn) return <ChoosePasswordScreen signIn={temporarySignIn} />;
  return serverUrl === null ? <ServerSetupScreen /> : <SignInScreen serverUrl={serverUrl} />;
}

export function RootNavigator({ initialState }: { initialState?: InitialState }): ReactElement {
  const { colors, isDark } = useTheme();
  const userServices = useStore(useServices().auth.store, (state) => state.userServices);
  if (!userServices) return <SignedOutScreen />;

  const navigationTheme = {
    ...DefaultTheme,
    dark: isDark,
    colors: { ...DefaultTheme.colors, background: colors.background },
  };
  return (
    <UserServicesContext value={userServices}>
      <NavigationContainer
        initialState={initialState}
        theme={navigationTheme}
        documentTitle={{ enabled: false }}
      >
        <OverlayProvider>
          <SignedInNavigator />
          <SessionExpiredSheet />
        </OverlayProvider>
      </NavigationContainer>
    </UserServicesContext>
  );
}

import { getFocusedRouteNameFromRoute, StackActions } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactElement } from 'react';

import { ModeAnnouncer } from '../components/connection/ModeAnnouncer';
import { Column, Row } from '../components/layout/Flex';
import { useBreakpoint } from '../hooks/useBreakpoint';
import { NavigationRail } from './NavigationRail';
import { ROUTE_SCREENS, type ModuleParamList } from './registry';
import { TabNavigator } from './TabNavigator';
import type { RootParamList } from './types';

const Stack = createNativeStackNavigator<RootParamList>();

const ROUTE_NAMES = Object.keys(ROUTE_SCREENS) as (keyof ModuleParamList)[];

/** Module screens cover the tabs. The rail is outside the stack, so it stays beside them. */
export function SignedInNavigator(): ReactElement {
  const hasRail = useBreakpoint() === 'expanded';
  return (
    <Stack.Navigator
      // By default iOS 26 goes back on a swipe anywhere, which includes a stroke of a signature.
      screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}
      layout={({
        children,
        state: {
          routes: [tabsRoute],
        },
        navigation,
      }) => (
        <Row gap="none" align="stretch" isFlexible>
          <ModeAnnouncer />
          {hasRail && (
            <NavigationRail
              selectedName={(tabsRoute && getFocusedRouteNameFromRoute(tabsRoute)) ?? 'Home'}
              onSelect={(name) => navigation.dispatch(StackActions.popTo('Tabs', { screen: name }))}
            />
          )}
          <Column gap="none" isFlexible>
            {children}
          </Column>
        </Row>
      )}
    >
      <Stack.Screen name="Tabs" component={TabNavigator} />
      {ROUTE_NAMES.map((name) => (
        <Stack.Screen key={name} name={name} component={ROUTE_SCREENS[name] as ComponentType} />
      ))}
    </Stack.Navigator>
  );
}

import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { useBreakpoint } from '../hooks/useBreakpoint';
import { TabBar } from './TabBar';
import type { TabParamList } from './types';
import { useTabs } from './useTabs';

const Tabs = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactElement {
  const tabs = useTabs();
  const hasRail = useBreakpoint() === 'expanded';
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={({ state, navigation }) =>
        !hasRail && (
          <TabBar
            selectedName={state.routeNames[state.index]}
            onSelect={(name) => navigation.navigate(name)}
          />
        )
      }
    >
      {tabs.map(({ name, screen }) => (
        <Tabs.Screen key={name} name={name} component={screen} />
      ))}
    </Tabs.Navigator>
  );
}

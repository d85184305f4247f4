import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { ErrorBoundary } from '../components/ErrorBoundary';
import { HIDDEN_TAB_BAR_STYLE } from '../components/layout/ListDetailLayout';
import { useBreakpoint } from '../hooks/useBreakpoint';
import { TabBar } from './TabBar';
import type { TabParamList } from './types';
import { useTabs } from './useTabs';

const Tabs = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactElement {
  const tabs = useTabs();
  const hasRail = useBreakpoint() === 'expanded';

  function renderTabBar({
    state,
    descriptors,
    navigation,
  }: BottomTabBarProps): ReactElement | null {
    const route = state.routes[state.index];
    const style = route && descriptors[route.key]?.options.tabBarStyle;
    if (hasRail || style === HIDDEN_TAB_BAR_STYLE) return null;
    return <TabBar selectedName={route?.name} onSelect={(name) => navigation.navigate(name)} />;
  }

  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={renderTabBar}
      // A tab that cannot render must not keep the user from Sync.
      screenLayout={({ children }) => <ErrorBoundary>{children}</ErrorBoundary>}
    >
      {tabs.map(({ name, screen }) => (
        <Tabs.Screen key={name} name={name} component={screen} />
      ))}
    </Tabs.Navigator>
  );
}

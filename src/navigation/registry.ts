import type { ComponentType } from 'react';

import { HomeScreen } from '../screens/home/HomeScreen';
import { MoreScreen } from '../screens/more/MoreScreen';
import { workOrderRoutes, type WorkOrderParamList } from './routes/workOrderRoutes';
import type { RouteScreens, TabName } from './types';

export type ModuleParamList = WorkOrderParamList;

/** All modules share one stack, so any screen can open any other. */
export const ROUTE_SCREENS: RouteScreens<ModuleParamList> = {
  ...workOrderRoutes,
};

/** A tab is shown if it has a screen. `Main` takes its screen from the user's main module. */
export const TAB_SCREENS: Partial<Record<TabName, ComponentType>> = {
  Home: HomeScreen,
  More: MoreScreen,
};

import type { ComponentType } from 'react';

import { HomeScreen } from '../screens/home/HomeScreen';
import { MoreScreen } from '../screens/more/MoreScreen';
import { SyncScreen } from '../screens/sync/SyncScreen';
import { ScanScreen } from '../screens/scan/ScanScreen';
import { workOrderRoutes, type WorkOrderParamList } from './routes/workOrderRoutes';
import type { RouteScreens, TabName } from './types';
import { accountRoutes, type AccountParamList } from './routes/accountRoutes';
import { assetRoutes, type AssetParamList } from './routes/assetRoutes';
import { inventoryRoutes, type InventoryParamList } from './routes/inventoryRoutes';
import { inspectionRoutes, type InspectionParamList } from './routes/inspectionRoutes';
import { purchasingRoutes, type PurchasingParamList } from './routes/purchasingRoutes';
import { assignmentRoutes, type AssignmentParamList } from './routes/assignmentRoutes';
import { attachmentRoutes, type AttachmentParamList } from './routes/attachmentRoutes';
import { reportRoutes, type ReportParamList } from './routes/reportRoutes';

export type ModuleParamList = AccountParamList &
  AssetParamList &
  InventoryParamList &
  InspectionParamList &
  PurchasingParamList &
  AssignmentParamList &
  AttachmentParamList &
  ReportParamList &
  WorkOrderParamList;

/** All modules share one stack, so any screen can open any other. */
export const ROUTE_SCREENS: RouteScreens<ModuleParamList> = {
  ...accountRoutes,
  ...assetRoutes,
  ...inventoryRoutes,
  ...inspectionRoutes,
  ...purchasingRoutes,
  ...assignmentRoutes,
  ...attachmentRoutes,
  ...reportRoutes,
  ...workOrderRoutes,
};

/** A tab is shown if it has a screen. `Main` takes its screen from the user's main module. */
export const TAB_SCREENS: Partial<Record<TabName, ComponentType>> = {
  Home: HomeScreen,
  Scan: ScanScreen,
  Sync: SyncScreen,
  More: MoreScreen,
};

import { accountRoutes, type AccountParamList } from './routes/accountRoutes';
import { assetRoutes, type AssetParamList } from './routes/assetRoutes';
import { assignmentRoutes, type AssignmentParamList } from './routes/assignmentRoutes';
import { attachmentRoutes, type AttachmentParamList } from './routes/attachmentRoutes';
import { inspectionRoutes, type InspectionParamList } from './routes/inspectionRoutes';
import { inventoryRoutes, type InventoryParamList } from './routes/inventoryRoutes';
import { purchasingRoutes, type PurchasingParamList } from './routes/purchasingRoutes';
import { reportRoutes, type ReportParamList } from './routes/reportRoutes';
import { workOrderRoutes, type WorkOrderParamList } from './routes/workOrderRoutes';
import type { RouteScreens } from './types';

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

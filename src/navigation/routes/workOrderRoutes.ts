import type { WorkOrderFilter } from '../../domain/workOrders/listQuery';
import type { WorkOrderTabKey } from '../../screens/workOrders/detail/types';
import { WorkOrderDetailScreen } from '../../screens/workOrders/detail/WorkOrderDetailScreen';
import { LaborFormScreen } from '../../screens/workOrders/labor/LaborFormScreen';
import { FilteredWorkOrdersScreen } from '../../screens/workOrders/list/FilteredWorkOrdersScreen';
import { WorkOrdersScreen } from '../../screens/workOrders/list/WorkOrdersScreen';
import type { RouteScreens } from '../types';

export type WorkOrderParamList = {
  WorkOrders: undefined;
  /** Exactly the work orders that match `filter`, such as those behind a count. */
  FilteredWorkOrders: { title: string; filter: WorkOrderFilter };
  WorkOrderDetail: { woId: string; wonum?: string; tab?: WorkOrderTabKey };
  /** With `localId`, edits that queued entry. */
  LaborForm: { woId: string; localId?: string };
};

export const workOrderRoutes: RouteScreens<WorkOrderParamList> = {
  WorkOrders: WorkOrdersScreen,
  FilteredWorkOrders: FilteredWorkOrdersScreen,
  WorkOrderDetail: WorkOrderDetailScreen,
  LaborForm: LaborFormScreen,
};

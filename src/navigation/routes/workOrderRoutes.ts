import type { Schemas } from '../../api/types';
import type { WorkOrderFilter } from '../../domain/workOrders/listQuery';
import { CompleteWorkScreen } from '../../screens/workOrders/complete/CompleteWorkScreen';
import { FailureFormScreen } from '../../screens/workOrders/complete/FailureFormScreen';
import type { WorkOrderTabKey } from '../../screens/workOrders/detail/types';
import { WorkOrderDetailScreen } from '../../screens/workOrders/detail/WorkOrderDetailScreen';
import { EditWorkOrderScreen } from '../../screens/workOrders/edit/EditWorkOrderScreen';
import { WorkOrderFormScreen } from '../../screens/workOrders/edit/WorkOrderFormScreen';
import { NoteFormScreen } from '../../screens/workOrders/forms/NoteFormScreen';
import { LaborFormScreen } from '../../screens/workOrders/labor/LaborFormScreen';
import { FilteredWorkOrdersScreen } from '../../screens/workOrders/list/FilteredWorkOrdersScreen';
import { WorkOrdersScreen } from '../../screens/workOrders/list/WorkOrdersScreen';
import { StatusFormScreen } from '../../screens/workOrders/status/StatusFormScreen';
import type { RouteScreens } from '../types';

/** With `localId`, the form edits that queued change. */
type FormParams = { woId: string; localId?: string };

export type WorkOrderParamList = {
  WorkOrders: undefined;
  /** Exactly the work orders that match `filter`, such as those behind a count. */
  FilteredWorkOrders: { title: string; filter: WorkOrderFilter; initialSelectedId?: string };
  WorkOrderDetail: { woId: string; wonum?: string; tab?: WorkOrderTabKey };
  /** Creates a work order with these initial values, or edits the queued creation `localId`. */
  WorkOrderForm: {
    assetnum?: string | null;
    location?: string | null;
    parentWoId?: string;
    description?: string;
    localId?: string;
  };
  EditWorkOrder: FormParams;
  StatusForm: FormParams;
  CompleteWork: { woId: string };
  FailureForm: FormParams;
  NoteForm: FormParams;
  /** With `timerWoId`, logs the time on that work order's timer, and removes the timer. */
  LaborForm: FormParams & { correctedEntry?: Schemas['LaborEntry']; timerWoId?: string };
};

export const workOrderRoutes: RouteScreens<WorkOrderParamList> = {
  WorkOrders: WorkOrdersScreen,
  FilteredWorkOrders: FilteredWorkOrdersScreen,
  WorkOrderDetail: WorkOrderDetailScreen,
  WorkOrderForm: WorkOrderFormScreen,
  EditWorkOrder: EditWorkOrderScreen,
  StatusForm: StatusFormScreen,
  CompleteWork: CompleteWorkScreen,
  FailureForm: FailureFormScreen,
  NoteForm: NoteFormScreen,
  LaborForm: LaborFormScreen,
};

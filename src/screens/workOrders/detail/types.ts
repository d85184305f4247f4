import type { WorkOrder } from '../../../api/types';

export type WorkOrderTabKey =
  'main' | 'tasks' | 'safety' | 'labor' | 'materials' | 'meters' | 'attachments' | 'map';

export interface WorkOrderProps {
  workOrder: WorkOrder;
}

export interface WorkOrderTabProps extends WorkOrderProps {
  onSelectTab: (tab: WorkOrderTabKey) => void;
}

import type { WorkOrder } from '../../../api/types';
import { canReportActuals, isFinalStatus } from '../../../domain/workOrders/statusRules';
import { useHasGrant } from '../../../hooks/useProfile';

interface WorkOrderPermissions {
  /** Edit its details, add notes and report its failure. */
  canEdit: boolean;
  /** Log labor and tick tasks. */
  canReport: boolean;
}

export function useWorkOrderPermissions({ status }: WorkOrder): WorkOrderPermissions {
  const canUpdate = useHasGrant('workorders.update');
  return {
    canEdit: canUpdate && !isFinalStatus(status),
    canReport: canUpdate && canReportActuals(status),
  };
}

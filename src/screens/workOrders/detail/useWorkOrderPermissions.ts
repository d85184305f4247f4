import type { WorkOrder } from '../../../api/types';
import {
  canReportActuals,
  isFinalStatus,
  OPEN_STATUSES,
} from '../../../domain/workOrders/statusRules';
import { useHasGrant } from '../../../hooks/useProfile';

interface WorkOrderPermissions {
  /** Edit its details, add notes and report its failure. */
  canEdit: boolean;
  /** Log labor and tick tasks. */
  canReport: boolean;
  canAssign: boolean;
}

export function useWorkOrderPermissions({ status }: WorkOrder): WorkOrderPermissions {
  const canUpdate = useHasGrant('workorders.update');
  const hasAssignGrant = useHasGrant('assignments.assign');
  return {
    canEdit: canUpdate && !isFinalStatus(status),
    canReport: canUpdate && canReportActuals(status),
    canAssign: hasAssignGrant && OPEN_STATUSES.includes(status),
  };
}

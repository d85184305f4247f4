import { useTranslation } from 'react-i18next';

import type { WorkOrderSummary } from '../../../api/types';
import { canReportActuals } from '../../../domain/workOrders/statusRules';
import { useHasGrant } from '../../../hooks/useProfile';
import { useRecord } from '../../../hooks/useRecord';

interface IssueTarget {
  workOrder: WorkOrderSummary | undefined;
  /** Set if the work order's status does not accept materials. */
  statusError: string | undefined;
}

/**
 * Reads the work order `woId`, or its summary for a user who may not read it. `queuedWoId` is the
 * target of the queued issue that the form edits.
 */
export function useIssueTarget(woId: string | null, queuedWoId?: string): IssueTarget {
  const { t } = useTranslation();
  const canReadWorkOrders = useHasGrant('workorders.read');
  const read = useRecord('workOrder', canReadWorkOrders ? woId : null);
  // Offline, only the user's own work orders are stored in full.
  const summaryRead = useRecord('workOrderSummary', !canReadWorkOrders || read.error ? woId : null);
  const workOrder = read.data ?? summaryRead.data;
  // A closed work order still accepts an issue that was made before it closed.
  const isLateIssue = workOrder?.status === 'CLOSE' && woId === queuedWoId;
  const isRefused = workOrder && !canReportActuals(workOrder.status) && !isLateIssue;
  return {
    workOrder,
    statusError: isRefused
      ? t('inventory.form.workOrderNotOpen', { wonum: workOrder.wonum })
      : undefined,
  };
}

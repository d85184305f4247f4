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

/** Reads the work order `woId`, or its summary for a user who may not read it. */
export function useIssueTarget(woId: string | null): IssueTarget {
  const { t } = useTranslation();
  const canReadWorkOrders = useHasGrant('workorders.read');
  const read = useRecord('workOrder', canReadWorkOrders ? woId : null);
  // Offline, only the user's own work orders are stored in full.
  const summaryRead = useRecord('workOrderSummary', !canReadWorkOrders || read.error ? woId : null);
  const workOrder = read.data ?? summaryRead.data;
  const isRefused = workOrder && !canReportActuals(workOrder.status);
  return {
    workOrder,
    statusError: isRefused
      ? t('inventory.form.workOrderNotOpen', { wonum: workOrder.wonum })
      : undefined,
  };
}

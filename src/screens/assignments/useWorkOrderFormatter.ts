import { useTranslation } from 'react-i18next';

import type { WorkOrderSummary } from '../../api/types';
import { useFormatter } from '../../hooks/useFormatter';
import { joinDetails } from '../../i18n/createFormatter';

/** Returns a function that gives a job's number, priority and estimate: "WO-1061 · P2 · 3 h". */
export function useWorkOrderFormatter(): (workOrder: WorkOrderSummary) => string {
  const { t } = useTranslation();
  const { formatHours } = useFormatter();
  return ({ wonum, priority, estimatedHours }) =>
    joinDetails(
      wonum,
      t('assignments.priority', { priority }),
      estimatedHours === null ? t('assignments.noEstimate') : formatHours(estimatedHours),
    );
}

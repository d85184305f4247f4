import type { ReactElement } from 'react';

import type { WorkOrderSummary } from '../../api/types';
import { OPEN_STATUSES } from '../../domain/workOrders/statusRules';
import { useFormatter } from '../../hooks/useFormatter';
import { AppText } from '../AppText';

interface DueTextProps {
  workOrder: WorkOrderSummary;
  isOnHeader?: boolean;
}

/** When open work is due, or when finished work ended. */
export function DueText({ workOrder, isOnHeader }: DueTextProps): ReactElement | null {
  const { formatDay, formatDueDate, isOverdue } = useFormatter();
  const { status, dueDate, dueTime, finishedAt } = workOrder;
  const mutedColor = isOnHeader ? 'onHeaderMuted' : 'muted';

  if (!OPEN_STATUSES.includes(status)) {
    return finishedAt ? (
      <AppText variant="caption" color={mutedColor}>
        {formatDay(finishedAt)}
      </AppText>
    ) : null;
  }
  if (!dueDate) return null;
  const overdueColor = isOnHeader ? 'onHeaderWarning' : 'danger';
  return (
    <AppText variant="captionStrong" color={isOverdue(dueDate) ? overdueColor : mutedColor}>
      {formatDueDate(dueTime ? `${dueDate}T${dueTime}` : dueDate)}
    </AppText>
  );
}

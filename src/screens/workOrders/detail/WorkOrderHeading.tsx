import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../../components/Badge';
import { RecordHeading } from '../../../components/layout/RecordHeading';
import { NotSyncedBadge } from '../../../components/NotSyncedBadge';
import { describePriority } from '../../../components/workOrders/describePriority';
import { DueText } from '../../../components/workOrders/DueText';
import { StatusBadge } from '../../../components/workOrders/StatusBadge';
import type { WorkOrderProps } from './types';

export function WorkOrderHeading({ workOrder }: WorkOrderProps): ReactElement {
  const { t } = useTranslation();
  const { id, description, status, priority } = workOrder;
  return (
    <RecordHeading title={description}>
      <StatusBadge status={status} />
      <Badge {...describePriority(priority, t)} />
      <NotSyncedBadge type="workOrder" id={id} />
      <DueText workOrder={workOrder} isOnHeader />
    </RecordHeading>
  );
}

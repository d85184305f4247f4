import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { DetailRow } from '../../../components/DetailRow';
import { ListCard } from '../../../components/ListCard';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useFormatter } from '../../../hooks/useFormatter';
import { joinDetails } from '../../../i18n/createFormatter';
import type { WorkOrderProps } from '../detail/types';
import { useWorkOrderPermissions } from '../detail/useWorkOrderPermissions';

export function PlanningCard({ workOrder }: WorkOrderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { canAssign } = useWorkOrderPermissions(workOrder);
  const { formatDay, formatHours } = useFormatter();
  const { workType, assignedToName, dueDate, dueTime, scheduledDate, estimatedHours } = workOrder;
  return (
    <ListCard title={t('workOrders.main.planning')}>
      <DetailRow
        label={t('workOrders.main.workType')}
        value={t(`workOrders.workType.${workType}`)}
      />
      <DetailRow
        label={t('workOrders.main.assignedTo')}
        value={assignedToName ?? t('workOrders.main.unassigned')}
      />
      {dueDate && (
        <DetailRow
          label={t('workOrders.main.due')}
          value={joinDetails(formatDay(dueDate), dueTime)}
        />
      )}
      {scheduledDate && (
        <DetailRow label={t('workOrders.main.scheduled')} value={formatDay(scheduledDate)} />
      )}
      {estimatedHours !== null && (
        <DetailRow label={t('workOrders.main.estimate')} value={formatHours(estimatedHours)} />
      )}
      {canAssign && (
        <Button
          variant="text"
          icon={UserRoundPlus}
          label={t(workOrder.assignedTo ? 'assignments.reassign' : 'assignments.assign')}
          onPress={() => navigation.navigate('AssignmentForm', { woId: workOrder.id })}
        />
      )}
    </ListCard>
  );
}

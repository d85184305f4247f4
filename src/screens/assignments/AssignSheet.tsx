import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { WorkOrderSummary } from '../../api/types';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/overlays/Sheet';
import type { Availability } from '../../domain/assignments/availability';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormatter } from '../../hooks/useFormatter';
import { joinDetails } from '../../i18n/createFormatter';
import { AssigneeChooser } from './AssigneeChooser';
import { useWorkOrderFormatter } from './useWorkOrderFormatter';

interface AssignSheetProps {
  workOrder: WorkOrderSummary;
  initialDate: string | null;
  onAssign: (workOrder: WorkOrderSummary, assignee: Availability | null) => unknown;
  onClose: () => void;
}

export function AssignSheet({
  workOrder,
  initialDate,
  onAssign,
  onClose,
}: AssignSheetProps): ReactElement {
  const { id: woId, wonum, description, assetDescription, assignedTo, dueDate } = workOrder;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatDate, formatDueDate, isOverdue } = useFormatter();
  const formatWorkOrder = useWorkOrderFormatter();

  function describeDueDate(date: string): string {
    return isOverdue(date) ? formatDueDate(date) : t('assignments.due', { date: formatDate(date) });
  }

  function openWorkOrder(): void {
    onClose();
    navigation.navigate('WorkOrderDetail', { woId, wonum });
  }

  function chooseAssignee(assignee: Availability | null): void {
    onClose();
    onAssign(workOrder, assignee);
  }

  return (
    <Sheet
      isOpen
      onClose={onClose}
      overline={t(assignedTo ? 'assignments.reassign' : 'assignments.assign')}
      title={description}
      subtitle={joinDetails(
        formatWorkOrder(workOrder),
        dueDate && describeDueDate(dueDate),
        assetDescription,
      )}
      footer={
        <Button variant="outline" label={t('assignments.openWorkOrder')} onPress={openWorkOrder} />
      }
    >
      <AssigneeChooser workOrder={workOrder} initialDate={initialDate} onChoose={chooseAssignee} />
    </Sheet>
  );
}

import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../../api/types';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { ListCard } from '../../../components/ListCard';
import { ProgressBar } from '../../../components/ProgressBar';
import { StateView } from '../../../components/StateView';
import { getTaskProgress } from '../../../domain/workOrders/selectors';
import { useSaveChanges } from '../../../hooks/useSaveChanges';
import { joinDetails } from '../../../i18n/createFormatter';
import { TaskCheckbox } from './TaskCheckbox';
import type { WorkOrderProps } from './types';
import { useWorkOrderPermissions } from './useWorkOrderPermissions';

interface TaskRowProps extends WorkOrderProps {
  task: Schemas['Task'];
  stepNumber: number;
}

function TaskRow({ workOrder, task, stepNumber }: TaskRowProps): ReactElement {
  const { t } = useTranslation();
  const { canReport } = useWorkOrderPermissions(workOrder);
  const { saveChanges } = useSaveChanges();
  const isDone = task.status === 'COMP';

  function toggleTask(): void {
    const kind = isDone ? 'task.reopen' : 'task.complete';
    const payload = { woId: workOrder.id, taskId: task.taskId };
    void saveChanges([{ kind, payload }], { isOneTapAction: true });
  }

  return (
    <TaskCheckbox
      description={task.description}
      subtitle={joinDetails(
        t('workOrders.tasks.step', { number: stepNumber }),
        isDone && t('workOrders.tasks.done'),
      )}
      isDone={isDone}
      onToggle={canReport ? toggleTask : undefined}
    />
  );
}

export function TasksTab({ workOrder }: WorkOrderProps): ReactElement {
  const { t } = useTranslation();
  const { doneCount, count } = getTaskProgress(workOrder);
  if (count === 0) {
    return (
      <StateView
        icon={ListChecks}
        title={t('workOrders.tasks.emptyTitle')}
        advice={t('workOrders.tasks.emptyAdvice')}
      />
    );
  }

  const progressText = t('workOrders.tasks.progress', { doneCount, count });
  return (
    <>
      <Card>
        <AppText variant="cardTitle">{progressText}</AppText>
        <ProgressBar progress={doneCount / count} accessibilityLabel={progressText} />
      </Card>
      <ListCard>
        {workOrder.tasks.map((task, index) => (
          <TaskRow key={task.taskId} workOrder={workOrder} task={task} stepNumber={index + 1} />
        ))}
      </ListCard>
    </>
  );
}

import { xor } from 'es-toolkit/array/xor';
import CheckCheck from 'lucide-react-native/icons/check-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../../api/types';
import { Button } from '../../../components/Button';
import { ListCard } from '../../../components/ListCard';
import { TaskCheckbox } from '../detail/TaskCheckbox';

interface OpenTasksCardProps {
  tasks: Schemas['Task'][];
  doneTaskIds: number[];
  onChange: (doneTaskIds: number[]) => void;
}

export function OpenTasksCard({ tasks, doneTaskIds, onChange }: OpenTasksCardProps): ReactElement {
  const { t } = useTranslation();
  const openCount = tasks.length - doneTaskIds.length;
  return (
    <ListCard title={t('workOrders.completion.openTasks', { count: openCount })}>
      {tasks.map(({ taskId, description }) => (
        <TaskCheckbox
          key={taskId}
          description={description}
          isDone={doneTaskIds.includes(taskId)}
          onToggle={() => onChange(xor(doneTaskIds, [taskId]))}
        />
      ))}
      {tasks.length > 1 && (
        <Button
          variant="text"
          icon={CheckCheck}
          label={t('workOrders.completion.tickAll')}
          isDisabled={openCount === 0}
          onPress={() => onChange(tasks.map(({ taskId }) => taskId))}
        />
      )}
    </ListCard>
  );
}

import Check from 'lucide-react-native/icons/check';
import Circle from 'lucide-react-native/icons/circle';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { ProgressBar } from '../../../components/ProgressBar';
import { StateView } from '../../../components/StateView';
import { getTaskProgress } from '../../../domain/workOrders/statusRules';
import { joinDetails } from '../../../i18n/createFormatter';
import type { WorkOrderProps } from './types';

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
        {workOrder.tasks.map(({ taskId, description, status }, index) => {
          const isDone = status === 'COMP';
          return (
            <ListRow
              key={taskId}
              icon={isDone ? Check : Circle}
              tone={isDone ? 'success' : 'neutral'}
              title={description}
              subtitle={joinDetails(
                t('workOrders.tasks.step', { number: index + 1 }),
                isDone && t('workOrders.tasks.done'),
              )}
            />
          );
        })}
      </ListCard>
    </>
  );
}

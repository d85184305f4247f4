import { sortBy } from 'es-toolkit/array/sortBy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { LaborTimer } from '../../domain/workOrders/laborTimers';
import type { WorkOrderFilter } from '../../domain/workOrders/listQuery';
import { getTaskProgress } from '../../domain/workOrders/selectors';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useLaborTimers } from '../../hooks/useLaborTimer';
import { useHasGrant } from '../../hooks/useProfile';
import { useRecord } from '../../hooks/useRecord';
import { useWorkOrderList } from '../../hooks/useWorkOrderList';
import { joinDetails } from '../../i18n/createFormatter';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Column, Row } from '../layout/Flex';
import { ProgressBar } from '../ProgressBar';
import { SectionLabel } from '../SectionLabel';
import { StatusBadge } from './StatusBadge';
import { TimerBadge } from './TimerBadge';
import { TimerCard } from './TimerCard';

const STARTED_WORK_FILTER: WorkOrderFilter = { mine: true, status: ['INPRG'] };

function JobCard({ woId, timer }: { woId: string; timer?: LaborTimer }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { data: workOrder, error } = useRecord('workOrder', woId);
  if (error && timer) return <TimerCard woId={woId} timer={timer} status={null} />;
  if (!workOrder) return null;

  const { wonum, description, assetDescription, locationDescription, status } = workOrder;
  const { doneCount, count } = getTaskProgress(workOrder);
  const progressText = t('workOrders.timer.taskProgress', { doneCount, count });
  const isPaused = timer?.resumedAt === null;
  return (
    <Card gap="xs" onPress={() => navigation.navigate('WorkOrderDetail', { woId, wonum })}>
      <Row justify="space-between" canWrap>
        <SectionLabel
          title={t(isPaused ? 'workOrders.timer.paused' : 'workOrders.timer.workingNow')}
        />
        {timer ? <TimerBadge timer={timer} /> : <StatusBadge status={status} />}
      </Row>
      <Column gap="none">
        <AppText variant="cardTitle" numberOfLines={2}>
          {description}
        </AppText>
        <AppText variant="caption" color="muted">
          {joinDetails(
            wonum,
            status !== 'INPRG' && t(`workOrderStatus.${status}`),
            assetDescription ?? locationDescription,
          )}
        </AppText>
      </Column>
      {count > 0 && (
        <Row>
          <Column isFlexible>
            <ProgressBar progress={doneCount / count} accessibilityLabel={progressText} />
          </Column>
          <AppText variant="captionStrong" color="muted">
            {progressText}
          </AppText>
        </Row>
      )}
    </Card>
  );
}

function StartedJobCard(): ReactElement | undefined {
  const workOrder = useWorkOrderList(STARTED_WORK_FILTER).data?.[0];
  return workOrder && <JobCard woId={workOrder.id} />;
}

/** A card for each job with a timer, or else for the user's most urgent job in progress, if any. */
export function WorkingNow(): ReactElement | null {
  const timers = Object.entries(useLaborTimers());
  const canWork = useHasGrant('workorders.update');
  if (!canWork) return null;
  if (timers.length === 0) return <StartedJobCard />;

  return (
    <>
      {sortBy(timers, [([, timer]) => timer.resumedAt === null]).map(([woId, timer]) => (
        <JobCard key={woId} woId={woId} timer={timer} />
      ))}
    </>
  );
}

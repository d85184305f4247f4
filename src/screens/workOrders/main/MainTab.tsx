import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { TimerCard } from '../../../components/workOrders/TimerCard';
import { REPAIR_WORK_TYPES } from '../../../domain/workOrders/fieldValues';
import { useLaborTimer } from '../../../hooks/useLaborTimer';
import { WorkOrderReportButton } from '../../reports/WorkOrderReportButton';
import type { WorkOrderTabProps } from '../detail/types';
import { ActionTiles } from './ActionTiles';
import { ActivityCard } from './ActivityCard';
import { FailureCard } from './FailureCard';
import { FollowUpsCard } from './FollowUpsCard';
import { NotesCard } from './NotesCard';
import { PlanningCard } from './PlanningCard';
import { RelatedRecordsCard } from './RelatedRecordsCard';
import { SafetySummary } from './SafetySummary';
import { StatusNotice } from './StatusNotice';

/** The header may truncate a longer description, so the Details card repeats it. */
const MAX_HEADER_DESCRIPTION_LENGTH = 60;

export function MainTab({ workOrder, onSelectTab }: WorkOrderTabProps): ReactElement {
  const { t } = useTranslation();
  const { id, description, longDescription, failureReport, status, workType } = workOrder;
  const { timer } = useLaborTimer(id);
  const isDescriptionLong = description.length > MAX_HEADER_DESCRIPTION_LENGTH;
  const isCompletedRepair = status === 'COMP' && REPAIR_WORK_TYPES.includes(workType);
  const hasFailureCard = isCompletedRepair || Object.values(failureReport).some(Boolean);

  return (
    <>
      {timer && status !== 'INPRG' && <TimerCard woId={id} timer={timer} status={status} />}
      <StatusNotice workOrder={workOrder} />
      <SafetySummary workOrder={workOrder} onPress={() => onSelectTab('safety')} />
      <RelatedRecordsCard workOrder={workOrder} />
      {(isDescriptionLong || Boolean(longDescription)) && (
        <Card title={t('workOrders.main.details')}>
          {isDescriptionLong && (
            <AppText variant="label" selectable>
              {description}
            </AppText>
          )}
          {longDescription ? <AppText selectable>{longDescription}</AppText> : null}
        </Card>
      )}
      <ActionTiles workOrder={workOrder} onSelectTab={onSelectTab} />
      <NotesCard workOrder={workOrder} />
      {hasFailureCard && <FailureCard workOrder={workOrder} />}
      <FollowUpsCard workOrder={workOrder} />
      <PlanningCard workOrder={workOrder} />
      <WorkOrderReportButton workOrder={workOrder} />
      <ActivityCard workOrder={workOrder} />
    </>
  );
}

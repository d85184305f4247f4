import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { WorkOrderSummary } from '../../api/types';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Column, Row } from '../../components/layout/Flex';
import { ReadFallback } from '../../components/ReadFallback';
import { StateView } from '../../components/StateView';
import { useCrewAvailability } from '../../hooks/useAssignments';
import { useFormatter } from '../../hooks/useFormatter';
import { joinDetails } from '../../i18n/createFormatter';
import { Workload } from './Workload';

export interface PersonWorkProps {
  username: string;
  renderWorkOrder: (workOrder: WorkOrderSummary) => ReactElement;
}

function HoursFigure({ label, hours }: { label: string; hours: number }): ReactElement {
  const { formatHours } = useFormatter();
  return (
    <Column accessible gap="none">
      <AppText variant="heading">{formatHours(hours)}</AppText>
      <AppText variant="caption" color="muted">
        {label}
      </AppText>
    </Column>
  );
}

/** The hours and the jobs of one person on `date`. */
export function CrewMemberDay({
  username,
  date,
  renderWorkOrder,
}: PersonWorkProps & { date: string }): ReactElement {
  const { t } = useTranslation();
  const { formatDay } = useFormatter();
  const read = useCrewAvailability(date);
  if (!read.data) return <ReadFallback read={read} />;
  const day = read.data.find(({ member }) => member.id === username);

  return (
    <>
      {day && (
        <Card title={joinDetails(day.member.craft, formatDay(date))} gap="md">
          <Row gap="xxl" canWrap>
            <HoursFigure label={t('assignments.person.shift')} hours={day.shiftHours} />
            {day.absentHours > 0 && (
              <HoursFigure
                label={day.absenceReason ?? t('assignments.availability.absent')}
                hours={day.absentHours}
              />
            )}
            <HoursFigure label={t('assignments.person.assigned')} hours={day.assignedHours} />
          </Row>
          <Workload availability={day} />
        </Card>
      )}
      {day?.workOrders.length ? (
        day.workOrders.map((workOrder) => (
          <Fragment key={workOrder.id}>{renderWorkOrder(workOrder)}</Fragment>
        ))
      ) : (
        <StateView
          icon={CalendarCheck}
          title={t('assignments.person.noWork')}
          advice={t('assignments.person.noWorkAdvice')}
        />
      )}
    </>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { DetailRow } from '../../../components/DetailRow';
import { Column, Row } from '../../../components/layout/Flex';
import { Screen } from '../../../components/layout/Screen';
import { ListCard } from '../../../components/ListCard';
import { NotSyncedBadge } from '../../../components/NotSyncedBadge';
import { SectionLabel } from '../../../components/SectionLabel';
import { formatMeasurement } from '../../../domain/meters/measurements';
import { getFinalReadings } from '../../../domain/routes/progress';
import type { Inspection, InspectionStop } from '../../../domain/routes/types';
import { useFormatter } from '../../../hooks/useFormatter';
import { joinDetails } from '../../../i18n/createFormatter';
import { AnswerRow } from './AnswerRow';
import { InspectionProblems } from './InspectionProblems';
import { InspectionTotals } from './InspectionTotals';
import { StopStatusRow } from './StopStatusRow';

interface StopResultCardProps {
  stop: InspectionStop;
  stopNumber: number;
}

function StopResultCard({ stop, stopNumber }: StopResultCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const time = stop.recordedAt ? formatTime(stop.recordedAt) : undefined;
  return (
    <ListCard>
      <StopStatusRow stop={stop} stopNumber={stopNumber} detail={time} />
      {getFinalReadings(stop).map(({ meterName, description, value, unit, isOutOfRange }) => (
        <DetailRow
          key={meterName}
          label={description}
          value={joinDetails(
            formatMeasurement(value, unit),
            isOutOfRange && t('meters.range.outside'),
          )}
          color={isOutOfRange ? 'danger' : 'text'}
        />
      ))}
      {stop.answers.map((answer) => (
        <AnswerRow key={answer.questionId} target={stop} answer={answer} />
      ))}
    </ListCard>
  );
}

interface InspectionResultsProps {
  inspection: Inspection;
  onRefresh: () => unknown;
  onDone?: () => void;
}

export function InspectionResults({
  inspection,
  onRefresh,
  onDone,
}: InspectionResultsProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const { finishedAt, startedAt } = inspection;

  return (
    <Screen
      title={t('routes.summary.title')}
      actionBar={onDone && <Button label={t('common.done')} onPress={onDone} isFlexible />}
      onRefresh={onRefresh}
    >
      <Column gap="xs">
        <Row justify="space-between" canWrap>
          <AppText variant="sectionLabel" color="accent">
            {t(finishedAt ? 'routes.finished' : 'routes.inProgress')}
          </AppText>
          <NotSyncedBadge type="inspection" id={inspection.id} />
        </Row>
        <AppText role="heading" variant="title">
          {inspection.routeDescription}
        </AppText>
        <AppText variant="caption" color="muted">
          {joinDetails(inspection.performedByName, formatDateTime(finishedAt ?? startedAt))}
        </AppText>
      </Column>
      <InspectionTotals inspection={inspection} />
      <InspectionProblems inspection={inspection} />
      <SectionLabel title={t('routes.detail.stops')} />
      {inspection.stops.map((stop, index) => (
        <StopResultCard key={stop.seq} stop={stop} stopNumber={index + 1} />
      ))}
    </Screen>
  );
}

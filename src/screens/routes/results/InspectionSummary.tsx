import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { CountTile } from '../../../components/CountTile';
import { IconTile } from '../../../components/IconTile';
import { Column, Row } from '../../../components/layout/Flex';
import { Grid } from '../../../components/layout/Grid';
import { buildOutOfRangeRequest } from '../../../components/meters/useReadingPrompts';
import { WorkOrderOffer, type WorkRequest } from '../../../components/meters/WorkOrderOffer';
import { SectionLabel } from '../../../components/SectionLabel';
import { formatMeasurement } from '../../../domain/meters/measurements';
import { countProblems, countStops, getFinalReadings } from '../../../domain/routes/progress';
import type { Inspection, InspectionStop } from '../../../domain/routes/types';
import { joinDetails } from '../../../i18n/createFormatter';
import { buildFailedAnswerRequest, describeAnswer } from '../routeText';

interface ProblemCardProps {
  stop: InspectionStop;
  title: string;
  finding: string;
  request: WorkRequest;
}

function ProblemCard({ stop, title, finding, request }: ProblemCardProps): ReactElement {
  return (
    <Card gap="md">
      <Row gap="md" align="flex-start">
        <IconTile icon={TriangleAlert} tone="danger" />
        <Column gap="none" isFlexible>
          <AppText variant="caption" color="muted">
            {joinDetails(stop.assetnum, stop.description)}
          </AppText>
          <AppText variant="cardTitle">{title}</AppText>
          <AppText color="danger">{finding}</AppText>
        </Column>
      </Row>
      <WorkOrderOffer request={request} />
    </Card>
  );
}

function StopProblems({ stop }: { stop: InspectionStop }): ReactElement {
  const { t } = useTranslation();
  const outOfRangeReadings = getFinalReadings(stop).filter(({ isOutOfRange }) => isOutOfRange);
  const failedAnswers = stop.answers.filter(({ isFailed }) => isFailed);
  return (
    <>
      {outOfRangeReadings.map(({ meterName, description, value, unit }) => (
        <ProblemCard
          key={meterName}
          stop={stop}
          title={description}
          finding={joinDetails(formatMeasurement(value, unit), t('meters.range.outside'))}
          request={buildOutOfRangeRequest({ assetnum: stop.assetnum ?? undefined, description }, t)}
        />
      ))}
      {failedAnswers.map((answer) => (
        <ProblemCard
          key={answer.questionId}
          stop={stop}
          title={answer.text}
          finding={joinDetails(describeAnswer(answer, t), answer.note)}
          request={buildFailedAnswerRequest(stop, answer, t)}
        />
      ))}
    </>
  );
}

/** The totals of an inspection, and each problem with its work order. */
export function InspectionSummary({ inspection }: { inspection: Inspection }): ReactElement {
  const { t } = useTranslation();
  const skippedCount = countStops(inspection, 'skipped');
  const problemCount = countProblems(inspection.stops);
  return (
    <>
      <Grid columnCount={3}>
        <CountTile value={countStops(inspection, 'done')} label={t('routes.stopStatus.done')} />
        <CountTile
          value={skippedCount}
          label={t('routes.stopStatus.skipped')}
          color={skippedCount > 0 ? 'warning' : 'text'}
        />
        <CountTile
          value={problemCount}
          label={t('routes.summary.problems')}
          color={problemCount > 0 ? 'danger' : 'text'}
        />
      </Grid>
      {problemCount > 0 && <SectionLabel title={t('routes.summary.needsAttention')} />}
      {inspection.stops.map((stop) => (
        <StopProblems key={stop.seq} stop={stop} />
      ))}
    </>
  );
}

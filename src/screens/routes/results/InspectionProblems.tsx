import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { IconTile } from '../../../components/IconTile';
import { Column, Row } from '../../../components/layout/Flex';
import { buildOutOfRangeRequest } from '../../../components/meters/meterText';
import { WorkOrderOffer, type WorkRequest } from '../../../components/meters/WorkOrderOffer';
import { SectionLabel } from '../../../components/SectionLabel';
import { formatMeasurement } from '../../../domain/meters/measurements';
import { countProblems, getFinalReadings } from '../../../domain/routes/progress';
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

/** Each failed answer and out-of-range reading, with its work order. */
export function InspectionProblems({
  inspection,
}: {
  inspection: Inspection;
}): ReactElement | null {
  const { t } = useTranslation();
  if (countProblems(inspection.stops) === 0) return null;
  return (
    <>
      <SectionLabel title={t('routes.summary.needsAttention')} />
      {inspection.stops.map((stop) => (
        <StopProblems key={stop.seq} stop={stop} />
      ))}
    </>
  );
}

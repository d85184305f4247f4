import Check from 'lucide-react-native/icons/check';
import Timer from 'lucide-react-native/icons/timer';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { Avatar } from '../../../components/Avatar';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { Column, Row } from '../../../components/layout/Flex';
import { NotSyncedBadge } from '../../../components/NotSyncedBadge';
import { countProblems, countStops } from '../../../domain/routes/progress';
import type { Inspection } from '../../../domain/routes/types';
import { useFormatter } from '../../../hooks/useFormatter';
import { InspectionProgress } from '../InspectionProgress';

interface InspectionCardProps {
  inspection: Inspection;
  isSelected: boolean;
  onPress: () => void;
}

export function InspectionCard({ inspection, ...cardProps }: InspectionCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const { id, performedByName, startedAt, finishedAt } = inspection;
  const problemCount = countProblems(inspection.stops);
  const skippedCount = countStops(inspection, 'skipped');

  return (
    <Card gap="md" {...cardProps}>
      <Row gap="md">
        <Avatar name={performedByName} />
        <Row justify="space-between" isFlexible canWrap>
          <Column gap="none">
            <AppText variant="cardTitle">{formatDateTime(finishedAt ?? startedAt)}</AppText>
            <AppText variant="caption" color="muted">
              {performedByName}
            </AppText>
          </Column>
          <Row canWrap>
            {!finishedAt && <Badge tone="info" icon={Timer} label={t('routes.inProgress')} />}
            {finishedAt && problemCount === 0 && (
              <Badge tone="success" icon={Check} label={t('routes.noProblems')} />
            )}
            {problemCount > 0 && (
              <Badge
                tone="danger"
                icon={TriangleAlert}
                label={t('routes.problemCount', { count: problemCount })}
              />
            )}
            {skippedCount > 0 && (
              <Badge tone="warning" label={t('routes.skippedCount', { count: skippedCount })} />
            )}
            <NotSyncedBadge type="inspection" id={id} />
          </Row>
        </Row>
      </Row>
      {!finishedAt && <InspectionProgress inspection={inspection} />}
    </Card>
  );
}

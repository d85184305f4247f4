import RouteIcon from 'lucide-react-native/icons/route';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { Column, Row } from '../../components/layout/Flex';
import { NotSyncedBadge } from '../../components/NotSyncedBadge';
import { getDueDate } from '../../domain/routes/progress';
import type { Inspection, Route } from '../../domain/routes/types';
import { useAdapters } from '../../hooks/useAdapters';
import { useFormatter } from '../../hooks/useFormatter';
import { useProfile } from '../../hooks/useProfile';
import { InspectionProgress } from './InspectionProgress';
import { describeLastInspection, describeRoute } from './routeText';

function DueBadge({ route }: { route: Route }): ReactElement | null {
  const { t } = useTranslation();
  const { formatDay, formatDueDate, isOverdue } = useFormatter();
  const now = useAdapters().getCurrentTime();
  const dueDate = getDueDate(route, useProfile().site.timeZone, now);
  if (dueDate === null) return null;
  if (isOverdue(dueDate)) return <Badge tone="danger" label={formatDueDate(dueDate)} />;

  const day = formatDay(dueDate);
  return day === formatDay(now.toISOString()) ? (
    <Badge tone="accent" label={t('routes.schedule.dueToday')} />
  ) : (
    <Badge label={t('routes.schedule.next', { day })} />
  );
}

interface RouteCardProps {
  route: Route;
  /** The user's unfinished inspection of `route`. */
  openInspection: Inspection | undefined;
  isSelected: boolean;
  onPress: () => void;
}

export function RouteCard({ route, openInspection, ...cardProps }: RouteCardProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return (
    <Card gap="md" {...cardProps}>
      <Row gap="md">
        <IconTile icon={RouteIcon} tone="accent" />
        <Column gap="none" isFlexible>
          <AppText variant="cardTitle">{route.description}</AppText>
          <AppText variant="caption" color="muted">
            {describeRoute(route, t)}
          </AppText>
        </Column>
      </Row>
      {openInspection && <InspectionProgress inspection={openInspection} />}
      <Row justify="space-between" canWrap>
        <Row canWrap>
          {openInspection ? (
            <Badge tone="info" icon={Timer} label={t('routes.inProgress')} />
          ) : (
            <DueBadge route={route} />
          )}
          <NotSyncedBadge type="route" id={route.id} />
        </Row>
        <AppText variant="caption" color="muted">
          {describeLastInspection(route, formatter, t)}
        </AppText>
      </Row>
    </Card>
  );
}

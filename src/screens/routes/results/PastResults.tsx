import Check from 'lucide-react-native/icons/check';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Timer from 'lucide-react-native/icons/timer';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { Avatar } from '../../../components/Avatar';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { Column, Row } from '../../../components/layout/Flex';
import { PagedList } from '../../../components/lists/PagedList';
import { NotSyncedBadge } from '../../../components/NotSyncedBadge';
import { spacing } from '../../../constants/theme';
import { countProblems, countStops } from '../../../domain/routes/progress';
import type { Inspection } from '../../../domain/routes/types';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useFormatter } from '../../../hooks/useFormatter';
import { usePagedList } from '../../../hooks/usePagedList';
import { createInspectionListSource } from '../../../services/routes/sources';
import { InspectionProgress } from '../InspectionProgress';

function InspectionCard({ inspection }: { inspection: Inspection }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatDateTime } = useFormatter();
  const { id, performedByName, startedAt, finishedAt } = inspection;
  const problemCount = countProblems(inspection.stops);
  const skippedCount = countStops(inspection, 'skipped');

  return (
    <Card gap="md" onPress={() => navigation.navigate('Inspection', { inspectionId: id })}>
      <Row gap="md">
        <Avatar name={performedByName} />
        <Row justify="space-between" isFlexible canWrap>
          <Column gap="none">
            <AppText variant="cardTitle">{formatDateTime(startedAt)}</AppText>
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

export function PastResults({ routeId }: { routeId: string }): ReactElement {
  const { t } = useTranslation();
  const list = usePagedList(useMemo(() => createInspectionListSource({ routeId }), [routeId]));
  return (
    <Column isFlexible style={{ paddingTop: spacing.sm }}>
      <PagedList
        accessibilityLabel={t('routes.detail.results')}
        list={list}
        renderRow={(inspection) => <InspectionCard inspection={inspection} />}
        emptyState={{
          icon: ClipboardList,
          title: t('routes.detail.noResultsTitle'),
          advice: t('routes.detail.noResultsAdvice'),
        }}
      />
    </Column>
  );
}

import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { WorkOrderSummary } from '../../api/types';
import { joinDetails } from '../../i18n/createFormatter';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { Row } from '../layout/Flex';
import { NotSyncedBadge } from '../NotSyncedBadge';
import { describePriority } from './describePriority';
import { DueText } from './DueText';
import { StatusBadge } from './StatusBadge';

interface WorkOrderCardProps {
  workOrder: WorkOrderSummary;
  isSelected?: boolean;
  onPress: () => void;
}

export function WorkOrderCard({
  workOrder,
  isSelected,
  onPress,
}: WorkOrderCardProps): ReactElement {
  return (
    <Card gap="md" isSelected={isSelected} onPress={onPress} style={styles.card}>
      <CardContent workOrder={workOrder} />
    </Card>
  );
}

/** Memoized, because a list renders all its mounted rows again whenever a page loads. */
const CardContent = memo(function CardContent({
  workOrder,
}: Pick<WorkOrderCardProps, 'workOrder'>): ReactElement {
  const assetAndLocation = joinDetails(workOrder.assetDescription, workOrder.locationDescription);

  return (
    <>
      <View style={styles.summary}>
        <Row canWrap>
          <AppText variant="captionStrong" color="muted" style={styles.wonum}>
            {workOrder.wonum}
          </AppText>
          <NotSyncedBadge type="workOrder" id={workOrder.id} />
          <PriorityLabel priority={workOrder.priority} />
        </Row>
        <AppText variant="cardTitle" numberOfLines={2}>
          {workOrder.description}
        </AppText>
        {assetAndLocation !== '' && (
          <AppText variant="caption" color="muted" numberOfLines={2}>
            {assetAndLocation}
          </AppText>
        )}
      </View>
      <Row justify="space-between" canWrap>
        <StatusBadge status={workOrder.status} />
        <DueText workOrder={workOrder} />
      </Row>
    </>
  );
});

/** Memoized, because a recycled row often keeps its priority. */
const PriorityLabel = memo(function PriorityLabel({
  priority,
}: Pick<WorkOrderSummary, 'priority'>): ReactElement {
  const { t } = useTranslation();
  const { icon, tone, label } = describePriority(priority, t);
  return (
    <Row gap="xs">
      <Icon icon={icon} color={tone} size={14} />
      <AppText variant="captionStrong" color={tone}>
        {label}
      </AppText>
    </Row>
  );
});

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: 'space-between', paddingVertical: 14 },
  summary: { gap: 2 },
  wonum: { flexGrow: 1 },
});

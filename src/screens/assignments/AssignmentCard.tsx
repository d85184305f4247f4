import GripVertical from 'lucide-react-native/icons/grip-vertical';
import UserPen from 'lucide-react-native/icons/user-pen';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { WorkOrderSummary } from '../../api/types';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/layout/Flex';
import { NotSyncedBadge } from '../../components/NotSyncedBadge';
import { DueText } from '../../components/workOrders/DueText';
import { StatusBadge } from '../../components/workOrders/StatusBadge';
import { sizes, spacing } from '../../constants/theme';
import { OPEN_STATUSES } from '../../domain/workOrders/statusRules';
import { useFormatter } from '../../hooks/useFormatter';
import { joinDetails } from '../../i18n/createFormatter';
import { useWorkOrderFormatter } from './useWorkOrderFormatter';

export function DragHandle(): ReactElement {
  return (
    <View style={styles.handle}>
      <Icon icon={GripVertical} color="muted" />
    </View>
  );
}

interface AssignmentCardProps {
  workOrder: WorkOrderSummary;
  /** Stretches to the card's height. */
  leading?: ReactNode;
  /** Follows the estimate, in place of the asset's number. */
  detail?: string;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function AssignmentCard({
  workOrder,
  leading,
  detail,
  onPress,
  style,
}: AssignmentCardProps): ReactElement {
  const formatWorkOrder = useWorkOrderFormatter();
  const { isOverdue } = useFormatter();
  const { id, description, status, assignedTo, dueDate } = workOrder;
  const isLate = OPEN_STATUSES.includes(status) && dueDate !== null && isOverdue(dueDate);
  return (
    <Card
      gap="none"
      onPress={onPress}
      style={[styles.card, Boolean(leading) && styles.cardWithLeading, style]}
    >
      {leading}
      <Row gap="md" isFlexible style={styles.content}>
        <Column gap="none" isFlexible>
          <AppText variant="label" numberOfLines={2}>
            {description}
          </AppText>
          <Row canWrap>
            <AppText variant="caption" color="muted">
              {joinDetails(formatWorkOrder(workOrder), detail ?? workOrder.assetnum)}
            </AppText>
            {isLate && <DueText workOrder={workOrder} />}
            {status !== 'APPR' && <StatusBadge status={status} />}
            <NotSyncedBadge type="workOrder" id={id} />
          </Row>
        </Column>
        {onPress && <Icon icon={assignedTo ? UserPen : UserPlus} color="accent" />}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', paddingVertical: 0 },
  cardWithLeading: { paddingLeft: 0 },
  content: { paddingVertical: spacing.md },
  handle: { flexGrow: 1, width: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
});

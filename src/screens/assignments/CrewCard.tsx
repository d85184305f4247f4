import { useCallback, type ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { Column, Row } from '../../components/layout/Flex';
import { spacing } from '../../constants/theme';
import { projectAvailability, type Availability } from '../../domain/assignments/availability';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { createStyles } from '../../hooks/useTheme';
import { joinDetails } from '../../i18n/createFormatter';
import { DayPreview } from './DayPreview';
import type { DragController } from './drag/DragController';
import { useAvailabilityDescriber } from './useAvailabilityDescriber';
import { Workload } from './Workload';

interface CrewCardProps {
  availability: Availability;
  controller: DragController;
  /** `narrow` omits the avatar, and `wide` adds the day's jobs. */
  size: 'narrow' | 'regular' | 'wide';
}

/** A drop target. Under a dragged job, it shows the day as it would be with that job. */
export function CrewCard({ availability, controller, size }: CrewCardProps): ReactElement {
  const { member, date } = availability;
  const { id: username, displayName, craft } = member;
  const styles = useStyles();
  const navigation = useAppNavigation();
  const describeAvailability = useAvailabilityDescriber();
  const draggedWorkOrder = useStore(controller.store, ({ targetId, workOrder }) =>
    targetId === username ? workOrder : null,
  );
  const setView = useCallback(
    (view: View | null) => controller.setTarget(username, view),
    [controller, username],
  );

  return (
    <View ref={setView} style={styles.target}>
      <Card
        accessibilityLabel={joinDetails(
          displayName,
          craft,
          describeAvailability(availability).label,
        )}
        isSelected={draggedWorkOrder !== null}
        onPress={() => navigation.navigate('CrewMember', { username, date })}
        style={[styles.card, draggedWorkOrder && styles.highlighted]}
      >
        <Row style={size !== 'wide' && styles.target}>
          {size !== 'narrow' && <Avatar name={displayName} size={36} />}
          <Column gap="none" isFlexible>
            <AppText variant="control" numberOfLines={2}>
              {displayName}
            </AppText>
            {craft !== null && (
              <AppText variant="caption" color="muted" numberOfLines={1}>
                {craft}
              </AppText>
            )}
          </Column>
        </Row>
        <Workload
          availability={
            draggedWorkOrder ? projectAvailability(availability, draggedWorkOrder) : availability
          }
        />
        {size === 'wide' && <DayPreview availability={availability} />}
      </Card>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  target: { flexGrow: 1 },
  card: { flexGrow: 1, padding: spacing.md - 1 },
  highlighted: {
    padding: spacing.md - 2,
    borderStyle: 'dashed',
    backgroundColor: colors.accentTint,
  },
}));

import { useCallback, type ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Card } from '../../components/Card';
import { spacing } from '../../constants/theme';
import { projectAvailability, type Availability } from '../../domain/assignments/availability';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { createStyles } from '../../hooks/useTheme';
import { joinDetails } from '../../i18n/createFormatter';
import { CrewMemberName } from './CrewMemberName';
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
    <View ref={setView} style={styles.stretched}>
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
        <View style={size !== 'wide' && styles.stretched}>
          <CrewMemberName member={member} hasAvatar={size !== 'narrow'} />
        </View>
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
  stretched: { flexGrow: 1 },
  card: { flexGrow: 1, padding: spacing.md - 1 },
  highlighted: {
    padding: spacing.md - 2,
    borderStyle: 'dashed',
    backgroundColor: colors.accentTint,
  },
}));

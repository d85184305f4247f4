import { useEffect, useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useStore } from 'zustand';

import { radius } from '../../../constants/theme';
import { createStyles } from '../../../hooks/useTheme';
import { DragHandle, AssignmentCard } from '../AssignmentCard';
import type { DragController } from './DragController';
import { RowDrag, type RowDragOptions } from './RowDrag';

interface DraggableCardProps extends RowDragOptions {
  controller: DragController;
  /** The job was dropped, and leaves the list once its assignment is saved. */
  isSaving: boolean;
}

/** A job that leaves a dashed outline in the list while it is dragged. */
export function DraggableCard({
  controller,
  isSaving,
  ...options
}: DraggableCardProps): ReactElement {
  const { workOrder, onPress } = options;
  const styles = useStyles();
  const view = useRef<View>(null);
  const [drag] = useState(() => new RowDrag(controller));
  const isDragged = useStore(controller.store, (state) => state.workOrder?.id === workOrder.id);
  const isHidden = isDragged || isSaving;
  useEffect(() => drag.setOptions(options, view.current));
  useEffect(() => () => drag.endDrag(false), [drag]);

  function handlePress(): void {
    if (!drag.isPressSuppressed() && !isSaving) onPress();
  }

  return (
    <GestureDetector gesture={drag.rowGesture} touchAction="pan-y">
      <View ref={view} collapsable={false} style={[styles.row, isSaving && styles.inert]}>
        {isHidden && <View style={styles.outline} />}
        <View collapsable={false} style={[styles.row, isHidden && styles.hidden]}>
          <AssignmentCard
            workOrder={workOrder}
            onPress={handlePress}
            leading={
              <GestureDetector gesture={drag.handleGesture}>
                <View collapsable={false} testID={`drag-handle-${workOrder.wonum}`}>
                  <DragHandle />
                </View>
              </GestureDetector>
            }
          />
        </View>
      </View>
    </GestureDetector>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { flexGrow: 1 },
  inert: { pointerEvents: 'none' },
  hidden: { opacity: 0 },
  outline: {
    position: 'absolute',
    inset: 0,
    borderRadius: radius.card,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.fieldBorder,
  },
}));

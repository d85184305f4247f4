import { clamp } from 'es-toolkit/math/clamp';
import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { sizes, spacing } from '../../../constants/theme';
import { DragHandle, AssignmentCard } from '../AssignmentCard';
import type { DragController } from './DragController';

const PREVIEW_WIDTH = 270;

/** Fills its parent, and draws the dragged job just below the pointer, where it hides no target. */
export function DragPreview({ controller }: { controller: DragController }): ReactElement {
  const layer = useRef<View>(null);
  const position = useSharedValue({ x: 0, y: 0 });
  const workOrder = useStore(controller.store, (state) => state.workOrder);
  const animatedStyle = useAnimatedStyle(() => {
    const { x, y } = position.get();
    return { transform: [{ translateX: x }, { translateY: y }, { rotate: '-2deg' }] };
  });

  useEffect(
    () =>
      controller.store.subscribe(({ pointer }) => {
        const bounds = layer.current?.getBoundingClientRect();
        if (!bounds) return;
        const maxX = bounds.width - PREVIEW_WIDTH - spacing.sm;
        position.set({
          x: clamp(pointer.x - bounds.x - sizes.touchTarget / 2, spacing.sm, maxX),
          y: pointer.y - bounds.y,
        });
      }),
    [controller, position],
  );

  return (
    <View ref={layer} aria-hidden style={styles.layer}>
      <Animated.View style={[styles.preview, animatedStyle]}>
        {workOrder && (
          <AssignmentCard
            workOrder={workOrder}
            leading={
              <View>
                <DragHandle />
              </View>
            }
            style={styles.card}
          />
        )}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  preview: { width: PREVIEW_WIDTH },
  card: { boxShadow: '0 12px 28px rgba(4, 18, 26, 0.28)' },
});

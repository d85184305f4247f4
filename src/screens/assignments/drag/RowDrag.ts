import type { View } from 'react-native';
import {
  Gesture,
  type PanGesture,
  type PanGestureHandlerEventPayload,
} from 'react-native-gesture-handler';

import type { WorkOrderSummary } from '../../../api/types';
import type { DragController } from './DragController';
import type { Point } from './geometry';

/** Less than the distance at which a list starts to scroll, so that the handle wins. */
const HANDLE_ACTIVATION_DISTANCE = 2;
const SIDEWAYS_ACTIVATION_DISTANCE = 16;
const LONG_PRESS_MS = 300;
const PRESS_SUPPRESSION_MS = 300;
/** A slow or unsteady tap starts a drag, which then ends within this distance. */
const MAX_TAP_DISTANCE = 10;

export interface RowDragOptions {
  workOrder: WorkOrderSummary;
  onDrop: (workOrder: WorkOrderSummary, targetId: string) => void;
  onPress: () => void;
}

/** The gestures of one row. The handle must start at the row's top left corner. */
export class RowDrag {
  readonly handleGesture = this.createPan().minDistance(HANDLE_ACTIVATION_DISTANCE);
  /** A vertical swipe on the row scrolls the list, so it drags after a long press or sideways. */
  readonly rowGesture = Gesture.Race(
    this.createPan().activateAfterLongPress(LONG_PRESS_MS),
    this.createPan().activeOffsetX([-SIDEWAYS_ACTIVATION_DISTANCE, SIDEWAYS_ACTIVATION_DISTANCE]),
  );
  private options: (RowDragOptions & { view: View | null }) | null = null;
  /** Maps event coordinates, whose origin differs by platform, to measured ones. Set during a drag. */
  private eventOffset: Point | null = null;
  private endedAtMs = -Infinity;

  constructor(private readonly controller: DragController) {}

  /** Rows are recycled, so one instance serves many work orders. */
  setOptions(options: RowDragOptions, view: View | null): void {
    this.options = { ...options, view };
  }

  /** The release that ends a drag can also complete a press on the row, which is not a tap. */
  isPressSuppressed(): boolean {
    return this.eventOffset !== null || performance.now() - this.endedAtMs < PRESS_SUPPRESSION_MS;
  }

  endDrag(isReleased: boolean): void {
    if (!this.eventOffset) return;
    this.eventOffset = null;
    const drop = this.controller.finishDrag();
    if (drop && isReleased) this.options?.onDrop(drop.workOrder, drop.targetId);
    this.endedAtMs = performance.now();
  }

  private createPan(): PanGesture {
    return Gesture.Pan()
      .runOnJS(true)
      .onStart(this.startDrag.bind(this))
      .onUpdate(this.movePointer.bind(this))
      .onEnd(this.handleEnd.bind(this));
  }

  private startDrag({ x, y, absoluteX, absoluteY }: PanGestureHandlerEventPayload): void {
    if (!this.options?.view) return;
    const row = this.options.view.getBoundingClientRect();
    const pointer = { x: row.x + x, y: row.y + y };
    if (!this.controller.startDrag(this.options.workOrder, pointer)) return;
    this.eventOffset = { x: pointer.x - absoluteX, y: pointer.y - absoluteY };
  }

  private movePointer({ absoluteX, absoluteY }: PanGestureHandlerEventPayload): void {
    if (!this.eventOffset) return;
    this.controller.movePointer({
      x: absoluteX + this.eventOffset.x,
      y: absoluteY + this.eventOffset.y,
    });
  }

  private handleEnd(event: PanGestureHandlerEventPayload, isReleased: boolean): void {
    if (!this.eventOffset) return;
    const isTap = Math.hypot(event.translationX, event.translationY) < MAX_TAP_DISTANCE;
    this.movePointer(event);
    this.endDrag(isReleased && !isTap);
    if (isReleased && isTap) this.options?.onPress();
  }
}

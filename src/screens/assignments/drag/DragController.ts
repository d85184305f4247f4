import { clamp } from 'es-toolkit/math/clamp';
import { createStore } from 'zustand';

import type { WorkOrderSummary } from '../../../api/types';
import type { HapticFeedback } from '../../../platform/serviceAdapters';
import { containsPoint, getScrollStep, type Point, type Rect } from './geometry';

interface MeasurableView {
  getBoundingClientRect: () => Rect;
}

/** The scroll view that holds the targets. */
interface DropArea {
  viewport: MeasurableView;
  content: MeasurableView;
  scrollTo: (offset: number) => void;
}

interface DragState {
  /** `null` while nothing is dragged. */
  workOrder: WorkOrderSummary | null;
  /** In the coordinates of `getBoundingClientRect`. */
  pointer: Point;
  targetId: string | null;
}

/** Follows the drag of one work order: finds the target under the pointer, and scrolls the targets. */
export class DragController {
  readonly store = createStore<DragState>(() => ({
    workOrder: null,
    pointer: { x: 0, y: 0 },
    targetId: null,
  }));
  private readonly targets = new Map<string, MeasurableView>();
  private dropArea: DropArea | null = null;
  private frameId = 0;

  constructor(private readonly playFeedback: (feedback: HapticFeedback) => void) {}

  setDropArea(dropArea: DropArea | null): void {
    this.dropArea = dropArea;
  }

  setTarget(targetId: string, view: MeasurableView | null): void {
    if (view) this.targets.set(targetId, view);
    else this.targets.delete(targetId);
  }

  /** Returns `false` if another finger is dragging already. */
  startDrag(workOrder: WorkOrderSummary, pointer: Point): boolean {
    if (this.store.getState().workOrder) return false;
    this.store.setState({ workOrder, pointer });
    this.playFeedback('impact');
    this.scheduleFrame();
    return true;
  }

  movePointer(pointer: Point): void {
    this.store.setState({ pointer });
  }

  /** Returns the dragged work order and the target under the pointer, if there is one. */
  finishDrag(): { workOrder: WorkOrderSummary; targetId: string } | null {
    cancelAnimationFrame(this.frameId);
    const { workOrder } = this.store.getState();
    const targetId = this.findTargetId();
    this.store.setState({ workOrder: null, targetId: null });
    return workOrder && targetId ? { workOrder, targetId } : null;
  }

  /** Scrolling moves the targets under a resting pointer too, so this runs on every frame. */
  private scheduleFrame(): void {
    this.frameId = requestAnimationFrame(() => {
      this.scrollDropArea();
      this.updateTarget();
      this.scheduleFrame();
    });
  }

  private scrollDropArea(): void {
    if (!this.dropArea) return;
    const viewport = this.dropArea.viewport.getBoundingClientRect();
    const step = getScrollStep(viewport, this.store.getState().pointer);
    if (step === 0) return;
    const content = this.dropArea.content.getBoundingClientRect();
    const maxOffset = Math.max(0, content.height - viewport.height);
    this.dropArea.scrollTo(clamp(viewport.y - content.y + step, 0, maxOffset));
  }

  private updateTarget(): void {
    const targetId = this.findTargetId();
    if (targetId === this.store.getState().targetId) return;
    this.store.setState({ targetId });
    if (targetId) this.playFeedback('selection');
  }

  private findTargetId(): string | null {
    const { pointer } = this.store.getState();
    const isUnderPointer = (view: MeasurableView): boolean =>
      containsPoint(view.getBoundingClientRect(), pointer);
    // A target that is scrolled out of the viewport still has a rectangle, behind other views.
    if (!this.dropArea || !isUnderPointer(this.dropArea.viewport)) return null;
    return [...this.targets].find(([, view]) => isUnderPointer(view))?.[0] ?? null;
  }
}

import { clamp } from 'es-toolkit/math/clamp';

/** The height of the band inside the top and the bottom edge in which a drag scrolls. */
const SCROLL_BAND_HEIGHT = 40;
const MAX_SCROLL_STEP = 8;

export interface Point {
  x: number;
  y: number;
}

export interface Rect extends Point {
  width: number;
  height: number;
}

export function containsPoint({ x, y, width, height }: Rect, point: Point): boolean {
  return point.x >= x && point.x <= x + width && point.y >= y && point.y <= y + height;
}

/** Returns how far to scroll `viewport` in one frame: more, the closer `pointer` is to its edge. */
export function getScrollStep(viewport: Rect, pointer: Point): number {
  if (!containsPoint(viewport, pointer)) return 0;
  const getDepth = (edgeDistance: number): number =>
    clamp(1 - edgeDistance / SCROLL_BAND_HEIGHT, 0, 1);
  const topDistance = pointer.y - viewport.y;
  return MAX_SCROLL_STEP * (getDepth(viewport.height - topDistance) - getDepth(topDistance));
}

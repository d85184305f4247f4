import { round } from 'es-toolkit/math/round';
import { sumBy } from 'es-toolkit/math/sumBy';

/** A shorter total length is an accidental touch. */
const MIN_TOTAL_STROKE_LENGTH = 24;
const VIEW_BOX_MARGIN = 10;

export interface Point {
  x: number;
  y: number;
}

/** The points of one touch, from down to up. */
export type Stroke = Point[];

function measureStroke(stroke: Stroke): number {
  return sumBy(stroke, ({ x, y }, index) => {
    const previous = stroke[index - 1];
    return previous ? Math.hypot(x - previous.x, y - previous.y) : 0;
  });
}

export function isSignatureEmpty(strokes: Stroke[]): boolean {
  return sumBy(strokes, measureStroke) < MIN_TOTAL_STROKE_LENGTH;
}

function formatPoint({ x, y }: Point): string {
  return `${round(x, 1)} ${round(y, 1)}`;
}

/** Returns SVG path data that curves through the midpoints of `stroke`, which smooths it. */
export function buildStrokePath(stroke: Stroke): string {
  const segments = stroke.map((point, index) => {
    const next = stroke[index + 1] ?? point;
    const midpoint = { x: (point.x + next.x) / 2, y: (point.y + next.y) / 2 };
    // After `M`, a second point is an implicit line.
    return `${index === 0 ? 'M' : 'Q'}${formatPoint(point)} ${formatPoint(midpoint)}`;
  });
  return segments.join('');
}

/** Returns the smallest box of `aspectRatio` that has the non-empty `strokes` at its center. */
export function getSignatureViewBox(
  strokes: Stroke[],
  aspectRatio: number,
): Point & { width: number; height: number } {
  const xValues = strokes.flat().map(({ x }) => x);
  const yValues = strokes.flat().map(({ y }) => y);
  const [left, right] = [Math.min(...xValues), Math.max(...xValues)];
  const [top, bottom] = [Math.min(...yValues), Math.max(...yValues)];
  const height = Math.max(bottom - top, (right - left) / aspectRatio) + 2 * VIEW_BOX_MARGIN;
  const width = height * aspectRatio;
  return { x: (left + right - width) / 2, y: (top + bottom - height) / 2, width, height };
}

/** Returns the largest scale, up to 1, at which `strokes` fit a pad of `size` around its `anchor`. */
export function calculateFitScale(
  strokes: Stroke[],
  anchor: Point,
  size: { width: number; height: number },
): number {
  const pointScales = strokes
    .flat()
    .flatMap(({ x, y }) => [
      (x < 0 ? anchor.x : size.width - anchor.x) / Math.abs(x),
      (y < 0 ? anchor.y : size.height - anchor.y) / Math.abs(y),
    ]);
  // A pad that is not laid out has a size of 0.
  return Math.min(1, ...pointScales) || 1;
}

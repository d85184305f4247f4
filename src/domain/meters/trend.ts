import { uniq } from 'es-toolkit/array/uniq';

import type { Meter } from './types';

interface Size {
  width: number;
  height: number;
}

interface Trend {
  points: { x: number; y: number; localId: string; isOutOfRange: boolean }[];
  /** The limits of a gauge, or else the lowest and the highest reading. */
  guides: { value: number; y: number }[];
  /** The vertical extent of a gauge's normal range. */
  normalBand: { top: number; bottom: number } | null;
}

/** Returns a function that maps the extent of `values` onto 0 to 1. */
function createScale(values: number[]): (value: number) => number {
  const lowest = Math.min(...values);
  const span = Math.max(...values) - lowest;
  return (value) => (span === 0 ? 0.5 : (value - lowest) / span);
}

export function hasTrend({ type, readings }: Meter): boolean {
  return type !== 'characteristic' && readings.length > 1;
}

/** Lays out the readings of `meter` by time and value, with the origin at the top left. */
export function layOutTrend({ type, min, max, readings }: Meter, { width, height }: Size): Trend {
  const values = readings.map(({ value }) => Number(value));
  const limits = type === 'gauge' ? [min, max].filter((limit) => limit !== null) : [];
  const scaleTime = createScale(readings.map(({ readAt }) => Date.parse(readAt)));
  const scaleValue = createScale([...values, ...limits]);
  const getY = (value: number): number => (1 - scaleValue(value)) * height;
  const guideValues = limits.length > 0 ? limits : [Math.min(...values), Math.max(...values)];

  return {
    points: readings.map(({ localId, value, readAt, isOutOfRange }) => ({
      localId,
      isOutOfRange,
      x: scaleTime(Date.parse(readAt)) * width,
      y: getY(Number(value)),
    })),
    guides: uniq(guideValues).map((value) => ({ value, y: getY(value) })),
    normalBand:
      limits.length > 0
        ? { top: max === null ? 0 : getY(max), bottom: min === null ? height : getY(min) }
        : null,
  };
}

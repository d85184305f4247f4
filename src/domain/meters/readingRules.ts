import { windowed } from 'es-toolkit/array/windowed';

import type { PayloadOf } from '../transactions/types';
import { isOutsideLimits, parseMeasurement } from './measurements';
import type { Meter, MeterKey, ReadingInput } from './types';

export const EMPTY_READING_INPUT: ReadingInput = { text: '', isRollover: false };

const UNUSUAL_VALUE_FACTOR = 5;
const UNUSUAL_RISE_FACTOR = 10;
const MIN_HISTORY_READING_COUNT = 5;

interface ReadingError {
  code: 'required' | 'notANumber' | 'notAChoice' | 'tooLow' | 'tooHigh';
  limit?: number;
}

export function getMeterId({ assetnum, meterName }: MeterKey): string {
  return `${assetnum}:${meterName}`;
}

export function isOutOfRange(meter: Meter, value: string): boolean {
  return meter.type === 'gauge' && isOutsideLimits(Number(value), meter);
}

/** Returns the largest rise between two consecutive readings, or 0 with too few readings. */
function getLargestRise({ readings }: Meter): number {
  if (readings.length < MIN_HISTORY_READING_COUNT) return 0;
  const rises = windowed(readings, 2).map(
    ([earlier, later]) => Number(later?.value) - Number(earlier?.value),
  );
  return Math.max(0, ...rises);
}

/** Whether `value` looks mistyped and too high, which would block the readings after it. */
export function isUnusualJump(meter: Meter, value: string): boolean {
  const lastValue = Number(meter.lastReading);
  if (meter.type !== 'continuous' || lastValue === 0) return false;
  const largestRise = getLargestRise(meter);
  return (
    Number(value) > UNUSUAL_VALUE_FACTOR * lastValue ||
    (largestRise > 0 && Number(value) - lastValue > UNUSUAL_RISE_FACTOR * largestRise)
  );
}

/** Whether `text` is a possible value of the continuous `meter`, but below its last reading. */
export function isBelowLastReading({ type, lastReading }: Meter, text: string): boolean {
  const value = parseMeasurement(text);
  return type === 'continuous' && value !== null && value >= 0 && value < Number(lastReading);
}

export function canBeRollover(meter: Meter, text: string): boolean {
  return meter.rolloverValue !== null && isBelowLastReading(meter, text);
}

export function findReadingError(meter: Meter, input: ReadingInput): ReadingError | null {
  const { type, domainValues, rolloverValue, lastReading } = meter;
  if (type === 'characteristic') {
    return domainValues?.includes(input.text) ? null : { code: 'notAChoice' };
  }
  if (input.text.trim() === '') return { code: 'required' };
  const value = parseMeasurement(input.text);
  if (value === null) return { code: 'notANumber' };
  if (type === 'gauge') return null;

  const minimum = input.isRollover && rolloverValue !== null ? 0 : Number(lastReading);
  if (value < minimum) return { code: 'tooLow', limit: minimum };
  if (rolloverValue !== null && value > rolloverValue) {
    return { code: 'tooHigh', limit: rolloverValue };
  }
  return null;
}

/** Returns the payload for a valid `input` that was read at `now`. */
export function buildReadingPayload(
  meter: Meter,
  { text, isRollover }: ReadingInput,
  now: Date,
): PayloadOf<'meterReading.create'> {
  // A device whose clock is behind must not date a reading before the last one that it shows.
  const lastReadAt = new Date(meter.readings.at(-1)?.readAt ?? 0);
  return {
    assetnum: meter.assetnum,
    meterName: meter.meterName,
    value: meter.type === 'characteristic' ? text : String(parseMeasurement(text)),
    readAt: (lastReadAt > now ? lastReadAt : now).toISOString(),
    isRollover: isRollover && canBeRollover(meter, text),
  };
}

/** Returns `meter` as it was before the reading `localId`, for the form that edits that reading. */
export function getMeterBefore(meter: Meter, localId: string): Meter {
  const index = meter.readings.findIndex((reading) => reading.localId === localId);
  const readings = meter.readings.slice(0, Math.max(index, 0));
  return { ...meter, readings, lastReading: readings.at(-1)?.value ?? null };
}

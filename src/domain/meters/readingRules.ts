import type { PayloadOf } from '../transactions/types';
import { isOutsideLimits, parseMeasurement } from './measurements';
import type { Meter, MeterKey, ReadingInput } from './types';

export const EMPTY_READING_INPUT: ReadingInput = { text: '', isRollover: false };

const UNUSUAL_JUMP_FACTOR = 5;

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

/** Whether `value` looks like it has an extra digit, which would block every later reading. */
export function isUnusualJump({ type, lastReading }: Meter, value: string): boolean {
  const lastValue = Number(lastReading);
  return type === 'continuous' && lastValue > 0 && Number(value) > UNUSUAL_JUMP_FACTOR * lastValue;
}

/** Whether a rollover would explain why `text` is below the last reading of `meter`. */
export function canBeRollover({ type, rolloverValue, lastReading }: Meter, text: string): boolean {
  const value = parseMeasurement(text);
  const isBelowLastReading = value !== null && value >= 0 && value < Number(lastReading);
  return type === 'continuous' && rolloverValue !== null && isBelowLastReading;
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

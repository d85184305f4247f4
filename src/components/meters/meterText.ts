import type { TFunction } from 'i18next';

import { formatMeasurement } from '../../domain/meters/measurements';
import { findReadingError } from '../../domain/meters/readingRules';
import type { Meter, ReadingInput } from '../../domain/meters/types';
import type { WorkRequest } from './WorkOrderOffer';

/** "Normal is 40 to 80 psi", for a meter with at least one limit. */
export function describeNormalRange({ min, max, unit }: Meter, t: TFunction): string {
  const limit = formatMeasurement(max ?? min ?? '', unit);
  if (min === null) return t('meters.range.atMost', { max: limit });
  if (max === null) return t('meters.range.atLeast', { min: limit });
  return t('meters.range.between', { min, max: limit });
}

/** Returns the message for the field, or `undefined` if `input` is valid. */
export function validateReading(
  meter: Meter,
  input: ReadingInput,
  t: TFunction,
): string | undefined {
  const error = findReadingError(meter, input);
  if (!error) return undefined;
  return t(`meters.errors.${error.code}`, {
    limit: formatMeasurement(error.limit ?? '', meter.unit),
  });
}

export function buildOutOfRangeRequest(
  { assetnum, description }: { assetnum?: string; description: string },
  t: TFunction,
): WorkRequest {
  return { assetnum, description: t('meters.range.workDescription', { meter: description }) };
}

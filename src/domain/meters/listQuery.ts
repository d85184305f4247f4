import { sortBy } from 'es-toolkit/array/sortBy';

import type { RecordQueryOf } from '../records/recordQuery';
import type { Meter } from './types';

const TYPE_ORDER: Meter['type'][] = ['continuous', 'gauge', 'characteristic'];

export function buildMeterQuery(assetnum: string): RecordQueryOf<'meter'> {
  return {
    type: 'meter',
    conditions: [{ field: 'assetnum', operator: 'equals', value: assetnum }],
    orderBy: [{ field: 'meterName' }],
  };
}

export function sortMetersByType(meters: Meter[]): Meter[] {
  return sortBy(meters, [({ type }) => TYPE_ORDER.indexOf(type), 'meterName']);
}

import { useMemo } from 'react';

import { sortMetersByType } from '../domain/meters/listQuery';
import type { Meter } from '../domain/meters/types';
import { createMeterListSource } from '../services/meters/sources';
import { useAllRows } from './useAllRows';
import type { ReadResult } from './useRead';

/** The meters of one asset, in display order. */
export function useMeters(assetnum: string): ReadResult<Meter[]> {
  const read = useAllRows(useMemo(() => createMeterListSource(assetnum), [assetnum]));
  return { ...read, data: read.data && sortMetersByType(read.data) };
}

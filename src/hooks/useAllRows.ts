import { useMemo } from 'react';

import { mergeRows } from '../domain/records/mergeRows';
import type { IdentifiedRow } from '../domain/records/recordQuery';
import type { ListSource } from '../services/records/sourceTypes';
import { useChangedRecords } from './useChangedRecords';
import { useRead, type ReadResult } from './useRead';
import { useUserServices } from './useServices';

/** Every row of a bounded list in either mode, with pending changes applied. Memoize `source`. */
export function useAllRows<Row extends IdentifiedRow>(source: ListSource<Row>): ReadResult<Row[]> {
  const { records } = useUserServices();
  const read = useRead({
    key: ['allRows', source.query],
    readServer: (signal) => records.fetchAllRows(source, signal),
    readLocal: () => records.loadAllRows(source),
  });
  const changedRecords = useChangedRecords(read.data?.appliedBatchCount ?? 0);
  const items = read.data?.data;
  const data = useMemo(
    () =>
      items &&
      mergeRows([{ items, nextCursor: null, previousCursor: null }], source.query, changedRecords),
    [items, source.query, changedRecords],
  );
  return { ...read, data };
}

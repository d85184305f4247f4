import { useEffect } from 'react';

import { createRecordLookup, type RecordOf, type RecordType } from '../domain/records/recordKeys';
import { useChangedRecords } from './useChangedRecords';
import { useRead, type ReadResult } from './useRead';
import { useUserServices } from './useServices';

/** One record in either mode, with the pending changes applied. A `null` ID reads nothing. */
export function useRecord<Type extends RecordType>(
  type: Type,
  optionalId: string | null,
): ReadResult<RecordOf<Type>> {
  const { records, recordStorage } = useUserServices();
  const id = optionalId ?? '';
  useEffect(() => recordStorage.retainRecord({ type, id }), [recordStorage, type, id]);

  const read = useRead({
    key: ['record', type, id],
    readServer: () => records.fetchRecord(type, id),
    readLocal: () => records.loadRecord(type, id),
    isEnabled: optionalId !== null,
  });
  const changedRecords = useChangedRecords(read.data?.appliedBatchCount ?? 0);
  const data = createRecordLookup(changedRecords)(type, id) ?? read.data?.data;
  return { ...read, data, error: data ? null : read.error };
}

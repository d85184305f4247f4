import { useMemo } from 'react';
import { useStore } from 'zustand';

import { createRecordLookup, type RecordOf, type RecordType } from '../domain/records/recordKeys';
import { reduceTransactions } from '../domain/transactions/reducers';
import { useProfile } from './useProfile';
import type { ReadResult } from './useRead';
import { useRecord } from './useRecord';
import { useUserServices } from './useServices';

/** Like `useRecord`, but as the record stands before the queued change `editedLocalId`, if any. */
export function useRecordBeforeChange<Type extends RecordType>(
  type: Type,
  id: string | null,
  editedLocalId: string | undefined,
): ReadResult<RecordOf<Type>> {
  const read = useRecord(type, id);
  const author = useProfile();
  const { transactions, serverCopies } = useStore(useUserServices().queueStore);
  const earlierRecord = useMemo(() => {
    const editedIndex = transactions.findIndex(({ localId }) => localId === editedLocalId);
    if (id === null || editedIndex === -1) return undefined;
    const pendingRecords = reduceTransactions(transactions.slice(0, editedIndex), {
      author,
      serverCopies,
    });
    return createRecordLookup(pendingRecords, serverCopies)(type, id);
  }, [type, id, editedLocalId, author, transactions, serverCopies]);
  return earlierRecord ? { ...read, data: earlierRecord, error: null } : read;
}

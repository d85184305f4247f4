import { useMemo } from 'react';
import { useStore } from 'zustand';

import { getReferenceKey, type RecordMap, type RecordType } from '../domain/records/recordKeys';
import { selectChangedRecords } from '../stores/queueStore';
import { useUserServices } from './useServices';

/** Returns this device's changes that are missing from a read made at `appliedBatchCount`. */
export function useChangedRecords(appliedBatchCount: number): RecordMap {
  const { queueStore } = useUserServices();
  const pendingRecords = useStore(queueStore, (state) => state.pendingRecords);
  const syncedRecords = useStore(queueStore, (state) => state.syncedRecords);
  return useMemo(
    () => selectChangedRecords({ pendingRecords, syncedRecords }, appliedBatchCount),
    [pendingRecords, syncedRecords, appliedBatchCount],
  );
}

export function useHasPendingChanges(type: RecordType, id: string): boolean {
  const key = getReferenceKey({ type, id });
  return useStore(useUserServices().queueStore, (state) => state.pendingRecords.has(key));
}

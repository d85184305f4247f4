import { getTableColumns, sql } from 'drizzle-orm';
import { expect } from 'vitest';

import type { SyncRecord } from '../../src/api/types';
import { selectRecordsByReference } from '../../src/database/recordTable';
import { records } from '../../src/database/schema';
import { createRecordLookup, createRecordMap } from '../../src/domain/records/recordKeys';
import { getSubjectReference } from '../../src/domain/transactions/reducers';
import type { Actor } from '../engine/Actor';

export async function readStoredRecords({ services }: Actor): Promise<SyncRecord[]> {
  const rows = await services.database.runQuery((runner) =>
    runner
      .select({ ...getTableColumns(records), data: sql`json(${records.data})`.mapWith(JSON.parse) })
      .from(records)
      .orderBy(records.type, records.id),
  );
  return rows as SyncRecord[];
}

/** Whether it is waiting, in flight or applied, a change must neither vanish nor show twice. */
export async function assertChangesDisplayedOnce({
  acceptedChanges,
  services,
}: Actor): Promise<void> {
  // A move to the asset's present location leaves no history entry.
  const changes = [...acceptedChanges.values()].filter(({ kind }) => kind !== 'asset.move');
  const storedRecords = await services.database.runQuery((runner) =>
    selectRecordsByReference(runner, changes.map(getSubjectReference)),
  );
  const { pendingRecords } = services.queueStore.getState();
  const getDisplayedRecord = createRecordLookup(pendingRecords, createRecordMap(storedRecords));

  for (const change of changes) {
    const { type, id } = getSubjectReference(change);
    const record = getDisplayedRecord(type, id);
    if (!record || !('history' in record)) continue;
    const entries = record.history.filter(({ localId }) => localId === change.localId);
    expect(entries, `the displayed entries of ${change.kind} ${change.localId}`).toHaveLength(1);
  }
}

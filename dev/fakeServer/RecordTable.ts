import type { SyncRecord } from '../../src/api/types';
import {
  createRecordLookup,
  createSyncRecord,
  getRecordKey,
  type RecordOf,
  type RecordType,
} from '../../src/domain/records/recordKeys';
import { compareRows, matchesQuery, type RecordQuery } from '../../src/domain/records/recordQuery';

/** The fake server's records. Every write gives the record a new `recordVersion`. */
export class RecordTable {
  readonly byKey = new Map<string, SyncRecord>();
  readonly getRecord = createRecordLookup(this.byKey);
  private writeCount = 0;

  putRecords<Type extends RecordType>(type: Type, ...rows: RecordOf<Type>[]): void {
    for (const row of rows) {
      this.writeCount += 1;
      const record = createSyncRecord(type, { ...row, recordVersion: `v${this.writeCount}` });
      this.byKey.set(getRecordKey(record), record);
    }
  }

  findRows(query: RecordQuery): SyncRecord['data'][] {
    return [...this.byKey.values()]
      .filter((record) => matchesQuery(record, query))
      .map(({ data }) => data)
      .sort((left, right) => compareRows(left, right, query.orderBy));
  }
}

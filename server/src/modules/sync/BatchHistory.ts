import { and, eq, isNotNull } from 'drizzle-orm';

import { INITIAL_ROWSTAMP } from '../../database/columns.js';
import { defineQueryByKeys } from '../../database/preparedQuery.js';
import { insertRows } from '../../database/queries.js';
import { recordHistory } from '../../database/schema/sync.js';
import type { UserContext } from '../auth/sessionUser.js';
import type { RecordType } from '../records/recordType.js';
import { BusinessRuleError } from './errors.js';
import type { LockedRows } from './LockedRows.js';

type HistoryRow = typeof recordHistory.$inferInsert;

interface RowIdentity {
  /** The UUID of the row. */
  id: string;
  /** The record's `id` in the API, if that is a natural key such as `assetnum`. */
  naturalKey?: string;
}

/** A record that a transaction touched. It gets a history entry, and the response includes it. */
export interface RecordChange
  extends RowIdentity, Pick<HistoryRow, 'rowstamp' | 'status' | 'memo'> {
  recordType: RecordType;
}

const selectDeviceChanges = defineQueryByKeys(
  recordHistory.recordId,
  ['userId', 'deviceId'],
  (database, hasRecordId, { userId, deviceId }) =>
    database
      .select({
        recordType: recordHistory.recordType,
        recordId: recordHistory.recordId,
        rowstamp: recordHistory.rowstamp,
        previousRowstamp: recordHistory.previousRowstamp,
      })
      .from(recordHistory)
      .where(
        and(
          hasRecordId,
          eq(recordHistory.userId, userId),
          eq(recordHistory.deviceId, deviceId),
          isNotNull(recordHistory.rowstamp),
        ),
      ),
);

function buildChangeKey(change: Pick<HistoryRow, 'recordType' | 'recordId' | 'rowstamp'>): string {
  return `${change.recordType}/${change.recordId}/${change.rowstamp}`;
}

/** Collects the history entries of one batch, and knows which rowstamps its device produced. */
export class BatchHistory {
  private readonly newRows: HistoryRow[] = [];
  private readonly ownChanges = new Map<string, Pick<HistoryRow, 'previousRowstamp'>>();

  constructor(
    private readonly context: UserContext,
    private readonly deviceId: string,
    private readonly rows: LockedRows,
  ) {}

  /** Loads the changes that this device made to `rows` in earlier batches. */
  async loadOwnChanges(rows: Record<string, unknown>[]): Promise<void> {
    const recordIds = rows
      .filter(({ rowstamp = INITIAL_ROWSTAMP }) => rowstamp !== INITIAL_ROWSTAMP)
      .map(({ id }) => String(id));
    if (recordIds.length === 0) return;
    const { database, user } = this.context;
    const changes = await selectDeviceChanges(database, recordIds, {
      userId: user.id,
      deviceId: this.deviceId,
    });
    for (const change of changes) this.ownChanges.set(buildChangeKey(change), change);
  }

  /** Rejects with `conflict` unless this device made every change to `row` since `seenRowstamp`. */
  assertRowstamp(
    { name: recordType }: RecordType,
    row: RowIdentity & { rowstamp: number },
    seenRowstamp: string | null,
  ): void {
    const expectedRowstamp = seenRowstamp ?? String(INITIAL_ROWSTAMP);
    // The loop also visits the values that it adds, and so walks back through this device's changes.
    const acceptedRowstamps = new Set([row.rowstamp]);
    for (const rowstamp of acceptedRowstamps) {
      if (String(rowstamp) === expectedRowstamp) return;
      const change = this.ownChanges.get(
        buildChangeKey({ recordType, recordId: row.id, rowstamp }),
      );
      if (change?.previousRowstamp) acceptedRowstamps.add(change.previousRowstamp);
    }
    throw new BusinessRuleError('conflict', 'Changed by another user', {
      type: recordType,
      id: row.naturalKey ?? row.id,
    });
  }

  addEntry(
    { localId, kind, at }: Pick<HistoryRow, 'localId' | 'kind' | 'at'>,
    { recordType, id, rowstamp, status, memo }: RecordChange,
  ): void {
    const row: HistoryRow = {
      localId,
      kind,
      at,
      rowstamp,
      previousRowstamp: rowstamp ? this.rows.getPreviousRowstamp(id, rowstamp) : null,
      status,
      memo,
      recordType: recordType.name,
      recordId: id,
      userId: this.context.user.id,
      deviceId: this.deviceId,
    };
    this.newRows.push(row);
    if (row.rowstamp) this.ownChanges.set(buildChangeKey(row), row);
  }

  saveEntries(): Promise<void> {
    return insertRows(this.context.database, recordHistory, this.newRows);
  }
}

import type { Schemas, SessionProfile, SyncRecord, Transaction } from '../../src/api/types';
import { getReferenceKey } from '../../src/domain/records/recordKeys';
import {
  getReferences,
  getSubjectReference,
  reduceTransactions,
} from '../../src/domain/transactions/reducers';
import type { TransactionError } from '../../src/domain/transactions/types';
import type { RecordTable } from './RecordTable';
import { createErrorResponse, createJsonResponse } from './responses';

export interface Batch {
  batchId: string;
  transactions: Transaction[];
}

/** Applies batches with the app's reducers: all or none, and each `localId` once. */
export class BatchProcessor {
  /** In the order of application. */
  readonly appliedTransactions: Transaction[] = [];
  /** A test's business rule. The fake server has none of its own. */
  findRuleViolation: (transaction: Transaction) => TransactionError | false = () => false;
  private readonly appliedBatches = new Map<string, Transaction[]>();
  private readonly abortedBatchIds = new Set<string>();

  constructor(private readonly records: RecordTable) {}

  applyBatch({ batchId, transactions }: Batch, author: SessionProfile): Response {
    if (this.abortedBatchIds.has(batchId)) {
      return createErrorResponse(409, 'batchAborted', 'This sync was cancelled.');
    }
    const appliedIds = new Set(this.appliedTransactions.map(({ localId }) => localId));
    const newTransactions = transactions.filter(({ localId }) => !appliedIds.has(localId));
    const [firstError] = newTransactions.flatMap(
      (transaction) => this.findError(transaction) ?? [],
    );
    if (firstError) {
      return createJsonResponse<Schemas['SyncRejection']>({ ok: false, firstError }, 422);
    }

    const reduced = reduceTransactions(newTransactions, {
      author,
      serverCopies: this.records.byKey,
    });
    for (const { type, data } of reduced.values()) this.records.putRecords(type, data);
    this.appliedTransactions.push(...newTransactions);
    this.appliedBatches.set(batchId, transactions);
    return this.createSuccessResponse(transactions);
  }

  resolveBatch(batchId: string): Response {
    const transactions = this.appliedBatches.get(batchId);
    if (transactions) return this.createSuccessResponse(transactions);
    this.abortedBatchIds.add(batchId);
    return createJsonResponse({ ok: false });
  }

  /** Reducers leave `rowstamp` alone, so it differs only after a test has changed it. */
  private findError(transaction: Transaction): Schemas['SyncError'] | undefined {
    const { localId, payload } = transaction;
    const currentRecord = this.records.byKey.get(getReferenceKey(getSubjectReference(transaction)));
    const seenRowstamp = 'rowstamp' in payload ? payload.rowstamp : null;
    if (currentRecord && 'rowstamp' in currentRecord.data && seenRowstamp) {
      if (seenRowstamp !== currentRecord.data.rowstamp) {
        return { localId, code: 'conflict', message: 'Changed by another user', currentRecord };
      }
    }
    const violation = this.findRuleViolation(transaction);
    return violation ? { localId, ...violation, currentRecord: null } : undefined;
  }

  private createSuccessResponse(transactions: Transaction[]): Response {
    const keys = new Set(transactions.flatMap(getReferences).map(getReferenceKey));
    const records: SyncRecord[] = [...keys].flatMap((key) => this.records.byKey.get(key) ?? []);
    return createJsonResponse<Schemas['SyncSuccess']>({ ok: true, records });
  }
}

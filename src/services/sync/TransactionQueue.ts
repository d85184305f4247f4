import { Mutex } from 'async-mutex';
import { differenceBy } from 'es-toolkit/array/differenceBy';
import { dropWhile } from 'es-toolkit/array/dropWhile';

import type { SyncRecord } from '../../api/types';
import type { QueryRunner } from '../../database/Database';
import { selectRecordsByReference } from '../../database/recordTable';
import { upsertRecords } from '../../database/recordWrites';
import { writeStoredValues, type ValuesByKey } from '../../database/storedValueTable';
import {
  deleteTransactions,
  insertTransactions,
  selectTransactions,
  updateTransactions,
} from '../../database/transactionTable';
import { createRecordMap, getRecordKey, getReferenceKey } from '../../domain/records/recordKeys';
import { getBatchLimitStatus, measureByteCount } from '../../domain/transactions/batchLimits';
import { rebaseChanges } from '../../domain/transactions/conflicts';
import { findDependents, sortByDependency } from '../../domain/transactions/dependents';
import {
  getReferences,
  getSubjectReference,
  reduceTransactions,
} from '../../domain/transactions/reducers';
import { getLocalIds } from '../../domain/transactions/localIds';
import type { Change, PendingTransaction, Rejection } from '../../domain/transactions/types';
import type { QueueState } from '../../stores/queueStore';
import type { UserContext } from '../context';
import { ChangeLockedError, QueueFullError } from '../errors';

const QUEUED = { state: 'queued', batchId: null, error: null } as const;

type QueueWrite = (runner: QueryRunner, state: QueueState) => Promise<Partial<QueueState>>;

/** Every write to the queue. Each one commits to SQLite first, and then updates `queueStore`. */
export class TransactionQueue {
  private readonly mutex = new Mutex();

  constructor(private readonly context: UserContext) {}

  /** Reads the queue and the copies that it refers to. Call it again after one of them changes. */
  load(): Promise<void> {
    return this.commitWrite((runner) => this.readState(runner));
  }

  buildTransactions(changes: Change[]): PendingTransaction[] {
    const { createUuid, getCurrentTime } = this.context.adapters;
    const createdAt = getCurrentTime().toISOString();
    return changes.map((change) => ({ ...change, localId: createUuid(), createdAt, ...QUEUED }));
  }

  /** Stores `added` and `storedValues` together, or neither. */
  appendTransactions(added: PendingTransaction[], storedValues: ValuesByKey): Promise<void> {
    return this.commitWrite(async (runner, state) => {
      const transactions = [...state.transactions, ...added];
      const byteCount = state.byteCount + measureByteCount(added);
      if (getBatchLimitStatus({ itemCount: transactions.length, byteCount }) === 'over') {
        throw new QueueFullError(
          `${transactions.length} items of ${byteCount} bytes exceed a batch`,
        );
      }
      await insertTransactions(runner, added);
      await writeStoredValues(runner, storedValues);

      // Reduces only `added`, so that the time of a save does not grow with the queue.
      const copies = await selectRecordsByReference(runner, added.flatMap(getReferences));
      const serverCopies = new Map([...state.serverCopies, ...createRecordMap(copies)]);
      const pendingRecords = reduceTransactions(added, {
        author: this.context.sessionStore.getState().profile,
        serverCopies,
        pendingRecords: state.pendingRecords,
      });
      return { transactions, byteCount, serverCopies, pendingRecords };
    });
  }

  /** Replaces a waiting change. It keeps its position in the queue. */
  replaceChange(localId: string, { kind, payload }: Change): Promise<void> {
    return this.commitWrite(async (runner, { transactions }) => {
      getEditableTransaction(transactions, localId);
      await updateTransactions(runner, [localId], { kind, payload, ...QUEUED });
      await restoreDependencyOrder(runner);
      return this.readState(runner);
    });
  }

  /** Points a waiting change, and the changes that depend on it, at the work order `woId`. */
  moveChange(localId: string, woId: string): Promise<void> {
    return this.commitWrite(async (runner, { transactions }) => {
      const transaction = getEditableTransaction(transactions, localId);
      for (const item of [transaction, ...findDependents(transactions, localId)]) {
        const payload = { ...item.payload, woId };
        await updateTransactions(runner, [item.localId], { payload, ...QUEUED });
      }
      await restoreDependencyOrder(runner);
      return this.readState(runner);
    });
  }

  /** Deletes a waiting change and the changes that depend on it. */
  discardChange(localId: string): Promise<void> {
    return this.commitWrite(async (runner, { transactions }) => {
      const transaction = getEditableTransaction(transactions, localId);
      const dependents = findDependents(transactions, localId);
      await deleteTransactions(runner, getLocalIds([transaction, ...dependents]));
      return this.readState(runner);
    });
  }

  /** Moves every queued change to the record of `localId` onto that record's current copy. */
  reapplyChange(localId: string): Promise<void> {
    return this.commitWrite(async (runner, { transactions, serverCopies }) => {
      const subject = getSubjectReference(getEditableTransaction(transactions, localId));
      const currentRecord = serverCopies.get(getReferenceKey(subject));
      if (!currentRecord) throw new Error(`No stored copy of ${getReferenceKey(subject)}`);

      const rebased = rebaseChanges(transactions, currentRecord);
      const dropped = differenceBy(transactions, rebased, (item) => item.localId);
      await deleteTransactions(runner, getLocalIds(dropped));
      for (const item of differenceBy(rebased, transactions, ({ payload }) => payload)) {
        await updateTransactions(runner, [item.localId], { payload: item.payload, ...QUEUED });
      }
      return this.readState(runner);
    });
  }

  /** Locks the items that are still queued among `localIds`, and returns them as they are now. */
  async markSending(localIds: string[], batchId: string): Promise<PendingTransaction[]> {
    await this.commitWrite(async (runner) => {
      await updateTransactions(runner, localIds, { state: 'sending', batchId, error: null });
      return { transactions: await selectTransactions(runner) };
    });
    const { transactions } = this.context.queueStore.getState();
    return transactions.filter((transaction) => transaction.batchId === batchId);
  }

  markApplied(localIds: string[], records: SyncRecord[]): Promise<void> {
    return this.commitWrite(async (runner, state) => {
      await upsertRecords(runner, records);
      await deleteTransactions(runner, localIds);
      const batchNumber = state.appliedBatchCount + 1;
      const syncedRecords = new Map(state.syncedRecords);
      for (const record of records)
        syncedRecords.set(getRecordKey(record), { record, batchNumber });
      return { ...(await this.readState(runner)), syncedRecords, appliedBatchCount: batchNumber };
    });
  }

  /** Returns the items of a batch that was not applied to the queue. */
  markNotApplied(localIds: string[], rejection?: Rejection): Promise<void> {
    return this.commitWrite(async (runner) => {
      await updateTransactions(runner, localIds, QUEUED);
      if (rejection) {
        const { localId, code, message, currentRecord } = rejection;
        await updateTransactions(runner, [localId], {
          state: 'rejected',
          error: { code, message },
        });
        if (currentRecord) await upsertRecords(runner, [currentRecord]);
      }
      return this.readState(runner);
    });
  }

  /** Undoes `appendTransactions` for changes that the app never confirmed to the user. */
  removeTransactions(localIds: string[], previousValues: ValuesByKey): Promise<void> {
    return this.commitWrite(async (runner) => {
      await deleteTransactions(runner, localIds);
      await writeStoredValues(runner, previousValues);
      return this.readState(runner);
    });
  }

  /** Runs `task` with the committed state, which does not change until `task` has finished. */
  runWithoutWrites(task: (state: QueueState) => Promise<void>): Promise<void> {
    return this.mutex.runExclusive(() => task(this.context.queueStore.getState()));
  }

  private commitWrite(write: QueueWrite): Promise<void> {
    const { database, queueStore } = this.context;
    return this.mutex.runExclusive(async () => {
      const state = await database.runTransaction((runner) => write(runner, queueStore.getState()));
      queueStore.setState(state);
    });
  }

  private async readState(runner: QueryRunner): Promise<Partial<QueueState>> {
    const transactions = await selectTransactions(runner);
    const copies = await selectRecordsByReference(runner, transactions.flatMap(getReferences));
    const serverCopies = createRecordMap(copies);
    const author = this.context.sessionStore.getState().profile;
    const pendingRecords = reduceTransactions(transactions, { author, serverCopies });
    return {
      transactions,
      byteCount: measureByteCount(transactions),
      serverCopies,
      pendingRecords,
    };
  }
}

/** An edit can point a change at a record that a later change creates. */
async function restoreDependencyOrder(runner: QueryRunner): Promise<void> {
  const transactions = await selectTransactions(runner);
  const reordered = dropWhile(
    sortByDependency(transactions),
    (item, index) => item === transactions[index],
  );
  await deleteTransactions(runner, getLocalIds(reordered));
  await insertTransactions(runner, reordered);
}

/** The server may already have applied an item that is `sending`, so it cannot change. */
function getEditableTransaction(
  transactions: PendingTransaction[],
  localId: string,
): PendingTransaction {
  const transaction = transactions.find((candidate) => candidate.localId === localId);
  if (!transaction || transaction.state === 'sending') {
    throw new ChangeLockedError(`Transaction ${localId} is ${transaction?.state ?? 'not queued'}`);
  }
  return transaction;
}

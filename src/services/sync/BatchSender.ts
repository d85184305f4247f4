import { noop } from 'es-toolkit/function/noop';
import { isPlainObject } from 'es-toolkit/predicate/isPlainObject';

import type { ApiClient } from '../../api/ApiClient';
import { getErrorMessage } from '../../api/errors';
import type { SyncRecord, Transaction } from '../../api/types';
import { REQUEST_TIMEOUT_MS } from '../../constants/config';
import { measureByteCount, pickRequestFields } from '../../domain/transactions/batchLimits';
import { getLocalIds } from '../../domain/transactions/localIds';
import type { PendingTransaction, Rejection } from '../../domain/transactions/types';
import type { UserContext } from '../context';
import { invalidateReads } from '../records/queryCache';
import { describeChange } from './describeChange';
import type { TransactionQueue } from './TransactionQueue';

export const LAST_SYNC_AT_KEY = 'sync.lastSyncAt';
const DEVICE_ID_KEY = 'sync.deviceId';

/** A batch up to this size is an ordinary call. */
const MAX_ORDINARY_BYTE_COUNT = 5_000;
/** Allows for a link of 10 kB/s. */
const TIMEOUT_MS_PER_BYTE = 0.1;

export type SendResult =
  | { outcome: 'applied' }
  | { outcome: 'rejected'; rejection: Rejection }
  | { outcome: 'unanswered' };

type SyncResponse = { ok: true; records: SyncRecord[] } | { ok: false; firstError: Rejection };

/** Makes single attempts to send or resolve a batch, and records their results. */
export class BatchSender {
  constructor(
    private readonly context: UserContext,
    private readonly queue: TransactionQueue,
    private readonly api: ApiClient,
  ) {}

  /** Sends `localIds` under a new `batchId`. Without an answer they stay `sending`. */
  async sendBatch(localIds: string[]): Promise<SendResult> {
    const { adapters, log, i18n } = this.context;
    const batchId = adapters.createUuid();
    const deviceId = await this.getDeviceId();
    const transactions = await this.queue.markSending(localIds, batchId);
    if (transactions.length === 0) return { outcome: 'applied' };
    log.addEntry('info', i18n.t('syncLog.sending', { count: transactions.length }));

    let response: SyncResponse;
    try {
      response = await this.postBatch(batchId, deviceId, transactions.map(pickRequestFields));
    } catch (error) {
      log.addEntry('warn', i18n.t('syncLog.unanswered', { reason: getErrorMessage(error) }));
      return { outcome: 'unanswered' };
    }

    if (response.ok) {
      await this.recordSuccess(transactions, response.records);
      return { outcome: 'applied' };
    }
    await this.recordRejection(transactions, response.firstError);
    return { outcome: 'rejected', rejection: response.firstError };
  }

  getUnresolvedTransactions(): PendingTransaction[] {
    const { transactions } = this.context.queueStore.getState();
    return transactions.filter(({ state }) => state === 'sending');
  }

  /** Asks the server about the batch that got no answer. Returns whether it was applied. */
  async resolveBatch(): Promise<boolean> {
    const { log, i18n } = this.context;
    const transactions = this.getUnresolvedTransactions();
    const batchId = transactions[0]?.batchId;
    if (!batchId) return false;

    const response = await this.api.fetchData(
      (client) => client.POST('/sync/resolve', { body: { batchId } }),
      {
        timeoutMs: getBatchTimeoutMs(transactions),
        isExpectedBody: (body) => Array.isArray(body.records) || body.ok === false,
      },
    );
    if (response.ok) {
      await this.recordSuccess(transactions, response.records);
    } else {
      await this.queue.markNotApplied(getLocalIds(transactions));
      log.addEntry('info', i18n.t('syncLog.notApplied', { count: transactions.length }));
    }
    return response.ok;
  }

  private async postBatch(
    batchId: string,
    deviceId: string,
    transactions: Transaction[],
  ): Promise<SyncResponse> {
    const { data, error } = await this.api.fetchResult(
      (client) => client.POST('/sync', { body: { batchId, deviceId, transactions } }),
      {
        timeoutMs: getBatchTimeoutMs(transactions),
        expectedStatuses: [422],
        isExpectedBody: (body) =>
          body.ok === true ? Array.isArray(body.records) : isPlainObject(body.firstError),
      },
    );
    return (data ?? error) as SyncResponse;
  }

  private async recordSuccess(transactions: Transaction[], records: SyncRecord[]): Promise<void> {
    const { adapters, storedValues, queryClient, log, i18n } = this.context;
    await this.queue.markApplied(getLocalIds(transactions), records);
    invalidateReads(queryClient, 'server');
    invalidateReads(queryClient, 'local');
    log.addEntry('info', i18n.t('syncLog.applied', { count: transactions.length }));
    // The batch is applied whether or not this display value can be written.
    await storedValues
      .setValue(LAST_SYNC_AT_KEY, adapters.getCurrentTime().toISOString())
      .catch(noop);
  }

  private async recordRejection(transactions: Transaction[], rejection: Rejection): Promise<void> {
    const { queueStore, queryClient, log, i18n } = this.context;
    await this.queue.markNotApplied(getLocalIds(transactions), rejection);
    invalidateReads(queryClient, 'server');
    invalidateReads(queryClient, 'local');

    const index = transactions.findIndex(({ localId }) => localId === rejection.localId);
    const transaction = transactions[index];
    if (!transaction) throw new Error(`firstError names unknown localId ${rejection.localId}`);
    log.addEntry(
      'error',
      i18n.t('syncLog.rejected', {
        ...describeChange(transaction, queueStore.getState(), i18n.t),
        position: index + 1,
        count: transactions.length,
        message: rejection.message,
      }),
    );
  }

  private async getDeviceId(): Promise<string> {
    const { storedValues, adapters } = this.context;
    const storedId = storedValues.getValue<string>(DEVICE_ID_KEY);
    if (storedId) return storedId;
    const deviceId = adapters.createUuid();
    await storedValues.setValue(DEVICE_ID_KEY, deviceId);
    return deviceId;
  }
}

function getBatchTimeoutMs(transactions: Transaction[]): number | undefined {
  const byteCount = measureByteCount(transactions);
  if (byteCount <= MAX_ORDINARY_BYTE_COUNT) return undefined;
  return REQUEST_TIMEOUT_MS + byteCount * TIMEOUT_MS_PER_BYTE;
}

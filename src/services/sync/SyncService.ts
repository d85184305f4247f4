import { Mutex } from 'async-mutex';
import { mapValues } from 'es-toolkit';

import type { ApiClient } from '../../api/ApiClient';
import { ApiError, getErrorMessage } from '../../api/errors';
import { fetchHealth } from '../../api/fetchHealth';
import type { ValuesByKey } from '../../database/storedValueTable';
import { getLocalIds } from '../../domain/transactions/localIds';
import type { Change } from '../../domain/transactions/types';
import type { Unsubscribe } from '../../platform/coreAdapters';
import type { ConnectionMonitor } from '../connection/ConnectionMonitor';
import type { UserContext } from '../context';
import { ChangeRejectedError } from '../errors';
import type { BatchSender, SendResult } from './BatchSender';
import type { TransactionQueue } from './TransactionQueue';

const MAX_SEND_ATTEMPT_COUNT = 3;

/** `queued`: the changes are safe on the device and wait for Sync. */
export type SaveOutcome = 'applied' | 'queued';

/** Decides when batches are sent, and keeps reads from overlapping them. */
export class SyncService {
  private readonly sendMutex = new Mutex();
  /** Items that a form is still waiting on. Every other item in the queue waits for Sync. */
  private readonly unconfirmedIds = new Set<string>();
  private readonly syncListeners = new Set<() => void>();
  private sendAttemptCount = 0;

  constructor(
    private readonly context: UserContext,
    private readonly queue: TransactionQueue,
    private readonly sender: BatchSender,
    private readonly connection: ConnectionMonitor,
  ) {}

  /**
   * The one write path. Commits `changes` and `storedValues` as a unit, and sends the changes at
   * once if nothing waits for Sync. If this throws, nothing was saved.
   */
  async saveChanges(changes: Change[], storedValues: ValuesByKey = {}): Promise<SaveOutcome> {
    const values = this.context.storedValues;
    const transactions = this.queue.buildTransactions(changes);
    const localIds = getLocalIds(transactions);
    for (const localId of localIds) this.unconfirmedIds.add(localId);
    try {
      await this.queue.appendTransactions(transactions, storedValues);
      const previousValues = mapValues(storedValues, (_, key) => values.getValue(key));
      const outcome = this.canSendAtOnce()
        ? await this.sendMutex.runExclusive(() => this.sendAtOnce(localIds, previousValues))
        : 'queued';
      values.store.setState(storedValues);
      return outcome;
    } finally {
      for (const localId of localIds) this.unconfirmedIds.delete(localId);
    }
  }

  /** Sends every waiting change as one batch. It runs only on the user's request. */
  async syncQueue(): Promise<SendResult> {
    this.connection.dispatchEvent('workOfflineEnded');
    const result = await this.sendMutex.runExclusive(async (): Promise<SendResult> => {
      const localIds = this.getWaitingIds();
      return localIds.length > 0 ? this.sendWithRetries(localIds) : this.checkServer();
    });
    if (result.outcome !== 'unanswered') {
      this.connection.dispatchEvent('syncAnswered');
      for (const listener of this.syncListeners) listener();
    }
    return result;
  }

  /** Calls `listener` after the server has answered a Sync. */
  subscribeToSyncs(listener: () => void): Unsubscribe {
    this.syncListeners.add(listener);
    return () => this.syncListeners.delete(listener);
  }

  /**
   * Runs `read` when no batch is in flight or unresolved, and repeats it if a send overlapped it.
   * The result then holds all of this device's applied changes and none of its pending ones.
   */
  async readFromServer<Result>(read: (api: ApiClient) => Promise<Result>): Promise<Result> {
    const { sessionStore, i18n } = this.context;
    for (;;) {
      if (sessionStore.getState().isExpired) {
        throw new ApiError(401, 'unauthorized', i18n.t('syncLog.sessionExpired'));
      }
      const attemptCountAtStart = await this.sendMutex.runExclusive(async () => {
        await this.sender.resolveBatch();
        return this.sendAttemptCount;
      });
      const result = await read(this.connection.api);
      if (this.sendAttemptCount === attemptCountAtStart) return result;
    }
  }

  async resolveUnknownOutcome(): Promise<void> {
    await this.sendMutex.runExclusive(() => this.sender.resolveBatch());
  }

  waitForSends(): Promise<void> {
    return this.sendMutex.waitForUnlock();
  }

  private getWaitingIds(): string[] {
    const localIds = getLocalIds(this.context.queueStore.getState().transactions);
    return localIds.filter((localId) => !this.unconfirmedIds.has(localId));
  }

  private canReachServer(): boolean {
    const { connectionStore, sessionStore } = this.context;
    return connectionStore.getState().isReachable && !sessionStore.getState().isExpired;
  }

  private canSendAtOnce(): boolean {
    const isOnline = this.context.connectionStore.getState().mode === 'online';
    return isOnline && this.canReachServer() && this.getWaitingIds().length === 0;
  }

  private async sendAtOnce(localIds: string[], previousValues: ValuesByKey): Promise<SaveOutcome> {
    if (localIds.length === 0) return 'applied';
    // The send ahead of this one may have failed, and a change never overtakes an earlier one.
    const isFirst = this.context.queueStore.getState().transactions[0]?.localId === localIds[0];
    if (!isFirst || !this.canReachServer()) return 'queued';

    const result = await this.sendWithRetries(localIds);
    if (result.outcome !== 'rejected') return result.outcome === 'applied' ? 'applied' : 'queued';
    await this.queue.removeTransactions(localIds, previousValues);
    const { code, message, currentRecord } = result.rejection;
    throw new ChangeRejectedError(code, message, currentRecord ?? null);
  }

  /** Never throws: the items are committed, so after any failure they stay in the queue. */
  private async sendWithRetries(localIds: string[]): Promise<SendResult> {
    const { queueStore, log, i18n } = this.context;
    queueStore.setState({ sendingCount: localIds.length });
    try {
      await this.sender.resolveBatch();
      for (let attemptIndex = 0; attemptIndex < MAX_SEND_ATTEMPT_COUNT; attemptIndex += 1) {
        this.sendAttemptCount += 1;
        const result = await this.sender.sendBatch(localIds);
        if (result.outcome !== 'unanswered' || !this.canReachServer()) return result;
        if (await this.sender.resolveBatch()) return { outcome: 'applied' };
      }
    } catch (error) {
      log.addEntry('warn', i18n.t('syncLog.unresolved', { reason: getErrorMessage(error) }));
    } finally {
      queueStore.setState({ sendingCount: 0 });
    }
    return { outcome: 'unanswered' };
  }

  /** With nothing to send, Sync only finds out whether the server answers. */
  private checkServer(): Promise<SendResult> {
    return fetchHealth(this.connection.api).then(
      () => ({ outcome: 'applied' }),
      () => ({ outcome: 'unanswered' }),
    );
  }
}

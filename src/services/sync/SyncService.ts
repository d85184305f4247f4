import { Mutex } from 'async-mutex';
import { takeWhile } from 'es-toolkit/array/takeWhile';
import { mapValues } from 'es-toolkit/object/mapValues';

import type { ApiClient } from '../../api/ApiClient';
import { ApiError, getErrorMessage } from '../../api/errors';
import { fetchSession } from '../../api/fetchSession';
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
      // Before the send, so that a save made meanwhile builds on the committed values.
      values.store.setState(storedValues);
      return this.canSendAtOnce()
        ? await this.sendMutex.runExclusive(() =>
            // Under the mutex, so that a Sync that waits for it includes what this send left.
            this.sendAtOnce(localIds, previousValues).finally(() => this.confirmIds(localIds)),
          )
        : 'queued';
    } finally {
      this.confirmIds(localIds);
    }
  }

  /** Sends every waiting change as one batch. It runs only on the user's request. */
  async syncQueue(): Promise<SendResult> {
    this.connection.dispatchEvent('workOfflineEnded');
    this.context.sessionStore.setState({ isSignInPostponed: false });
    const result = await this.sendMutex.runExclusive(() => this.sendWaitingChanges());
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

  private confirmIds(localIds: string[]): void {
    for (const localId of localIds) this.unconfirmedIds.delete(localId);
  }

  private getQueuedIds(): string[] {
    return getLocalIds(this.context.queueStore.getState().transactions);
  }

  private canReachServer(): boolean {
    const { connectionStore, sessionStore } = this.context;
    return connectionStore.getState().isReachable && !sessionStore.getState().isExpired;
  }

  private canSendAtOnce(): boolean {
    const isOnline = this.context.connectionStore.getState().mode === 'online';
    const hasWaitingChanges = this.getQueuedIds().some((id) => !this.unconfirmedIds.has(id));
    return isOnline && this.canReachServer() && !hasWaitingChanges;
  }

  private async sendWaitingChanges(): Promise<SendResult> {
    // A change never overtakes an earlier one that a form is still waiting on.
    const localIds = takeWhile(this.getQueuedIds(), (id) => !this.unconfirmedIds.has(id));
    if (localIds.length > 0 && this.canReachServer()) return this.sendWithRetries(localIds);
    // An unanswered send would lock the queue against edits until the connection returns.
    if (!(await this.checkSession())) return { outcome: 'unanswered' };
    return localIds.length > 0 ? this.sendWithRetries(localIds) : { outcome: 'applied' };
  }

  private async sendAtOnce(localIds: string[], previousValues: ValuesByKey): Promise<SaveOutcome> {
    if (localIds.length === 0) return 'applied';
    // The send ahead of this one may have failed, and a change never overtakes an earlier one.
    const isFirst = this.context.queueStore.getState().transactions[0]?.localId === localIds[0];
    if (!isFirst || !this.canReachServer()) return 'queued';

    const result = await this.sendWithRetries(localIds);
    if (result.outcome !== 'rejected') return result.outcome === 'applied' ? 'applied' : 'queued';
    await this.queue.removeTransactions(localIds, previousValues);
    this.context.storedValues.store.setState(previousValues);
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

  /** Returns whether the server answers and accepts the token. */
  private async checkSession(): Promise<boolean> {
    const { log, i18n } = this.context;
    try {
      await fetchSession(this.connection.api);
      return true;
    } catch (error) {
      log.addEntry('warn', i18n.t('sync.log.notSent', { reason: getErrorMessage(error) }));
      return false;
    }
  }
}

import { Mutex } from 'async-mutex';
import { difference } from 'es-toolkit/array/difference';

import type { ApiClient } from '../../api/ApiClient';
import { ApiError, ConnectionError, getErrorMessage, hasStatus } from '../../api/errors';
import { fetchHealth } from '../../api/fetchHealth';
import {
  findDependentUploads,
  findUploadsWaitingFor,
} from '../../domain/attachments/attachmentItems';
import type { Upload } from '../../domain/attachments/types';
import { getReferenceKey } from '../../domain/records/recordKeys';
import type { Unsubscribe } from '../../platform/coreAdapters';
import type { UserContext } from '../context';
import { invalidateReads } from '../records/queryCache';
import type { TransactionQueue } from '../sync/TransactionQueue';
import { sendUpload } from './transfers';
import type { UploadQueue } from './UploadQueue';

const RETRY_DELAYS_MS = [2_000, 4_000, 8_000];

/** Sends the pending uploads one at a time, whenever the server is reachable and has their owner. */
export class Uploader {
  private readonly mutex = new Mutex();
  private readonly backoffTimers = new Map<string, ReturnType<typeof setTimeout>>();
  private isDiscarding = false;
  private isStopped = false;

  constructor(
    private readonly context: UserContext,
    private readonly uploads: UploadQueue,
    private readonly queue: TransactionQueue,
    private readonly api: ApiClient,
  ) {}

  start(): Unsubscribe {
    const { connectionStore, sessionStore, queueStore } = this.context;
    const subscriptions = [connectionStore, sessionStore, queueStore, this.uploads.store].map(
      (store) => store.subscribe(() => this.sendNextUpload()),
    );
    this.sendNextUpload();
    return () => {
      this.isStopped = true;
      for (const unsubscribe of subscriptions) unsubscribe();
      for (const timer of this.backoffTimers.values()) clearTimeout(timer);
    };
  }

  waitForAttempt(): Promise<void> {
    return this.mutex.waitForUnlock();
  }

  /** Discards a waiting change, and the uploads whose owner it would have created. */
  async discardChangeWithUploads(localId: string): Promise<void> {
    const { transactions } = this.context.queueStore.getState();
    const dependents = findDependentUploads(
      this.uploads.store.getState().uploads,
      transactions,
      localId,
    );
    this.isDiscarding = true;
    try {
      await this.queue.discardChange(localId);
      for (const upload of dependents) await this.uploads.deleteUpload(upload);
    } finally {
      this.isDiscarding = false;
      this.sendNextUpload();
    }
  }

  private sendNextUpload(): void {
    const upload = this.canSend() && this.findNextUpload();
    if (!upload) return;
    void this.mutex
      .runExclusive(() => this.attemptUpload(upload))
      .then(() => this.sendNextUpload());
  }

  private canSend(): boolean {
    const { isReachable, consecutiveFailureCount } = this.context.connectionStore.getState();
    const { isExpired } = this.context.sessionStore.getState();
    const isIdle = !this.isStopped && !this.isDiscarding && !this.mutex.isLocked();
    return isIdle && isReachable && consecutiveFailureCount === 0 && !isExpired;
  }

  private findNextUpload(): Upload | undefined {
    const { transactions } = this.context.queueStore.getState();
    const dueUploads = this.uploads.store
      .getState()
      .uploads.filter(
        ({ uploadState, localId }) => uploadState === 'pending' && !this.backoffTimers.has(localId),
      );
    return difference(dueUploads, findUploadsWaitingFor(dueUploads, transactions))[0];
  }

  private async attemptUpload(pendingUpload: Upload): Promise<void> {
    const { adapters, queryClient, log, i18n } = this.context;
    const { localId } = pendingUpload;
    const upload = { ...pendingUpload, ownerLabel: this.getCurrentOwnerLabel(pendingUpload) };
    await this.uploads.updateUpload(localId, {
      uploadState: 'uploading',
      ownerLabel: upload.ownerLabel,
    });
    try {
      const path = this.uploads.getPath(upload);
      if (!(await adapters.files.hasFile(path))) throw new Error(i18n.t('attachments.fileMissing'));
      await sendUpload(this.api, upload, await adapters.files.createMultipartPart(path));
    } catch (error) {
      await this.handleFailure(upload, error);
      return;
    }
    log.addEntry('info', i18n.t('attachments.log.uploaded', this.describeUpload(upload)));
    const uploadedAt = adapters.getCurrentTime().toISOString();
    await this.uploads.updateUpload(localId, { uploadState: 'done', error: null, uploadedAt });
    invalidateReads(queryClient, 'server');
  }

  private async handleFailure(upload: Upload, error: unknown): Promise<void> {
    const { log, i18n } = this.context;
    const { localId, failureCount } = upload;
    const logValues = { ...this.describeUpload(upload), reason: getErrorMessage(error) };
    if (await this.isInterruption(error)) {
      log.addEntry('warn', i18n.t('attachments.log.interrupted', logValues));
      await this.uploads.updateUpload(localId, { uploadState: 'pending' });
      return;
    }

    // The server would repeat a refusal, so that fails at once.
    const delayMs = error instanceof ApiError ? undefined : RETRY_DELAYS_MS[failureCount];
    if (delayMs) {
      this.startBackoff(localId, delayMs);
      log.addEntry('warn', i18n.t('attachments.log.retrying', logValues));
    } else {
      log.addEntry('error', i18n.t('attachments.log.failed', logValues));
    }
    await this.uploads.updateUpload(localId, {
      uploadState: delayMs ? 'pending' : 'failed',
      failureCount: failureCount + 1,
      error:
        error instanceof ConnectionError ? i18n.t('attachments.notAccepted') : logValues.reason,
    });
  }

  /** Whether the connection or the session was lost, which uses none of the retries. */
  private async isInterruption(error: unknown): Promise<boolean> {
    if (!(error instanceof ConnectionError)) return hasStatus(error, 401);
    return fetchHealth(this.api).then(
      () => this.isStopped,
      (healthError) => healthError instanceof ConnectionError,
    );
  }

  private startBackoff(localId: string, delayMs: number): void {
    const timer = setTimeout(() => {
      this.backoffTimers.delete(localId);
      this.sendNextUpload();
    }, delayMs);
    this.backoffTimers.set(localId, timer);
  }

  /** A work order that was created on the device gets its number when it syncs. */
  private getCurrentOwnerLabel({ ownerId, ownerLabel }: Upload): string {
    const { syncedRecords } = this.context.queueStore.getState();
    const record = syncedRecords.get(getReferenceKey({ type: 'workOrder', id: ownerId }))?.record;
    return record?.type === 'workOrder' ? record.data.wonum : ownerLabel;
  }

  private describeUpload({ category, ownerLabel }: Upload): { name: string; owner: string } {
    return { name: this.context.i18n.t(`attachments.category.${category}`), owner: ownerLabel };
  }
}

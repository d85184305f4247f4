import { randomUUID } from 'node:crypto';

import { differenceBy } from 'es-toolkit';
import { expect, vi } from 'vitest';

import { TestDevice } from '../../dev/testing/TestDevice';
import type { DatasetName, SessionProfile, Transaction } from '../../src/api/types';
import { findDependents } from '../../src/domain/transactions/dependents';
import { getSubjectReference } from '../../src/domain/transactions/reducers';
import type { Change, PendingTransaction } from '../../src/domain/transactions/types';
import type { UserServices } from '../../src/services/createUserServices';
import { ChangeRejectedError } from '../../src/services/errors';
import type { NetworkLink } from './NetworkLink';

export interface ActorSettings {
  serverUrl: string;
  username: string;
  password: string;
  datasets: DatasetName[];
  link: NetworkLink;
  createUuid(): string;
  logEvent(event: string, detail?: unknown): void;
}

/** Returns UUIDs that are unique across runs, and sort in creation order within one. */
export function createUuidSequence(): () => string {
  let sortIndex = 10_000_000;
  return () => `${(sortIndex += 1)}${randomUUID().slice(8)}`;
}

/** A user with a device, who remembers what the app accepted and what they discarded. */
export class Actor {
  /** The changes that must reach the server, by `localId`, in creation order. */
  readonly acceptedChanges = new Map<string, Transaction>();
  readonly device: TestDevice;

  constructor(readonly settings: ActorSettings) {
    this.device = new TestDevice(settings.link.fetch);
    this.device.adapters.createUuid = settings.createUuid;
  }

  get services(): UserServices {
    return this.device.user;
  }

  get profile(): SessionProfile {
    return this.services.sessionStore.getState().profile;
  }

  get queuedChanges(): PendingTransaction[] {
    return this.services.queueStore.getState().transactions;
  }

  async prepareDevice(): Promise<void> {
    const { serverUrl, username, password, datasets } = this.settings;
    await this.device.signIn(serverUrl, username, password);
    await this.services.offlineData.prepareDatasets(datasets);
    expect(this.services.offlineDataStore.getState().error).toBeNull();
  }

  async refreshData(): Promise<void> {
    const { offlineData, offlineDataStore, sessionStore } = this.services;
    await offlineData.refreshDatasets();
    if (sessionStore.getState().isExpired) {
      await this.renewExpiredSession();
      await offlineData.refreshDatasets();
    }
    expect(offlineDataStore.getState().error).toBeNull();
  }

  async renewExpiredSession(): Promise<void> {
    if (!this.services.sessionStore.getState().isExpired) return;
    await this.device.services.auth.signIn(this.settings.username, this.settings.password);
    this.settings.logEvent('renewed session');
  }

  /** The changes count as accepted unless the form gets a refusal, so they must survive a kill. */
  async saveChanges(changes: Change[]): Promise<void> {
    const { queue, sync } = this.services;
    // A form never learns the localIds of its changes.
    const buildSpy = vi.spyOn(queue, 'buildTransactions');
    const save = sync.saveChanges(changes);
    const transactions: Transaction[] = buildSpy.mock.results.flatMap(({ value }) => value);
    buildSpy.mockRestore();

    for (const transaction of transactions) {
      this.acceptedChanges.set(transaction.localId, transaction);
      this.settings.logEvent(`saved ${transaction.kind}`, transaction);
    }
    try {
      await save;
    } catch (error) {
      if (!(error instanceof ChangeRejectedError)) throw error;
      this.withdrawChanges(transactions, 'refused');
    }
  }

  async editChange(transaction: Transaction, change: Change): Promise<void> {
    await this.services.queue.replaceChange(transaction.localId, change);
    this.acceptedChanges.set(transaction.localId, { ...transaction, ...change });
    this.settings.logEvent('edited', transaction.localId);
  }

  async discardChange(transaction: Transaction): Promise<void> {
    const listedDependents = findDependents(this.queuedChanges, transaction.localId);
    await this.services.uploader.discardChangeWithUploads(transaction.localId);
    this.withdrawChanges([transaction, ...listedDependents], 'discarded');
  }

  /** Re-apply drops the changes to the same record whose values already hold. */
  async reapplyChange(transaction: Transaction): Promise<void> {
    const previousChanges = this.queuedChanges;
    await this.services.queue.reapplyChange(transaction.localId);
    this.settings.logEvent('reapplied', transaction.localId);

    const droppedChanges = differenceBy(
      previousChanges,
      this.queuedChanges,
      ({ localId }) => localId,
    );
    for (const dropped of droppedChanges) {
      expect(getSubjectReference(dropped)).toEqual(getSubjectReference(transaction));
      expect(dropped.payload).toHaveProperty('rowstamp');
    }
    this.withdrawChanges(droppedChanges, 'dropped');
  }

  private withdrawChanges(transactions: Transaction[], reason: string): void {
    for (const { localId } of transactions) {
      this.acceptedChanges.delete(localId);
      this.settings.logEvent(reason, localId);
    }
  }
}

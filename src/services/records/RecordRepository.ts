import { uniqBy } from 'es-toolkit/array/uniqBy';
import { noop } from 'es-toolkit/function/noop';

import type { DatasetName, Page } from '../../api/types';
import { PAGE_SIZE } from '../../constants/config';
import { selectRecordPage } from '../../database/recordPages';
import {
  countRecords,
  selectRecordsByQuery,
  selectRecordsByReference,
} from '../../database/recordTable';
import { mergeRows } from '../../domain/records/mergeRows';
import {
  createSyncRecord,
  getReferenceKey,
  type RecordOf,
  type RecordType,
} from '../../domain/records/recordKeys';
import type { RecordQuery, RecordQueryOf } from '../../domain/records/recordQuery';
import { getReferences } from '../../domain/transactions/reducers';
import type { Unsubscribe } from '../../platform/coreAdapters';
import { selectChangedRecords } from '../../stores/queueStore';
import type { UserContext } from '../context';
import { NotDownloadedError } from '../errors';
import type { SyncService } from '../sync/SyncService';
import { invalidateReads } from './queryCache';
import { READ_GRANTS, RECORD_FETCHERS } from './recordFetchers';
import type { RecordStorage } from './RecordStorage';
import type { ListSource } from './sourceTypes';

const MAX_PAGE_SIZE = 200;
/** Per transaction. An audit refers to thousands of assets, and each copy costs a request. */
const MAX_FETCHED_REFERENCE_COUNT = 20;

/** Data without pending changes, and the number of this device's batches that it includes. */
export interface Snapshot<Data> {
  data: Data;
  appliedBatchCount: number;
}

/** Reads any record type from the server or from SQLite. */
export class RecordRepository {
  constructor(
    private readonly context: UserContext,
    private readonly sync: SyncService,
    private readonly storage: RecordStorage,
  ) {}

  /** Fetches the copies that a newly queued change refers to, if no screen has stored them. */
  start(): Unsubscribe {
    const { queueStore, connectionStore, sessionStore } = this.context;
    return queueStore.subscribe(({ transactions, serverCopies, pendingRecords }, previous) => {
      if (!connectionStore.getState().isReachable) return;
      const references = transactions
        .slice(previous.transactions.length)
        .flatMap((transaction) => getReferences(transaction).slice(0, MAX_FETCHED_REFERENCE_COUNT));
      for (const reference of uniqBy(references, getReferenceKey)) {
        const key = getReferenceKey(reference);
        if (serverCopies.has(key) || pendingRecords.has(key)) continue;
        const grant = READ_GRANTS[reference.type];
        if (grant && !sessionStore.getState().profile.grants.includes(grant)) continue;
        // Without the copy the change still syncs; it is only not shown before that.
        this.fetchRecord(reference.type, reference.id).catch(noop);
      }
    });
  }

  /** Also stores the copy, so that a change to it can be shown before it syncs. */
  async fetchRecord<Type extends RecordType>(
    type: Type,
    id: string,
  ): Promise<Snapshot<RecordOf<Type>>> {
    const data = await this.sync.readFromServer((api) => RECORD_FETCHERS[type](api, id));
    const snapshot = { data, appliedBatchCount: this.getAppliedBatchCount() };
    await this.cacheRecords(type, [data]);
    return snapshot;
  }

  /** Stores copies that a server read has just returned. */
  async cacheRecords<Type extends RecordType>(type: Type, copies: RecordOf<Type>[]): Promise<void> {
    const records = copies.map((data) => createSyncRecord(type, data));
    // A full disk must not keep the user from reading online.
    const hasChanged = await this.storage.storeRecords(records).catch(() => false);
    if (hasChanged) invalidateReads(this.context.queryClient, 'local');
  }

  async fetchPage<Row>(
    source: ListSource<Row>,
    cursor?: string,
    signal?: AbortSignal,
  ): Promise<Snapshot<Page<Row>>> {
    const data = await this.sync.readFromServer((api) =>
      source.fetchPage(api, { limit: PAGE_SIZE, cursor }, signal),
    );
    return { data, appliedBatchCount: this.getAppliedBatchCount() };
  }

  /** For lists whose screen needs every row, such as the assets of one location. */
  async fetchAllRows<Row>(source: ListSource<Row>, signal?: AbortSignal): Promise<Snapshot<Row[]>> {
    const appliedBatchCount = this.getAppliedBatchCount();
    const rows: Row[] = [];
    let cursor: string | undefined;
    do {
      const page = await this.sync.readFromServer((api) =>
        source.fetchPage(api, { limit: MAX_PAGE_SIZE, cursor }, signal),
      );
      rows.push(...page.items);
      cursor = page.nextCursor ?? undefined;
    } while (cursor);
    return { data: rows, appliedBatchCount };
  }

  async loadRecord<Type extends RecordType>(
    type: Type,
    id: string,
  ): Promise<Snapshot<RecordOf<Type>>> {
    const appliedBatchCount = this.getAppliedBatchCount();
    const [record] = await this.context.database.runQuery((runner) =>
      selectRecordsByReference(runner, [{ type, id }]),
    );
    if (!record) throw new NotDownloadedError(`No stored copy of ${type} ${id}`);
    return { data: record.data as RecordOf<Type>, appliedBatchCount };
  }

  async loadPage<Row>(source: ListSource<Row>, cursor?: string): Promise<Snapshot<Page<Row>>> {
    this.assertDownloaded(source.datasets, source.partition);
    const appliedBatchCount = this.getAppliedBatchCount();
    const page = await this.context.database.runQuery((runner) =>
      selectRecordPage(runner, source.query, PAGE_SIZE, cursor),
    );
    return { data: page as Page<Row>, appliedBatchCount };
  }

  /** Separate from `loadPage`, because counting a long list takes several times as long as a page. */
  countStoredRows<Row>({ query }: ListSource<Row>): Promise<number> {
    return this.context.database.runQuery((runner) => countRecords(runner, query));
  }

  async loadAllRows<Row>(source: ListSource<Row>): Promise<Snapshot<Row[]>> {
    this.assertDownloaded(source.datasets, source.partition);
    return this.loadMatches(source.query);
  }

  /** Returns the stored records that match `query`, with the pending changes applied. */
  async findLocalRecords<Type extends RecordType>(
    query: RecordQueryOf<Type>,
  ): Promise<RecordOf<Type>[]> {
    const { data: items, appliedBatchCount } = await this.loadMatches<RecordOf<Type>>(query);
    const changedRecords = selectChangedRecords(
      this.context.queueStore.getState(),
      appliedBatchCount,
    );
    return mergeRows([{ items, nextCursor: null, previousCursor: null }], query, changedRecords);
  }

  /** Throws `NotDownloadedError` unless one of `names` is downloaded, including `partition`. */
  assertDownloaded(names: DatasetName[], partition?: string): void {
    const { datasets } = this.context.offlineDataStore.getState();
    const isDownloaded = datasets
      .filter(({ name, completedAt }) => completedAt && names.includes(name))
      .some(({ completedPartitions: keys }) => !partition || !keys || keys.includes(partition));
    if (!isDownloaded) {
      throw new NotDownloadedError(`None of the data sets [${names.join(', ')}] is downloaded`);
    }
  }

  private async loadMatches<Row>(query: RecordQuery): Promise<Snapshot<Row[]>> {
    const appliedBatchCount = this.getAppliedBatchCount();
    const records = await this.context.database.runQuery((runner) =>
      selectRecordsByQuery(runner, query),
    );
    return { data: records.map((record) => record.data as Row), appliedBatchCount };
  }

  private getAppliedBatchCount(): number {
    return this.context.queueStore.getState().appliedBatchCount;
  }
}

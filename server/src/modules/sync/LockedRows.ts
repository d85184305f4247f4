import { and, eq, getTableColumns, getTableName, sql } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import { isUndefined, memoize, omitBy, sortBy, uniq } from 'es-toolkit';

import { defineQueryByKeys } from '../../database/preparedQuery.js';
import { updateRow } from '../../database/rowWrites.js';
import type { UserContext } from '../auth/sessionUser.js';
import { BusinessRuleError } from './errors.js';

type LockableTable = PgTable & { id: PgColumn; siteId: PgColumn; rowstamp?: PgColumn };
type EditableTable = LockableTable & Record<'rowstamp' | 'changedBy' | 'changedAt', PgColumn>;
type Row = Record<string, unknown>;

/** How payloads identify the rows of `table`. */
export interface RowLock<Table extends LockableTable = LockableTable> {
  table: Table;
  /** An indexed column that is unique within a site. */
  key: PgColumn;
  describeMissingRow(key: string): string;
}

export interface LockRequest {
  lock: RowLock;
  key: string;
}

const getLockQuery = memoize(({ table, key }: RowLock) =>
  defineQueryByKeys(key, ['siteId'], (database, hasKey, { siteId }) =>
    database
      .select({ lockKey: sql<string>`${key}`, row: getTableColumns(table) })
      .from(table)
      .where(and(eq(table.siteId, siteId), hasKey))
      .orderBy(table.id)
      .for('no key update'),
  ),
);

/** The rows of the user's site that a batch has locked, as its transactions have left them. */
export class LockedRows {
  private readonly rowsByLock = new Map<RowLock, Map<string, Row>>();
  private readonly previousRowstamps = new Map<string, number>();

  constructor(private readonly context: UserContext) {}

  /**
   * Locks with one query per `RowLock`, in the order of table name and row ID, so that two batches
   * cannot deadlock. Returns the rows that exist.
   */
  async lockAll(requests: LockRequest[]): Promise<Row[]> {
    const locks = uniq(requests.map(({ lock }) => lock));
    for (const lock of sortBy(locks, [({ table }) => getTableName(table)])) {
      const keys = requests.filter((request) => request.lock === lock).map(({ key }) => key);
      await this.lockRows(lock, uniq(keys));
    }
    return locks.flatMap((lock) => [...this.getCache(lock).values()]);
  }

  /** Returns the row with `key`, if any. It costs a query only if the row is not locked yet. */
  async find<Table extends LockableTable>(
    lock: RowLock<Table>,
    key: string,
  ): Promise<Table['$inferSelect'] | undefined> {
    if (!this.getCache(lock).has(key)) await this.lockRows(lock, [key]);
    return this.getCache(lock).get(key);
  }

  /** Returns the row with `key`, or rejects the transaction with `notFound`. */
  async get<Table extends LockableTable>(
    lock: RowLock<Table>,
    key: string,
  ): Promise<Table['$inferSelect']> {
    const row = await this.find(lock, key);
    if (!row) throw new BusinessRuleError('notFound', lock.describeMissingRow(key));
    return row;
  }

  /** Updates the row with `key`. For a change that should replace its rowstamp, use `editFields`. */
  async update<Table extends LockableTable>(
    lock: RowLock<Table>,
    key: string,
    values: Partial<Table['$inferSelect']>,
  ): Promise<void> {
    const { id } = await this.get(lock, key);
    const rowstamp = await updateRow(this.context.database, lock.table, { ...values, id });
    this.updateCache(lock, key, { ...values, rowstamp });
  }

  /** Stores the user's edit of the row. Returns its new rowstamp, or `null` if nothing changed. */
  async editFields<Table extends EditableTable>(
    lock: RowLock<Table>,
    key: string,
    values: Partial<Table['$inferSelect']>,
    changedAt: string,
  ): Promise<number | null> {
    const { id, rowstamp: previousRowstamp }: Row = await this.get(lock, key);
    await this.update(lock, key, { ...values, changedBy: this.context.user.username, changedAt });
    const rowstamp = Number((await this.get(lock, key)).rowstamp);
    if (rowstamp === previousRowstamp) return null;
    this.previousRowstamps.set(`${String(id)}/${rowstamp}`, Number(previousRowstamp));
    return rowstamp;
  }

  /** Copies `values`, which a trigger or a statement has already stored, to the cached row. */
  updateCache<Table extends LockableTable>(
    lock: RowLock<Table>,
    key: string,
    values: Partial<Table['$inferSelect']>,
  ): void {
    const cache = this.getCache(lock);
    cache.set(key, { ...cache.get(key), ...omitBy<Row>(values, isUndefined) });
  }

  /** Returns the rowstamp that the row with `id` had before `editFields` gave it `newRowstamp`. */
  getPreviousRowstamp(id: string, newRowstamp: number): number | undefined {
    return this.previousRowstamps.get(`${id}/${newRowstamp}`);
  }

  private getCache(lock: RowLock): Map<string, Row> {
    const cache = this.rowsByLock.get(lock) ?? new Map<string, Row>();
    this.rowsByLock.set(lock, cache);
    return cache;
  }

  private async lockRows(lock: RowLock, keys: string[]): Promise<void> {
    const { database, user } = this.context;
    const results = await getLockQuery(lock)(database, keys, { siteId: user.siteId });
    for (const { lockKey, row } of results) this.getCache(lock).set(lockKey, row);
  }
}

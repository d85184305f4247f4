import { and, count, eq, sql, type SQL } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';

import { isAnyOf } from '../../database/queries.js';
import { createTextSchema, idSchema } from '../../http/schemas.js';
import type { GrantRequirement } from '../auth/grants.js';
import type { SessionUser, UserContext } from '../auth/sessionUser.js';
import { selectRecordVersion, type RecordData, type RecordType } from '../records/recordType.js';

/** A natural key can join several codes. */
const naturalKeySchema = createTextSchema(500);

/** A part of a data set that a device can choose to download, such as one storeroom. */
export interface Partition {
  key: string;
  label: string;
}

interface ScopeDefinition {
  dataset: string;
  /** Required in addition to the grant of `recordType`. */
  grant: GrantRequirement;
  recordType: RecordType;
  /** Set on one scope of a data set that has partitions. */
  listPartitions?: (context: UserContext) => Promise<Partition[]>;
}

export interface ScopeSummary {
  recordCount: number;
  /** Changes whenever a record enters the scope, leaves it or changes. */
  checksum: string | null;
  listVersions: () => Promise<RecordData[]>;
}

/** The records of one type in one data set. A data set is all the scopes that name it. */
export interface DatasetScope extends ScopeDefinition {
  summarizeRecords(context: UserContext, partitionKeys?: string[]): Promise<ScopeSummary>;
  /** Returns the records among `ids` that are in the scope. */
  loadRecords: RecordType['loadRecords'];
}

interface TableScopeDefinition extends ScopeDefinition {
  table: PgTable & { id: PgColumn; siteId: PgColumn; recordVersion: PgColumn };
  /** The column that is the records' `id`, if that is not `table.id`. */
  naturalKey?: PgColumn;
  /**
   * The order of the manifest, in which a device stores the records. Its indexes are cheapest to
   * extend in an order close to their own. Default: the records' `id`.
   */
  orderBy?: PgColumn;
  /** Narrows the rows of the user's site. `partitionKeys` is `undefined` for all partitions. */
  buildCondition?: (user: SessionUser, partitionKeys?: string[]) => SQL | undefined;
}

/** Defines a scope whose records are rows of `table`. */
export function defineTableScope({
  table,
  naturalKey,
  orderBy,
  buildCondition,
  ...definition
}: TableScopeDefinition): DatasetScope {
  const keyColumn = naturalKey ?? table.id;
  const keySchema = naturalKey ? naturalKeySchema : idSchema;
  const id = sql<string>`${keyColumn}`;
  const checksum = sql<string | null>`
    sum(uuid_hash_extended(${table.id}, uuid_hash_extended(${table.recordVersion}, 0)))`;
  const buildScopeCondition = (user: SessionUser, partitionKeys?: string[]): SQL | undefined =>
    and(eq(table.siteId, user.siteId), buildCondition?.(user, partitionKeys));

  return {
    ...definition,
    async summarizeRecords({ database, user }, partitionKeys) {
      const condition = buildScopeCondition(user, partitionKeys);
      const [summary = { recordCount: 0, checksum: null }] = await database
        .select({ recordCount: count(), checksum })
        .from(table)
        .where(condition);
      const listVersions = (): Promise<RecordData[]> =>
        database
          .select({ id, recordVersion: selectRecordVersion(table, user) })
          .from(table)
          .where(condition)
          .orderBy(orderBy ?? keyColumn);
      return { ...summary, listVersions };
    },
    async loadRecords(context, ids) {
      const validIds = ids.filter((candidate) => keySchema.safeParse(candidate).success);
      const rows = await context.database
        .select({ id })
        .from(table)
        .where(and(buildScopeCondition(context.user), isAnyOf(keyColumn, validIds)));
      return definition.recordType.loadRecords(
        context,
        rows.map((row) => row.id),
      );
    },
  };
}

interface ComputedScopeDefinition extends ScopeDefinition {
  loadAllRecords: (context: UserContext) => Promise<RecordData[]>;
}

/** Defines a scope of a few computed records, each with a content hash as its `recordVersion`. */
export function defineComputedScope({
  loadAllRecords,
  ...definition
}: ComputedScopeDefinition): DatasetScope {
  return {
    ...definition,
    async summarizeRecords(context) {
      const records = await loadAllRecords(context);
      return {
        recordCount: records.length,
        checksum: records.map((record) => record.recordVersion).join(),
        listVersions: () => Promise.resolve(records),
      };
    },
    async loadRecords(context, ids) {
      return (await loadAllRecords(context)).filter((record) => ids.includes(record.id));
    },
  };
}

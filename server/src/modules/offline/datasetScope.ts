import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';

import { createJsonList, type JsonList } from '../../database/jsonRows.js';
import { isAnyOf } from '../../database/queries.js';
import { calculateChecksum } from '../../hash.js';
import { createTextSchema, idSchema } from '../../http/schemas.js';
import type { GrantRequirement } from '../auth/grants.js';
import type { SessionUser, UserContext } from '../auth/sessionUser.js';
import {
  selectVersionHash,
  type RecordData,
  type RecordType,
  type TableRecordType,
} from '../records/recordType.js';
import { selectManifest, type ScopeManifest } from './selectManifest.js';

/**
 * A manifest is divided into this many buckets by a hash of the record ID, so that a device can ask
 * for only those that changed. A power of two.
 */
export const BUCKET_COUNT = 1024;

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

/** A filter that is `undefined` matches every record. */
export interface ManifestFilter {
  partitionKeys?: string[];
  buckets?: number[];
}

/** The records of one type in one data set. A data set is all the scopes that name it. */
export interface DatasetScope extends ScopeDefinition {
  countRecords(context: UserContext): Promise<number>;
  readManifest(context: UserContext, filter: ManifestFilter): Promise<ScopeManifest>;
  /** Returns a `SyncRecord` for each of `ids` that is in the scope. */
  loadSyncRecordList(context: UserContext, ids: string[]): Promise<JsonList>;
}

interface TableScopeDefinition extends ScopeDefinition {
  recordType: TableRecordType;
  table: PgTable & { id: PgColumn; siteId: PgColumn; recordVersion: PgColumn };
  /** The column that is the records' `id`, if that is not `table.id`. */
  naturalKey?: PgColumn;
  /**
   * The order of a whole manifest, in which a device stores the records. Its indexes are cheapest to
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
  const keyArrayType = sql.raw(naturalKey ? 'text[]' : 'uuid[]');
  const { name: type, loadSyncRecordList } = definition.recordType;
  const keyHash = naturalKey ? sql`hashtext(${naturalKey})` : sql`uuid_hash(${table.id})`;
  const bucket = sql<number>`(${keyHash} & ${sql.raw(String(BUCKET_COUNT - 1))})`;
  const buildScopeCondition = (user: SessionUser, partitionKeys?: string[]): SQL | undefined =>
    and(eq(table.siteId, user.siteId), buildCondition?.(user, partitionKeys));

  return {
    ...definition,
    countRecords: ({ database, user }) => database.$count(table, buildScopeCondition(user)),
    readManifest({ database, user }, { partitionKeys, buckets }) {
      const rows = sql`
        select ${keyColumn} as id, ${selectVersionHash(table, user)} as version_hash,
          ${bucket} as bucket, ${buckets ? sql`null` : (orderBy ?? keyColumn)} as sort_key
        from ${table} where ${buildScopeCondition(user, partitionKeys)}`;
      return selectManifest(database, { type, rows, hasUuidKey: !naturalKey }, buckets);
    },
    loadSyncRecordList(context, ids) {
      const validIds = ids.filter((candidate) => keySchema.safeParse(candidate).success);
      // The subquery hides the keys from the planner, which would weigh each one and then scan a
      // table of less than about 30,000 rows.
      const keys = sql`(select ${sql.param(validIds)}::${keyArrayType})::${keyArrayType}`;
      const isInScope = buildCondition?.(context.user);
      return loadSyncRecordList(context, type, and(isAnyOf(keyColumn, keys), isInScope));
    },
  };
}

interface ComputedScopeDefinition extends ScopeDefinition {
  loadAllRecords: (context: UserContext) => Promise<RecordData[]>;
  /** Default: computes the records and counts them. */
  countRecords?: DatasetScope['countRecords'];
}

/** Defines a scope of a few computed records, each with a content hash as its `recordVersion`. */
export function defineComputedScope({
  loadAllRecords,
  countRecords = async (context) => (await loadAllRecords(context)).length,
  ...definition
}: ComputedScopeDefinition): DatasetScope {
  return {
    ...definition,
    countRecords,
    async readManifest(context, { buckets }) {
      const entries = (await loadAllRecords(context)).map(({ id, recordVersion }) => ({
        type: definition.recordType.name,
        id,
        recordVersion,
        bucket: calculateChecksum(id) % BUCKET_COUNT,
      }));
      return {
        bucketSummaries: entries.map(({ id, recordVersion, bucket }) => ({
          bucket,
          recordCount: 1,
          checksum: calculateChecksum(id + recordVersion),
        })),
        entryList: createJsonList(
          entries.filter(({ bucket }) => buckets?.includes(bucket) ?? true),
        ),
      };
    },
    async loadSyncRecordList(context, ids) {
      const records = (await loadAllRecords(context)).filter(({ id }) => ids.includes(id));
      return createJsonList(records.map((data) => ({ type: definition.recordType.name, data })));
    },
  };
}

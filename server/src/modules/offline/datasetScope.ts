import { and, count, eq, sql, type SQL } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';

import { isAnyOf } from '../../database/queries.js';
import type { RecordKey } from '../../database/schema/sync.js';
import { calculateChecksum } from '../../hash.js';
import { createTextSchema, idSchema } from '../../http/schemas.js';
import type { GrantRequirement } from '../auth/grants.js';
import type { SessionUser, UserContext } from '../auth/sessionUser.js';
import { selectRecordVersion, type RecordData, type RecordType } from '../records/recordType.js';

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

/** The manifest entries of one scope, in one bucket. */
interface BucketSummary {
  bucket: number;
  recordCount: number;
  /** 48 bits that change whenever a record enters the bucket, leaves it or changes. */
  checksum: number;
}

export interface ManifestEntry extends RecordKey {
  recordVersion: string;
  bucket: number;
}

/** A filter that is `undefined` matches every record. */
export interface ManifestFilter {
  partitionKeys?: string[];
  buckets?: number[];
}

interface ScopeManifest {
  /** Of every bucket that has a record, whatever `ManifestFilter.buckets` is. */
  bucketSummaries: BucketSummary[];
  listEntries: () => Promise<ManifestEntry[]>;
}

/** The records of one type in one data set. A data set is all the scopes that name it. */
export interface DatasetScope extends ScopeDefinition {
  countRecords(context: UserContext): Promise<number>;
  readManifest(context: UserContext, filter: ManifestFilter): Promise<ScopeManifest>;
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
  const keyHash = naturalKey ? sql`hashtext(${naturalKey})` : sql`uuid_hash(${table.id})`;
  const bucket = sql<number>`(${keyHash} & ${sql.raw(String(BUCKET_COUNT - 1))})`;
  const buildScopeCondition = (user: SessionUser, partitionKeys?: string[]): SQL | undefined =>
    and(eq(table.siteId, user.siteId), buildCondition?.(user, partitionKeys));

  return {
    ...definition,
    countRecords: ({ database, user }) => database.$count(table, buildScopeCondition(user)),
    async readManifest({ database, user }, { partitionKeys, buckets }) {
      const condition = buildScopeCondition(user, partitionKeys);
      const versionHash = sql`
        uuid_hash_extended(${table.recordVersion}, ${calculateChecksum(user.versionSalt)})`;
      const checksum = sql`bit_xor(uuid_hash_extended(${table.id}, ${versionHash})) >> 16`;
      const bucketSummaries = await database
        .select({ bucket, recordCount: count(), checksum: checksum.mapWith(Number) })
        .from(table)
        .where(condition)
        .groupBy(bucket);
      const type = sql<string>`${definition.recordType.name}`;
      const listEntries = (): Promise<ManifestEntry[]> =>
        database
          .select({ type, id, recordVersion: selectRecordVersion(table, user), bucket })
          .from(table)
          .where(and(condition, buckets && isAnyOf(bucket, buckets)))
          .orderBy(orderBy ?? keyColumn);
      return { bucketSummaries, listEntries };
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
    countRecords: async (context) => (await loadAllRecords(context)).length,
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
        listEntries: () =>
          Promise.resolve(entries.filter(({ bucket }) => buckets?.includes(bucket) ?? true)),
      };
    },
    async loadRecords(context, ids) {
      return (await loadAllRecords(context)).filter((record) => ids.includes(record.id));
    },
  };
}

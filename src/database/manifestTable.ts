import { and, eq, inArray, lt, sql, type SQL } from 'drizzle-orm';

import type { DatasetName } from '../api/types';
import type { ManifestChanges, ManifestEntry } from '../domain/records/manifests';
import type { QueryRunner } from './Database';
import type { DatasetStatus } from './datasetTable';
import { buildReferencesSql } from './recordQuerySql';
import { manifestEntries, records, uncheckedRecords } from './schema';

const SIZE_SAMPLE_RECORD_COUNT = 1_000;

const IS_SAME_RECORD = and(
  eq(records.type, manifestEntries.type),
  eq(records.id, manifestEntries.id),
);

/** Returns the rows of `query`, which selects from `manifestEntries`. */
async function readEntries(runner: QueryRunner, query: SQL): Promise<ManifestEntry[]> {
  // One value crosses from SQLite to JavaScript much faster than thousands of rows.
  const [json] = await runner.get<[string]>(sql`
    select json_group_array(
      json_object('type', type, 'id', id, 'recordVersion', record_version, 'bucket', bucket))
    from (${query})`);
  return JSON.parse(json) as ManifestEntry[];
}

/** Returns the entries of `buckets`, or of all buckets. */
export function selectEntries(
  runner: QueryRunner,
  name: DatasetName,
  buckets: number[] | undefined,
): Promise<ManifestEntry[]> {
  const condition = and(
    eq(manifestEntries.dataset, name),
    buckets && inArray(manifestEntries.bucket, buckets),
  );
  return readEntries(runner, sql`select * from ${manifestEntries} where ${condition}`);
}

/** Returns the entries whose record is missing or has another version, in manifest order. */
export function selectOutdatedEntries(
  runner: QueryRunner,
  { name, isChecked }: Pick<DatasetStatus, 'name' | 'isChecked'>,
): Promise<ManifestEntry[]> {
  const candidates = isChecked
    ? sql`${uncheckedRecords} cross join ${manifestEntries} using (type, id)`
    : sql`${manifestEntries}`;
  return readEntries(
    runner,
    sql`select ${manifestEntries}.* from ${candidates} left join ${records} on ${IS_SAME_RECORD}
      where ${eq(manifestEntries.dataset, name)}
        and ${records.recordVersion} is not ${manifestEntries.recordVersion}
      order by ${manifestEntries}.rowid`,
  );
}

export async function updateEntries(
  runner: QueryRunner,
  name: DatasetName,
  { changedEntries, removedEntries }: ManifestChanges,
): Promise<void> {
  await runner
    .delete(manifestEntries)
    .where(
      and(
        eq(manifestEntries.dataset, name),
        sql`(type, id) in (${buildReferencesSql(removedEntries)})`,
      ),
    );
  const rows = changedEntries.map((entry) => [
    entry.type,
    entry.id,
    entry.recordVersion,
    entry.bucket,
  ]);
  await runner.run(sql`
    insert into ${manifestEntries} (dataset, type, id, record_version, bucket)
    select ${name}, value ->> 0, value ->> 1, value ->> 2, value ->> 3
    from json_each(${JSON.stringify(rows)}) where true
    on conflict do update set record_version = excluded.record_version, bucket = excluded.bucket`);
}

/** Exact up to `SIZE_SAMPLE_RECORD_COUNT` records. Beyond, the first buckets are a random sample. */
export async function estimateDatasetByteCount(
  runner: QueryRunner,
  { name, recordCount, manifestChecksums }: DatasetStatus,
): Promise<number> {
  if (recordCount === 0) return 0;
  const sampledBucketCount = (manifestChecksums.length * SIZE_SAMPLE_RECORD_COUNT) / recordCount;
  const [row] = await runner
    .select({ meanByteCount: sql<number | null>`avg(octet_length(${records.data}))` })
    .from(manifestEntries)
    .innerJoin(records, IS_SAME_RECORD)
    .where(and(eq(manifestEntries.dataset, name), lt(manifestEntries.bucket, sampledBucketCount)));
  return Math.round((row?.meanByteCount ?? 0) * recordCount);
}

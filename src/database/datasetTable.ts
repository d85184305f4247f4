import { and, eq, inArray, isNull, lt, notInArray, sql, type SQL } from 'drizzle-orm';

import type { DatasetName, Schemas } from '../api/types';
import type { RecordReference } from '../domain/records/recordKeys';
import type { QueryRunner } from './Database';
import { datasets, manifestEntries, records } from './schema';

export type DatasetStatus = typeof datasets.$inferSelect;

/** `null` chooses all partitions. A data set that is omitted keeps its current choice. */
export type PartitionChoices = Partial<Record<DatasetName, string[] | null>>;

export interface ManifestUpdate {
  status: Pick<DatasetStatus, 'manifestEtag' | 'manifestChecksums' | 'recordCount'>;
  /** The buckets whose entries are replaced; `undefined` for all of them. */
  buckets: number[] | undefined;
  entries: Schemas['ManifestEntry'][];
}

const SIZE_SAMPLE_RECORD_COUNT = 2_000;

const IS_SAME_RECORD = and(
  eq(records.type, manifestEntries.type),
  eq(records.id, manifestEntries.id),
);

function buildEntryFilter(name: DatasetName, buckets: number[] | undefined): SQL | undefined {
  return and(
    eq(manifestEntries.dataset, name),
    buckets && inArray(manifestEntries.bucket, buckets),
  );
}

export function selectDatasets(runner: QueryRunner): Promise<DatasetStatus[]> {
  return runner.select().from(datasets);
}

/** Makes `names` the chosen data sets. The others lose their manifests. */
export async function replaceDatasets(
  runner: QueryRunner,
  names: DatasetName[],
  partitionChoices: PartitionChoices = {},
): Promise<void> {
  await runner.delete(datasets).where(notInArray(datasets.name, names));
  for (const name of names) {
    const partitions = partitionChoices[name];
    await runner
      .insert(datasets)
      .values({ name, partitions })
      .onConflictDoUpdate({ target: datasets.name, set: { isPaused: false, partitions } });
  }
}

export async function deleteDataset(runner: QueryRunner, name: DatasetName): Promise<void> {
  await runner.delete(datasets).where(eq(datasets.name, name));
}

export async function pauseIncompleteDatasets(runner: QueryRunner): Promise<void> {
  await runner.update(datasets).set({ isPaused: true }).where(isNull(datasets.completedAt));
}

export async function updateManifest(
  runner: QueryRunner,
  name: DatasetName,
  { status, buckets, entries }: ManifestUpdate,
): Promise<void> {
  const rows = entries.map(({ type, id, recordVersion, bucket }) => [
    type,
    id,
    recordVersion,
    bucket,
  ]);
  await runner.delete(manifestEntries).where(buildEntryFilter(name, buckets));
  await runner.run(sql`
    insert into ${manifestEntries} (dataset, type, id, record_version, bucket)
    select ${name}, value ->> 0, value ->> 1, value ->> 2, value ->> 3
    from json_each(${JSON.stringify(rows)})`);
  await updateDataset(runner, name, status);
}

/** The manifest entries of `name` whose record is missing or has another version. */
function buildOutdatedEntriesSql(name: DatasetName, buckets?: number[]): SQL {
  return sql`
    select ${manifestEntries.type}, ${manifestEntries.id}, ${manifestEntries.bucket}
    from ${manifestEntries} left join ${records} on ${IS_SAME_RECORD}
    where ${buildEntryFilter(name, buckets)}
      and ${records.recordVersion} is not ${manifestEntries.recordVersion}
    order by ${manifestEntries}.rowid`;
}

export async function selectOutdatedBuckets(
  runner: QueryRunner,
  name: DatasetName,
): Promise<number[]> {
  const rows = await runner.values<[number]>(
    sql`select distinct bucket from (${buildOutdatedEntriesSql(name)})`,
  );
  return rows.flat();
}

/** Returns the outdated records of `buckets`, or of all buckets, in manifest order. */
export async function selectOutdatedReferences(
  runner: QueryRunner,
  name: DatasetName,
  buckets?: number[],
): Promise<RecordReference[]> {
  // One value crosses from SQLite to JavaScript much faster than thousands of rows.
  const [json] = await runner.get<[string]>(sql`
    select json_group_array(json_object('type', type, 'id', id))
    from (${buildOutdatedEntriesSql(name, buckets)})`);
  return JSON.parse(json) as RecordReference[];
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

export async function updateDataset(
  runner: QueryRunner,
  name: DatasetName,
  values: Partial<DatasetStatus>,
): Promise<void> {
  await runner.update(datasets).set(values).where(eq(datasets.name, name));
}

import { and, eq, isNull, notInArray, sql } from 'drizzle-orm';

import type { DatasetName } from '../api/types';
import type { RecordReference } from '../domain/records/recordKeys';
import type { QueryRunner } from './Database';
import { datasets, manifestEntries, records } from './schema';

export type DatasetStatus = typeof datasets.$inferSelect;

/** `null` chooses all partitions. A data set that is omitted keeps its current choice. */
export type PartitionChoices = Partial<Record<DatasetName, string[] | null>>;

interface Manifest {
  etag: string | null;
  entries: (RecordReference & { recordVersion: string })[];
}

const IS_SAME_RECORD = and(
  eq(records.type, manifestEntries.type),
  eq(records.id, manifestEntries.id),
);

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

export async function replaceManifest(
  runner: QueryRunner,
  name: DatasetName,
  { etag, entries }: Manifest,
): Promise<void> {
  const rows = entries.map(({ type, id, recordVersion }) => [type, id, recordVersion]);
  await runner.delete(manifestEntries).where(eq(manifestEntries.dataset, name));
  await runner.run(sql`
    insert into ${manifestEntries} (dataset, type, id, record_version)
    select ${name}, value ->> 0, value ->> 1, value ->> 2 from json_each(${JSON.stringify(rows)})`);
  await updateDataset(runner, name, { manifestEtag: etag, recordCount: entries.length });
}

/** Returns the manifest entries whose record is missing or has another version, in manifest order. */
export function selectOutdatedReferences(
  runner: QueryRunner,
  name: DatasetName,
): Promise<RecordReference[]> {
  return runner
    .select({ type: manifestEntries.type, id: manifestEntries.id })
    .from(manifestEntries)
    .leftJoin(records, IS_SAME_RECORD)
    .where(
      and(
        eq(manifestEntries.dataset, name),
        sql`${records.recordVersion} is not ${manifestEntries.recordVersion}`,
      ),
    )
    .orderBy(sql`${manifestEntries}.rowid`);
}

export async function measureDatasetByteCount(
  runner: QueryRunner,
  name: DatasetName,
): Promise<number> {
  const [row] = await runner
    .select({ byteCount: sql<number>`total(octet_length(${records.data}))` })
    .from(manifestEntries)
    .innerJoin(records, IS_SAME_RECORD)
    .where(eq(manifestEntries.dataset, name));
  return row?.byteCount ?? 0;
}

export async function updateDataset(
  runner: QueryRunner,
  name: DatasetName,
  values: Partial<DatasetStatus>,
): Promise<void> {
  await runner.update(datasets).set(values).where(eq(datasets.name, name));
}

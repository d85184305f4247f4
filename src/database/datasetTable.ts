import { eq, isNull, notInArray } from 'drizzle-orm';

import type { DatasetName } from '../api/types';
import type { QueryRunner } from './Database';
import { datasets } from './schema';

export type DatasetStatus = typeof datasets.$inferSelect;

/** `null` chooses all partitions. A data set that is omitted keeps its current choice. */
export type PartitionChoices = Partial<Record<DatasetName, string[] | null>>;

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

export async function updateDataset(
  runner: QueryRunner,
  name: DatasetName,
  values: Partial<DatasetStatus>,
): Promise<void> {
  await runner.update(datasets).set(values).where(eq(datasets.name, name));
}

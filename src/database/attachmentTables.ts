import { eq, sql } from 'drizzle-orm';

import type { Attachment, Upload } from '../domain/attachments/types';
import type { QueryRunner } from './Database';
import { downloadedFiles, HAS_ATTACHMENTS, manifestEntries, records, uploads } from './schema';

export type DownloadedFile = typeof downloadedFiles.$inferSelect;

/** In creation order. */
export function selectUploads(runner: QueryRunner): Promise<Upload[]> {
  return runner
    .select()
    .from(uploads)
    .orderBy(sql`rowid`);
}

export async function insertUpload(runner: QueryRunner, upload: Upload): Promise<void> {
  await runner.insert(uploads).values(upload);
}

export async function updateUpload(
  runner: QueryRunner,
  localId: string,
  values: Partial<Upload>,
): Promise<void> {
  await runner.update(uploads).set(values).where(eq(uploads.localId, localId));
}

export async function deleteUpload(runner: QueryRunner, localId: string): Promise<void> {
  await runner.delete(uploads).where(eq(uploads.localId, localId));
}

export function selectDownloadedFiles(runner: QueryRunner): Promise<DownloadedFile[]> {
  return runner.select().from(downloadedFiles);
}

export async function insertDownloadedFile(
  runner: QueryRunner,
  file: DownloadedFile,
): Promise<void> {
  await runner.insert(downloadedFiles).values(file).onConflictDoNothing();
}

export async function deleteDownloadedFile(runner: QueryRunner, localId: string): Promise<void> {
  await runner.delete(downloadedFiles).where(eq(downloadedFiles.localId, localId));
}

/** Returns the documents of the work orders in the `workorders` data set. */
export async function selectWorkOrderDocuments(runner: QueryRunner): Promise<Attachment[]> {
  const rows = await runner.values<[string]>(sql`
    select attachment.value
    from ${records} indexed by records_with_attachments
      cross join ${manifestEntries} using (type, id),
      json_each(${records.data}, '$.attachments') as attachment
    where ${records.type} = 'workOrder' and ${HAS_ATTACHMENTS}
      and ${manifestEntries.dataset} = 'workorders'
      and attachment.value ->> 'category' = 'document'`);
  return rows.map(([json]) => JSON.parse(json) as Attachment);
}

import { sql } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import { chunk } from 'es-toolkit';

import type { ImportContext } from './context.js';

const BATCH_SIZE = 1000;

/** Calls `saveBatch` for each batch of `changes` to `table`, and reports the progress. */
export async function saveInBatches<Item>(
  { database, reportProgress }: ImportContext,
  table: PgTable,
  changes: Item[],
  saveBatch: (batch: Item[]) => Promise<void>,
): Promise<void> {
  const batches = chunk(changes, BATCH_SIZE);
  for (const [index, batch] of batches.entries()) {
    await saveBatch(batch);
    // Without statistics for the site, each foreign key check and trigger scans all of its rows.
    if (index === 0 || index === batches.length - 1) await database.execute(sql`analyze ${table}`);
    reportProgress(index * BATCH_SIZE + batch.length, changes.length);
  }
}

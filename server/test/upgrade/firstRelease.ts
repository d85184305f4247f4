import { cp, mkdir, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import type pg from 'pg';

const FIRST_RELEASE_MIGRATION_COUNT = 18;
const MANUAL_HASH = '1bfac8a535f200322eda613f462e691565f50355bbe37ba9b37747f93ab50523';

/** The IDs in `firstRelease.sql`. */
export const IDS = {
  workOrder: '00000000-0000-4000-8000-000000000003',
  audit: '00000000-0000-4000-8000-000000000004',
  attachment: '00000000-0000-4000-8000-000000000005',
  inspection: '00000000-0000-4000-8000-000000000006',
  requisition: '00000000-0000-4000-8000-000000000008',
  purchaseOrder: '00000000-0000-4000-8000-000000000009',
  note: '00000000-0000-4000-8000-000000000013',
  batch: '00000000-0000-4000-8000-000000000014',
  issue: '00000000-0000-4000-8000-000000000015',
  editedWorkOrder: '00000000-0000-4000-8000-000000000017',
};

async function applyFirstMigrations(pool: pg.Pool) {
  const migrationsDirectory = await mkdtemp(join(tmpdir(), 'keyway-migrations-'));
  await cp(new URL('../../drizzle', import.meta.url), migrationsDirectory, { recursive: true });
  const journalPath = join(migrationsDirectory, 'meta/_journal.json');
  const journal = JSON.parse(await readFile(journalPath, 'utf8'));
  const entries = journal.entries.slice(0, FIRST_RELEASE_MIGRATION_COUNT);
  await writeFile(journalPath, JSON.stringify({ ...journal, entries }));
  await migrate(drizzle(pool), { migrationsFolder: migrationsDirectory });
  await rm(migrationsDirectory, { recursive: true });
}

/** Fills the empty database of `pool`, and `mediaDirectory`, as the first release did. */
export async function installFirstRelease(pool: pg.Pool, mediaDirectory: string) {
  await applyFirstMigrations(pool);
  await pool.query(await readFile(new URL('firstRelease.sql', import.meta.url), 'utf8'));
  await mkdir(join(mediaDirectory, '1b'));
  await writeFile(join(mediaDirectory, '1b', MANUAL_HASH), 'Pump manual');
}

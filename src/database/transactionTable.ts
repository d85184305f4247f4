import { getTableColumns, inArray } from 'drizzle-orm';
import { chunk } from 'es-toolkit/array/chunk';
import { omit } from 'es-toolkit/object/omit';

import type { PendingTransaction } from '../domain/transactions/types';
import type { QueryRunner } from './Database';
import { pendingTransactions } from './schema';

/** Keeps an insert under SQLite's limit of 32,766 parameters. */
const INSERT_CHUNK_SIZE = 1_000;

export async function selectTransactions(runner: QueryRunner): Promise<PendingTransaction[]> {
  const rows = await runner
    .select(omit(getTableColumns(pendingTransactions), ['sequence']))
    .from(pendingTransactions)
    .orderBy(pendingTransactions.sequence);
  return rows as PendingTransaction[];
}

export async function insertTransactions(
  runner: QueryRunner,
  transactions: PendingTransaction[],
): Promise<void> {
  for (const rows of chunk(transactions, INSERT_CHUNK_SIZE)) {
    await runner.insert(pendingTransactions).values(rows);
  }
}

export async function updateTransactions(
  runner: QueryRunner,
  localIds: string[],
  values: Partial<typeof pendingTransactions.$inferInsert>,
): Promise<void> {
  await runner
    .update(pendingTransactions)
    .set(values)
    .where(inArray(pendingTransactions.localId, localIds));
}

export async function deleteTransactions(runner: QueryRunner, localIds: string[]): Promise<void> {
  await runner.delete(pendingTransactions).where(inArray(pendingTransactions.localId, localIds));
}

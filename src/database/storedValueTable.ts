import { eq } from 'drizzle-orm';

import type { QueryRunner } from './Database';
import { storedValues } from './schema';

export type ValuesByKey = Record<string, unknown>;

export async function selectStoredValues(runner: QueryRunner): Promise<ValuesByKey> {
  const rows = await runner.select().from(storedValues);
  return Object.fromEntries(rows.map(({ key, value }) => [key, value]));
}

/** A value of `null` or `undefined` deletes its key. */
export async function writeStoredValues(runner: QueryRunner, values: ValuesByKey): Promise<void> {
  for (const [key, value] of Object.entries(values)) {
    if (value === null || value === undefined) {
      await runner.delete(storedValues).where(eq(storedValues.key, key));
    } else {
      await runner
        .insert(storedValues)
        .values({ key, value })
        .onConflictDoUpdate({ target: storedValues.key, set: { value } });
    }
  }
}

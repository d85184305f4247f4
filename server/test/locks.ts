import { sql } from 'drizzle-orm';
import { onTestFinished, vi } from 'vitest';

import { database } from './testServer.js';

/** Holds the lock that `statement` takes on another connection, until the result is called. */
export async function holdLock(statement: string, values?: unknown[]) {
  const client = await database.$client.connect();
  onTestFinished(() => client.release(true));
  await client.query('begin');
  await client.query(statement, values);
  return () => client.query('rollback');
}

export function lockWorkOrder({ id }: { id: string }) {
  return holdLock('select from work_orders where id = $1 for update', [id]);
}

/** Waits until `count` connections whose application name is like `namePattern` wait for a lock. */
export async function waitForBlockedQueries(count: number, namePattern = '%') {
  const isBlocked = sql`
    datname = current_database() and wait_event_type = 'Lock' and application_name like ${namePattern}`;
  await vi.waitUntil(
    async () => (await database.$count(sql`pg_stat_activity`, isBlocked)) >= count,
    {
      timeout: 25_000,
      interval: 20,
    },
  );
}

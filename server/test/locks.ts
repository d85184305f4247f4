import { sql } from 'drizzle-orm';
import { expect, onTestFinished } from 'vitest';

import { database } from './testServer.js';

/** Locks `workOrder` on another connection, and returns the function that unlocks it. */
export async function lockWorkOrder(workOrder: { id: string }) {
  const client = await database.$client.connect();
  onTestFinished(() => client.release(true));
  await client.query('begin');
  await client.query('select from work_orders where id = $1 for update', [workOrder.id]);
  return () => client.query('rollback');
}

export async function waitForBlockedQueries(expectedCount: number) {
  const isBlocked = sql`datname = current_database() and wait_event_type = 'Lock'`;
  await expect
    .poll(async () => database.$count(sql`pg_stat_activity`, isBlocked), { timeout: 10_000 })
    .toBe(expectedCount);
}

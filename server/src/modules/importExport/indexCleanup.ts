import { setTimeout } from 'node:timers/promises';

import { sql } from 'drizzle-orm';
import { noop } from 'es-toolkit';

import type { Database } from '../../database/client.js';

const CLEANUP_INTERVAL_MS = 200;

async function cleanUntilAborted(pool: Database, signal: AbortSignal): Promise<void> {
  for (;;) {
    await setTimeout(CLEANUP_INTERVAL_MS, undefined, { signal });
    await pool.execute(sql`
      select gin_clean_pending_list(pg_class.oid) from pg_class join pg_am on pg_am.oid = relam
      where amname = 'gin' and pg_table_is_visible(pg_class.oid)`);
  }
}

/**
 * Runs `run` while another connection of `pool` moves the pending entries of the search indexes into
 * place. A writer otherwise stops to do that itself, which is all that a failed cleanup costs.
 */
export async function runWithIndexCleanup(pool: Database, run: () => Promise<void>): Promise<void> {
  const controller = new AbortController();
  const cleanup = cleanUntilAborted(pool, controller.signal).catch(noop);
  try {
    await run();
  } finally {
    controller.abort();
    await cleanup;
  }
}
